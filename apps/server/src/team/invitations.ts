import { DAY, type Invitation, type Member, MINUTE, SECOND } from '@sales-chat/core';
import { sql } from 'kysely';
import type { Actor } from '../auth/identity.ts';
import { type Limit, throttle } from '../auth/throttle.ts';
import { ensureUser, teamChanged } from '../auth/users.ts';
import { Refusal } from '../common/errors.ts';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { isId } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import type { MemberRecord } from '../database/schema.ts';
import { type Mailer, whyMailFailed } from '../mail/mailer.ts';
import { lanAddresses } from '../settings/addresses.ts';
import { DueWork } from '../work/due-work.ts';
import type { Stoppable } from '../work/loop.ts';
import { announceMember, readMember, refuseIfInAnotherCompany, renameMember } from './members.ts';

const INVITATION_LIFE_MS = 14 * DAY;
const MAIL_RETRY_MS = MINUTE;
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
  await expireInvitations(context);
  const joined = await context.db
    .updateTable('members')
    .set({ status: 'active', joined_at: context.now(), invitation_problem: null })
    .where('user_id', '=', userId)
    .where(isInvited)
    .returning('company_id as companyId')
    .executeTakeFirst();
  if (joined) await announceMember(context, { ...joined, userId, status: 'active' });
}

const invitationMail = new DueWork({
  name: 'Mailing invitations',
  table: 'members',
  dueColumn: 'invitation_mail_due_at',
  only: isInvited,
  pollMs: 5 * SECOND,
  // A mail that fails keeps its lease, and is tried again when that ends.
  leaseMs: MAIL_RETRY_MS,
  longestWaitMs: MAIL_RETRY_MS,
});

/** Mails invitations after their commit, and again each minute while the mail server is away. */
export function startInvitationMail(context: Context): Stoppable | null {
  const { db, now, mailer } = context;
  if (!mailer) return null;
  return invitationMail.start(context, async () => {
    const due = await invitationMail.claim(db, now());
    await Promise.all(due.map((member) => mailInvitation(context, mailer, member)));
  });
}

/** With --lan the server's own address is the loopback one, which no phone can reach. */
function addressForPhones({ settings, origin }: Context): string {
  const [lanAddress] = settings.mode === 'lan' ? lanAddresses() : [];
  return lanAddress ? `http://${lanAddress}:${new URL(origin()).port || 80}` : origin();
}

async function mailInvitation(context: Context, mailer: Mailer, member: MemberRecord): Promise<void> {
  const { db, log, publish } = context;
  const invitation = await db
    .selectFrom(['users as invited', 'users as inviter', 'companies as c'])
    .select(['invited.email as to', 'c.name as companyName', 'inviter.display_name as inviterName'])
    .select((eb) => eb.fn.coalesce('invited.language', 'inviter.language').as('language'))
    .where('invited.id', '=', member.user_id)
    .where('inviter.id', '=', member.invited_by)
    .where('c.id', '=', member.company_id)
    .executeTakeFirstOrThrow();
  let problem: MemberRecord['invitation_problem'] = null;
  try {
    await mailer.sendInvitation({
      ...invitation,
      language: invitation.language ?? 'en',
      appUrl: addressForPhones(context),
    });
  } catch (error) {
    log.error(
      `An invitation was not mailed. Check the address, SMTP_URL and MAIL_FROM: ${(error as Error).message}`,
    );
    problem = whyMailFailed(error) === 'temporary' ? 'mail_delayed' : 'mail_refused';
  }
  await db
    .updateTable('members')
    .set({ invitation_problem: problem, ...(problem !== 'mail_delayed' && { invitation_mail_due_at: null }) })
    .where('company_id', '=', member.company_id)
    .where('user_id', '=', member.user_id)
    // Unless it was withdrawn, accepted or sent again meanwhile.
    .where(isInvited)
    .where('invitation_mail_due_at', '=', member.invitation_mail_due_at)
    .execute();
  if (problem !== member.invitation_problem) publish([teamChanged(member.company_id)]);
}
