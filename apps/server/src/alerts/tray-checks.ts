import { NIL, v7 as newId } from 'uuid';
import type { Context } from '../context.ts';

/** Takes off a person's closed phones what they should no longer show. Call it after the commit. */
export async function recheckTrays(context: Context, companyId: string, userId: string): Promise<void> {
  if (!context.settings.pushRelayUrl) return;
  await context.db
    .insertInto('push_jobs')
    .values({ id: newId(), company_id: companyId, conversation_id: NIL, reason: 'clear', user_id: userId })
    .execute();
  context.signals.emit('queued:push_jobs');
}

/** Takes an erased client off closed phones. Call it after the commit. */
export async function clearErasedAlerts(
  context: Context,
  companyId: string,
  conversationId: string,
): Promise<void> {
  if (!context.settings.pushRelayUrl) return;
  await context.db
    .insertInto('push_jobs')
    .values({ id: newId(), company_id: companyId, conversation_id: conversationId, reason: 'clear' })
    .execute();
  context.signals.emit('queued:push_jobs');
}
