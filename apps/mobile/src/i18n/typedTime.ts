import { minuteOfClock, type Language } from '@sales-chat/core';
import dayjs from 'dayjs';
import { foldText } from '@/utils/foldText';
import { formatTimeOfDay, TIME_WORDS } from './time';

const MINUTES_IN_A_DAY = 24 * 60;
const DAYS_IN_A_YEAR = 366;

/**
 * Reads "9", "930", "9:30", "18h" or "6 pm" as a time such as "18:00", or else gives null.
 * An hour that could be AM or PM is the first to come `after` that time, so that "9" to "6" ends at 18:00.
 */
export function parseTime(typed: string, language: Language, after?: string | null): string | null {
  const text = typed.toLowerCase().replace(/[\s.]/g, '');
  const [, hours, minutes = '00', half] = /^(\d\d?)[:,h]?([0-5]\d)?(?:([ap])m?|h)?$/.exec(text) ?? [];
  const hour = Number(hours);
  if (!hours || hour > (half ? 12 : 24)) return null;
  const at = (hourOfDay: number): string => `${String(hourOfDay).padStart(2, '0')}:${minutes}`;
  const [am, pm, asWritten] = [at(hour % 12), at((hour % 12) + 12), at(hour % 24)];
  if (half) return half === 'a' ? am : pm;

  // What the app itself writes, such as "6:00" in Spanish, must read back unchanged.
  const isExact = hours.startsWith('0') || hour > 12 || typed === formatTimeOfDay(asWritten, language);
  if (isExact || !after) return asWritten;
  const minutesUntil = (time: string): number =>
    (minuteOfClock(time) - minuteOfClock(after) + MINUTES_IN_A_DAY) % MINUTES_IN_A_DAY || MINUTES_IN_A_DAY;
  return minutesUntil(am) < minutesUntil(pm) ? am : pm;
}

/**
 * Reads "tomorrow", "fri", "25", "12/25", "25 Dec 2027" or "2027-12-25" as a date such as "2027-12-25", or
 * else gives null. With no year, it is the first such day from `today` on.
 */
export function parseDate(typed: string, language: Language, today: string | number): string | null {
  const start = dayjs(today).locale(language);
  const words = (typed.match(/[^\d\s.,/-]{3,}/g) ?? []).map(foldText);
  const numbers = (typed.match(/\d+/g) ?? []).map(Number);
  const isNamed = (name: string): boolean => words.some((word) => foldText(name).startsWith(word));
  const find = (from: dayjs.Dayjs, matches: (date: dayjs.Dayjs) => boolean): string | null =>
    Array.from({ length: DAYS_IN_A_YEAR }, (_, days) => from.add(days, 'day'))
      .find(matches)
      ?.format('YYYY-MM-DD') ?? null;

  if (numbers.length === 0) {
    const tomorrow = start.add(1, 'day');
    if (isNamed(TIME_WORDS[language].today)) return start.format('YYYY-MM-DD');
    if (isNamed(TIME_WORDS[language].tomorrow)) return tomorrow.format('YYYY-MM-DD');
    return find(tomorrow, (date) => isNamed(date.format('dddd')));
  }

  const [day, month, year] = dayMonthYear(numbers, words.length > 0, language);
  if (numbers.length > 3 || !/^(20)?\d\d$/.test(String(year ?? start.year()))) return null;
  const from = year === undefined ? start : start.year(2000 + (year % 100)).startOf('year');
  const isMonth = (date: dayjs.Dayjs): boolean =>
    words.length > 0 ? isNamed(date.format('MMMM')) : month === undefined || date.month() + 1 === month;
  return find(from, (date) => date.date() === day && isMonth(date));
}

function dayMonthYear(numbers: number[], hasMonthName: boolean, language: Language): (number | undefined)[] {
  const [first = 0, second, third] = numbers;
  if (hasMonthName) return [first, undefined, second];
  if (first > 2000) return [third, second, first];
  const isMonthFirst = TIME_WORDS[language].date.startsWith('M') && second !== undefined && first <= 12;
  return isMonthFirst ? [second, first, third] : numbers;
}
