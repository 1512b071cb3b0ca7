import { z } from 'zod';
import { displayName, role } from './accounts.ts';
import { emailField, singleLine } from './fields.ts';

export const member = z.object({
  userId: z.string(),
  companyId: z.string(),
  email: z.string(),
  displayName: z.string(),
  role,
  status: z.enum(['invited', 'active', 'deactivated']),
  invitationProblem: z
    .enum(['mail_delayed', 'mail_refused', 'withdrawn', 'lapsed'])
    .nullable()
    .describe('Why an invited person has no mail, or why an invitation ended without their joining.'),
  notificationsOn: z.boolean(),
  takesNewClients: z.boolean(),
  away: z.boolean(),
  waitingCount: z.int(),
});
export type Member = z.infer<typeof member>;

export const memberList = z.object({ items: z.array(member) });

export const invitation = z.object({
  email: emailField,
  role,
  displayName: z
    .string()
    .transform((name) => singleLine(name) || undefined)
    .pipe(displayName.optional())
    .optional()
    .describe('1 to 80 characters. Without one, a new person is named after their email.'),
});
export type Invitation = z.infer<typeof invitation>;

export const memberChange = z.object({
  status: z.enum(['active', 'deactivated']).optional(),
  role: role.optional(),
  displayName: displayName.optional(),
  takesNewClients: z.boolean().optional(),
  away: z.boolean().optional(),
});
export type MemberChange = z.infer<typeof memberChange>;
