import { expect, test } from 'vitest';
import { canRetry, describeChannelFailure, describeFailure, failureCause, HOUR } from '../src/index.ts';

const failure = (cause) =>
  ({ code: 'refused', cause, reason: 'Their words.', partsSent: 0, partsTotal: 1 }) as const;

test.each([
  ['messenger', 1, null, undefined, true],
  ['messenger', 24, null, undefined, false],
  ['messenger', 30, 'follow_up', 'billing', true],
  ['messenger', 30, 'follow_up', 'template_unusable', false],
  ['messenger', 1, 'offer', 'marketing_stopped', false],
  ['messenger', 23, 'offer', 'marketing_withheld', false],
  ['messenger', 25, 'offer', 'marketing_withheld', true],
  ['social_dm', 30, null, undefined, true],
  ['social_dm', 30, null, 'human_agent_not_granted', false],
  ['social_dm', 1, null, 'human_agent_not_granted', true],
  ['social_dm', 168, null, undefined, false],
] as const)(
  '%s, %i hours on, template %s, cause %s: Retry is %s',
  (channelType, hours, template, cause, can) => {
    const start = new Date(0).toISOString();
    const message = { failure: failure(cause), template, createdAt: start };
    expect(canRetry(message, { channelType, lastInboundAt: start }, hours * HOUR)).toBe(can);
  },
);

test('every cause has wording of its own in each language, ahead of the channel’s words', () => {
  const texts = [...failureCause.options, undefined].flatMap((cause) =>
    (['en', 'es'] as const).map((language) => describeFailure(failure(cause), language)),
  );
  expect(new Set(texts).size).toBe(texts.length);
  expect(texts.filter((text) => !text.endsWith(' Their words.'))).toEqual([]);
});

test('a cause that only a newer server knows falls back on its code', () => {
  expect(describeChannelFailure(failure('new'), 'es')).toBe('El canal no funciona. Their words.');
});
