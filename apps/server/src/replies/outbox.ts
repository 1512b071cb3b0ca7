import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@sales-chat/core';
import { pick, retry } from 'es-toolkit';
import { sql } from 'kysely';
import type { CallResult, OutgoingCall } from '../adapters/shared/adapter.ts';
import { type ChannelAccess, openChannel } from '../channels/access.ts';
import { recordCallResult } from '../channels/health.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { changeInQueue } from '../conversations/background-changes.ts';
import type { MessageRecord, OutboxRecord, SendCallRecord } from '../database/schema.ts';
import { applyParkedUpdates } from '../delivery/message-updates.ts';
import { CALL_TIMEOUT_MS, type Observation, type ReplyRef, TrackedReply } from '../delivery/tracked-reply.ts';
import { eraseLateReply } from '../erasure/erase.ts';
import { mediaFile, mediaIdOf, signedMediaPath } from '../media/files.ts';
import { ChannelLimiter } from '../work/channel-limiter.ts';
import type { Loop, Stoppable } from '../work/loop.ts';
import {
  addToQueue,
  advance,
  finishCall,
  type FinishedCall,
  outboxEntries,
  resumeIfDue,
  type StartedCall,
} from './send-step.ts';

const SENDS_PER_CHANNEL = 50;
const RECORDING_RETRIES = 120;
const OUTCOME_POLL_MS = 100;

/** Sends stored replies: each conversation's in the order written, and different conversations' side by side. */
export class Outbox implements Stoppable {
  private readonly limiter: ChannelLimiter;
  /** Emits a reply under its own id when a call's answer has been recorded. */
  private readonly recorded = new EventEmitter<Record<string, [MessageRecord]>>();
  private loop: Loop | null = null;
  private stopping = false;

  constructor(private readonly context: Context) {
    this.limiter = new ChannelLimiter(SENDS_PER_CHANNEL, context.log, () => this.loop?.wake());
  }

  start(): void {
    this.loop = outboxEntries.start(this.context, async () => {
      for (const entry of await this.findDue()) {
        this.limiter.run(entry.message_id, entry.channel_id, async () =>
          this.makeCalls(await this.changeReply(entry, resumeIfDue)),
        );
      }
    });
  }

  async stop(): Promise<void> {
    this.stopping = true;
    await this.loop?.stop();
    await this.limiter.finished();
  }

  /** The one way in, for a new reply or a retry. Call it in the transaction that stores the reply. */
  async enqueue(reply: TrackedReply): Promise<void> {
    const { id, channel_id } = reply.message;
    const mayCall = !this.stopping && this.limiter.hasRoom(channel_id) && !this.limiter.underWay(id);
    addToQueue(reply);
    const started = await advance(reply, { mayCall });
    // A call that is on record is made even if the channel has filled up meanwhile.
    if (started)
      reply.changes.afterCommit.push(() => this.limiter.start(id, channel_id, () => this.makeCalls(started)));
  }

  /**
   * Gives the reply when it has settled, or its author has waited long enough. It is read as the owner: an
   * author who loses the conversation meanwhile must still hear that it left.
   */
  async outcomeOf(stored: MessageRecord): Promise<MessageRecord> {
    const deadline = performance.now() + this.context.timings.replyWaitMs;
    const query = this.context.db.selectFrom('messages').selectAll().where('id', '=', stored.id);
    let current = stored;
    while (current.status === 'pending' && performance.now() < deadline) {
      if (this.stopping && !this.limiter.underWay(stored.id)) break;
      // Another process may be the one that sends it, so the database is asked too.
      const signal = AbortSignal.timeout(OUTCOME_POLL_MS);
      const [recorded] = (await once(this.recorded, stored.id, { signal }).catch(
        () => [],
      )) as MessageRecord[];
      // It is gone if its client has been erased meanwhile.
      current = recorded ?? (await query.executeTakeFirstOrThrow(() => new Refusal('forbidden')));
    }
    return current;
  }

