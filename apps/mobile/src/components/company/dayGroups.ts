import { type HoursSpan, WEEKDAYS, type WeeklyHours } from '@sales-chat/core';

export type Weekday = (typeof WEEKDAYS)[number];

/** Days that share their hours, so that one change sets them all. */
export interface DayGroup {
  days: Weekday[];
  spans: HoursSpan[];
}

export const OFFICE_SPAN: HoursSpan = { from: '09:00', to: '18:00' };
export const OFFICE_HOURS: DayGroup[] = [{ days: WEEKDAYS.slice(0, 5), spans: [OFFICE_SPAN] }];

export function toDayGroups(hours: WeeklyHours): DayGroup[] {
  const groups = new Map<string, DayGroup>();
  for (const day of WEEKDAYS) {
    const spans = (hours[day] ?? []).map(({ from, to }) => ({ from, to }));
    const key = JSON.stringify(spans);
    if (spans.length > 0) groups.set(key, { days: [...(groups.get(key)?.days ?? []), day], spans });
  }
  return [...groups.values()];
}

export function toWeeklyHours(groups: DayGroup[]): WeeklyHours {
  return Object.fromEntries(
    WEEKDAYS.map((day) => [day, groups.find(({ days }) => days.includes(day))?.spans ?? []]),
  );
}

/** A day is in one group at most, so choosing it here takes it from any other. */
export function toggleDay(groups: DayGroup[], index: number, day: Weekday): DayGroup[] {
  return groups.map(({ days, spans }, position) => ({
    days: position === index && !days.includes(day) ? [...days, day] : days.filter((other) => other !== day),
    spans,
  }));
}

/** Splits a whole day around lunch, or else starts an hour after the last span. */
export function withSpanAdded(spans: HoursSpan[]): HoursSpan[] {
  const last = spans.at(-1) ?? OFFICE_SPAN;
  if (spans.length === 1 && last.from < '13:00' && last.to > '15:00') {
    return [
      { from: last.from, to: '14:00' },
      { from: '15:00', to: last.to },
    ];
  }
  const later = (hours: number): string =>
    clockOf((Number(last.to.slice(0, 2)) + hours) % 24, last.to.slice(3));
  return [...spans, { from: later(1), to: later(3) }];
}

export const clockOf = (hour: number, minutes: string): string =>
  `${String(hour).padStart(2, '0')}:${minutes}`;
