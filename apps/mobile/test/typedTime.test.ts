import { LANGUAGES } from '@sales-chat/core';
import { formatFullDate, formatTimeOfDay } from '@/i18n/time';
import { parseDate, parseTime } from '@/i18n/typedTime';

test.each([
  ['9', '09:00'],
  ['9:30', '09:30'],
  ['930', '09:30'],
  [' 9.30 ', '09:30'],
  ['1830', '18:30'],
  ['130', '01:30'],
  ['18h', '18:00'],
  ['6 pm', '18:00'],
  ['6:15 p. m.', '18:15'],
  ['12am', '00:00'],
  ['12 PM', '12:00'],
  ['24', '00:00'],
  ...['', 'noon', '25', '9:60', '9:3', '13 pm', '9-18'].map((typed) => [typed, null] as const),
])('the time "%s" is %s', (typed, time) => {
  expect(parseTime(typed, 'en')).toBe(time);
});

test.each([
  ['6', '09:00', '18:00'],
  ['9', '09:00', '21:00'],
  ['12', '09:00', '12:00'],
  ['12', '18:00', '00:00'],
  ['2', '20:00', '02:00'],
  ['06', '09:00', '06:00'],
  ['6 am', '09:00', '06:00'],
])('"%s" after %s is %s', (typed, after, time) => {
  expect(parseTime(typed, 'en', after)).toBe(time);
});

test.each(LANGUAGES)('every time that the app writes in %s reads back unchanged', (language) => {
  const times = Array.from({ length: 1440 }, (_, minute) =>
    new Date(minute * 60_000).toISOString().slice(11, 16),
  );
  for (const after of ['09:00', '21:00']) {
    expect(times.map((time) => parseTime(formatTimeOfDay(time, language), language, after))).toEqual(times);
  }
});

test.each([
  ['en', 'Today', '2027-01-06'],
  ['en', 'tomorrow', '2027-01-07'],
  ['en', 'fri', '2027-01-08'],
  ['en', 'next Wednesday', '2027-01-13'],
  ['en', '6', '2027-01-06'],
  ['en', '5', '2027-02-05'],
  ['en', '5/1', '2027-05-01'],
  ['en', '25/12', '2027-12-25'],
  ['en', 'Dec 25th', '2027-12-25'],
  ['en', '1 january', '2028-01-01'],
  ['en', '2/29/28', '2028-02-29'],
  ['en', '2029-03-04', '2029-03-04'],
  ['en', formatFullDate('2030-03-04', 'en'), '2030-03-04'],
  ['es', 'manana', '2027-01-07'],
  ['es', 'Mañana', '2027-01-07'],
  ['es', 'sáb', '2027-01-09'],
  ['es', 'mar', '2027-01-12'],
  ['es', '3 mar', '2027-03-03'],
  ['es', '1/5', '2027-05-01'],
  ['es', '25 de diciembre de 2028', '2028-12-25'],
  ...['', 'soon', '32', 'feb 30', '2/29/27', '13/13', '5 foo', '1/2/202'].map(
    (typed) => ['en', typed, null] as const,
  ),
] as const)('on Wednesday 6 January 2027, in %s, the date "%s" is %s', (language, typed, date) => {
  expect(parseDate(typed, language, '2027-01-06')).toBe(date);
});
