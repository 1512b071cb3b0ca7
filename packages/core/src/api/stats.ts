import { z } from 'zod';
import { queryField } from './fields.ts';

export const statsRange = z.enum(['today', '7d', '30d']);
export type StatsRange = z.infer<typeof statsRange>;

export const statsQuery = z.object({
  range: queryField(statsRange).describe('Whole days in the time zone. Default: today.'),
  tz: queryField(z.string().trim().max(64)).describe('An IANA name. Default: UTC.'),
});

export const figures = z.object({
  userId: z.string().nullable().describe('Null on the Unassigned line.'),
  displayName: z.string(),
  unansweredNow: z.int(),
  oldestWaitSeconds: z.int().nullable(),
  medianReplySeconds: z.number().nullable(),
  replyStatCount: z.int(),
  repliesSent: z.int(),
  dismissals: z.int(),
});
export type Figures = z.infer<typeof figures>;

export const figuresList = z.object({ items: z.array(figures) });
