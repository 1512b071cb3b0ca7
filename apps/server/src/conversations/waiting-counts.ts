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
export function countFor(counts: HolderCount[], holder: string | null): WaitingCount {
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
  const changed = new Map<string, Set<string>>();

  const loop = startLoop(
    { name: 'Announcing counts', everyMs: SECOND, pauseMs: 100, log: context.log },
    async () => {
      for (const [companyId, assignees] of [...changed]) {
        changed.delete(companyId);
        const counts = await readWaitingCounts(context.db, companyId).catch((error: unknown) => {
          remember(companyId, [...assignees]);
          throw error;
        });
        const heads = headsRoom(companyId);
        context.publish([
          emit([heads], 'inbox:count', countFor(counts, null)),
          ...[...assignees].map((id) => emit([userRoom(id)], 'inbox:count', countFor(counts, id), [heads])),
        ]);
      }
    },
  );

  function remember(companyId: string, assignees: (string | null)[]): void {
    const userIds = changed.get(companyId) ?? new Set();
    for (const userId of assignees) if (userId) userIds.add(userId);
    changed.set(companyId, userIds);
  }

  context.signals.on('countsChanged', (companyId, assignees) => {
    remember(companyId, assignees);
    loop.wake();
  });
  return loop;
}
