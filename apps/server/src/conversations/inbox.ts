import { type InboxPage, type InboxQuery, PAGE_SIZE, positionOf, WAITING_KEYS_END } from '@sales-chat/core';
import { type RawBuilder, sql } from 'kysely';
import type { Actor } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import { isId } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import { selectConversations } from './queries.ts';
import { toRow } from './serializers.ts';
import { countSeenBy, NOBODY, readWaitingCounts } from './waiting-counts.ts';

function afterCursor(cursor: string): RawBuilder<unknown> {
  const [, key, id] = /^(-?\d{1,16})_(.+)$/.exec(cursor) ?? [];
  if (!isId(id)) throw new Refusal('invalid_cursor');
  return sql`(c.sort_key, c.id) > (${key}::bigint, ${id}::uuid)`;
}

/**
 * Row-level security adds the conditions on company and assignee, which are the first columns of each index.
 */
export function inboxSelection(
  { filter, channel, manager, cursor }: InboxQuery,
  limit: number,
): RawBuilder<unknown> {
  const conditions = [
    sql`true`,
    filter === 'unanswered' && sql`c.sort_key < ${sql.lit(WAITING_KEYS_END)}`,
    filter === 'follow_up' && sql`(c.follow_up is not null or c.due_follow_ups is not null)`,
    channel && sql`c.channel_type = ${channel}`,
    manager && sql`c.holder = ${manager === 'none' ? NOBODY : manager}`,
    cursor && afterCursor(cursor),
  ].filter(Boolean);
  return sql`where ${sql.join(conditions, sql` and `)} order by c.sort_key, c.id limit ${sql.lit(limit)}`;
}

/** The ids of a company's waiting conversations, or one holder's, the longest wait first. */
export async function readWaitingIds(db: Database, companyId: string, holder?: string): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from conversations
    where company_id = ${companyId} and sort_key < ${sql.lit(WAITING_KEYS_END)} ${holder ? sql`and holder = ${holder}` : sql``}
    order by sort_key, id`.execute(db);
  return rows.map(({ id }) => id);
}

export function readInbox(context: Context, actor: Actor, query: InboxQuery): Promise<InboxPage> {
  const selection = inboxSelection(query, PAGE_SIZE + 1);
  return asMember(context, actor, async (tx) => {
    const found = await selectConversations(tx, selection);
    const counts = await readWaitingCounts(tx, actor.companyId);
    const items = found.slice(0, PAGE_SIZE).map(toRow);
    const last = found.length > PAGE_SIZE ? items.at(-1) : undefined;
    return {
      items,
      nextCursor: last ? `${positionOf(last).key}_${last.id}` : null,
      ...countSeenBy(counts, actor),
      serverTime: context.now().toISOString(),
    };
  });
}
