import { z } from 'zod';
import { dismissal } from './dismissals.ts';
import { failsWith, queryField } from './fields.ts';
import { followUpMark } from './follow-ups.ts';
import { message } from './messages.ts';

export const historyQuery = z.object({
  cursor: queryField(z.string().regex(/^(after)?\d{1,9}$/, failsWith('invalid_cursor'))),
  around: queryField(z.string().regex(/^\d{1,9}$/)).describe('A seq. Gives the page that holds it.'),
});
export type HistoryQuery = z.infer<typeof historyQuery>;

export const historyPage = z.object({
  items: z.array(message),
  dismissals: z.array(dismissal),
  followUpMarks: z.array(followUpMark),
  nextCursor: z.string().nullable().describe('For older messages.'),
  newerCursor: z.string().nullable(),
});
export type HistoryPage = z.infer<typeof historyPage>;
