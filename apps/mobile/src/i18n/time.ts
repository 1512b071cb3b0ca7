import { DAY, type Language, type Translated } from '@sales-chat/core';
import dayjs from 'dayjs';
import { plural } from './language';
import 'dayjs/locale/es';

type Unit = 'd' | 'h' | 'min';

interface TimeWords {
  clock: string;
  date: string;
  dateWithYear: string;
  today: string;
  yesterday: string;
  tomorrow: string;
  underAMinute: string;
  units: Record<Unit, [one: string, other: string]>;
}

export const TIME_WORDS: Translated<TimeWords> = {
  en: {
    clock: 'h:mm A',
    date: 'MMM D',
    dateWithYear: 'MMM D, YYYY',
    today: 'Today',
    yesterday: 'Yesterday',
    tomorrow: 'Tomorrow',
    underAMinute: 'less than a minute',
    units: { d: ['day', 'days'], h: ['hour', 'hours'], min: ['minute', 'minutes'] },
  },
  es: {
    clock: 'H:mm',
    date: 'D MMM',
    dateWithYear: 'D MMM YYYY',
    today: 'Hoy',
    yesterday: 'Ayer',
    tomorrow: 'Mañana',
    underAMinute: 'menos de un minuto',
    units: { d: ['día', 'días'], h: ['hora', 'horas'], min: ['minuto', 'minutos'] },
  },
};

type Time = string | number;

function waitParts(seconds: number): [amount: number, unit: Unit][] {
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  const parts: [number, Unit][] = [
    [days, 'd'],
    [hours % 24, 'h'],
    // A wait of days is not told to the minute.
    [days > 0 ? 0 : minutes % 60, 'min'],
  ];
  return parts.filter(([amount]) => amount > 0);
}

/** "<1 min", "12 min", "3 h 5 min" or "2 d 4 h", which read the same in English and Spanish. */
export function formatWait(seconds: number): string {
  return waitParts(seconds).flat().join(' ') || '<1 min';
}

/** In whole words, for a screen reader. */
export function speakWait(seconds: number, language: Language): string {
  const { units, underAMinute } = TIME_WORDS[language];
  return (
    waitParts(seconds)
      .map(([amount, unit]) => plural(amount, ...units[unit]))
      .join(' ') || underAMinute
  );
}

export function formatClock(time: Time, language: Language): string {
  return dayjs(time).format(TIME_WORDS[language].clock);
}

/** Of a time such as "18:00". The date is any on which no clocks changed. */
export function formatTimeOfDay(time: string, language: Language): string {
  return formatClock(`2001-01-10T${time}`, language);
}

/** With the weekday and the year, so that a typed date can be checked at a glance. */
export function formatFullDate(time: Time, language: Language): string {
  const date = dayjs(time).locale(language).format(TIME_WORDS[language].dateWithYear);
  return `${formatWeekday(time, language)}, ${date}`;
}

/** By the calendar, so that a day on which the clocks change counts as one. */
function dayNumber(time: Time): number {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY;
}

const daysAgo = (time: Time, now: number): number => dayNumber(now) - dayNumber(time);

function formatDate(time: Time, now: number, language: Language): string {
  const { date, dateWithYear } = TIME_WORDS[language];
  return dayjs(time)
    .locale(language)
    .format(dayjs(time).isSame(now, 'year') ? date : dateWithYear);
}

export function formatMonthDay(time: Time, language: Language): string {
  return dayjs(time).locale(language).format(TIME_WORDS[language].date);
}

export function formatWeekday(time: Time, language: Language): string {
  return dayjs(time).locale(language).format('ddd').replace('.', '');
}

/** Never a count such as "3 d", which could be taken for the wait in the badge beside it. */
export function formatLastMessageTime(time: Time, now: number, language: Language): string {
  const days = daysAgo(time, now);
  if (days <= 0) return formatClock(time, language);
  return days > 1 && days <= 6 ? formatWeekday(time, language) : formatDay(time, now, language);
}

export function formatDay(time: Time, now: number, language: Language): string {
  const { tomorrow, today, yesterday } = TIME_WORDS[language];
  const days = daysAgo(time, now);
  if (days < -1 && days >= -6) return formatWeekday(time, language);
  return [tomorrow, today, yesterday][days + 1] ?? formatDate(time, now, language);
}

/** The clock time, after the day unless it is today. */
export function formatDayAndClock(time: Time, now: number, language: Language): string {
  const clock = formatClock(time, language);
  return daysAgo(time, now) === 0 ? clock : `${formatDay(time, now, language)}, ${clock}`;
}

/** Like a wait, but with the seconds when under an hour, so that quick teams can be compared. */
export function formatReplyTime(exactSeconds: number): string {
  const seconds = Math.round(exactSeconds);
  if (seconds < 60) return `${seconds} s`;
  return seconds < 3600 && seconds % 60 > 0
    ? `${formatWait(seconds)} ${seconds % 60} s`
    : formatWait(seconds);
}
