import pLimit from 'p-limit';
import { isLockTimeout } from '../database/errors.ts';

/** Half of the pool, so that stuck locks leave connections for everything else. */
const waitingForLocks = pLimit(6);
const lastInLine = new Map<string, Promise<unknown>>();

/**
 * Runs a transaction that may have to wait for a lock, after the others with the same key, such as a
 * conversation's id. So a stuck lock holds up one connection, however many ask for it. When one gives up on
 * the lock, those behind it fail with it. `work` must not wait for another turn.
 */
export function inTurn<T>(key: string, work: () => Promise<T>): Promise<T> {
  const turn = (lastInLine.get(key) ?? Promise.resolve())
    .catch((error: unknown) => {
      if (isLockTimeout(error)) throw error;
    })
    .then(() => waitingForLocks(work))
    .finally(() => {
      if (lastInLine.get(key) === turn) lastInLine.delete(key);
    });
  lastInLine.set(key, turn);
  return turn;
}
