import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@sales-chat/core';
import { sql } from 'kysely';
import type { CallResult, OutgoingCall } from '../adapters/shared/adapter.ts';
import { type ChannelAccess, openChannel } from '../channels/access.ts';
import { recordCallResult } from '../channels/health.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { changeConversations, type ChangeSet } from '../conversations/change-set.ts';
import type { MessageRecord, OutboxRecord, SendCallRecord } from '../database/schema.ts';
import { applyParkedUpdates } from '../delivery/message-updates.ts';
import { CALL_TIMEOUT_MS, type Observation } from '../delivery/send-status.ts';
import type { ReplyRef } from '../delivery/tracked-reply.ts';
import { eraseLateReply } from '../erasure/erase.ts';
import { mediaFile, mediaIdOf, signedMediaPath } from '../media/locations.ts';
import { ChannelLimiter } from '../work/channel-limiter.ts';
import type { Loop, Stoppable } from '../work/loop.ts';
import { inTurn } from '../work/turns.ts';
import {
  beginSending,
  type Caller,
  finishCall,
  type FinishedCall,
  outboxEntries,
  type StartedCall,
} from './send-step.ts';

const SENDS_PER_CHANNEL = 50;
const RECORDING_TRIES = 120;
const OUTCOME_POLL_MS = 100;

type QueuedReply = Pick<OutboxRecord, 'message_id' | 'conversation_id' | 'channel_id'>;

/**
 * Sends stored replies: each conversation's in the order written, and different conversations' side by side.
 */
export class Outbox implements Stoppable {
  private readonly limiter: ChannelLimiter<MessageRecord | undefined>;
  private readonly storing = new Set<Promise<unknown>>();
  private loop: Loop | null = null;
  private stopping = false;

  constructor(private readonly context: Context) {
    this.limiter = new ChannelLimiter(SENDS_PER_CHANNEL, context.log, () => this.loop?.wake());
  }

  start(): void {
    this.loop = outboxEntries.start(this.context, async () => {
      for (const reply of await this.findDue()) this.send(reply);
    });
  }

  /** Has a reply stored, and gives it back when it has settled or its author has waited long enough. */
  async submit(store: (caller: Caller) => Promise<MessageRecord>): Promise<MessageRecord> {
    const storing = store({
      hasRoom: (channelId) => !this.stopping && this.limiter.hasRoom(channelId),
      // The call is on record by now, so it is made even if the room has gone meanwhile.
      call: (started) =>
        this.limiter.start(started.message.id, started.call.channel_id, () => this.makeCalls(started)),
    });
    this.storing.add(storing);
    return this.outcomeOf(await storing.finally(() => this.storing.delete(storing)));
  }

  /** It is read as the owner: an author who loses the conversation meanwhile must still hear that it left. */
  private async outcomeOf(stored: MessageRecord): Promise<MessageRecord> {
    const deadline = performance.now() + this.context.timings.replyWaitMs;
    const query = this.context.db.selectFrom('messages').selectAll().where('id', '=', stored.id);
    let current = stored;
    if (current.status === 'pending' && !this.stopping) this.send({ ...stored, message_id: stored.id });
    while (current.status === 'pending' && performance.now() < deadline) {
      const underWay = this.limiter.underWay(stored.id);
      if (this.stopping && !underWay) break;
      // Another process may be the one that sends it.
      const outcome = await Promise.race([sleep(OUTCOME_POLL_MS), ...(underWay ? [underWay] : [])]);
      // It is gone if its client has been erased meanwhile.
      current = outcome ?? (await query.executeTakeFirstOrThrow(() => new Refusal('forbidden')));
    }
    return current;
  }

  private send(reply: QueuedReply): void {
    this.limiter.run(reply.message_id, reply.channel_id, async () =>
      this.makeCalls(await this.change(reply, (changes) => beginSending(changes, reply))),
    );
  }

  /** Gives the reply as the last call left it, unless it is known to have changed since. */
  private async makeCalls(first: StartedCall | null): Promise<MessageRecord | undefined> {
    const { context } = this;
    let reply: MessageRecord | undefined;
    for (let started = first; started;) {
      const { call } = started;
      const { observation, access } = await callChannel(context, started);
      const mayBeOvertaken = !access.failure && access.adapter.reportsDelivery && isFileBeforeWords(started);
      if (observation.outcome === 'sent' && mayBeOvertaken) await this.awaitDelivery(call);
      const finished = await this.record(call, observation);
      await recordCallResult(context, access, observation.failure ?? null);
      const { externalId } = observation;
      const wasUpdated = externalId && (await applyParkedUpdates(context, [[call.channel_id, externalId]]));
      reply = wasUpdated ? undefined : finished?.message;
      started = finished?.next ?? null;
    }
    return reply;
  }

  /** It gives up soon, as a phone that is switched off reports nothing. */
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

  async stop(): Promise<void> {
    this.stopping = true;
    await this.loop?.stop();
    await Promise.allSettled(this.storing);
    await this.limiter.finished();
  }

  /** The channel's answer exists only in memory, so it is worth outlasting a database restart for. */
  private async record(call: SendCallRecord, observation: Observation): Promise<FinishedCall | null> {
    for (let tries = 1; ; tries++) {
      try {
        return await this.change(call, (changes) => finishCall(changes, call, observation));
      } catch (error) {
        // The client has been erased meanwhile.
        if (error instanceof Refusal) {
          if (observation.externalId)
            await eraseLateReply(this.context, call.channel_id, observation.externalId);
          return null;
        }
        if (tries === RECORDING_TRIES) throw error;
        await sleep(SECOND);
      }
    }
  }

  private change<T>({ conversation_id }: ReplyRef, work: (changes: ChangeSet) => Promise<T>): Promise<T> {
    return inTurn(conversation_id, () => changeConversations(this.context, 'server', work));
  }

  private findDue(): Promise<QueuedReply[]> {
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

/** Makes one call, outside any transaction. */
async function callChannel(
  context: Context,
  started: StartedCall,
): Promise<{ observation: Observation; access: ChannelAccess }> {
  const access = await openChannel(context, started.call.channel_id);
  const result: CallResult = access.failure
    ? { accepted: false, ...access.failure }
    : await access.adapter.send(
        access.account,
        toOutgoingCall(context, started),
        AbortSignal.timeout(CALL_TIMEOUT_MS),
      );

  const at = context.now();
  if (result.accepted) return { access, observation: { outcome: 'sent', at, externalId: result.externalId } };
  const { code, cause, reason, retryAfterMs } = result;
  const failure = { code, cause, reason, retryAfterMs };
  return {
    access,
    observation: { outcome: result.code === 'unconfirmed' ? 'unconfirmed' : 'refused', at, failure },
  };
}
