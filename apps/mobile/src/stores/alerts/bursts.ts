import { type AlertReason, MAX_ALERTS_AT_ONCE } from '@sales-chat/core';
import { bestEffort } from '@/utils/errors';
import { raiseSummary } from './matching';
import { raiseAlert, rowToRaise } from './raising';

/** Reminders and handovers come in batches, so a burst is over only once it has paused for this long. */
const GAP_MS = 1000;
const LONGEST_BURST_MS = 8000;

const gathered = new Map<string, AlertReason>();
let beganAt = 0;
let timer: ReturnType<typeof setTimeout> | undefined;

/** Raises it shortly, unless so many come with it that one summary stands for them all. */
export function gatherAlert(conversationId: string, reason: AlertReason): void {
  if (gathered.size === 0) beganAt = performance.now();
  gathered.set(conversationId, reason);
  if (performance.now() - beganAt > LONGEST_BURST_MS) return;
  clearTimeout(timer);
  timer = setTimeout(closeBurst, GAP_MS);
}

function closeBurst(): void {
  const due = [...gathered].filter(([id, reason]) => rowToRaise(id, reason));
  gathered.clear();
  if (due.length > MAX_ALERTS_AT_ONCE) void bestEffort(raiseSummary());
  else void bestEffort(...due.map(([id, reason]) => raiseAlert(id, reason)));
}

export function dropBurst(): void {
  clearTimeout(timer);
  gathered.clear();
}
