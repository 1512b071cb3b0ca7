import { SECOND } from '@sales-chat/core';
import { sql } from 'kysely';
import { plus } from '../common/time.ts';
import type { Context } from '../context.ts';
import { BATCH_SIZE, changeInBatches } from '../conversations/batches.ts';
import { changeConversations } from '../conversations/change-set.ts';
import { CLOCK_TOLERANCE_MS, fireDueStep } from '../conversations/clocks.ts';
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
});

/** Fires reminders, overdue alerts, window warnings and follow-ups as they fall due. */
export function startReminders(context: Context): Stoppable {
  // Infinity asks for a check: at the start, as the clock may have stepped back while the server was down.
  let lastRoundAt = Infinity;
  const firing = dueConversations.start(context, async () => {
    const now = context.now();
    const clocksAreSound = +now >= lastRoundAt || (await restartClocksAheadOf(context, now));
    lastRoundAt = clocksAreSound ? +now : Infinity;
    return (await dueConversations.findDue(context.db, now, 1)).length > 0 && fireBatch(context);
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

/**
 * After the system's clock has stepped back, a wait's clock may start in the future. Locking its conversation
 * brings that to now. False if some were locked by others.
 */
async function restartClocksAheadOf(context: Context, now: Date): Promise<boolean> {
  const ahead = await context.db
    .selectFrom('conversations')
    .select('id')
    .where('due_at', '>', now)
    .where('clock_started_at', '>', plus(now, CLOCK_TOLERANCE_MS))
    .execute();
  const { skipped } = await changeInBatches(
    context,
    'server',
    ahead.map(({ id }) => id),
    () => null,
  );
  return skipped.length === 0;
}
