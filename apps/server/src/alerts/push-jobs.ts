import { v7 as newId } from 'uuid';
import type { Context } from '../context.ts';
import { insertAll, type Statement } from '../database/queries.ts';
import type { PushJobRecord } from '../database/schema.ts';

export type NewPushJob = Pick<PushJobRecord, 'company_id'> & Partial<PushJobRecord>;

/** The part of a change set that stores pushes with its final write. */
export interface Transaction {
  context: Context;
  statements: (Statement | null)[];
  afterCommit: (() => void)[];
}

const UNSET = { conversation_id: null, reason: null, user_id: null, to_heads: false };

/** Null where there is no relay to send them to. */
export function insertPushJobs({ settings }: Context, jobs: NewPushJob[]): Statement | null {
  if (!settings.pushRelayUrl) return null;
  return insertAll(
    'push_jobs',
    jobs.map((job) => ({ id: newId(), ...UNSET, ...job })),
  );
}

export function queuePushes({ context, statements, afterCommit }: Transaction, jobs: NewPushJob[]): void {
  const insert = insertPushJobs(context, jobs);
  if (!insert) return;
  statements.push(insert);
  afterCommit.push(() => context.signals.emit('queued:device_alerts'));
}

/** Takes off closed phones what they should no longer show, of one client or for one person. Call it after the commit. */
export async function recheckTrays(context: Context, job: NewPushJob): Promise<void> {
  await insertPushJobs(context, [job])?.execute(context.db);
  context.signals.emit('queued:device_alerts');
}
