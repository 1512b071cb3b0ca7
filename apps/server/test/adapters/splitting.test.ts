import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAdapter } from '../../src/adapters/registry.ts';
import { splitText } from '../../src/adapters/shared/reply-parts.ts';

const messenger = createAdapter('messenger', '');
const socialDm = createAdapter('social_dm', '');
const bytes = (max: number) => ({ max, measure: (text: string) => Buffer.byteLength(text) });
const texts = (text: string) => socialDm.splitReply(text, 0).map((part) => part.text);
const FAMILY = '👨‍👩‍👧‍👦';

test('4,096 characters are one messenger call, and 1,000 bytes one social_dm call', () => {
  expect(messenger.splitReply('я'.repeat(4096), 0)).toHaveLength(1);
  expect(texts('я'.repeat(500))).toHaveLength(1);
  expect(texts('я'.repeat(501))).toEqual(['я'.repeat(500), 'я']);
});

test('text is split between words', () => {
  expect(splitText('one two three four', bytes(9))).toEqual(['one two ', 'three ', 'four']);
  expect(splitText('你好。今天有货吗', bytes(18))).toEqual(['你好。', '今天有货吗']);
});

test('an emoji of several characters stays whole', () => {
  expect(texts(FAMILY.repeat(41))).toEqual([FAMILY.repeat(40), FAMILY]);
});

test('a single grapheme longer than the limit is still sent', () => {
  const tower = `a${'\u0301'.repeat(700)}`;
  expect(texts(tower)).toEqual([tower.slice(0, 500), tower.slice(500)]);
});

test('a long run of spaces makes no blank part', () => {
  expect(texts(`a${' '.repeat(3500)}b`).map((part) => part.trim())).toEqual(['a', 'b']);
});

test('messenger puts short text on the last photo, and longer text after the photos', () => {
  expect(messenger.splitReply('x'.repeat(1024), 2)).toEqual([
    { text: '', photoIndex: 0 },
    { text: 'x'.repeat(1024), photoIndex: 1 },
  ]);
  expect(messenger.splitReply('x'.repeat(1025), 1)).toEqual([
    { text: '', photoIndex: 0 },
    { text: 'x'.repeat(1025), photoIndex: null },
  ]);
});

test('social_dm has no captions', () => {
  expect(socialDm.splitReply('', 1)).toEqual([{ text: '', photoIndex: 0 }]);
  expect(socialDm.splitReply('Oak', 1)).toEqual([
    { text: '', photoIndex: 0 },
    { text: 'Oak', photoIndex: null },
  ]);
});

test('any text is split within the limit, between graphemes, with nothing but blanks lost', () => {
  const pieces = ['a', 'word', 'я', ' ', '   ', '\n', '\r\n', '好', '。', 'e\u0301', FAMILY, '🇲🇽', '👍🏽'];
  const graphemes = (text: string) =>
    Array.from(new Intl.Segmenter().segment(text), ({ segment }) => segment).filter((piece) => piece.trim());
  const anyText = fc.string({ unit: fc.constantFrom(...pieces), size: 'medium' });
  fc.assert(
    fc.property(anyText, fc.integer({ min: 25, max: 80 }), (text, max) => {
      const parts = splitText(text, bytes(max));
      expect(parts.filter((part) => Buffer.byteLength(part) > max || !part.trim())).toEqual([]);
      expect(parts.flatMap(graphemes)).toEqual(graphemes(text));
    }),
    { seed: 2, numRuns: 500 },
  );
});
