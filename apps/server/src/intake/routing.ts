import type { ChannelType } from '@sales-chat/core';
import { sql } from 'kysely';
import type { ChannelEvent, ParsedWebhook } from '../adapters/shared/adapter.ts';
import { recordLastEvent } from '../channels/health.ts';
import type { Context } from '../context.ts';
import { anyOf } from '../database/queries.ts';
import type { ChannelRecord } from '../database/schema.ts';

export interface Webhook extends ParsedWebhook {
  type: ChannelType;
}

export interface Routed<Event extends ChannelEvent = ChannelEvent> {
  channel: ChannelRecord;
  event: Event;
}

/** Pairs each webhook's events with their connected channels. Those of any other account are dropped. */
export async function routeEvents(context: Context, webhooks: Webhook[]): Promise<Routed[][]> {
  const refs = new Set(
    webhooks.flatMap(({ accounts, events }) => [...accounts, ...events].map((named) => named.accountRef)),
  );
  const losesAccess = webhooks.some(({ events }) => events.some(({ type }) => type === 'access_lost'));
  const connected = await context.db
    .selectFrom('channels')
    .selectAll()
    .where('type', '=', anyOf(context.channels.types).$castTo<ChannelType>())
    .where('status', '<>', sql.lit('disconnected'))
    .$if(!losesAccess, (query) => query.where('account_ref', '=', anyOf([...refs])))
    .execute();
  const byAccount = new Map(connected.map((channel) => [`${channel.type} ${channel.account_ref}`, channel]));

  const heard = new Set<ChannelRecord>();
  for (const { type, accounts } of webhooks) {
    for (const { accountRef, parentRef } of accounts) {
      const channel = byAccount.get(`${type} ${accountRef}`);
      if (!channel) continue;
      heard.add(channel);
      if (parentRef && parentRef !== channel.parent_ref) await rememberParent(context, channel, parentRef);
    }
  }
  await recordLastEvent(context, [...heard]);

  return webhooks.map(({ type, events }) =>
    events.flatMap((event) => {
      const own = byAccount.get(`${type} ${event.accountRef}`);
      if (own) return [{ channel: own, event }];
      if (event.type !== 'access_lost') return [];
      const children = connected.filter(
        (channel) => channel.type === type && channel.parent_ref === event.accountRef,
      );
      return children.map((channel) => ({ channel, event }));
    }),
  );
}

/** A loss of access names only the parent business account, which Connect does not ask for. */
async function rememberParent({ db }: Context, channel: ChannelRecord, parentRef: string): Promise<void> {
  channel.parent_ref = parentRef;
  await db.updateTable('channels').set({ parent_ref: parentRef }).where('id', '=', channel.id).execute();
}
