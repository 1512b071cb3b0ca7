import { z } from 'zod';
import { dismissal } from './dismissals.ts';
import { queryField } from './fields.ts';
import { contentKind } from './messages.ts';

export const statsRange = z.enum(['today', '7d', '30d']);
export type StatsRange = z.infer<typeof statsRange>;

export const statsQuery = z.object({
  range: queryField(statsRange).describe('Whole days in the time zone. Default: today.'),
  tz: queryField(z.string().trim().max(64)).describe('An IANA name. Default: UTC.'),
});

export const totalFigures = z.object({
  unansweredNow: z.int(),
  oldestWaitSeconds: z.int().nullable(),
  medianReplySeconds: z.number().nullable(),
  medianWorkingSeconds: z
    .number()
    .nullable()
    .describe('In working time. A member’s runs from their assignment, if that is later than the message.'),
  replyStatCount: z.int(),
  repliesSent: z.int(),
  dismissals: z.int(),
  neverAnswered: z.int().describe('Dismissed clients who have no standing reply from anyone.'),
  neverAnsweredUnexplained: z.int().describe('Those of them who were dismissed with no reason.'),
});
export type TotalFigures = z.infer<typeof totalFigures>;

export const figures = totalFigures.extend({
  userId: z.string().nullable().describe('Null on the Unassigned line.'),
  displayName: z.string(),
  deactivated: z.boolean(),
});
export type Figures = z.infer<typeof figures>;

export const dayFigures = z.object({
  date: z.iso.date(),
  repliesSent: z.int(),
  medianWorkingSeconds: z.number().nullable(),
});
export type DayFigures = z.infer<typeof dayFigures>;

export const stats = z.object({ items: z.array(figures), total: totalFigures, days: z.array(dayFigures) });
export type Stats = z.infer<typeof stats>;

export const dismissalsQuery = statsQuery.extend({
  manager: queryField(z.guid()).describe('Their author’s user id. Default: everyone.'),
  cursor: queryField(z.string()),
});
export type DismissalsQuery = z.infer<typeof dismissalsQuery>;

export const listedDismissal = dismissal.extend({
  contactName: z.string().nullable().describe('Null once the client is erased, as are the next four.'),
  text: z.string().nullable().describe('Of the last client’s message that it covered.'),
  kind: contentKind.nullable(),
  seq: z.int().nullable(),
  waitedSeconds: z.int().nullable(),
  neverAnswered: z.boolean().describe('The client has no standing reply from anyone.'),
});
export type ListedDismissal = z.infer<typeof listedDismissal>;

export const dismissalsPage = z.object({
  items: z.array(listedDismissal),
  nextCursor: z.string().nullable(),
});
export type DismissalsPage = z.infer<typeof dismissalsPage>;
