import type { User, WaitingCount } from '@sales-chat/core';
import type { Selectable } from 'kysely';
import { NIL } from 'uuid';
import type { Database } from '../database/connect.ts';
import type { Schema } from '../database/schema.ts';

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
