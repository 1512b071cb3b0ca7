import {
  describeContent,
  type DismissalsPage,
  type DismissalsQuery,
  PAGE_SIZE,
  type TotalFigures,
  wholeSecondsBetween,
} from '@sales-chat/core';
import { type RawBuilder, sql } from 'kysely';
import { Refusal } from '../common/errors.ts';
import { readConversations } from '../conversations/queries.ts';
import { toDismissal, toRow } from '../conversations/serializers.ts';
import type { Database } from '../database/connect.ts';
import { isId } from '../database/queries.ts';
import type { AnswerRecord, MessageRecord } from '../database/schema.ts';

/** The dismissals `d` that the dashboard counts and lists. */
const countedSince = (since: Date): RawBuilder<unknown> =>
  sql`d.kind = 'dismissal' and d.ended_at is null and not d.only_follow_ups and d.at >= ${since}`;

// The limit keeps it to one look-up for each dismissal, where a join would read every reply ever sent.
const NEVER_ANSWERED = sql`(select true from answers
  where conversation_id = d.conversation_id and kind = 'reply' and ended_at is null limit 1) is null`;

export type DismissalFigures = Pick<
  TotalFigures,
  'dismissals' | 'neverAnswered' | 'neverAnsweredUnexplained'
>;

/** By author, and under null for the whole company, where a client whom two people dismissed counts once. */
export async function countDismissals(
  tx: Database,
  since: Date,
): Promise<Map<string | null, DismissalFigures>> {
  const { rows } = await sql<DismissalFigures & { author_id: string | null }>`
    with d as materialized (
      select author_id, conversation_id, reason, ${NEVER_ANSWERED} as never_answered
      from answers d where ${countedSince(since)}
    )
    select author_id, count(*)::int as dismissals,
      count(distinct conversation_id) filter (where never_answered)::int as "neverAnswered",
      count(distinct conversation_id) filter (where never_answered and reason is null)::int
        as "neverAnsweredUnexplained"
    from d group by rollup (author_id)`.execute(tx);
  return new Map(rows.map(({ author_id, ...figures }) => [author_id, figures]));
}

function beforeCursor(cursor: string): RawBuilder<unknown> {
  const [, time, id] = /^(\d{1,14})_(.+)$/.exec(cursor) ?? [];
  if (!isId(id)) throw new Refusal('invalid_cursor');
  return sql`(d.at, d.id) < (${new Date(Number(time))}, ${id}::uuid)`;
}

interface Listed extends AnswerRecord {
  never_answered: boolean;
  /** Null once the client is erased. */
  last: Pick<MessageRecord, 'seq' | 'kind' | 'text'> | null;
  waiting_since: Date | null;
}

export async function listDismissals(
  tx: Database,
  since: Date,
  { manager, cursor }: DismissalsQuery,
): Promise<DismissalsPage> {
  const conditions = [
    countedSince(since),
    manager && sql`d.author_id = ${manager}`,
    cursor && beforeCursor(cursor),
  ];
  // One look-up for each seq. With `= any`, PostgreSQL may read the conversation's whole history.
  const covered = sql`from unnest(d.covered_seqs) wanted cross join lateral (
    select seq, kind, text, created_at from messages
    where conversation_id = d.conversation_id and seq = wanted and direction = 'in' limit 1) message`;
  const { rows } = await sql<Listed>`
    select d.*, ${NEVER_ANSWERED} as never_answered,
      (select json_build_object('seq', seq, 'kind', kind, 'text', text) ${covered} order by seq desc limit 1) as last,
      (select min(created_at) ${covered}) as waiting_since
    from answers d where ${sql.join(conditions.filter(Boolean), sql` and `)}
    order by d.at desc, d.id desc limit ${sql.lit(PAGE_SIZE + 1)}`.execute(tx);

  const page = rows.slice(0, PAGE_SIZE);
  const conversations = await readConversations(
    tx,
    page.map(({ conversation_id }) => conversation_id),
  );
  const names = new Map(conversations.map(toRow).map(({ id, contact }) => [id, contact.name]));
  const end = rows.length > PAGE_SIZE ? page.at(-1) : undefined;
  return {
    items: page.map(({ last, waiting_since, never_answered, ...record }) => ({
      ...toDismissal(record),
      contactName: names.get(record.conversation_id) ?? null,
      text: last && describeContent(last.kind, last.text, 'en'),
      kind: last?.kind ?? null,
      seq: last?.seq ?? null,
      waitedSeconds: waiting_since && wholeSecondsBetween(waiting_since.getTime(), record.at.getTime()),
      neverAnswered: never_answered,
    })),
    nextCursor: end ? `${end.at.getTime()}_${end.id}` : null,
  };
}
