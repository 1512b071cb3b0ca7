import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  afterWorkingMs,
  isOpen,
  lastClosing,
  nextDayOpening,
  nextOpening,
  WEEKDAYS,
  workingMsBetween,
} from '../src/index.ts';

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

/** The days of both changes of the clocks in 2027. */
const CHANGES = [
  ['Europe/Madrid', '2027-03-28'],
  ['Europe/Madrid', '2027-10-31'],
  ['America/Santiago', '2027-04-04'],
  ['America/Santiago', '2027-09-05'],
  ['Australia/Lord_Howe', '2027-04-04'],
  ['Australia/Lord_Howe', '2027-10-03'],
];

/** What the wall clock shows at each minute, read from Intl and not from the code under test. */
function wallClocks(timeZone, start, minutes) {
  const format = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  return Array.from({ length: minutes }, (_, minute) => {
    const [date, clock] = format.format(start + minute * MINUTE).split(' ');
    const dayBefore = new Date(Date.parse(date) - DAY).toISOString().slice(0, 10);
    const weekday = (day) => WEEKDAYS[(new Date(day).getUTCDay() + 6) % 7];
    return { date, clock, dayBefore, weekday: weekday(date), weekdayBefore: weekday(dayBefore) };
  });
}

function isWorking({ hours, closedDates }, { date, clock, dayBefore, weekday, weekdayBefore }) {
  const spans = (day, name) => (closedDates.includes(day) ? [] : (hours[name] ?? []));
  return (
    spans(date, weekday).some(({ from, to }) => clock >= from && (clock < to || to <= from)) ||
    spans(dayBefore, weekdayBefore).some(({ from, to }) => to <= from && clock < to)
  );
}

const clock = fc
  .tuple(fc.oneof(fc.nat(23), fc.constantFrom(23, 0, 1, 2, 3)), fc.constantFrom(0, 15, 30, 59))
  .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join(':'));
const spans = fc.array(fc.record({ from: clock, to: clock }), { maxLength: 3 });
const weeks = fc
  .record(Object.fromEntries(WEEKDAYS.map((day) => [day, spans])), { requiredKeys: [] })
  .filter((hours) => Object.values(hours).flat().length > 0);

describe('working time', () => {
  it.each(CHANGES)('equals a minute-by-minute count in %s around %s', (timeZone, date) => {
    const start = Date.parse(date) - 2 * DAY;
    const wall = wallClocks(timeZone, start, 4 * 1440);
    const closed = fc.subarray([...new Set(wall.map((minute) => minute.date))], { maxLength: 2 });
    const minute = fc.nat(wall.length - 1);
    const property = fc.property(weeks, closed, minute, minute, (hours, closedDates, a, b) => {
      const schedule = { timeZone, hours, closedDates };
      const [first, last] = [Math.min(a, b), Math.max(a, b)];
      const worked = wall.slice(first, last).map((shown) => isWorking(schedule, shown));
      const count = worked.filter(Boolean).length;
      const [from, to] = [start + first * MINUTE, start + last * MINUTE];

      expect(workingMsBetween(schedule, from, to)).toBe(count * MINUTE);
      expect(isOpen(schedule, from)).toBe(isWorking(schedule, wall[first]));
      if (count === 0) return;
      expect(afterWorkingMs(schedule, from, count * MINUTE)).toBe(
        from + (worked.lastIndexOf(true) + 1) * MINUTE,
      );
    });
    fc.assert(property, { seed: 2027, numRuns: 60 });
  });

  const weekday = [
    { from: '16:00', to: '19:00' },
    { from: '09:00', to: '14:00' },
  ];
  const shop = {
    timeZone: 'Europe/Madrid',
    hours: { mon: weekday, tue: weekday, wed: weekday, thu: weekday, fri: weekday },
    closedDates: ['2027-01-06'],
  };
  const madrid = (day, time) => Date.parse(`2027-01-${day}T${time}+01:00`);

  it('is all of the time with no hours, whatever the closed dates', () => {
    const always = { ...shop, hours: null };
    expect(workingMsBetween(always, madrid('05', '12:00'), madrid('07', '12:00'))).toBe(2 * DAY);
    expect(workingMsBetween(always, madrid('07', '12:00'), madrid('05', '12:00'))).toBe(0);
    expect(nextOpening(always, madrid('05', '12:00'))).toBe(madrid('06', '09:00'));
  });

  it('finds openings and closings past breaks, closed dates and weekends', () => {
    expect(nextOpening(shop, madrid('04', '14:30'))).toBe(madrid('04', '16:00'));
    expect(nextDayOpening(shop, madrid('04', '14:30'))).toBe(madrid('05', '09:00'));
    expect(nextOpening(shop, madrid('05', '18:00'))).toBe(madrid('07', '09:00'));
    expect(nextOpening(shop, madrid('09', '10:00'))).toBe(madrid('11', '09:00'));
    expect(lastClosing(shop, madrid('08', '10:00'), madrid('09', '08:00'))).toBe(madrid('08', '19:00'));
    expect(lastClosing(shop, madrid('09', '10:00'), madrid('10', '08:00'))).toBeNull();
  });
});
