import { type AlertReason, MAX_ALERTS_AT_ONCE } from '@sales-chat/core';
import { perSession } from '@/stores/session/session';
import { bestEffort } from '@/utils/errors';
import { raiseSummary } from './matching';
import { raiseAlert, rowToRaise } from './raising';

/** Reminders and handovers come in batches, so a burst is over only once it has paused for this long. */
const GAP_MS = 1000;
const LONGEST_BURST_MS = 8000;

interface Burst {
  gathered: Map<string, AlertReason>;
  beganAt: number;
  timer?: ReturnType<typeof setTimeout>;
}

const currentBurst = perSession<Burst>(() => ({ gathered: new Map(), beganAt: 0 }));

/** Raises it shortly, unless so many come with it that one summary stands for them all. */
export function gatherAlert(conversationId: string, reason: AlertReason): void {
  const burst = currentBurst();
  if (burst.gathered.size === 0) burst.beganAt = performance.now();
  burst.gathered.set(conversationId, reason);
  if (performance.now() - burst.beganAt > LONGEST_BURST_MS) return;
  clearTimeout(burst.timer);
  burst.timer = setTimeout(closeBurst, GAP_MS);
}

function closeBurst(): void {
  const { gathered } = currentBurst();
  const due = [...gathered].filter(([id, reason]) => rowToRaise(id, reason));
  gathered.clear();
  if (due.length > MAX_ALERTS_AT_ONCE) void bestEffort(raiseSummary());
  else void bestEffort(...due.map(([id, reason]) => raiseAlert(id, reason)));
}

export function dropBurst(): void {
  clearTimeout(currentBurst().timer);
}
