import { setTimeout as sleep } from 'node:timers/promises';
import { REPLY_WAIT_MS } from '@sales-chat/core';
import { sql } from 'kysely';
import { noteCallResult } from '../channels/health.ts';
import type { Context } from '../context.ts';
import { changeConversations } from '../conversations/change-set.ts';
import type { MessageRecord, OutboxRecord, SendCallRecord } from '../database/schema.ts';
import { applyParkedNews } from '../intake/news.ts';
import { SECOND } from '../time.ts';
import { ChannelLanes } from '../work/channel-lanes.ts';
import { type Loop, startLoop, type Stoppable } from '../work/loop.ts';
import { callChannel } from './channel-call.ts';
import type { Observation } from './delivery.ts';
import { beginSending, finishCall, type StartedCall } from './send-step.ts';

const SENDS_PER_CHANNEL = 50;
const RECORDING_TRIES = 20;
const OUTCOME_POLL_MS = 100;

type QueuedReply = Pick<OutboxRecord, 'message_id' | 'conversation_id' | 'channel_id'>;

/** Sends stored replies: each conversation's in the order written, and different conversations' side by side. */
export class Outbox implements Stoppable {
  private readonly lanes: ChannelLanes;
  private loop: Loop | null = null;
  private stopping = false;

  constructor(private readonly context: Context) {
    this.lanes = new ChannelLanes(SENDS_PER_CHANNEL, context.log, () => this.loop?.wake());
  }

  start(): void {
    this.loop = startLoop(
      { name: 'Sending replies', everyMs: SECOND / 2, log: this.context.log },
      async () => {
        for (const reply of await this.findDue()) this.send(reply);
      },
    );
  }

  /**
   * Starts on a stored reply at once, and gives it back when it has settled or its author has waited long
   * enough. It is read as the owner: an author who loses the conversation meanwhile must still hear that it left.
   */
  async outcomeOf(stored: MessageRecord): Promise<MessageRecord> {
    const deadline = performance.now() + REPLY_WAIT_MS;
    const query = this.context.db.selectFrom('messages').selectAll().where('id', '=', stored.id);
    let current = stored;
    if (current.status === 'pending' && !this.stopping) this.send({ ...stored, message_id: stored.id });
    while (current.status === 'pending' && performance.now() < deadline) {
      const underWay = this.lanes.underWay(stored.id);
      if (this.stopping && !underWay) break;
      // Another process may be the one that sends it.
      await Promise.race([sleep(OUTCOME_POLL_MS), ...(underWay ? [underWay] : [])]);
      current = await query.executeTakeFirstOrThrow();
    }
    return current;
  }

  private send(reply: QueuedReply): void {
    const { context } = this;
    this.lanes.run(reply.message_id, reply.channel_id, async () => {
      let started = await changeConversations(context, 'server', (changes) => beginSending(changes, reply));
      while (started) {
        const { observation, access } = await callChannel(context, started);
        started = await this.record(started.call, observation);
        await noteCallResult(context, access, observation.failure ?? null);
        if (observation.externalId)
          await applyParkedNews(context, [[reply.channel_id, observation.externalId]]);
      }
    });
  }

  async stop(): Promise<void> {
    this.stopping = true;
    await this.loop?.stop();
    await this.lanes.finished();
  }

  /** The channel's answer exists only in memory, so it is worth outlasting a database restart for. */
  private async record(call: SendCallRecord, observation: Observation): Promise<StartedCall | null> {
    for (let tries = 1; ; tries++) {
      try {
        return await changeConversations(this.context, 'server', (changes) =>
          finishCall(changes, call, observation),
        );
      } catch (error) {
        if (tries === RECORDING_TRIES) throw error;
        await sleep(SECOND);
      }
    }
  }

  private async findDue(): Promise<QueuedReply[]> {
    const { rows } = await sql<QueuedReply>`
      select message_id, conversation_id, channel_id
      from (select distinct on (conversation_id) * from outbox order by conversation_id, position) first_in_line
      where due_at <= ${this.context.now()}
        and message_id <> all (${this.lanes.busyIds}) and channel_id <> all (${this.lanes.fullChannelIds})
      order by due_at limit 200`.execute(this.context.db);
    return rows;
  }
}
