import type { Invitation, Member } from '@sales-chat/core';
import { sql } from 'kysely';
import type { Actor } from '../auth/identity.ts';
import { type Limit, throttle } from '../auth/throttle.ts';
import { announceProfile, ensureUser } from '../auth/users.ts';
import { Refusal } from '../common/errors.ts';
import { DAY, plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { asMember } from '../database/row-security.ts';
import type { MemberRecord } from '../database/schema.ts';
import { emit, headsRoom } from '../notices.ts';
import { isInAnotherCompany, readMember } from './members.ts';

const INVITATION_LIFE_MS = 14 * DAY;
const MAILED_INVITATIONS: Limit = { name: 'invitations', hits: 500, perMs: DAY };

const isInvited = sql<boolean>`status = 'invited'`;

/** Call it before reading who is invited, so that an expired invitation no longer counts. */
export async function expireInvitations({ db, now }: Context): Promise<void> {
  await db
    .updateTable('members')
    .set({ status: 'deactivated' })
    .where(isInvited)
    .where('invited_at', '<=', plus(now(), -INVITATION_LIFE_MS))
    .execute();
}

export function freshInvitation(
  { now, mailer }: Context,
  head: Actor,
): Pick<MemberRecord, 'status' | 'invited_by' | 'invited_at' | 'invitation_mail_due_at'> {
  return {
    status: 'invited',
    invited_by: head.userId,
    invited_at: now(),
    invitation_mail_due_at: mailer && now(),
  };
}

export async function invite(context: Context, head: Actor, { email, role }: Invitation): Promise<Member> {
  if (context.mailer) await throttle(context, MAILED_INVITATIONS, head.companyId);
  await expireInvitations(context);
  const userId = await ensureUser(context.db, email, null);
  const invited = { role, ...freshInvitation(context, head) };

  const member = await asMember(context, head, async (tx) => {
    const { numInsertedOrUpdatedRows } = await tx
      .insertInto('members')
      .values({ company_id: head.companyId, user_id: userId, ...invited })
      .onConflict((conflict) =>
        conflict
          .columns(['company_id', 'user_id'])
          .doUpdateSet(invited)
          .where('members.status', '=', 'deactivated'),
      )
      .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) throw new Refusal('already_member');
    return readMember(tx, userId);
  }).catch((error: unknown) => {
    throw isInAnotherCompany(error) ? new Refusal('already_member') : error;
  });
  context.signals.emit('queued:members');
  context.publish([emit([headsRoom(head.companyId)], 'team:changed', {})]);
  return member;
}

export async function acceptInvitation(context: Context, userId: string): Promise<void> {
  const { numUpdatedRows } = await context.db
    .updateTable('members')
    .set({ status: 'active', joined_at: context.now() })
    .where('user_id', '=', userId)
    .where(isInvited)
    .where('invited_at', '>', plus(context.now(), -INVITATION_LIFE_MS))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows) await announceProfile(context, userId);
}
