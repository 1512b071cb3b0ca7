import { sql } from 'kysely';
import quickselect from 'quickselect';
import type { Database } from '../database/connect.ts';

export interface Period {
  since: Date;
  /** Oldest first. Each ends where the next starts. */
  days: { date: string; start: Date }[];
}

/** The seconds of some ReplyStats, as big-endian integers end to end. */
export type Times = Buffer;
const BYTES_EACH = 4;

/** The replies of one member on one day. */
export interface DayOfReplies {
  authorId: string;
  /** An index into the period's days. */
  day: number;
  sent: number;
  plain: Times;
  working: Times;
  clientWorking: Times;
}

/**
 * One pass over an index. The dashboard takes five kinds of median over the same replies, and sorting
 * them five times in the database takes longer than fetching their times.
 */
export async function readReplies(tx: Database, { days }: Period): Promise<DayOfReplies[]> {
  const starts = days.map(({ start }) => start.toISOString());
  const times = (column: string): unknown => sql`coalesce(string_agg(int4send(${sql.ref(column)}), ''), '')`;
  const { rows } = await sql<DayOfReplies>`
    select m.user_id as "authorId", day.number::int - 1 as day, replies.*
    from members m
    cross join unnest(${starts}::timestamptz[], ${[...starts.slice(1), 'infinity']}::timestamptz[])
      with ordinality day (starts, ends, number)
    cross join lateral (
      select count(*)::int as sent, ${times('wait_seconds')} as plain, ${times('working_seconds')} as working,
        ${times('client_working_seconds')} as "clientWorking"
      from answers
      where kind = 'reply' and ended_at is null and author_id = m.user_id and at >= day.starts and at < day.ends
    ) replies
    where replies.sent > 0`.execute(tx);
  return rows;
}

export function countTimes(groups: Times[]): number {
  return groups.reduce((sum, { length }) => sum + length, 0) / BYTES_EACH;
}

export function median(groups: Times[]): number | null {
  const bytes = Buffer.concat(groups);
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const values = new Array<number>(countTimes(groups));
  if (values.length === 0) return null;
  for (let index = 0; index < values.length; index++) values[index] = view.getInt32(index * BYTES_EACH);

  const [low, high] = [(values.length - 1) >> 1, values.length >> 1];
  quickselect(values, low);
  // All that follows `low` is now no smaller, so an even count's other middle value lies there.
  if (high > low) quickselect(values, high, high);
  return ((values[low] as number) + (values[high] as number)) / 2;
}
