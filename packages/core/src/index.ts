// The schemas are named one by one, so that a browser builds each only when the app first uses it.
export type * from './api/accounts.ts';
export {
  codeRequest,
  codeRequested,
  codeVerification,
  displayName,
  me,
  membership,
  profileChange,
  role,
  serverInfo,
  signedIn,
  user,
} from './api/accounts.ts';
export type * from './api/alerts.ts';
export {
  ALERT_CHANNELS,
  heldAlerts,
  heldAlertsQuery,
  pushRegistration,
  SUMMARY_TAG,
  TEST_TAG,
  testAlertResult,
} from './api/alerts.ts';
export type * from './api/channels.ts';
export {
  channel,
  channelChange,
  channelConnection,
  channelList,
  channelType,
  connectedChannel,
} from './api/channels.ts';
export type * from './api/company.ts';
export {
  company,
  companyChange,
  companySettings,
  delayMinutes,
  delaysAreInOrder,
  hoursSpan,
  newCompany,
  timeZoneList,
  timeZoneNamed,
  weeklyHours,
} from './api/company.ts';
export type * from './api/conversations.ts';
export {
  assignment,
  contact,
  conversationRow,
  inboxPage,
  inboxQuery,
  shareOutRequest,
  shareOutResult,
  waitingCount,
} from './api/conversations.ts';
export type * from './api/dismissals.ts';
export {
  dismissal,
  dismissalChange,
  dismissalReason,
  dismissalRequest,
  undoRequest,
} from './api/dismissals.ts';
export type * from './api/events.ts';
export type * from './api/failures.ts';
export { channelFailure, failureCause, sendFailure } from './api/failures.ts';
export type * from './api/fields.ts';
export {
  clientId,
  emailField,
  errorResponse,
  failsWith,
  nameField,
  queryField,
  seenPosition,
  singleLine,
  storableText,
  timestamp,
  withoutBlanks,
} from './api/fields.ts';
export type * from './api/follow-ups.ts';
export { followUp, followUpEnding, followUpMark, newFollowUp } from './api/follow-ups.ts';
export type * from './api/history.ts';
export { historyPage, historyQuery } from './api/history.ts';
export type * from './api/messages.ts';
export { attachment, contentKind, mediaLink, message } from './api/messages.ts';
export type * from './api/replies.ts';
export { newReply, replyText, retryRequest } from './api/replies.ts';
export type * from './api/saved-replies.ts';
export { newSavedReply, savedReply, savedReplyChange, savedReplyList } from './api/saved-replies.ts';
export type * from './api/search.ts';
export { erasureList, searchHit, searchPage, searchQuery } from './api/search.ts';
export type * from './api/stats.ts';
export {
  dayFigures,
  dismissalsPage,
  dismissalsQuery,
  figures,
  listedDismissal,
  stats,
  statsQuery,
  statsRange,
  totalFigures,
} from './api/stats.ts';
export type * from './api/team.ts';
export { invitation, member, memberChange, memberList } from './api/team.ts';
export type * from './api/templates.ts';
export { template, templateChoice, templateList } from './api/templates.ts';
export * from './limits.ts';
export * from './rules/alerts.ts';
export * from './rules/answers.ts';
export * from './rules/clock.ts';
export * from './rules/history.ts';
export * from './rules/holding.ts';
export * from './rules/local-time.ts';
export * from './rules/order.ts';
export * from './rules/reply-window.ts';
export * from './rules/working-time.ts';
export * from './text/alerts.ts';
export * from './text/content.ts';
export * from './text/errors/index.ts';
export * from './text/failures.ts';
export * from './text/language.ts';
export * from './text/templates.ts';
