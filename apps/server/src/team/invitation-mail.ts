import type { Language } from '@sales-chat/core';
import { sql } from 'kysely';
import { MINUTE, plus, SECOND } from '../common/time.ts';
import type { Context } from '../context.ts';
import type { Mailer } from '../mail/mailer.ts';
import { startLoop, type Stoppable } from '../work/loop.ts';

interface DueInvitation {
  userId: string;
  to: string;
  companyName: string;
  inviterName: string;
  language: Language;
}

/** Mails invitations after their commit, and again each minute while the mail server is away. */
export function startInvitationMail(context: Context, mailer: Mailer): Stoppable {
  const { db, now, log } = context;
  const loop = startLoop({ name: 'Mailing invitations', everyMs: 5 * SECOND, log }, async () => {
    const { rows: due } = await sql<DueInvitation>`
      update members m set invitation_mail_due_at = ${plus(now(), MINUTE)}
      from users invited, users inviter, companies c
      where m.status = 'invited' and m.invitation_mail_due_at <= ${now()}
        and invited.id = m.user_id and inviter.id = m.invited_by and c.id = m.company_id
      returning m.user_id as "userId", invited.email as "to", c.name as "companyName",
        inviter.display_name as "inviterName", coalesce(invited.language, inviter.language, 'en') as language
    `.execute(db);

    await Promise.all(
      due.map(async ({ userId, ...invitation }) => {
        try {
          await mailer.sendInvitation({ ...invitation, appUrl: context.origin() });
        } catch (error) {
          const {
            message,
            responseCode = 0,
            command,
          } = error as Error & { responseCode?: number; command?: string };
          log.error(`An invitation was not mailed. Check the address, SMTP_URL and MAIL_FROM: ${message}`);
          if (command !== 'RCPT TO' || responseCode < 500) return;
        }
        await db
          .updateTable('members')
          .set({ invitation_mail_due_at: null })
          .where('user_id', '=', userId)
          .execute();
      }),
    );
  });
  context.signals.on('invitationQueued', loop.wake);
  return loop;
}
