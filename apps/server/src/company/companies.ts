import type { User } from '@sales-chat/core';
import { v7 as newId } from 'uuid';
import { announceProfile } from '../auth/users.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { expireInvitations } from '../team/invitations.ts';
import { isInAnotherCompany } from '../team/members.ts';

export async function createCompany(context: Context, user: User, name: string): Promise<void> {
  const { db, now, settings } = context;
  await expireInvitations(context);
  const membership = await db
    .selectFrom('members')
    .select('status')
    .where('user_id', '=', user.userId)
    .where('status', '<>', 'deactivated')
    .executeTakeFirst();
  if (membership)
    throw new Refusal(membership.status === 'invited' ? 'invitation_waiting' : 'already_in_company');
  if (settings.companyCreators !== 'anyone' && !settings.companyCreators.includes(user.email)) {
    throw new Refusal('may_not_create_company');
  }

  const id = newId();
  await db
    .transaction()
    .execute(async (tx) => {
      await tx.insertInto('companies').values({ id, name, created_at: now() }).execute();
      await tx
        .insertInto('members')
        .values({ company_id: id, user_id: user.userId, role: 'head', status: 'active', joined_at: now() })
        .execute();
    })
    .catch((error: unknown) => {
      throw isInAnotherCompany(error) ? new Refusal('already_in_company') : error;
    });
  await announceProfile(context, user.userId);
}
