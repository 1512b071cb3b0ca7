import { type ChannelType, HOUR } from '@sales-chat/core';
import { sql } from 'kysely';
import type { ChannelEvent, ParsedWebhook } from '../adapters/shared/events.ts';
import { recordLastEvent } from '../channels/health.ts';
import type { Context } from '../context.ts';
import { type CompanyJson, companyJson } from '../conversations/queries.ts';
import { anyOf } from '../database/queries.ts';
import type { ChannelRecord } from '../database/schema.ts';

export interface Webhook extends ParsedWebhook {
  type: ChannelType;
}

export interface RoutedChannel extends ChannelRecord {
  company: CompanyJson;
}

export interface Routed<Event extends ChannelEvent = ChannelEvent> {
  channel: RoutedChannel;
  event: Event;
}

const REPORT_EVERY_MS = HOUR;
const MOST_REMEMBERED = 10_000;

export class Router {
  private readonly reportedAt = new Map<string, number>();

  constructor(private readonly context: Context) {}

  /** Pairs each webhook's events with their connected channels. Those of any other account are dropped. */
  async route(webhooks: Webhook[]): Promise<Routed[][]> {
    const { context } = this;
    const refs = new Set(
      webhooks.flatMap(({ accounts, events }) => [...accounts, ...events].map((named) => named.accountRef)),
    );
    const hasNotice = webhooks.some(({ events }) => events.some(({ type }) => type === 'account_notice'));
    const { rows: connected } = await sql<RoutedChannel>`
      select *, ${companyJson('channels.company_id')} as company from channels
      where type = ${anyOf(context.channels.types)} and status <> 'disconnected'
        ${hasNotice ? sql`` : sql`and account_ref = ${anyOf([...refs])}`}`.execute(context.db);
    const byAccount = new Map(
      connected.map((channel) => [`${channel.type} ${channel.account_ref}`, channel]),
    );

    const heard = new Set<ChannelRecord>();
    for (const { type, accounts } of webhooks) {
      for (const { accountRef, parentRef } of accounts) {
        const channel = byAccount.get(`${type} ${accountRef}`);
        if (channel) heard.add(channel);
        else this.reportUnknown(type, accountRef);
        if (channel && parentRef && parentRef !== channel.parent_ref)
          await rememberParent(context, channel, parentRef);
      }
    }
    await recordLastEvent(context, [...heard]);

    return webhooks.map(({ type, events }) =>
      events.flatMap((event) => {
        const own = byAccount.get(`${type} ${event.accountRef}`);
        if (own) return [{ channel: own, event }];
        if (event.type !== 'account_notice') return [];
        const children = connected.filter(
          (channel) => channel.type === type && channel.parent_ref === event.accountRef,
        );
        return children.map((channel) => ({ channel, event }));
      }),
    );
  }

  /** A mistyped account id looks like this, and so does a client who writes to a disconnected channel. */
  private reportUnknown(type: ChannelType, accountRef: string): void {
    const now = this.context.now().getTime();
    const key = `${type} ${accountRef}`;
    if (now - (this.reportedAt.get(key) ?? 0) < REPORT_EVERY_MS) return;
    if (this.reportedAt.size >= MOST_REMEMBERED) this.reportedAt.clear();
    this.reportedAt.set(key, now);
    this.context.log.warn(
      { type, accountRef },
      'Webhooks for an account that is not connected are being dropped',
    );
  }
}

/** A notice about the account names only the parent business account, which Connect does not ask for. */
async function rememberParent({ db }: Context, channel: ChannelRecord, parentRef: string): Promise<void> {
  channel.parent_ref = parentRef;
  // If the row is locked, the next webhook does it.
  await sql`update channels set parent_ref = ${parentRef}
    where id = (select id from channels where id = ${channel.id} for no key update skip locked)`.execute(db);
}
