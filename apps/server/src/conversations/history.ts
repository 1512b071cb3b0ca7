import { type HistoryPage, type HistoryQuery, PAGE_SIZE } from '@sales-chat/core';
import { type RawBuilder, sql } from 'kysely';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { isId } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import { toDismissal, toFollowUpMark, toMessage } from './serializers.ts';

const NEWER = 'after';

/** Seqs have no gaps, so a page is a range of them, and a cursor is the seq at the edge of the page before. */
function rangeOf({ cursor, around }: HistoryQuery, lastSeq: number): [lowest: number, highest: number] {
  if (cursor?.startsWith(NEWER)) {
    const lowest = Number(cursor.slice(NEWER.length)) + 1;
    return [lowest, Math.min(lastSeq, lowest + PAGE_SIZE - 1)];
  }
  const centred = around ? Math.max(PAGE_SIZE, Number(around) + PAGE_SIZE / 2) : Infinity;
  const highest = Math.min(lastSeq, cursor ? Number(cursor) - 1 : centred);
  return [Math.max(1, highest - PAGE_SIZE + 1), highest];
}

const newestFirst = (a: { ordinal: number }, b: { ordinal: number }): number => b.ordinal - a.ordinal;

export function readHistory(
  context: Context,
  actor: Actor,
  id: string,
  query: HistoryQuery,
): Promise<HistoryPage> {
  if (!isId(id)) throw new Refusal('forbidden');
  return asMember(context, actor, async (tx) => {
    const conversation = await tx
      .selectFrom('conversations')
      .select('last_seq')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!conversation) throw new Refusal('forbidden');
    const [lowest, highest] = rangeOf(query, conversation.last_seq);
    const onPage = (seq: string): RawBuilder<boolean> =>
      sql`conversation_id = ${id} and ${sql.ref(seq)} between ${lowest} and ${highest}`;

    const messages = await tx
      .selectFrom('messages')
      .selectAll()
      .where(onPage('seq'))
      .orderBy('seq', 'desc')
      .execute();
    const dismissals = await tx
      .selectFrom('answers')
      .selectAll()
      .where(onPage('seen_seq'))
      .where('kind', '=', 'dismissal')
      .execute();
    const marks = await tx.selectFrom('follow_up_marks').selectAll().where(onPage('after_seq')).execute();
    return {
      items: messages.map(toMessage),
      dismissals: dismissals.sort(newestFirst).map(toDismissal),
      followUpMarks: marks.sort(newestFirst).map(toFollowUpMark),
      nextCursor: lowest > 1 ? String(lowest) : null,
      newerCursor: highest < conversation.last_seq ? `${NEWER}${Math.max(0, highest)}` : null,
    };
  });
}
