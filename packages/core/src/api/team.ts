import { z } from 'zod';
import { role } from './accounts.ts';
import { emailField } from './fields.ts';

export const member = z.object({
  userId: z.string(),
  companyId: z.string(),
  email: z.string(),
  displayName: z.string(),
  role,
  status: z.enum(['invited', 'active', 'deactivated']),
  notificationsOn: z.boolean(),
  takesNewClients: z.boolean(),
  away: z.boolean(),
  waitingCount: z.int(),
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
