import { NIL, v7 as newId } from 'uuid';
import type { Context } from '../context.ts';
import { insertAll, type Statement } from '../database/queries.ts';
import type { PushJobRecord } from '../database/schema.ts';

export type NewPushJob = Pick<PushJobRecord, 'company_id' | 'reason'> & Partial<PushJobRecord>;

/** The part of a change set that stores pushes with its final write. */
export interface Transaction {
  context: Context;
  statements: (Statement | null)[];
  afterCommit: (() => void)[];
}

const UNSET = { conversation_id: NIL, user_id: null, to_heads: false, from_seq: null, session_id: null };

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
  afterCommit.push(() => context.signals.emit('queued:push_jobs'));
}
