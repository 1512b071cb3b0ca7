import { z } from 'zod';
import { role } from './accounts.ts';
import { emailField, queryField } from './fields.ts';

export const member = z.object({
  userId: z.string(),
  companyId: z.string(),
  email: z.string(),
  displayName: z.string(),
  role,
  status: z.enum(['invited', 'active', 'deactivated']),
  notificationsOn: z.boolean(),
});
export type Member = z.infer<typeof member>;

export const memberList = z.object({ items: z.array(member) });

export const invitation = z.object({ email: emailField, role });
export type Invitation = z.infer<typeof invitation>;

export const memberChange = z.object({
  status: z.enum(['active', 'deactivated']).optional(),
  role: role.optional(),
});
export type MemberChange = z.infer<typeof memberChange>;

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
