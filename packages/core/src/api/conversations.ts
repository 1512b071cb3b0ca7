import { z } from 'zod';
import { channelType } from './channels.ts';
import { failsWith, queryField, timestamp } from './fields.ts';
import { dueFollowUp, followUp } from './follow-ups.ts';
import { contentKind } from './messages.ts';

export const contact = z.object({
  id: z.string(),
  companyId: z.string(),
  channelId: z.string(),
  externalId: z.string(),
  name: z.string(),
  avatarUrl: z.string().nullable(),
  phone: z.string().nullable().describe('With a leading plus, where the channel gave one.'),
  username: z.string().nullable(),
});
export type Contact = z.infer<typeof contact>;

export const conversationRow = z.object({
  id: z.string(),
  companyId: z.string(),
  channelId: z.string(),
  channelType,
  contactId: z.string(),
  contact,
  assignedTo: z.string().nullable(),
  assigneeName: z.string().nullable(),
  assigneeAway: z.boolean(),
  lastSeq: z.int(),
  lastMessageAt: timestamp,
  lastPreview: z.string().describe('With no words, the English label of lastPreviewKind.'),
  lastPreviewKind: contentKind,
  lastPreviewDirection: z.enum(['in', 'out']),
  lastInboundAt: timestamp.nullable(),
  state: z.enum(['unanswered', 'answered', 'dismissed']),
  unansweredSince: timestamp.nullable(),
  waitingFromSeq: z.int().nullable().describe('The lowest seq that no answer covers.'),
  waitingFor: z
    .enum(['client', 'follow_up'])
    .nullable()
    .describe('follow_up while only follow-ups that fell due are uncovered.'),
  dueNote: z.string().nullable().describe('The note of the latest uncovered follow-up.'),
  dueFollowUps: z.array(dueFollowUp).describe('Every uncovered follow-up, the oldest first.'),
  overdue: z.boolean(),
  followUp: followUp.nullable().describe('Set, and not yet due.'),
  answeredBy: z.string().nullable(),
  answeredAt: timestamp.nullable(),
  dismissedBy: z.string().nullable(),
  dismissalId: z.string().nullable().describe('What Undo would take back.'),
  notDelivered: z.boolean(),
  version: z.int().describe('Rises with every change.'),
});
export type ConversationRow = z.infer<typeof conversationRow>;

export const inboxQuery = z.object({
  filter: queryField(z.enum(['all', 'unanswered', 'follow_up'])),
  channel: queryField(channelType),
  manager: queryField(z.union([z.literal('none'), z.guid()])).describe('A user id, or none for unassigned.'),
  cursor: queryField(z.string()),
});
export type InboxQuery = z.infer<typeof inboxQuery>;
export type InboxFilters = Omit<InboxQuery, 'cursor'>;

export const waitingCount = z.object({
  unansweredCount: z.int().describe('Of all that the caller may see, whatever the filters.'),
  countVersion: z.int().describe('For one user and role, the higher one has the newer count.'),
});
export type WaitingCount = z.infer<typeof waitingCount>;

export const inboxPage = waitingCount.extend({
  items: z.array(conversationRow),
  nextCursor: z.string().nullable(),
  serverTime: timestamp,
});
export type InboxPage = z.infer<typeof inboxPage>;

export const assignment = z.object({ userId: z.guid(failsWith('invalid_assignee')).nullable() });

export const shareOutRequest = z.object({
  from: z.guid(failsWith('invalid_assignee')).nullable().describe('A user id, or null for unassigned.'),
  dryRun: z.boolean().optional(),
  shares: z
    .array(z.object({ userId: z.string(), count: z.int() }))
    .optional()
    .describe('As a dry run gave them. If they no longer hold, nothing is dealt and the answer is 409.'),
});
export type ShareOutRequest = z.infer<typeof shareOutRequest>;

export const shareOutResult = z.object({
  moved: z.int(),
  shares: z.array(z.object({ userId: z.string(), displayName: z.string(), count: z.int() })),
});
export type ShareOutResult = z.infer<typeof shareOutResult>;
