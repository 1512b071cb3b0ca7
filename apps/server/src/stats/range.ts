import { dateOfDay, localDay, momentOn, type StatsRange, timeZoneNamed } from '@sales-chat/core';
import { Refusal } from '../common/errors.ts';

const DAYS_BEFORE_TODAY: Record<StatsRange, number> = { today: 0, '7d': 6, '30d': 29 };

export interface Period {
  since: Date;
  /** Oldest first. Each ends where the next starts. */
  days: { date: string; start: Date }[];
}

/** The range's calendar days in that zone, however long each is. */
export function periodOf({ range = 'today', tz }: { range?: StatsRange; tz?: string }, now: Date): Period {
  const zone = timeZoneNamed(tz || 'UTC');
  if (!zone) throw new Refusal('invalid_time_zone');
  const first = localDay(zone, now.getTime()) - DAYS_BEFORE_TODAY[range];
  const startOf = (day: number): Date => new Date(momentOn(zone, day));
  return {
    since: startOf(first),
    days: Array.from({ length: DAYS_BEFORE_TODAY[range] + 1 }, (_, index) => ({
      date: dateOfDay(first + index),
      start: startOf(first + index),
    })),
  };
}
