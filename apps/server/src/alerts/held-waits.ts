import { type AlertState, holdsAlert, type Viewer, WAITING_KEYS_END } from '@sales-chat/core';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connect.ts';
import { toAlertState } from './alert-changes.ts';

/** Waiting conversations that alert the same people, so that core's rule can be asked once for them all. */
export interface WaitGroup extends AlertState {
  holder: string;
  count: number;
  since: Date;
}

const IS_WAITING = sql<boolean>`c.sort_key < ${sql.lit(WAITING_KEYS_END)}`;

export async function readWaitGroups(db: Database, companyId: string): Promise<WaitGroup[]> {
  const columns = ['holder', 'assigned_to', 'assignee_away', 'overdue'] as const;
  const groups = await db
    .selectFrom('conversations as c')
    .select([
      ...columns,
      sql<number>`count(*)::int`.as('count'),
      sql<Date>`min(unanswered_since)`.as('since'),
    ])
    .where('company_id', '=', companyId)
    .where(IS_WAITING)
    .groupBy(columns)
    .execute();
  return groups.map(({ holder, count, since, ...group }) => ({
    ...toAlertState({ ...group, state: 'unanswered', not_delivered: false }),
    holder,
    count,
    since,
  }));
}

/** How many waits a person holds, and when the longest began: at infinity if there is none. */
export function heldBy(viewer: Viewer, groups: WaitGroup[]): { count: number; since: number } {
  const held = groups.filter((group) => holdsAlert(viewer, group));
  return {
    count: held.reduce((sum, { count }) => sum + count, 0),
    since: Math.min(...held.map(({ since }) => since.getTime())),
  };
}

/** For `selectConversations`: the longest waits of these groups. */
export function longestWaitsOf(groups: WaitGroup[], limit: number): RawBuilder<unknown> {
  const conditions = groups.map(
    ({ holder, assigneeAway, overdue }) =>
      sql`(c.holder = ${holder} and c.assignee_away = ${assigneeAway} and c.overdue = ${overdue})`,
  );
  return sql`where ${IS_WAITING} and (${sql.join([sql`false`, ...conditions], sql` or `)})
    order by c.sort_key, c.id limit ${sql.lit(limit)}`;
}
