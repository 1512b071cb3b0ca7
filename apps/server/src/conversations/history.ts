import { type HistoryPage, PAGE_SIZE } from '@sales-chat/core';
import { sql } from 'kysely';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { isId } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import { toDismissal, toMessage } from './serializers.ts';

/** Seqs have no gaps, so a page is a range of them, and the cursor is the lowest seq of the previous page. */
export function readHistory(
  context: Context,
  actor: Actor,
  id: string,
  cursor?: string,
): Promise<HistoryPage> {
  if (!isId(id)) throw new Refusal('forbidden');
  return asMember(context, actor, async (tx) => {
    const conversation = await tx
      .selectFrom('conversations')
      .select('last_seq')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!conversation) throw new Refusal('forbidden');
    const highest = Math.min(conversation.last_seq, cursor ? Number(cursor) - 1 : Infinity);
    const lowest = Math.max(1, highest - PAGE_SIZE + 1);

    const messages = await tx
      .selectFrom('messages')
      .selectAll()
      .where('conversation_id', '=', id)
      .where(sql<boolean>`seq between ${lowest} and ${highest}`)
      .orderBy('seq', 'desc')
      .execute();
    const dismissals = await tx
      .selectFrom('answers')
      .selectAll()
      .where('conversation_id', '=', id)
      .where(sql<boolean>`kind = 'dismissal' and seen_seq between ${lowest} and ${highest}`)
      .execute();
    return {
      items: messages.map(toMessage),
      dismissals: dismissals.sort((a, b) => b.ordinal - a.ordinal).map(toDismissal),
      followUpMarks: [],
      nextCursor: lowest > 1 ? String(lowest) : null,
      newerCursor: null,
    };
  });
}
