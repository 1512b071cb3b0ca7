import { z } from 'zod';
import { MAX_FOLLOW_UP_NOTE_CHARACTERS } from '../limits.ts';
import { clientId, failsWith, nameField, queryField, timestamp } from './fields.ts';

export const followUp = z.object({
  id: z.string(),
  dueAt: timestamp,
  note: z.string().nullable(),
  by: z.string(),
  byName: z.string(),
});
export type FollowUp = z.infer<typeof followUp>;

export const dueFollowUp = z.object({ seq: z.int(), note: z.string().nullable() });
export type DueFollowUp = z.infer<typeof dueFollowUp>;

export const keepFollowUps = z.boolean().nullish().describe('Follow-ups that are due go on waiting.');

export const followUpMark = z.object({
  id: z.string(),
  conversationId: z.string(),
  clientId: z.string().nullable(),
  action: z.enum(['set', 'replaced', 'done']),
  dueAt: timestamp,
  note: z.string().nullable(),
  by: z.string(),
  byName: z.string(),
  at: timestamp,
  afterSeq: z.int().describe('It is shown after this message.'),
});
export type FollowUpMark = z.infer<typeof followUpMark>;

export const newFollowUp = z.object({
  dueAt: z.iso
    .datetime({ offset: true, ...failsWith('invalid_due_time') })
    .describe('At most a year ahead. One in the past is due at once.'),
  note: nameField(0, MAX_FOLLOW_UP_NOTE_CHARACTERS, 'note_too_long').nullish(),
  clientId: clientId.nullish().describe('The same one sent again changes nothing.'),
});
export type NewFollowUp = z.infer<typeof newFollowUp>;

export const followUpEnding = z.object({
  followUpId: queryField(z.string().nullable()).describe('Any other follow-up is then left alone.'),
  clientId: queryField(clientId.nullable()).describe('The same, for the follow-up that it set.'),
});
export type FollowUpEnding = z.infer<typeof followUpEnding>;
