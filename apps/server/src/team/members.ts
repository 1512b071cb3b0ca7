import type { ErrorCode, Member } from '@sales-chat/core';
import { sql } from 'kysely';
import { announceProfile, teamChanged } from '../auth/users.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import { violates } from '../database/errors.ts';
import { asOwner } from '../database/row-security.ts';

/** The whole team, or one of it, as far as the transaction's role may see. */
export function readMembers(tx: Database, userId?: string): Promise<Member[]> {
  const team = tx
    .selectFrom('members as m')
    .innerJoin('users as u', 'u.id', 'm.user_id')
    .select(['m.user_id as userId', 'm.company_id as companyId', 'u.email', 'u.display_name as displayName'])
    .select(['m.role', 'm.status', 'u.notifications_on as notificationsOn', 'm.away'])
    .select('m.invitation_problem as invitationProblem')
    .select([
      sql<boolean>`coalesce(m.takes_new_clients, m.role = 'manager')`.as('takesNewClients'),
      sql<number>`coalesce((select waiting from waiting_counts
        where company_id = m.company_id and holder = m.user_id), 0)`.as('waitingCount'),
    ])
    .orderBy((eb) => eb.fn('lower', ['u.display_name']))
    .orderBy('u.email');
  return (userId ? team.where('m.user_id', '=', userId) : team).execute();
}

export async function readMember(tx: Database, userId: string): Promise<Member> {
  const [member] = await readMembers(tx, userId);
  if (!member) throw new Refusal('forbidden');
  return member;
}

/** A person is active or invited in one company at most, and the database is what makes sure of it. */
export function refuseIfInAnotherCompany(error: unknown, code: ErrorCode = 'already_member'): never {
  throw violates(error, 'members_one_company') ? new Refusal(code) : error;
}

/** A person has one name, so it is not this company's to change once they have gone to another. */
export function renameMember(tx: Database, companyId: string, userId: string, name: string): Promise<void> {
  return asOwner(tx, async () => {
    const elsewhere = await tx
      .selectFrom('members')
      .select('company_id')
      .where('user_id', '=', userId)
      .where('status', '<>', 'deactivated')
      .where('company_id', '<>', companyId)
      .executeTakeFirst();
    if (elsewhere) throw new Refusal('already_member');
    await tx.updateTable('users').set({ display_name: name }).where('id', '=', userId).execute();
  });
}

/** After the commit: tells the person and the heads, and mails an invitation that is due. */
export async function announceMember(
  context: Context,
  { userId, companyId, status }: Pick<Member, 'userId' | 'companyId' | 'status'>,
): Promise<void> {
  if (status === 'invited') context.signals.emit('queued:members');
  await announceProfile(context, userId);
  context.publish([teamChanged(companyId)]);
}