  /** Makes a reply's calls one after another, with no transaction open while the channel answers. */
  private async makeCalls(started: StartedCall | null): Promise<void> {
    const { context } = this;
    while (started) {
      const { call } = started;
      const access = await openChannel(context, call.channel_id);
      const observation = await callChannel(context, access, started);
      const mayBeOvertaken = !access.failure && access.adapter.reportsDelivery && isFileBeforeWords(started);
      if (observation.outcome === 'sent' && mayBeOvertaken) await this.awaitDelivery(call);
      const finished = await this.recordAnswer(call, observation);
      await recordCallResult(context, access, observation.failure ?? null);
      if (finished) this.recorded.emit(call.message_id, finished.message);
      if (observation.externalId)
        await applyParkedUpdates(context, [[call.channel_id, observation.externalId]]);
      started = finished?.next ?? null;
    }
  }

  /** Waits for a file's delivery report, but not for long: a phone that is switched off sends none. */
  private async awaitDelivery({ id }: SendCallRecord): Promise<void> {
    const { db, timings } = this.context;
    const deadline = performance.now() + timings.fileDeliveryWaitMs;
    const reported = db
      .selectFrom('send_calls')
      .select('id')
      .where('id', '=', id)
      .where('outcome', 'in', ['delivered', 'failed']);
    while (performance.now() < deadline && !this.stopping) {
      await sleep(OUTCOME_POLL_MS);
      // The channel's answer is not on record yet, so a database error must not lose it.
      if (await reported.executeTakeFirst().catch(() => undefined)) return;
    }
  }

  /** The channel's answer exists only in memory, so it is worth outlasting a database restart for. */
  private async recordAnswer(call: SendCallRecord, observation: Observation): Promise<FinishedCall | null> {
    const isErased = (error: unknown): boolean => error instanceof Refusal;
    try {
      return await retry(() => this.changeReply(call, (reply) => finishCall(reply, call.id, observation)), {
        retries: RECORDING_RETRIES,
        delay: SECOND,
        shouldRetry: (error) => !isErased(error),
      });
    } catch (error) {
      if (!isErased(error)) throw error;
      if (observation.externalId) await eraseLateReply(this.context, call.channel_id, observation.externalId);
      return null;
    }
  }

  private changeReply<T>(ref: ReplyRef, work: (reply: TrackedReply) => Promise<T>): Promise<T> {
    return changeInQueue(this.context, ref.conversation_id, async (changes) =>
      work(await TrackedReply.load(changes, ref)),
    );
  }

  private findDue(): Promise<OutboxRecord[]> {
    const { context, limiter } = this;
    const canStart = sql`message_id <> all (${limiter.busyIds}) and channel_id <> all (${limiter.fullChannelIds})
      and not exists (select from outbox ahead
        where ahead.conversation_id = outbox.conversation_id and ahead.position < outbox.position)`;
    return outboxEntries.findDue(context.db, context.now(), 200, canStart);
  }
}

function isFileBeforeWords({ call, message }: StartedCall): boolean {
  const [part, next] = message.parts?.slice(call.part_index) ?? [];
  return typeof part?.photoIndex === 'number' && Boolean(next?.text);
}

function toOutgoingCall(
  context: Context,
  { call, message, contact, asHumanAgent }: StartedCall,
): OutgoingCall {
  const part = message.parts?.[call.part_index];
  if (!part) throw new Error(`Reply ${message.id} has no part ${call.part_index}`);
  const attachment = part.photoIndex === null ? undefined : message.attachments[part.photoIndex];
  const mediaId = attachment && mediaIdOf(attachment.url);
  return {
    callId: call.id,
    recipient: { userId: contact.channel_user_id, phone: contact.phone },
    text: part.text,
    template: message.template ?? undefined,
    asHumanAgent,
    file: mediaId
      ? {
          path: mediaFile(context.settings, mediaId),
          mime: attachment.mime,
          name: attachment.name,
          url: context.origin() + signedMediaPath(context, mediaId, attachment.name),
        }
      : undefined,
  };
}

async function callChannel(
  context: Context,
  access: ChannelAccess,
  started: StartedCall,
): Promise<Observation> {
  const result: CallResult = access.failure
    ? { accepted: false, ...access.failure }
    : await access.adapter.send(
        access.account,
        toOutgoingCall(context, started),
        AbortSignal.timeout(CALL_TIMEOUT_MS),
      );

  const at = context.now();
  if (result.accepted) return { outcome: 'sent', at, externalId: result.externalId };
  const failure = pick(result, ['code', 'cause', 'reason', 'retryAfterMs']);
  return { outcome: result.code === 'unconfirmed' ? 'unconfirmed' : 'refused', at, failure };
}
