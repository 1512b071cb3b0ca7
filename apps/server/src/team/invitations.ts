import { DAY, type Invitation, type Member } from '@sales-chat/core';
import { sql } from 'kysely';
import type { Actor } from '../auth/identity.ts';
import { INVITATION_LIFE_MS } from '../auth/me.ts';
import { type Limit, throttle } from '../auth/throttle.ts';
import { ensureUser } from '../auth/users.ts';
import { Refusal } from '../common/errors.ts';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { isId } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import type { MemberRecord } from '../database/schema.ts';
import { announceMember, readMember, refuseIfInAnotherCompany, renameMember } from './members.ts';

const MAILED_INVITATIONS: Limit = { name: 'invitations', hits: 500, perMs: DAY };

const isInvited = sql<boolean>`status = 'invited'`;

/** Call it before reading who is invited, so that an expired invitation no longer counts. */
export async function expireInvitations({ db, now }: Context): Promise<void> {
  await db
    .updateTable('members')
    .set({ status: 'deactivated', invitation_problem: 'lapsed' })
    .where(isInvited)
    .where('invited_at', '<=', plus(now(), -INVITATION_LIFE_MS))
    .execute();
}

export function freshInvitation(
  { now, mailer }: Context,
  head: Actor,
): Partial<MemberRecord> & { status: 'invited' } {
  return {
    status: 'invited',
    invited_by: head.userId,
    invited_at: now(),
    invitation_mail_due_at: mailer && now(),
    invitation_problem: null,
  };
}

/** Call it outside a transaction, before anything that may mail an invitation. */
export async function countInvitation(context: Context, head: Actor): Promise<void> {
  if (context.mailer) await throttle(context, MAILED_INVITATIONS, head.companyId);
}

export async function invite(
  context: Context,
  head: Actor,
  { email, role, displayName }: Invitation,
): Promise<Member> {
  await countInvitation(context, head);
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
    if (displayName) await renameMember(tx, head.companyId, userId, displayName);
    return readMember(tx, userId);
  }).catch(refuseIfInAnotherCompany);
  await announceMember(context, member);
  return member;
}

/** Mails an invitation again, with a new 14 days. It brings back one that lapsed or was withdrawn. */
export async function resendInvitation(context: Context, head: Actor, userId: string): Promise<Member> {
  if (!isId(userId)) throw new Refusal('forbidden');
  await countInvitation(context, head);
  await expireInvitations(context);
  const member = await asMember(context, head, async (tx) => {
    await tx
      .updateTable('members')
      .set(freshInvitation(context, head))
      .where('user_id', '=', userId)
      .where((eb) => eb.or([isInvited, eb('invitation_problem', 'is not', null)]))
      .execute();
    return readMember(tx, userId);
  }).catch(refuseIfInAnotherCompany);
  if (member.status !== 'invited') throw new Refusal('not_invited');
  await announceMember(context, member);
  return member;
}

export async function acceptInvitation(context: Context, userId: string): Promise<void> {
  const joined = await context.db
    .updateTable('members')
    .set({ status: 'active', joined_at: context.now(), invitation_problem: null })
    .where('user_id', '=', userId)
    .where(isInvited)
    .where('invited_at', '>', plus(context.now(), -INVITATION_LIFE_MS))
    .returning('company_id as companyId')
    .executeTakeFirst();
  if (joined) await announceMember(context, { ...joined, userId, status: 'active' });
}
