import { type Message, SECOND, type SendFailure } from '@sales-chat/core';
import type { CallFailure } from '../adapters/shared/failures.ts';
import type { SendCallRecord } from '../database/schema.ts';

/** What a reply's calls to the channel add up to. Responses and statuses give the same result in any order. */

export const CALL_TIMEOUT_MS = 20 * SECOND;

type Outcome = SendCallRecord['outcome'];

const RANK: Record<Outcome, number> = {
  sending: 0,
  unconfirmed: 1,
  refused: 2,
  sent: 3,
  failed: 4,
  delivered: 5,
};

export interface Observation {
  outcome: Exclude<Outcome, 'sending'>;
  at: Date;
  externalId?: string;
  failure?: CallFailure;
}

export function observe(
  call: SendCallRecord,
  { outcome, at, externalId, failure }: Observation,
): SendCallRecord {
  // Any status proves that the channel accepted the call, which it can only have done before the call timed
  // out.
  const started = call.started_at.getTime();
  const acceptedAt = new Date(Math.min(Math.max(at.getTime(), started), started + CALL_TIMEOUT_MS));
  return {
    ...call,
    ...(RANK[outcome] > RANK[call.outcome] && { outcome, failure: failure ?? null }),
    external_id: externalId ?? call.external_id,
    accepted_at: call.accepted_at ?? (RANK[outcome] >= RANK.sent ? acceptedAt : null),
  };
}

export interface SendStatus {
  status: Message['status'];
  failure: SendFailure | null;
  externalId: string | null;
  /** When the last of its parts was accepted. Null unless all went out. */
  acceptedAt: Date | null;
  /** The first part that has not gone out, with the calls made for it in any attempt. */
  missing: { partIndex: number; calls: SendCallRecord[] } | null;
}

const wentOut = ({ outcome }: SendCallRecord): boolean => outcome === 'sent' || outcome === 'delivered';

/** `calls` are in the order made. */
export function sendStatusOf(partsTotal: number, calls: SendCallRecord[], inOutbox: boolean): SendStatus {
  const parts = Array.from({ length: partsTotal }, (_, index) =>
    calls.filter((call) => call.part_index === index),
  );
  const sent = parts.flatMap((made) => made.find(wentOut) ?? []);
  const externalId = (sent[0] ?? calls.at(-1))?.external_id ?? null;
  const partIndex = parts.findIndex((made) => !made.some(wentOut));

  if (partIndex === -1) {
    const delivered = parts.every((made) => made.some(({ outcome }) => outcome === 'delivered'));
    const acceptedAt = new Date(
      Math.max(...sent.map((call) => (call.accepted_at ?? call.started_at).getTime())),
    );
    return { status: delivered ? 'delivered' : 'sent', failure: null, externalId, acceptedAt, missing: null };
  }

  const missing = { partIndex, calls: parts[partIndex] ?? [] };
  if (inOutbox) return { status: 'pending', failure: null, externalId, acceptedAt: null, missing };
  // A part has no call if sending stopped at the part before it, and that part was confirmed only later.
  const { code, cause, reason }: CallFailure = missing.calls.at(-1)?.failure ?? {
    code: 'interrupted',
    reason: null,
  };
  const failure = { code, ...(cause && { cause }), reason, partsSent: sent.length, partsTotal };
  return { status: 'failed', failure, externalId, acceptedAt: null, missing };
}

/** Whether the channel took every part at some time, whatever it reported since. */
export function wasAccepted(partsTotal: number, calls: SendCallRecord[]): boolean {
  return new Set(calls.filter((call) => call.accepted_at).map((call) => call.part_index)).size === partsTotal;
}
