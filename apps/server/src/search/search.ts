import { type SearchHit, type SearchPage, searchPage, type SearchQuery, searchQuery } from '@sales-chat/core';
import { sql } from 'kysely';
import { MAX } from 'uuid';
import { memberOf } from '../auth/identity.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { readConversations } from '../conversations/queries.ts';
import { toRow } from '../conversations/serializers.ts';
import type { Database } from '../database/connect.ts';
import { isId } from '../database/queries.ts';
import { asMember } from '../database/row-security.ts';
import { addRoute, type Api } from '../http/api.ts';

const HITS_PER_PAGE = 20;
const MIN_DIGITS = 4;

/** A client, or with `seq` one of their messages. Hits of each kind are ordered by these, newest first. */
interface Position {
  id: string;
  seq: number | null;
  at: Date;
}

const FIRST_CLIENT: Position = { id: MAX, seq: null, at: new Date('9999-01-01') };
const FIRST_MESSAGE: Position = { ...FIRST_CLIENT, seq: 0 };
const POSITION = sql`found_id as id, found_seq as seq, found_at as at`;

const toCursor = ({ id, seq, at }: Position): string => [at.getTime(), id, seq].join('_');

function fromCursor(cursor: string): Position {
  const [, at, id, seq] = /^(\d{1,14})_([^_]+)_(\d{0,9})$/.exec(cursor) ?? [];
  if (!isId(id)) throw new Refusal('invalid_cursor');
  return { id, seq: seq ? Number(seq) : null, at: new Date(Number(at)) };
}

/** Numbers are stored with their country code, and people also type them with "00" or a national "0" first. */
function digitRuns(typed: string): string[] {
  const plain = typed.normalize('NFKC');
  if (/\p{L}/u.test(plain)) return [];
  const digits = plain.replace(/\D/g, '');
  const withoutZeros = digits.length > MIN_DIGITS + 2 ? [digits.replace(/^00?/, '')] : [];
  return [digits, ...withoutZeros].filter((run) => run.length >= MIN_DIGITS);
}

async function findClients(tx: Database, q: string, { at, id }: Position, most: number): Promise<Position[]> {
  const found = sql`find_clients(${q}, ${digitRuns(q)}, ${at}, ${id}, ${most})`;
  return (await sql<Position>`select ${POSITION} from ${found}`.execute(tx)).rows;
}

async function findMessages(tx: Database, q: string, after: Position, most: number): Promise<Position[]> {
  const found = sql`find_messages(${q}, ${after.at}, ${after.id}, ${after.seq}, ${most})`;
  return (await sql<Position>`select ${POSITION} from ${found}`.execute(tx)).rows;
}

/** Under the caller's own role, so that row-level security has the last word on what was found. */
async function readHits(tx: Database, positions: Position[]): Promise<SearchHit[]> {
  const ids = positions.map(({ id }) => id);
  const rows = (await readConversations(tx, ids)).map(toRow);
  const { rows: messages } = await sql<{ conversation_id: string; id: string; seq: number; text: string }>`
    select m.* from unnest(${ids}::uuid[], ${positions.map(({ seq }) => seq)}::int[]) as hit (id, seq)
    cross join lateral (
      select conversation_id, id, seq, text from messages where conversation_id = hit.id and seq = hit.seq limit 1
    ) m`.execute(tx);

  return positions.flatMap(({ id, seq, at }): SearchHit[] => {
    const conversation = rows.find((row) => row.id === id);
    if (!conversation) return [];
    if (seq === null) return [{ conversation, message: null }];
    const found = messages.find((message) => message.conversation_id === id && message.seq === seq);
    return found
      ? [{ conversation, message: { id: found.id, seq, text: found.text, at: at.toISOString() } }]
      : [];
  });
}

async function search(tx: Database, { q, cursor }: SearchQuery): Promise<SearchPage> {
  const after = cursor ? fromCursor(cursor) : FIRST_CLIENT;
  const found = after.seq === null ? await findClients(tx, q, after, HITS_PER_PAGE + 1) : [];
  const room = HITS_PER_PAGE + 1 - found.length;
  if (room > 0) found.push(...(await findMessages(tx, q, after.seq === null ? FIRST_MESSAGE : after, room)));

  const page = found.slice(0, HITS_PER_PAGE);
  const last = found.length > HITS_PER_PAGE ? page.at(-1) : undefined;
  return { items: page.length > 0 ? await readHits(tx, page) : [], nextCursor: last ? toCursor(last) : null };
}

export function searchRoutes(api: Api, context: Context): void {
  addRoute(api, 'GET', '/search', {
    summary: 'Find clients, then messages: the newest first, 20 a page',
    description:
      'A name or username is found by the start of its words, a number by 4 or more of its digits, and a ' +
      'message by all the words, the last as a prefix. Letter case and accents do not matter.',
    querystring: searchQuery,
    response: searchPage,
    handler: ({ identity, query }) => asMember(context, memberOf(identity), (tx) => search(tx, query)),
  });
}
