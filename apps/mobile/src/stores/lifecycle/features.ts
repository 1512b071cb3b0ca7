import { alertsFeature } from '@/stores/alerts/feature';
import { channelsFeature } from '@/stores/company/channels';
import { dashboardFeature } from '@/stores/company/figures';
import { teamFeature } from '@/stores/company/team';
import { historyFeature, queueFeature } from '@/stores/conversation/feature';
import { savedRepliesFeature } from '@/stores/conversation/savedReplies';
import { inboxFeature } from '@/stores/inbox/feature';
import { searchFeature } from '@/stores/inbox/search';
import { profileFeature } from '@/stores/session/profile';
import type { Feature } from '@/stores/shared/feature';
import { queriesFeature } from '@/stores/shared/queries';

/** Each step of a session, and each socket event, reaches these in this order. */
export const FEATURES: readonly Feature[] = [
  queriesFeature,
  profileFeature,
  teamFeature,
  channelsFeature,
  dashboardFeature,
  savedRepliesFeature,
  inboxFeature,
  searchFeature,
  historyFeature,
  queueFeature,
  alertsFeature,
];
