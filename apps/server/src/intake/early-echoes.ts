import { sql } from 'kysely';
import type { MessageEvent } from '../adapters/shared/events.ts';
import { cappedAt } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { channelRefs, insertAll } from '../database/queries.ts';
import type { ChannelRecord, EarlyEchoRecord } from '../database/schema.ts';
import { inChannel, keysOf } from './contact-keys.ts';
import type { KeptEcho } from './known.ts';

const idOf = ({ channel_id, event }: KeptEcho): string => inChannel(channel_id, event.externalId);

/** What staff sent from the vendor's app to someone who has not written yet. It starts no conversation. */
export class EarlyEchoes {
  private readonly waiting: Map<string, KeptEcho>;
  private readonly added = new Map<string, EarlyEchoRecord>();
  private readonly taken: KeptEcho[] = [];

  constructor(
    private readonly changes: ChangeSet,
    stored: KeptEcho[],
  ) {
    this.waiting = new Map(stored.map((echo) => [idOf(echo), echo]));
  }

  keep({ id: channel_id, company_id }: ChannelRecord, given: MessageEvent): void {
    const { now } = this.changes;
    const event = { ...given, at: cappedAt(now, given.at).getTime() };
    const client_keys = keysOf(event.client).map((key) => inChannel(channel_id, key));
    const echo = {
      channel_id,
      company_id,
      external_id: event.externalId,
      client_keys,
      event,
      received_at: now,
    };
    if (this.waiting.has(idOf(echo))) return;
    this.waiting.set(idOf(echo), echo);
    this.added.set(idOf(echo), echo);
  }

  /** They are kept no longer. */
  take(channelId: string, isWanted: (event: MessageEvent) => boolean): MessageEvent[] {
    const echoes = [...this.waiting.values()].filter(
      (echo) => echo.channel_id === channelId && isWanted(echo.event),
    );
    for (const echo of echoes) {
      this.waiting.delete(idOf(echo));
      if (!this.added.delete(idOf(echo))) this.taken.push(echo);
    }
    return echoes.map(({ event }) => event);
  }

  save(): void {
    const { statements } = this.changes;
    statements.push(insertAll('early_echoes', [...this.added.values()], sql`on conflict do nothing`));
    if (this.taken.length === 0) return;
    const taken = channelRefs(this.taken.map(({ channel_id, event }) => [channel_id, event.externalId]));
    statements.push(sql`delete from early_echoes echo using ${taken}
      where echo.channel_id = wanted.channel_id and echo.external_id = wanted.ref`);
  }
}
