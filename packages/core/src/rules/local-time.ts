import { IANAZone } from 'luxon';
import { DAY, MINUTE } from '../limits.ts';

/**
 * A zone's wall clock. Times are epoch milliseconds, and a local day is counted from 1970-01-01 on that
 * clock. Luxon gives the offsets, as it is the zone library that runs on phones with no polyfill.
 */

/** Real time during which the wall clock is `offset` ahead of UTC. */
export interface OffsetPeriod {
  from: number;
  to: number;
  offset: number;
}

/** Asking the zone is slow, and every conversation of a company asks about the same few days. */
const periodsByZone = new Map<string, Map<number, OffsetPeriod[]>>();

/** One UTC day as a single period, or as two if the clocks change on it. */
export function offsetPeriodsOn(timeZone: string, day: number): OffsetPeriod[] {
  const known = periodsByZone.get(timeZone) ?? new Map<number, OffsetPeriod[]>();
  const periods = known.get(day) ?? findPeriods(IANAZone.create(timeZone), day * DAY);
  periodsByZone.set(timeZone, known.set(day, periods));
  return periods;
}

function findPeriods(zone: IANAZone, from: number): OffsetPeriod[] {
  const offsetAt = (time: number): number => Math.round(zone.offset(time) * MINUTE);
  const to = from + DAY;
  const [offset, nextOffset] = [offsetAt(from), offsetAt(to - 1)];
  if (offset === nextOffset) return [{ from, to, offset }];
  let [before, after] = [from, to - 1];
  while (after - before > 1) {
    const middle = Math.floor((before + after) / 2);
    if (offsetAt(middle) === offset) before = middle;
    else after = middle;
  }
  return [
    { from, to: after, offset },
    { from: after, to, offset: nextOffset },
  ];
}

export const dayOf = (time: number): number => Math.floor(time / DAY);

function wallClock(timeZone: string, time: number): number {
  return time + (offsetPeriodsOn(timeZone, dayOf(time)).find(({ to }) => time < to)?.offset ?? 0);
}

export const localDay = (timeZone: string, time: number): number => dayOf(wallClock(timeZone, time));

export function localMinute(timeZone: string, time: number): number {
  return Math.floor((wallClock(timeZone, time) - localDay(timeZone, time) * DAY) / MINUTE);
}

/** The first moment at which the wall clock has reached this minute of this local day. */
export function momentOn(timeZone: string, day: number, minute = 0): number {
  const wanted = day * DAY + minute * MINUTE;
  for (let utcDay = dayOf(wanted) - 1; ; utcDay++) {
    const reached = offsetPeriodsOn(timeZone, utcDay).find(({ to, offset }) => to + offset > wanted);
    if (reached) return Math.max(reached.from, wanted - reached.offset);
  }
}

/** As "2027-12-25". */
export const dateOfDay = (day: number): string => new Date(day * DAY).toISOString().slice(0, 10);

/** Of "09:30". */
export const minuteOfClock = (clock: string): number =>
  Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3));
