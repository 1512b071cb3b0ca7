import { SECOND } from '@sales-chat/core';
import { groupBy } from 'es-toolkit';
import { v7 as newId } from 'uuid';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { insertAll } from '../database/queries.ts';
import type { MemberRecord, Schema } from '../database/schema.ts';
import { emit, viewerRooms } from '../notices.ts';
import { DueWork } from '../work/due-work.ts';
import type { Stoppable } from '../work/loop.ts';
import { BATCH_SIZE, changeInBatches } from './background-changes.ts';
import type { ChangeSet } from './change-set.ts';
import { inboxSelection, readWaitingIds } from './inbox.ts';

/**
 * A waiting conversation follows its company's settings and its assignee's Away whenever it is locked. So after
 * a change to either, a review locks each of the company's waits once, in the background.
 */

/** A transaction that was under way at the change may have read the old values, so each review runs twice. */
const SECOND_PASS_AFTER_MS = 20 * SECOND;
const LEASE_MS = 30 * SECOND;

const reviews = new DueWork({
  name: 'Reviewing waits',
  table: 'wait_reviews',
  dueColumn: 'due_at',
  pollMs: 5 * SECOND,
  leaseMs: LEASE_MS,
  longestWaitMs: LEASE_MS,
});

/** Call it in the transaction that changes the company's hours or delays. */
export function followSettingsChange(changes: ChangeSet, companyId: string): void {
  const review = { id: newId(), company_id: companyId, is_second_pass: false, due_at: changes.now };
  changes.statements.push(insertAll('wait_reviews', [review]));
  changes.afterCommit.push(() => changes.context.signals.emit('queued:wait_reviews'));
}

/** Call it after changing the member's `away`. Their longest waits follow in the same transaction. */
export async function followAwayChange(
  changes: ChangeSet,
  { company_id, user_id }: Pick<MemberRecord, 'company_id' | 'user_id'>,
): Promise<void> {
  await changes.lockFree(inboxSelection({ filter: 'unanswered', manager: user_id }, BATCH_SIZE));
  followSettingsChange(changes, company_id);
  // Their answered rows say "away" too. Those can be many, so apps fetch the ones that they show.
  changes.notices.push(emit(viewerRooms(company_id, user_id), 'inbox:stale', {}));
}

export function startReviews(context: Context): Stoppable {
  return reviews.start(context, async () => {
    const claimed = await reviews.claim(context.db, context.now());
    for (const [companyId, asked] of Object.entries(groupBy(claimed, ({ company_id }) => company_id)))
      await review(context, companyId, asked);
  });
}

async function review(context: Context, companyId: string, asked: Schema['wait_reviews'][]): Promise<void> {
  const { db } = context;
  const waitingIds = await readWaitingIds(db, companyId);
  const { skipped } = await changeInBatches(context, 'server', waitingIds, () => null);
  const nextPassAt = plus(context.now(), SECOND_PASS_AFTER_MS);
  for (const { id, is_second_pass } of asked) {
    if (is_second_pass && skipped.length === 0)
      await db.deleteFrom('wait_reviews').where('id', '=', id).execute();
    else await reviews.reschedule(db, { id }, nextPassAt, { is_second_pass: true });
  }
}
