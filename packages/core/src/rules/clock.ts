import type { CompanySettings } from '../api/company.ts';
import { DAY, HOUR, MINUTE, REPLY_WINDOW_MS } from '../limits.ts';
import { afterWorkingMs, isOpen, lastClosing, type Schedule, workingMsBetween } from './working-time.ts';

/** The rules for chasing a wait. Times are epoch milliseconds. */

/** Runs in working time, for as long as a conversation waits. */
export interface Clock {
  startedAt: number;
  reminded: boolean;
  overdue: boolean;
}

export type Step = 'reminder' | 'overdue' | 'window';

/** All that decides which steps a waiting conversation has ahead of it. */
export interface ChasedWait {
  clock: Clock;
  lastInboundAt: number | null;
  /** Of the window that `lastInboundAt` opened. */
  windowWarned: boolean;
}

type ChaseSettings = Omit<CompanySettings, 'newClients'>;

const WARNING_BEFORE_WINDOW_CLOSES_MS = 2 * HOUR;
const WARNING_BEFORE_CLOSING_MS = HOUR;
/** With very short hours a step can be years off. It is looked for no further than this at a time. */
const LOOK_AHEAD_MS = 30 * DAY;

export const clockFrom = (startedAt: number): Clock => ({ startedAt, reminded: false, overdue: false });

interface Wait {
  unansweredSince: number | null;
  assignedTo: string | null;
}

/** It starts again when a wait begins, when its start moves later, and when its assignee changes. */
export function clockAfterChange(clock: Clock | null, before: Wait, after: Wait, now: number): Clock | null {
  if (after.unansweredSince === null) return null;
  const goesOn =
    clock !== null &&
    after.unansweredSince <= (before.unansweredSince ?? -Infinity) &&
    after.assignedTo === before.assignedTo;
  return goesOn ? clock : clockFrom(now);
}

/**
 * Undo puts back the clock that the dismissal stopped, as if it had run all along: a reassignment since would
 * have started it again. A step that `present`, the clock of a later wait, has fired is not fired twice.
 */
export function clockAfterUndo(stopped: Clock, present: Clock | null, assignedAt: number | null): Clock {
  const old = assignedAt !== null && assignedAt > stopped.startedAt ? clockFrom(assignedAt) : stopped;
  if (!present) return old;
  return {
    startedAt: Math.min(old.startedAt, present.startedAt),
    reminded: old.reminded || present.reminded,
    overdue: old.overdue || present.overdue,
  };
}

/** A warning that nobody is at work to hear comes before the last closing instead, unless that is past. */
function windowWarningAt(schedule: Schedule, closesAt: number, knownSince: number): number {
  const usual = closesAt - WARNING_BEFORE_WINDOW_CLOSES_MS;
  const closing = isOpen(schedule, usual) ? null : lastClosing(schedule, knownSince, usual);
  const early = (closing ?? -Infinity) - WARNING_BEFORE_CLOSING_MS;
  return early > knownSince ? early : usual;
}

/** The steps still to fire, the one that goes first among those due leading. */
function stepsAhead(settings: ChaseSettings, wait: ChasedWait, now: number): { step: Step; at: number }[] {
  const { clock, lastInboundAt, windowWarned } = wait;
  const steps: { step: Step; at: number }[] = [];
  const addAfter = (step: Step, minutes: number | null): void => {
    if (minutes === null) return;
    steps.push({
      step,
      at: afterWorkingMs(settings, clock.startedAt, minutes * MINUTE, now + LOOK_AHEAD_MS),
    });
  };
  if (!clock.overdue) addAfter('overdue', settings.escalateAfterMinutes);
  if (!clock.overdue && !clock.reminded) addAfter('reminder', settings.remindAfterMinutes);
  if (lastInboundAt !== null && !windowWarned && now < lastInboundAt + REPLY_WINDOW_MS) {
    const knownSince = Math.max(lastInboundAt, clock.startedAt);
    steps.push({
      step: 'window',
      at: windowWarningAt(settings, lastInboundAt + REPLY_WINDOW_MS, knownSince),
    });
  }
  return steps;
}

/** The step to fire now. Once `overdue` has fired there is no reminder, so after an outage only it goes. */
export function dueStep(settings: ChaseSettings, wait: ChasedWait, now: number): Step | null {
  return stepsAhead(settings, wait, now).find(({ at }) => at <= now)?.step ?? null;
}

/** When to ask `dueStep` again. Infinity if no step is left. */
export function nextStepAt(settings: ChaseSettings, wait: ChasedWait, now: number): number {
  return Math.min(...stepsAhead(settings, wait, now).map(({ at }) => at));
}

export function afterStep(wait: ChasedWait, step: Step): ChasedWait {
  if (step === 'window') return { ...wait, windowWarned: true };
  return { ...wait, clock: { ...wait.clock, [step === 'reminder' ? 'reminded' : 'overdue']: true } };
}

/**
 * A ReplyStat in working seconds: the client's whole wait, and the replier's share of it. `assignedAt` is
 * when the replier was given the client, or null if they were not the assignee.
 */
export function workingSecondsOf(
  schedule: Schedule,
  { waitStartedAt, repliedAt }: { waitStartedAt: number; repliedAt: number },
  assignedAt: number | null,
): { forClient: number; forReplier: number } {
  const since = (start: number): number => Math.floor(workingMsBetween(schedule, start, repliedAt) / 1000);
  return {
    forClient: since(waitStartedAt),
    forReplier: since(Math.max(waitStartedAt, assignedAt ?? -Infinity)),
  };
}
