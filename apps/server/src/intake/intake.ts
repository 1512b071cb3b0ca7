import type { ChannelType } from '@sales-chat/core';
import { chunk } from 'es-toolkit';
import pLimit from 'p-limit';
import type { ChannelEvent, ParsedWebhook } from '../adapters/shared/events.ts';
import { receiveAccountNews } from '../channels/health.ts';
import type { Context } from '../context.ts';
import { changeInQueue } from '../conversations/background-changes.ts';
import { changeConversations } from '../conversations/change-set.ts';
import { refusedData } from '../database/errors.ts';
import { applyParkedUpdates, receiveUpdate } from '../delivery/message-updates.ts';
import { Batcher } from './batcher.ts';
import { storeClientEvents } from './client-events.ts';
import type { ClientEvent } from './contact-matcher.ts';
import { type AccountEvents, type RoutedChannel, Router, splitByAccount } from './routing.ts';

const WEBHOOKS_PER_BATCH = 200;
const EVENTS_PER_TRANSACTION = 500;

interface StoredBatch {
  /** Undefined if the account is not connected. */
  channel: RoutedChannel | undefined;
  /** The events that are not stored yet, each with the locked conversation that it needs, if that is why. */
  leftOut: Map<ChannelEvent, string | null>;
}

const isClientEvent = (event: ChannelEvent): event is ClientEvent =>
  ['message', 'echo', 'identity'].includes(event.type);

/**
 * Stores webhooks. Each channel has batches of its own, so no company holds up another. A batch leaves out what
 * it cannot store at once, and each of those events is then stored alone, so no client holds up or fails another.
 */
export class Intake {
  private readonly batcher = new Batcher(WEBHOOKS_PER_BATCH, this.storeBatch.bind(this));
  private readonly router: Router;

  constructor(private readonly context: Context) {
    this.router = new Router(context);
  }

  /** Resolves once all of the webhook is committed. If any of it fails, the rest is still stored. */
  receive(type: ChannelType, webhook: ParsedWebhook): Promise<void> {
    return finishAll(splitByAccount(type, webhook).map((part) => this.receiveForAccount(part)));
  }

  private async receiveForAccount(part: AccountEvents): Promise<void> {
    const { channel, leftOut } = await this.batcher.add(part.key, part);
    const inOrder = pLimit(1);
    await finishAll(
      part.events.map(async (event) => {
        if (event.type === 'account_notice') {
          return inOrder(async () => {
            for (const named of channel ? [channel] : await this.router.channelsOfParent(part))
              await receiveAccountNews(this.context, named, event.news, event.at);
          });
        }
        if (!channel) return;
        if (!isClientEvent(event)) return inOrder(() => receiveUpdate(this.context, channel, event));
        const lockedId = leftOut.get(event);
        // A conversation's own queue keeps the order, so the rest of the webhook need not wait for its lock.
        if (lockedId) return this.storeAlone(channel, event, lockedId);
        if (leftOut.has(event)) return inOrder(() => this.storeAlone(channel, event));
      }),
    );
  }

  private async storeBatch(parts: [AccountEvents, ...AccountEvents[]]): Promise<StoredBatch> {
    const channel = await this.router.route(parts);
    const leftOut: StoredBatch['leftOut'] = new Map();
    if (!channel) return { channel, leftOut };

    const clientEvents = parts.flatMap(({ events }) => events).filter(isClientEvent);
    for (const events of chunk(clientEvents, EVENTS_PER_TRANSACTION)) {
      try {
        const { messageIds, locked } = await changeConversations(this.context, 'server', (changes) =>
          storeClientEvents(changes, channel, events),
        );
        for (const [event, lockedId] of locked) leftOut.set(event, lockedId);
        await applyParkedUpdates(this.context, messageIds);
      } catch (error) {
        if (!refusedData(error)) throw error;
        // The database does not say which event had the value that it refused.
        for (const event of events) leftOut.set(event, null);
      }
    }
    return { channel, leftOut };
  }

  /** With `lockedId`, it first waits for that conversation's lock. */
  private async storeAlone(channel: RoutedChannel, event: ClientEvent, lockedId?: string): Promise<void> {
    const { context } = this;
    const { messageIds, locked } = await (lockedId
      ? changeInQueue(context, lockedId, async (changes) => {
          await changes.lockAll([lockedId]);
          return storeClientEvents(changes, channel, [event]);
        })
      : changeConversations(context, 'server', (changes) => storeClientEvents(changes, channel, [event])));
    if (locked.has(event)) await this.storeAlone(channel, event, locked.get(event));
    else await applyParkedUpdates(context, messageIds);
  }
}

/** Like `Promise.all`, but it lets the others end before it reports a failure. */
async function finishAll(tasks: Promise<void>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
