import { newCompany } from '@sales-chat/core';
import { describeProblem } from '@/i18n';
import { formatReplyTime } from '@/i18n/time';
import { ApiError, UnreachableError } from '@/utils/errors';

test('a schema’s refusal is worded in the language asked for', () => {
  const { error } = newCompany.safeParse({ name: 'A' });
  expect(describeProblem(error, 'es')).toBe('El nombre de la empresa debe tener entre 2 y 80 caracteres.');
});

test('the server’s refusal keeps the channel’s own words', () => {
  const refusal = new ApiError(400, { code: 'channel_refused', message: '', detail: 'Token expired.' });
  expect(describeProblem(refusal, 'es')).toBe('El canal rechazó la conexión. Token expired.');
});

test('a refusal that only a newer server knows is shown as the server worded it', () => {
  const refusal = new ApiError(409, { code: 'seats_taken', message: 'All seats are taken.' });
  expect(describeProblem(refusal, 'en')).toBe('All seats are taken.');
});

test('only a request with no answer is blamed on the connection', () => {
  expect(describeProblem(new UnreachableError(), 'en')).toContain('Check your connection');
  expect(describeProblem({ code: 'unreachable' }, 'en')).toContain('Check your connection');
  expect(describeProblem(new Error('The disk is full'), 'en')).toBe('Something went wrong. Try again.');
});

test.each([
  [0, '0 s'],
  [59.5, '1 min'],
  [195, '3 min 15 s'],
  [3599, '59 min 59 s'],
  [3725, '1 h 2 min'],
  [187_200, '2 d 4 h'],
])('a median of %d seconds reads "%s"', (seconds, words) => {
  expect(formatReplyTime(seconds)).toBe(words);
});
