import fc from 'fast-check';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { PeerStream } from '../../src/realtime/cluster.ts';

beforeEach(() => void vi.useFakeTimers({ toFake: ['performance'] }));
afterEach(() => void vi.useRealTimers());

/** Each bundle carries its own number in place of notices. */
function streamFrom(firstNumber: number) {
  const delivered: unknown[] = [];
  const stream = new PeerStream(firstNumber, (notices) => delivered.push(...notices));
  const receive = (...numbers: number[]) =>
    numbers.forEach((number) => stream.receive({ origin: 'peer', number, notices: [number as any] }));
  return { stream, delivered, receive };
}

it('delivers each bundle once and in order, however they are shuffled and repeated', () => {
  const numbers = Array.from({ length: 12 }, (_, index) => 5 + index);
  const twice = [...numbers, ...numbers];
  const property = fc.property(fc.shuffledSubarray(twice, { minLength: twice.length }), (arrivals) => {
    const { stream, delivered, receive } = streamFrom(5);
    receive(...arrivals);
    vi.advanceTimersByTime(3000);
    expect([delivered, stream.broken]).toEqual([numbers, false]);
  });
  fc.assert(property, { seed: 20270106 });
});

it('holds back what follows a gap, and ignores what came before its first number', () => {
  const { delivered, receive } = streamFrom(5);
  receive(4, 5, 7, 8);
  expect(delivered).toEqual([5]);
  receive(6);
  expect(delivered).toEqual([5, 6, 7, 8]);
});

it('is broken by a gap that stays open for over 2 s, though later bundles keep coming', () => {
  const { stream, receive } = streamFrom(1);
  receive(2);
  vi.advanceTimersByTime(2000);
  receive(3);
  expect(stream.broken).toBe(false);
  vi.advanceTimersByTime(1);
  expect(stream.broken).toBe(true);
});

it('gives a second gap its own 2 s', () => {
  const { stream, receive } = streamFrom(1);
  receive(2, 4);
  vi.advanceTimersByTime(1500);
  receive(1);
  vi.advanceTimersByTime(2000);
  expect(stream.broken).toBe(false);
  vi.advanceTimersByTime(1);
  expect(stream.broken).toBe(true);
});

it('is broken by over 10 s of silence, which a bundle with no notices ends too', () => {
  const { stream, delivered, receive } = streamFrom(1);
  vi.advanceTimersByTime(9000);
  stream.receive({ origin: 'peer', number: 1, notices: [] });
  vi.advanceTimersByTime(9000);
  receive(2);
  vi.advanceTimersByTime(10_000);
  expect([delivered, stream.broken]).toEqual([[2], false]);
  vi.advanceTimersByTime(1);
  expect(stream.broken).toBe(true);
});
