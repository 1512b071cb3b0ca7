import type { Context } from '../context.ts';
import { countFor, readWaitingCounts } from '../conversations/waiting-counts.ts';
import { SECOND } from '../time.ts';
import { startLoop, type Stoppable } from '../work/loop.ts';
import { emit, headsRoom, userRoom } from './notices.ts';

/** Tells open apps their unanswered count. Changes that come during one read share the next. */
export function startCountAnnouncer(context: Context): Stoppable {
  const changed = new Map<string, Set<string>>();

  const loop = startLoop(
    { name: 'Announcing counts', everyMs: SECOND, pauseMs: 100, log: context.log },
    async () => {
      for (const [companyId, assignees] of [...changed]) {
        changed.delete(companyId);
        const counts = await readWaitingCounts(context.db, companyId).catch((error: unknown) => {
          note(companyId, [...assignees]);
          throw error;
        });
        const heads = headsRoom(companyId);
        context.publish([
          emit([heads], 'inbox:count', countFor(counts, null)),
          ...[...assignees].map((id) => emit([userRoom(id)], 'inbox:count', countFor(counts, id), [heads])),
        ]);
      }
    },
  );

  function note(companyId: string, assignees: (string | null)[]): void {
    const noted = changed.get(companyId) ?? new Set();
    for (const userId of assignees) if (userId) noted.add(userId);
    changed.set(companyId, noted);
  }

  context.signals.on('countsChanged', (companyId, assignees) => {
    note(companyId, assignees);
    loop.wake();
  });
  return loop;
}
