import type { ConversationRow, Role } from '@sales-chat/core';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import { changeConversations } from './change-set.ts';
import type { Assignee } from './locked-conversation.ts';
import { toRow } from './serializers.ts';

/** Locks the member's row, so that they cannot be deactivated while a client is being assigned to them. */
export function lockActiveMember(
  tx: Database,
  companyId: string,
  userId: string,
): Promise<(Assignee & { role: Role }) | undefined> {
  return tx
    .selectFrom('members as m')
    .innerJoin('users as u', 'u.id', 'm.user_id')
    .select(['m.user_id as userId', 'u.display_name as displayName', 'm.role', 'm.away'])
    .where('m.company_id', '=', companyId)
    .where('m.user_id', '=', userId)
    .where('m.status', '=', 'active')
    .forShare('m')
    .executeTakeFirst();
}

export async function assign(
  context: Context,
  head: Actor,
  id: string,
  userId: string | null,
): Promise<ConversationRow> {
  const assigned = await changeConversations(context, head, async (changes) => {
    // Member first, then conversation: the order in which a deactivation takes them.
    const assignee = userId === null ? null : await lockActiveMember(changes.tx, head.companyId, userId);
    const conversation = await changes.lock(id);
    if (assignee === undefined) throw new Refusal('invalid_assignee');
    conversation.assign(assignee);
    return conversation;
  });
  return toRow(assigned);
}
