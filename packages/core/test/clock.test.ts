import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  afterStep,
  clockAfterChange,
  clockAfterUndo,
  clockFrom,
  DAY,
  dueStep,
  MINUTE,
  nextStepAt,
} from '../src/index.ts';

/** 4 January 2027 is a Monday. */
const time = (dayAndClock: string) => Date.parse(`2027-01-${dayAndClock.replace(' ', 'T')}Z`);
const weekdays = (from, to) =>
  Object.fromEntries(['mon', 'tue', 'wed', 'thu', 'fri'].map((day) => [day, [{ from, to }]]));
const DEFAULTS = {
  timeZone: 'UTC',
  hours: null,
  closedDates: [],
  remindAfterMinutes: 15,
  escalateAfterMinutes: 60,
};
const waitSince = (start) => ({ clock: clockFrom(start), lastInboundAt: start, windowWarned: false });

/** Every step with its time, for a server that looks whenever `nextLook` says. */
function stepsOf(settings, start, nextLook = (wait, now) => nextStepAt(settings, wait, now)) {
  const fired = [];
  for (let wait = waitSince(start), now = start; now < start + 4 * DAY; now = nextLook(wait, now)) {
    for (let step; (step = dueStep(settings, wait, now)); wait = afterStep(wait, step))
      fired.push([step, now]);
  }
  return fired;
}

describe('a wait’s clock', () => {
  const running = { startedAt: 100, reminded: true, overdue: false };
  const wait = (unansweredSince, assignedTo = 'ana') => ({ unansweredSince, assignedTo });

  it.each([
    ['a wait that begins', null, wait(null), wait(50), clockFrom(900)],
    ['another message', running, wait(50), wait(50), running],
    ['a start that moves back', running, wait(50), wait(20), running],
    ['a start that moves later', running, wait(50), wait(60), clockFrom(900)],
    ['a new assignee', running, wait(50), wait(50, null), clockFrom(900)],
    ['an answer', running, wait(50), wait(null), null],
  ])('follows %s', (_name, clock, before, after, expected) => {
    expect(clockAfterChange(clock, before, after, 900)).toEqual(expected);
  });

  it('comes back by Undo as if it had run all along', () => {
    const later = { startedAt: 500, reminded: false, overdue: true };
    expect(clockAfterUndo(running, null, 100)).toEqual(running);
    expect(clockAfterUndo(running, null, 300)).toEqual(clockFrom(300));
    expect(clockAfterUndo(running, later, null)).toEqual({ startedAt: 100, reminded: true, overdue: true });
  });

  it.each([
    ['in working hours', '04 12:00', '05 10:00'],
    ['overnight, so before the closing', '04 10:00', '04 18:00'],
    ['at the weekend, so on Friday', '08 15:00', '08 18:00'],
    ['at the weekend, too late for Friday', '08 18:30', '09 16:30'],
    ['with no working time in it', '09 12:00', '10 10:00'],
  ])('warns of a window that closes %s', (_name, wrote, warned) => {
    const settings = { ...DEFAULTS, hours: weekdays('09:00', '19:00') };
    expect(stepsOf(settings, time(wrote)).filter(([step]) => step === 'window')).toEqual([
      ['window', time(warned)],
    ]);
  });

  it('does not warn of a window that has closed', () => {
    const settings = { ...DEFAULTS, remindAfterMinutes: null, escalateAfterMinutes: null };
    expect([dueStep(settings, waitSince(0), DAY - 1), dueStep(settings, waitSince(0), DAY)]).toEqual([
      'window',
      null,
    ]);
  });

  it('looks only a month ahead for a step that short hours put years off', () => {
    const settings = {
      ...DEFAULTS,
      hours: { mon: [{ from: '09:00', to: '09:01' }] },
      remindAfterMinutes: 1000,
      escalateAfterMinutes: 1440,
    };
    const now = time('04 12:00');
    expect(nextStepAt(settings, { ...waitSince(now), windowWarned: true }, now)).toBe(now + 30 * DAY);
  });

  it('fires the same steps when asked every minute as when asked only at the times that it names', () => {
    const clock = fc.nat(23).map((hour) => `${String(hour).padStart(2, '0')}:00`);
    const settings = fc.record({
      timeZone: fc.constantFrom('UTC', 'Europe/Madrid', 'Australia/Lord_Howe'),
      hours: fc.option(fc.tuple(clock, clock).map(([from, to]) => weekdays(from, to))),
      closedDates: fc.subarray(['2027-01-05', '2027-01-08']),
      remindAfterMinutes: fc.option(fc.integer({ min: 1, max: 99 })),
      escalateAfterMinutes: fc.option(fc.integer({ min: 100, max: 1440 })),
    });
    const property = fc.property(settings, fc.nat(7 * 1440), (given, minute) => {
      const start = time('04 00:00') + minute * MINUTE;
      const steps = stepsOf(given, start);
      expect(stepsOf(given, start, (_wait, now) => now + MINUTE)).toEqual(steps);
      expect(new Set(steps.map(([step]) => step)).size).toBe(steps.length);
    });
    fc.assert(property, { seed: 20270104, numRuns: 30 });
  });
});
