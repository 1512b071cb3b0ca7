/** What the rest of the app uses of this feature. */
export { enableAlerts, endPushes, useAlerts } from './device';
export { restoreAlerts } from './raising';
