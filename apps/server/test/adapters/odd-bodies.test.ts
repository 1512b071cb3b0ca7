import { storableText } from '@sales-chat/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { ParsedWebhook } from '../../src/adapters/shared/events.ts';
import { createAdapter } from '../../src/adapters/registry.ts';
import { ODD_VALUES, pathsIn, samples, withField } from '../support/samples.ts';

function stringsIn(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value ? Object.values(value).flatMap(stringsIn) : [];
}

const clientMessages = ({ events }: ParsedWebhook) => events.filter((event) => event.type === 'message');

test.each(samples)('$name: with any one field odd, the result can be stored', ({ type, raw }) => {
  const { parseWebhook } = createAdapter(type, '');
  const parsed = pathsIn(JSON.parse(raw)).flatMap((path) =>
    ODD_VALUES.map((value) => parseWebhook(withField(raw, path, value))),
  );
  expect(stringsIn(parsed).filter((text) => storableText(text) !== text)).toEqual([]);
  const ids = parsed
    .flatMap(clientMessages)
    .flatMap(({ accountRef, externalId, client }) => [accountRef, externalId, client.userId ?? client.phone]);
  expect(ids.filter((id) => !id || Buffer.byteLength(id) > 1000)).toEqual([]);
});

test.each(samples)('$name: no odd field inside a message loses a client message', ({ type, raw }) => {
  const { parseWebhook } = createAdapter(type, '');
  const expected = clientMessages(parseWebhook(JSON.parse(raw))).length;
  const inner = type === 'messenger' ? /\.(messages|contacts)\.\d+\./ : /\.((message|postback)\.|time)/;
  const losses = pathsIn(JSON.parse(raw))
    .filter((path) => inner.test(path.join('.')))
    .flatMap((path) => ODD_VALUES.map((value) => ({ path, value })))
    .filter(({ path, value }) => clientMessages(parseWebhook(withField(raw, path, value))).length < expected);
  expect(losses).toEqual([]);
});

test.each(['messenger', 'social_dm'] as const)('%s: JSON that is no webhook gives no event', (type) => {
  const { parseWebhook } = createAdapter(type, '');
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      const entry = [{ changes: value, messaging: value }, { changes: [{ value }] }];
      for (const body of [value, { entry: value }, { entry }]) expect(parseWebhook(body).events).toEqual([]);
    }),
    { seed: 3, numRuns: 300 },
  );
});
