import type { Context } from '../context.ts';
import { insertPushJobs, type NewPushJob } from './push-jobs.ts';

async function queue(context: Context, job: NewPushJob): Promise<void> {
  await insertPushJobs(context, [job])?.execute(context.db);
  context.signals.emit('queued:push_jobs');
}

/** Takes off a person's closed phones what they should no longer show. Call it after the commit. */
export function recheckTrays(context: Context, companyId: string, userId: string): Promise<void> {
  return queue(context, { company_id: companyId, reason: 'recheck', user_id: userId });
}

/** Takes an erased client off closed phones. Call it after the commit. */
export function clearErasedAlerts(
  context: Context,
  companyId: string,
  conversationId: string,
): Promise<void> {
  return queue(context, { company_id: companyId, reason: 'check', conversation_id: conversationId });
}
