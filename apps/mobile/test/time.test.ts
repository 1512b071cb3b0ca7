import { formatDay, formatLastMessageTime, formatWait, speakWait } from '@/i18n/time';

test.each([
  [0, '<1 min', 'less than a minute'],
  [59, '<1 min', 'less than a minute'],
  [60, '1 min', '1 minute'],
  [12 * 60 + 59, '12 min', '12 minutes'],
  [3600, '1 h', '1 hour'],
  [185 * 60, '3 h 5 min', '3 hours 5 minutes'],
  [52 * 3600 + 1800, '2 d 4 h', '2 days 4 hours'],
])('a wait of %i s reads "%s" and is spoken as "%s"', (seconds, shown, spoken) => {
  expect([formatWait(seconds), speakWait(seconds, 'en')]).toEqual([shown, spoken]);
});

test('a time ahead is named Tomorrow, then by its weekday, then by its date', () => {
  const now = new Date(2027, 0, 10, 23, 30).getTime();
  const days = [11, 12, 16, 17].map((day) => formatDay(+new Date(2027, 0, day, 9), now, 'en'));
  expect(days).toEqual(['Tomorrow', 'Tue', 'Sat', 'Jan 17']);
});

test('a row shows the clock today, then Yesterday and weekdays, then the date, with the year once it differs', () => {
  const now = new Date(2027, 0, 10, 0, 30).getTime();
  const times = [
    new Date(2027, 0, 10, 0, 5),
    new Date(2027, 0, 9, 23, 55),
    new Date(2027, 0, 4),
    new Date(2027, 0, 3),
    new Date(2026, 11, 31),
  ].map(Number);

  expect(times.map((time) => formatLastMessageTime(time, now, 'en'))).toEqual([
    '12:05 AM',
    'Yesterday',
    'Mon',
    'Jan 3',
    'Dec 31, 2026',
  ]);
  expect(times.map((time) => formatDay(time, now, 'es'))).toEqual([
    'Hoy',
    'Ayer',
    '4 ene',
    '3 ene',
    '31 dic 2026',
  ]);
});
