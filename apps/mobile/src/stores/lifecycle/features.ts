import { alertsFeature } from '@/stores/alerts/feature';
import { channelsFeature } from '@/stores/channels/channels';
import { dashboardFeature } from '@/stores/dashboard/figures';
import { historyFeature } from '@/stores/conversation/historyFeature';
import { inboxFeature } from '@/stores/inbox/feature';
import { queueFeature } from '@/stores/conversation/queueFeature';
import { savedRepliesFeature } from '@/stores/savedReplies/savedReplies';
import { searchFeature } from '@/stores/search/search';
import { profileFeature } from '@/stores/session/profile';
import type { Feature } from '@/stores/shared/feature';
import { teamFeature } from '@/stores/team/team';

/** Each step of a session, and each socket event, reaches these in this order. */
export const FEATURES: readonly Feature[] = [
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
