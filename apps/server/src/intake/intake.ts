import type { ChannelType } from '@sales-chat/core';
import type { ParsedWebhook } from '../adapters/shared/events.ts';
import { receiveAccountNews } from '../channels/health.ts';
import type { Context } from '../context.ts';
import { changeConversations } from '../conversations/change-set.ts';
import { isLockTimeout, refusedData } from '../database/errors.ts';
import { applyParkedUpdates, receiveUpdate } from '../delivery/message-updates.ts';
import { inTurn } from '../work/turns.ts';
import { Batcher } from './batcher.ts';
import type { ClientEvent } from './contact-keys.ts';
import { type Patience, storeClientEvents } from './messages.ts';
import { type Routed, Router, type Webhook } from './routing.ts';

const WEBHOOKS_PER_BATCH = 200;
const EVENTS_PER_TRANSACTION = 500;

/** All companies share the batch, so it waits for nobody. What it cannot lock is stored beside it. */
const IN_THE_BATCH: Patience = { waitsForConversations: false, lockTimeout: '1s' };
const ONE_COMPANY: Patience = { waitsForConversations: false, lockTimeout: null };
const ONE_CONVERSATION: Patience = { waitsForConversations: true, lockTimeout: null };

/** For each event, the end of storing it. Each resolves, to the errors if there were any. */
type Endings = Map<Routed, Promise<unknown[]>>;

const errorsOf = (work: Promise<unknown>): Promise<unknown[]> =>
  work.then(
    () => [],
    (error: unknown) => [error],
  );

const namesClient = (routed: Routed): routed is Routed<ClientEvent> =>
  ['message', 'echo', 'identity'].includes(routed.event.type);

/**
 * Takes in webhooks. `receive` resolves only once all of one is committed, and rejects if any of it was not.
 */
export class Intake {
  private readonly batcher = new Batcher<Webhook>(WEBHOOKS_PER_BATCH, (webhooks) =>
    this.storeBatch(webhooks),
  );
  private readonly router: Router;

  constructor(private readonly context: Context) {
    this.router = new Router(context);
  }

  receive(type: ChannelType, webhook: ParsedWebhook): Promise<void> {
    return this.batcher.add({ ...webhook, type });
  }

  private async storeBatch(webhooks: Webhook[]): Promise<(() => Promise<void>)[]> {
    const routedByWebhook = await this.router.route(webhooks);
    const clientEvents = routedByWebhook.flat().filter(namesClient);
    const endings: Endings = new Map();
    for (let start = 0; start < clientEvents.length; start += EVENTS_PER_TRANSACTION) {
      await this.store(clientEvents.slice(start, start + EVENTS_PER_TRANSACTION), IN_THE_BATCH, endings);
    }

    // Updates are applied outside the batch, so as not to delay it. One whose message is not in yet is parked.
    return routedByWebhook.map((routed) => async () => {
      const errors: unknown[] = [];
      for (const item of routed)
        if (!namesClient(item)) errors.push(...(await errorsOf(this.applyOtherEvent(item))));
      for (const item of routed) errors.push(...((await endings.get(item)) ?? []));
      if (errors.length > 0) throw errors[0];
    });
  }

  /** If the database refuses a value, the events are halved until the one that has it is alone. */
  private async store(events: Routed<ClientEvent>[], patience: Patience, endings: Endings): Promise<void> {
    const { context } = this;
    try {
      const { messageIds, leftOut } = await changeConversations(context, 'server', (changes) =>
        storeClientEvents(changes, events, patience),
      );
      const parkedUpdatesApplied = errorsOf(applyParkedUpdates(context, messageIds));
      for (const event of events) endings.set(event, parkedUpdatesApplied);
      for (const [id, waiting] of leftOut) this.storeAside(id, waiting, ONE_CONVERSATION, endings);
    } catch (error) {
      if (isLockTimeout(error) && patience === IN_THE_BATCH) {
        for (const id of new Set(events.map(({ channel }) => channel.company_id))) {
          const own = events.filter(({ channel }) => channel.company_id === id);
          this.storeAside(id, own, ONE_COMPANY, endings);
        }
        return;
      }
      if (!refusedData(error)) throw error;
      if (events.length === 1) return events.forEach((event) => endings.set(event, Promise.resolve([error])));
      await this.store(events.slice(0, events.length >> 1), patience, endings);
      await this.store(events.slice(events.length >> 1), patience, endings);
    }
  }

  /** `id` is the conversation's or the company's. */
  private storeAside(id: string, events: Routed<ClientEvent>[], patience: Patience, endings: Endings): void {
    const own: Endings = new Map();
    const stored = errorsOf(inTurn(id, () => this.store(events, patience, own)));
    void stored.then(([error]) => {
      if (!isLockTimeout(error)) return;
      const locked = patience === ONE_COMPANY ? { companyId: id } : { conversationId: id };
      this.context.log.warn(
        locked,
        'Another transaction keeps a lock, so the channel must send a webhook again',
      );
    });
    for (const event of events)
      endings.set(
        event,
        stored.then((errors) => own.get(event) ?? errors),
      );
  }

  private async applyOtherEvent({ channel, event }: Routed): Promise<void> {
    if (event.type === 'account_notice')
      await receiveAccountNews(this.context, channel, event.news, event.at);
    else if ('targetId' in event) await receiveUpdate(this.context, channel, event);
  }
}
