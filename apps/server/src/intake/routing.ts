import { type ChannelType, HOUR } from '@sales-chat/core';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { ChannelEvent, ParsedWebhook } from '../adapters/shared/events.ts';
import { recordLastEvent } from '../channels/health.ts';
import type { Context } from '../context.ts';
import { type CompanyJson, companyJson } from '../conversations/queries.ts';
import type { ChannelRecord } from '../database/schema.ts';

/** What one webhook says about one account. */
export interface AccountEvents {
  /** The same for every webhook of that account. */
  key: string;
  type: ChannelType;
  accountRef: string;
  /** Undefined for a parent business account, which only notices name. */
  account: ParsedWebhook['accounts'][number] | undefined;
  events: ChannelEvent[];
}

export interface RoutedChannel extends ChannelRecord {
  company: CompanyJson;
}

export function splitByAccount(type: ChannelType, { accounts, events }: ParsedWebhook): AccountEvents[] {
  const refs = new Set([...accounts, ...events].map(({ accountRef }) => accountRef));
  return [...refs].map((ref) => ({
    key: `${type} ${ref}`,
    type,
    accountRef: ref,
    account: accounts.find(({ accountRef }) => accountRef === ref),
    events: events.filter(({ accountRef }) => accountRef === ref),
  }));
}

/** Finds the connected channels that webhooks are for. */
export class Router {
  private readonly reportedAt = new LRUCache<string, number>({ max: 10_000 });

  constructor(private readonly context: Context) {}

  /** `parts` are all of one account. Its channel records that it was heard from. */
  async route(parts: [AccountEvents, ...AccountEvents[]]): Promise<RoutedChannel | undefined> {
    const { context } = this;
    const [{ type, accountRef, account }] = parts;
    const { rows } = await sql<RoutedChannel>`
      select *, ${companyJson('channels.company_id')} as company from channels
      where type = ${type} and account_ref = ${accountRef} and status <> 'disconnected'`.execute(context.db);
    const [channel] = rows;
    if (!channel) {
      if (account) this.reportUnknown(parts[0]);
      return undefined;
    }
    const parentRef = parts.findLast((part) => part.account?.parentRef)?.account?.parentRef;
    if (parentRef && parentRef !== channel.parent_ref) await rememberParent(context, channel, parentRef);
    await recordLastEvent(context, [channel]);
    return channel;
  }

  channelsOfParent({ type, accountRef }: AccountEvents): Promise<ChannelRecord[]> {
    return this.context.db
      .selectFrom('channels')
      .selectAll()
      .where('type', '=', type)
      .where('parent_ref', '=', accountRef)
      .where('status', '<>', 'disconnected')
      .execute();
  }

  /** A mistyped account id looks like this, and so does a client who writes to a disconnected channel. */
  private reportUnknown({ key, type, accountRef }: AccountEvents): void {
    const { log, now } = this.context;
    if (+now() - (this.reportedAt.get(key) ?? 0) < HOUR) return;
    this.reportedAt.set(key, +now());
    log.warn({ type, accountRef }, 'Webhooks for an account that is not connected are being dropped');
  }
}

/** A notice about the account names only the parent business account, which Connect does not ask for. */
async function rememberParent({ db }: Context, { id }: ChannelRecord, parentRef: string): Promise<void> {
  // If the row is locked, the next webhook does it.
  await sql`update channels set parent_ref = ${parentRef}
    where id = (select id from channels where id = ${id} for no key update skip locked)`.execute(db);
}
