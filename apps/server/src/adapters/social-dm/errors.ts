import { channelApi } from '../shared/api.ts';

export const socialDmApi = channelApi([
  { code: 'window_closed', errors: ['10/2534022', '10/2018278', '10/2018065'] },
  // Only its words tell this from a lost permission.
  { code: 'refused', cause: 'human_agent_not_granted', errors: [10], saying: /human.?agent/i },
  { code: 'access_lost', errors: [190] },
  { code: 'access_lost', cause: 'no_permission', errors: [10, 200] },
  { code: 'account_blocked', cause: 'account_restricted', errors: ['100/2534029'] },
  { code: 'channel_busy', errors: [2, 4, 17, 613] },
  { code: 'unconfirmed', errors: [1] },
  { code: 'refused', cause: 'client_unreachable', errors: [551, '10/2018108', '200/1545041'] },
  { code: 'refused', cause: 'sending_limited', errors: ['10/1893063', '613/2018338'] },
  { code: 'refused', errors: [100, 230] },
]);

/** One client who blocks the account makes a permission error, which says nothing of the channel's health. */
export const profileApi = channelApi([{ code: 'access_lost', errors: [190] }]);
