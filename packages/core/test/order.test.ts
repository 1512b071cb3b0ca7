import { describe, expect, it } from 'vitest';
import { compareRows, inShownOrder, positionOf } from '../src/index.ts';

const time = (clock) => `2027-01-04T${clock}:00.000Z`;

describe('order', () => {
  it('puts the longest wait first, then the rest by newest activity, with the id as tie-break', () => {
    const row = (id, since, last) => ({
      id,
      unansweredSince: since && time(since),
      lastMessageAt: time(last),
    });
    const rows = [
      row('old', null, '08:00'),
      row('b', '10:00', '10:00'),
      row('new', null, '12:00'),
      row('a', '10:00', '11:00'),
      row('longest', '09:00', '13:00'),
    ];
    expect(
      rows
        .map(positionOf)
        .sort(compareRows)
        .map(({ id }) => id),
    ).toEqual(['longest', 'a', 'b', 'new', 'old']);
  });

  describe('of a history', () => {
    const history = [
      ['in', '10:05'],
      ['in', '10:00'],
      ['out', '10:07'],
      ['in', '10:09'],
      ['in', '09:00'],
    ].map(([direction, clock], index) => ({ seq: index + 1, direction, createdAt: time(clock) }));
    const shown = (runEnds) => inShownOrder(history.toReversed(), runEnds).map(({ seq }) => seq);

    it('goes by time only within a run of client messages', () => {
      expect(shown()).toEqual([2, 1, 3, 5, 4]);
    });

    it('keeps a delayed message below a dismissal that did not cover it', () => {
      expect(shown(new Set([4]))).toEqual([2, 1, 3, 4, 5]);
    });
  });
});
