import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dismissalCoverage, effectiveSeenSeq, judge, withUncovered } from '../src/index.ts';

const reply = (id, seenSeq, at) => ({ kind: 'reply', id, by: 'ana', at, seenSeq });
const dismissal = (id, coveredSeqs, at) => ({ kind: 'dismissal', id, by: 'ben', at, coveredSeqs });
const written = (...times) => times.map((createdAt, index) => ({ seq: index + 1, createdAt }));

/** The rules read literally, one message at a time. */
function literally(messages, answers) {
  const covers = (answer, { seq, followUp }) =>
    answer.kind === 'reply'
      ? seq <= answer.seenSeq && !(followUp && answer.keepFollowUps)
      : answer.coveredSeqs.includes(seq);
  const firstCover = (message) => answers.find((answer) => covers(answer, message));
  const earliest = (some) => (some.length > 0 ? Math.min(...some.map(({ createdAt }) => createdAt)) : null);
  const uncovered = messages.filter((message) => !firstCover(message));
  const settled = answers.at(-1)?.kind === 'dismissal' ? 'dismissed' : 'answered';
  return {
    state: uncovered.length > 0 ? 'unanswered' : settled,
    unansweredSince: earliest(uncovered),
    waitingFromSeq: uncovered[0]?.seq ?? null,
    waitingFor: uncovered.some(({ followUp }) => !followUp) ? 'client' : uncovered[0] ? 'follow_up' : null,
    dueFollowUps: uncovered.flatMap(({ seq, followUp }) => (followUp ? { seq, note: followUp.note } : [])),
    stats: answers
      .filter(({ kind }) => kind === 'reply')
      .map((answer) => [
        answer.id,
        earliest(messages.filter((message) => !message.followUp && firstCover(message) === answer)),
      ])
      .filter(([, waitStartedAt]) => waitStartedAt !== null),
  };
}

const seq = fc.nat(12);
const followUp = fc.constantFrom(
  undefined,
  undefined,
  undefined,
  { note: null },
  { note: 'Call' },
  { note: 'Ask' },
);
const histories = fc.record({
  messages: fc
    .array(fc.record({ createdAt: fc.nat(100_000), followUp }), { minLength: 1, maxLength: 10 })
    .map((messages) => messages.map((message, index) => ({ ...message, seq: index + 1 }))),
  answers: fc
    .array(fc.tuple(fc.oneof(seq, fc.uniqueArray(seq)), fc.boolean()), { maxLength: 6 })
    .map((covers) =>
      covers.map(([cover, keepFollowUps], n) => ({
        ...(Array.isArray(cover) ? dismissal : reply)(`a${n}`, cover, 200_000 + n),
        keepFollowUps,
      })),
    ),
});
const seeded = { seed: 20270104, numRuns: 2000 };

describe('the answer rules', () => {
  it('agree with their literal reading on any history', () => {
    const property = fc.property(histories, ({ messages, answers }) => {
      const { answerState, replyStats } = judge(messages, answers);
      const { state, unansweredSince, waitingFromSeq, waitingFor, dueFollowUps } = answerState;
      const stats = replyStats.map(({ replyId, waitStartedAt }) => [replyId, waitStartedAt]);
      expect({ state, unansweredSince, waitingFromSeq, waitingFor, dueFollowUps, stats }).toEqual(
        literally(messages, answers),
      );
    });
    fc.assert(property, seeded);
  });

  it('give the same state for a new message with or without the history', () => {
    const property = fc.property(histories, fc.nat(100_000), ({ messages, answers }, createdAt) => {
      const added = { seq: 13, createdAt };
      expect(withUncovered(judge(messages, answers).answerState, added)).toEqual(
        judge([...messages, added], answers).answerState,
      );
    });
    fc.assert(property, seeded);
  });

  it('time a reply in whole seconds from the earliest message that it is first to cover', () => {
    const { replyStats } = judge(written(1000, 9000, 5000), [
      dismissal('d', [1], 2000),
      reply('r', 3, 425_999),
    ]);
    expect(replyStats).toEqual([
      { replyId: 'r', managerId: 'ana', waitStartedAt: 5000, repliedAt: 425_999, seconds: 420 },
    ]);
  });

  it('keep Undo on offer while a newer message waits', () => {
    expect(judge(written(1, 2), [dismissal('d', [1], 1)]).answerState).toMatchObject({
      state: 'unanswered',
      dismissalId: 'd',
      dismissedBy: null,
    });
  });

  it('let a dismissal cover only what its author saw waiting', () => {
    expect(dismissalCoverage(written(1, 2, 3, 4), { fromSeq: 2, seenSeq: 3 })).toEqual([2, 3]);
    expect(dismissalCoverage(written(1, 2), { seenSeq: 0 })).toEqual([]);
    expect([undefined, 0, 3, 9].map((claimed) => effectiveSeenSeq(claimed, 5))).toEqual([5, 0, 3, 5]);
  });
});
