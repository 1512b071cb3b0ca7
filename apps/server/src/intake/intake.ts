import type { ChannelType } from '@sales-chat/core';
import type { ParsedWebhook } from '../adapters/shared/adapter.ts';
import { reportAccessLost } from '../channels/health.ts';
import type { Context } from '../context.ts';
import { changeConversations } from '../conversations/change-set.ts';
import { refusedData } from '../database/errors.ts';
import { applyParkedUpdates, receiveUpdate } from '../delivery/message-updates.ts';
import { Batcher } from './batcher.ts';
import type { ClientEvent } from './contact-matcher.ts';
import { storeClientEvents } from './messages.ts';
import { type Routed, routeEvents, type Webhook } from './routing.ts';

const WEBHOOKS_PER_BATCH = 200;
const EVENTS_PER_TRANSACTION = 500;

const namesClient = (routed: Routed): routed is Routed<ClientEvent> =>
  ['message', 'echo', 'identity'].includes(routed.event.type);

function storedIds(events: Routed<ClientEvent>[]): (readonly [channelId: string, externalId: string])[] {
  return events.flatMap(({ channel, event }) => {
    const ids = event.type === 'identity' ? [] : [event.externalId, event.corrects];
    return ids.filter((id) => id !== null).map((id) => [channel.id, id] as const);
  });
}

/**
 * Takes in webhooks. `receive` resolves only once all of one is committed, and rejects if any of it was not.
 */
export class Intake {
  private readonly batcher = new Batcher<Webhook>(WEBHOOKS_PER_BATCH, (webhooks) =>
    this.storeBatch(webhooks),
  );

  constructor(private readonly context: Context) {}

  receive(type: ChannelType, webhook: ParsedWebhook): Promise<void> {
    return this.batcher.add({ ...webhook, type });
  }

  private async storeBatch(webhooks: Webhook[]): Promise<(() => Promise<void>)[]> {
    const routedByWebhook = await routeEvents(this.context, webhooks);
    const clientEvents = routedByWebhook.flat().filter(namesClient);
    const refused = new Map<Routed, unknown>();
    for (let start = 0; start < clientEvents.length; start += EVENTS_PER_TRANSACTION) {
      await this.store(clientEvents.slice(start, start + EVENTS_PER_TRANSACTION), refused);
    }

    const parkedUpdatesApplied = applyParkedUpdates(this.context, storedIds(clientEvents));

    // Updates are applied after the messages that they may be about, and outside the batch so as not to delay
    // it.
    return routedByWebhook.map((routed) => async () => {
      await parkedUpdatesApplied;
      const errors = routed.filter((item) => refused.has(item)).map((item) => refused.get(item));
      for (const item of routed)
        await this.applyOtherEvent(item).catch((error: unknown) => errors.push(error));
      if (errors.length > 0) throw errors[0];
    });
  }

  /** If the database refuses a value, the events are halved until the one that has it is alone. */
  private async store(events: Routed<ClientEvent>[], refused: Map<Routed, unknown>): Promise<void> {
    try {
      await changeConversations(this.context, 'server', (changes) => storeClientEvents(changes, events));
    } catch (error) {
      if (!refusedData(error)) throw error;
      if (events.length === 1) return void events.forEach((event) => refused.set(event, error));
      await this.store(events.slice(0, events.length >> 1), refused);
      return this.store(events.slice(events.length >> 1), refused);
    }
  }

  private async applyOtherEvent({ channel, event }: Routed): Promise<void> {
    if (event.type === 'access_lost') await reportAccessLost(this.context, channel, event.reason);
    else if ('targetId' in event) await receiveUpdate(this.context, channel, event);
  }
}
