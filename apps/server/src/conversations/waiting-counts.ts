import { SECOND, type User, type WaitingCount } from '@sales-chat/core';
import type { Selectable } from 'kysely';
import { NIL } from 'uuid';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import { anyOf } from '../database/queries.ts';
import type { Schema } from '../database/schema.ts';
import { emit, headsRoom, userRoom } from '../notices.ts';
import { startLoop, type Stoppable } from '../work/loop.ts';

/** The `holder` of an unassigned conversation. */
export const NOBODY = NIL;

export type HolderCount = Omit<Selectable<Schema['waiting_counts']>, 'company_id'>;

export function readWaitingCounts(db: Database, companyId: string): Promise<HolderCount[]> {
  return db
    .selectFrom('waiting_counts')
    .select(['holder', 'waiting', 'version'])
    .where('company_id', '=', companyId)
    .execute();
}

export async function lockWaitingCounts(tx: Database, companyIds: string[]): Promise<void> {
  await tx
    .selectFrom('waiting_counts')
    .select('holder')
    .where('company_id', '=', anyOf(companyIds))
    .orderBy('company_id')
    .orderBy('holder')
    .forNoKeyUpdate()
    .execute();
}

/** One holder's count, or with null the whole company's. */
function countFor(counts: HolderCount[], holder: string | null): WaitingCount {
  const own = counts.filter((count) => holder === null || count.holder === holder);
  return {
    unansweredCount: own.reduce((sum, { waiting }) => sum + waiting, 0),
    countVersion: own.reduce((sum, { version }) => sum + Number(version), 0),
  };
}

export function countSeenBy(
  counts: HolderCount[],
  { role, userId }: Pick<User, 'role' | 'userId'>,
): WaitingCount {
  return countFor(counts, role === 'head' ? null : userId);
}

/** Tells open apps their unanswered count. Changes that come during one read share the next. */
export function startCountAnnouncer(context: Context): Stoppable {
  // For each company, the assignees whose counts have changed.
  const changed = new Map<string, Set<string | null>>();
  const options = { name: 'Announcing counts', everyMs: SECOND, pauseMs: 100, log: context.log };
  const loop = startLoop(options, async () => {
    for (const [companyId, assignees] of [...changed]) {
      const counts = await readWaitingCounts(context.db, companyId);
      const heads = headsRoom(companyId);
      const userIds = [...assignees].filter((id) => id !== null);
      context.publish([
        emit([heads], 'inbox:count', countFor(counts, null)),
        ...userIds.map((id) => emit([userRoom(id)], 'inbox:count', countFor(counts, id), [heads])),
      ]);
      // A change during the read has put a new set in its place, which stays for the next round.
      if (changed.get(companyId) === assignees) changed.delete(companyId);
    }
  });
  context.signals.on('countsChanged', (companyId, assignees) => {
    changed.set(companyId, new Set([...(changed.get(companyId) ?? []), ...assignees]));
    loop.wake();
  });
  return loop;
}
