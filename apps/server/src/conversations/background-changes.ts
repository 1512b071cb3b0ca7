import { setImmediate } from 'node:timers/promises';
import { sql } from 'kysely';
import pLimit from 'p-limit';
import type { Actor } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { isLockTimeout } from '../database/errors.ts';
import { anyOf } from '../database/queries.ts';
import { changeConversations, type ChangeSet } from './change-set.ts';
import type { LockedConversation } from './locked-conversation.ts';

/** Ways to change conversations so that neither a long job nor a stuck lock holds up other work. */

/** Work on many conversations takes this many in each transaction, so that no webhook waits long for one. */
export const BATCH_SIZE = 200;

/**
 * Changes many conversations, each batch in the Inbox's order, and passes over those that someone else has
 * locked. Gives each committed batch's result, and the ids that it did not get.
 */
export async function changeInBatches<T>(
  context: Context,
  actor: Actor | 'server',
  ids: string[],
  work: (batch: LockedConversation[], changes: ChangeSet) => Promise<T> | T,
): Promise<{ results: T[]; skipped: string[] }> {
  const results: T[] = [];
  const left = new Set(ids);
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    const [batch, result] = await changeConversations(context, actor, async (changes) => {
      const wanted = anyOf(ids.slice(start, start + BATCH_SIZE));
      const locked = await changes.lockFree(sql`where c.id = ${wanted} order by c.sort_key, c.id`);
      return [locked, await work(locked, changes)] as const;
    });
    results.push(result);
    for (const { record } of batch) left.delete(record.id);
    // The embedded database never yields to the network, so requests get their turn here.
    await setImmediate();
  }
  return { results, skipped: [...left] };
}

/** Half of the pool, so that stuck locks leave connections for everything else. */
const waitingForLocks = pLimit(6);
const lastInQueue = new Map<string, Promise<unknown>>();

/**
 * Runs a change that may have to wait for a conversation's lock, after the others that are queued for it. So a
 * stuck lock holds up one connection, however many ask for it. When one gives up on the lock, those behind it
 * fail too. `work` must not wait for another queued change.
 */
export async function changeInQueue<T>(
  context: Context,
  conversationId: string,
  work: (changes: ChangeSet) => Promise<T>,
): Promise<T> {
  const change = (lastInQueue.get(conversationId) ?? Promise.resolve())
    .catch((error: unknown) => {
      if (isLockTimeout(error)) throw error;
    })
    .then(() => waitingForLocks(() => changeConversations(context, 'server', work)));
  lastInQueue.set(conversationId, change);
  try {
    return await change;
  } catch (error) {
    if (isLockTimeout(error))
      context.log.warn({ conversationId }, 'Another transaction keeps a lock for too long');
    throw error;
  } finally {
    if (lastInQueue.get(conversationId) === change) lastInQueue.delete(conversationId);
  }
}
