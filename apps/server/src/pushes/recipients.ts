import {
  type ConversationRow,
  describeAlert,
  holdsAlert,
  holdsClient,
  type Language,
  type PushRegistration,
  type Role,
} from '@sales-chat/core';
import type { Context } from '../context.ts';
import { readConversations } from '../conversations/queries.ts';
import { toRow } from '../conversations/serializers.ts';
import { countSeenBy, readWaitingCounts } from '../conversations/waiting-counts.ts';
import type { PushJobRecord } from '../database/schema.ts';
import type { Push } from './relay.ts';

interface Recipient {
  userId: string;
  role: Role;
  language: Language;
  device: PushRegistration;
}

/**
 * Decides from the present state who gets what, so that an alert held up by an outage is not sent after the
 * reply.
 */
export async function buildPushes(context: Context, jobs: PushJobRecord[]): Promise<Push[]> {
  const pushes: Push[] = [];
  for (const companyId of new Set(jobs.map(({ company_id }) => company_id))) {
    const recipients = await readRecipients(context, companyId);
    if (recipients.length === 0) continue;
    const ids = new Set(jobs.filter((job) => job.company_id === companyId).map((job) => job.conversation_id));
    const rows = (await readConversations(context.db, [...ids])).map(toRow);
    const counts = await readWaitingCounts(context.db, companyId);

    for (const row of rows) {
      const ownJobs = jobs.filter((job) => job.conversation_id === row.id);
      for (const recipient of recipients) {
        const content = contentFor(recipient, row, ownJobs);
        const badge = countSeenBy(counts, recipient).unansweredCount;
        if (content) pushes.push({ ...content, device: recipient.device, badge });
      }
    }
  }
  return pushes;
}

/** At most one push for all of a conversation's jobs, as each would replace the one before. */
function contentFor(
  recipient: Recipient,
  row: ConversationRow,
  jobs: PushJobRecord[],
): Pick<Push, 'body' | 'alert'> | null {
  const conversationId = row.id;
  const waits = holdsAlert(recipient, row);
  const raised = jobs.findLast(({ reason, user_id }) => {
    const applies =
      reason === 'undelivered' ? waits || (row.notDelivered && holdsClient(recipient, row)) : waits;
    return reason !== 'clear' && applies && (user_id ?? recipient.userId) === recipient.userId;
  });
  if (raised && raised.reason !== 'clear') {
    const reason = raised.reason === 'undelivered' && !row.notDelivered ? 'waiting' : raised.reason;
    const alert = describeAlert(row, reason, recipient.language);
    return { body: { kind: waits ? 'alert' : 'undelivered', conversationId }, alert };
  }
  const heldBefore = jobs.some(
    (job) => job.reason === 'clear' && holdsClient(recipient, { assignedTo: job.user_id }),
  );
  return heldBefore && !waits ? { body: { kind: 'clear', conversationId }, alert: null } : null;
}

async function readRecipients({ db, vault }: Context, companyId: string): Promise<Recipient[]> {
  const devices = await db
    .selectFrom('members as m')
    .innerJoin('users as u', 'u.id', 'm.user_id')
    .innerJoin('sessions as s', 's.user_id', 'm.user_id')
    .select(['m.user_id', 'm.role', 'u.language', 's.push_token_sealed', 's.push_platform'])
    .where('m.company_id', '=', companyId)
    .where('m.status', '=', 'active')
    .where('u.notifications_on', 'is', true)
    .where('s.push_token_sealed', 'is not', null)
    .execute();
  return devices.flatMap(
    ({ user_id: userId, role, language, push_token_sealed, push_platform: platform }) => {
      const token = push_token_sealed && vault.open(push_token_sealed);
      return token && platform
        ? [{ userId, role, language: language ?? 'en', device: { token, platform } }]
        : [];
    },
  );
}
