import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { phoneKey } from '../../src/adapters/shared/phone.ts';
import { hasValidSignature, signWebhook } from '../../src/adapters/shared/api.ts';

describe('signatures', () => {
  const body = Buffer.from('what do ya want for nothing?');
  const header = 'sha256=5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843';

  test('are the HMAC-SHA256 of RFC 4231', () => {
    expect(signWebhook(body, 'Jefe')).toBe(header);
    expect(hasValidSignature(body, header, 'Jefe')).toBe(true);
  });

  test.each([undefined, '', 'sha256=', header.slice(7), header.slice(0, -1), `${header.slice(0, -1)}é`])(
    'the header %j is refused',
    (given) => expect(hasValidSignature(body, given, 'Jefe')).toBe(false),
  );

  test('another body, another secret and an empty secret are refused', () => {
    expect(hasValidSignature(Buffer.concat([body, Buffer.from(' ')]), header, 'Jefe')).toBe(false);
    expect(hasValidSignature(body, header, 'jefe')).toBe(false);
    expect(hasValidSignature(body, signWebhook(body, ''), '')).toBe(false);
  });
});

describe('phone keys', () => {
  test.each([
    ['5511987654321', '551187654321'],
    ['5215512345678', '525512345678'],
    ['5491123456789', '541123456789'],
  ])('%s and %s are one person', (long, short) => expect(phoneKey(long)).toBe(phoneKey(short)));

  test.each([
    ['a Brazilian mobile and a landline', '5511932654321', '551132654321'],
    ['two Brazilian area codes', '5511987654321', '552187654321'],
    ['a Mexican and an Argentine number', '5215512345678', '5495512345678'],
    ['numbers of another country', '4911987654321', '491187654321'],
  ])('%s stay apart', (_, first, second) => expect(phoneKey(first)).not.toBe(phoneKey(second)));

  test('a key is its own key, and keeps the last eight digits', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^(55|52|521|54|549|1|34)\d{9,11}$/), (digits) => {
        expect(phoneKey(phoneKey(digits))).toBe(phoneKey(digits));
        expect(phoneKey(digits).slice(-8)).toBe(digits.slice(-8));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
