import { MINUTE, SECOND } from '@sales-chat/core';
import { sql } from 'kysely';
import { teamChanged } from '../auth/users.ts';
import type { Context } from '../context.ts';
import type { MemberRecord } from '../database/schema.ts';
import { type Mailer, whyMailFailed } from '../mail/mailer.ts';
import { lanAddresses } from '../settings/addresses.ts';
import { DueWork } from '../work/due-work.ts';
import type { Stoppable } from '../work/loop.ts';

const RETRY_MS = MINUTE;

const invitationMail = new DueWork({
  name: 'Mailing invitations',
  table: 'members',
  dueColumn: 'invitation_mail_due_at',
  only: sql`status = 'invited'`,
  pollMs: 5 * SECOND,
  // A mail that fails keeps its lease, and is tried again when that ends.
  leaseMs: RETRY_MS,
  longestWaitMs: RETRY_MS,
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
    .where('status', '=', 'invited')
    .where('invitation_mail_due_at', '=', member.invitation_mail_due_at)
    .execute();
  if (problem !== member.invitation_problem) publish([teamChanged(member.company_id)]);
}
