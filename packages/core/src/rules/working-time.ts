import type { CompanySettings } from '../api/company.ts';
import { DAY, MINUTE, WEEKDAYS } from '../limits.ts';
import { dateOfDay, dayOf, localDay, minuteOfClock, momentOn, offsetPeriodsOn } from './local-time.ts';

/** Working time is real time during which the company's wall clock is inside its hours. */

export type Schedule = Pick<CompanySettings, 'timeZone' | 'hours' | 'closedDates'>;

/** In epoch milliseconds, without `to` itself. */
export interface Period {
  from: number;
  to: number;
}

/** When the day begins for a company that has set no hours. */
const MORNING_MINUTE = 9 * 60;
/** Day 0, 1970-01-01, was a Thursday. */
const WEEKDAY_OF_DAY_ZERO = 3;

/** The spans that begin on a local day, as minutes from its midnight. */
function spansOf({ hours, closedDates }: Schedule, day: number): [from: number, to: number][] {
  const weekday = WEEKDAYS[(((day + WEEKDAY_OF_DAY_ZERO) % 7) + 7) % 7];
  const spans = (weekday && hours?.[weekday]) ?? [];
  if (spans.length === 0 || closedDates.includes(dateOfDay(day))) return [];
  return spans.map((span) => {
    const [from, to] = [minuteOfClock(span.from), minuteOfClock(span.to)];
    return [from, to > from ? to : to + 24 * 60];
  });
}

/** The working time from `start` to `end`, in order and with no overlap. Neighbours may touch. */
function* workingPieces(schedule: Schedule, start: number, end = Infinity): Generator<Period> {
  if (!schedule.hours) return yield* start < end ? [{ from: start, to: end }] : [];
  let counted = start;
  for (let utcDay = dayOf(start); utcDay * DAY < end; utcDay++) {
    for (const { from, to, offset } of offsetPeriodsOn(schedule.timeZone, utcDay)) {
      const pieces: Period[] = [];
      // A span of the day before may run past midnight.
      for (let day = dayOf(from + offset) - 1; day <= dayOf(to + offset); day++) {
        const moment = (minute: number): number => day * DAY + minute * MINUTE - offset;
        for (const [opens, closes] of spansOf(schedule, day)) {
          pieces.push({ from: Math.max(moment(opens), from), to: Math.min(moment(closes), to, end) });
        }
      }
      for (const piece of pieces.sort((a, b) => a.from - b.from)) {
        const uncounted = { from: Math.max(piece.from, counted), to: piece.to };
        if (uncounted.from >= uncounted.to) continue;
        counted = uncounted.to;
        yield uncounted;
      }
    }
  }
}

export function workingMsBetween(schedule: Schedule, start: number, end: number): number {
  let total = 0;
  for (const { from, to } of workingPieces(schedule, start, end)) total += to - from;
  return total;
}

/** The first moment at which this much working time has passed since `start`, or `latest` if sooner. */
export function afterWorkingMs(
  schedule: Schedule,
  start: number,
  workingMs: number,
  latest = Infinity,
): number {
  let left = workingMs;
  for (const { from, to } of workingPieces(schedule, start, latest)) {
    if (to - from >= left) return from + left;
    left -= to - from;
  }
  return latest;
}

export const isOpen = (schedule: Schedule, time: number): boolean =>
  workingMsBetween(schedule, time, time + 1) > 0;

/** For a time outside working hours, when they last ended. Null if that was before `earliest`. */
export function lastClosing(schedule: Schedule, earliest: number, time: number): number | null {
  return [...workingPieces(schedule, earliest, time)].at(-1)?.to ?? null;
}

/** When a local day's first span begins, or its 09:00 with no hours. Null on a closed day. */
export function openingOn(schedule: Schedule, day: number): number | null {
  const minutes = schedule.hours ? spansOf(schedule, day).map(([from]) => from) : [MORNING_MINUTE];
  return minutes.length === 0 ? null : momentOn(schedule.timeZone, day, Math.min(...minutes));
}

/** The next day's opening after `time`: today's, if that is still to come. */
export function nextDayOpening(schedule: Schedule, time: number): number {
  for (let day = localDay(schedule.timeZone, time); ; day++) {
    const opening = openingOn(schedule, day);
    if (opening !== null && opening > time) return opening;
  }
}

/** When work next begins: after the present break if there is one, else on the next day. */
export function nextOpening(schedule: Schedule, time: number): number {
  return isOpen(schedule, time) ? nextDayOpening(schedule, time) : afterWorkingMs(schedule, time, 0);
}
