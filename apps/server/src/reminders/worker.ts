import { SECOND } from '@sales-chat/core';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { BATCH_SIZE, changeInBatches } from '../conversations/background-changes.ts';
import { changeConversations } from '../conversations/change-set.ts';
import { fireDueStep } from '../conversations/clocks.ts';
import { fireDueFollowUp } from '../conversations/follow-ups.ts';
import { startReviews } from '../conversations/reviews.ts';
import { DueWork } from '../work/due-work.ts';
import type { Stoppable } from '../work/loop.ts';

/** A step is stored in the transaction that locks its conversation, so it fires once and needs no lease. */
const dueConversations = new DueWork({
  name: 'Reminding',
  table: 'conversations',
  dueColumn: 'due_at',
  pollMs: SECOND,
  leaseMs: 0,
  afterClockStep: restartClocksAheadOf,
});

/** Fires reminders, overdue alerts, window warnings and follow-ups as they fall due. */
export function startReminders(context: Context): Stoppable {
  const firing = dueConversations.start(context, async () => {
    const due = await dueConversations.findDue(context.db, context.now(), 1);
    return due.length > 0 && fireBatch(context);
  });
  const reviewing = startReviews(context);
  return { stop: async () => void (await Promise.all([firing.stop(), reviewing.stop()])) };
}

/** True if more may be due. */
function fireBatch(context: Context): Promise<boolean> {
  return changeConversations(context, 'server', async (changes) => {
    const { now } = changes;
    const batch = await changes.lockFree(
      sql`where due_at <= ${now} order by due_at limit ${sql.lit(BATCH_SIZE)}`,
    );
    for (const conversation of batch) {
      if (!fireDueFollowUp(conversation, now)) fireDueStep(conversation, now);
    }
    return batch.length > 0;
  });
}

/** A wait's clock that starts in the future starts now. One that is locked is left for the next check. */
async function restartClocksAheadOf(context: Context, latest: Date): Promise<void> {
  const ahead = await context.db
    .selectFrom('conversations')
    .select('id')
    .where('due_at', '>', latest)
    .where('clock_started_at', '>', latest)
    .execute();
  const ids = ahead.map(({ id }) => id);
  await changeInBatches(context, 'server', ids, (batch, { now }) => {
    for (const { record } of batch)
      if (record.clock_started_at && record.clock_started_at > latest) record.clock_started_at = now;
  });
}
