import { localDay, momentOn, type StatsRange } from '@sales-chat/core';
import { Refusal } from '../common/errors.ts';

const DAYS_BEFORE_TODAY: Record<StatsRange, number> = { today: 0, '7d': 6, '30d': 29 };

function knownZone(name: string): string {
  try {
    return new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  } catch {
    throw new Refusal('invalid_time_zone');
  }
}

/** The first instant of the range's first calendar day in that zone, however long its days are. */
export function rangeStart(range: StatsRange, zoneName: string, now: Date): Date {
  const zone = knownZone(zoneName);
  return new Date(momentOn(zone, localDay(zone, now.getTime()) - DAYS_BEFORE_TODAY[range]));
}
