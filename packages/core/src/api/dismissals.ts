import { z } from 'zod';
import { DISMISSAL_REASONS } from '../limits.ts';
import { clientId, queryField, seenPosition, timestamp } from './fields.ts';
import { keepFollowUps } from './follow-ups.ts';

export const dismissalReason = z.enum(DISMISSAL_REASONS);
export type DismissalReason = z.infer<typeof dismissalReason>;

export const dismissal = z.object({
  id: z.string(),
  conversationId: z.string(),
  clientId: z.string().nullable(),
  by: z.string(),
  byName: z.string(),
  at: timestamp,
  seenSeq: z.int().describe('It is shown after this message.'),
  reason: dismissalReason.nullable(),
  undoneAt: timestamp.nullable(),
  undoneByName: z.string().nullable(),
});
export type Dismissal = z.infer<typeof dismissal>;

export const dismissalRequest = z.object({
  clientId: clientId.nullish(),
  fromSeq: seenPosition.describe('The row’s waitingFromSeq at the tap.'),
  seenSeq: seenPosition.describe('The newest message that the author had seen. Default: the last.'),
  seenVersion: seenPosition.describe('The row’s version at the tap. A later failure keeps "Not delivered".'),
  keepFollowUps,
});
export type DismissalRequest = z.infer<typeof dismissalRequest>;

export const undoRequest = z.object({ dismissalId: queryField(z.string().nullable()) });

export const dismissalChange = z.object({ reason: dismissalReason.nullable() });
