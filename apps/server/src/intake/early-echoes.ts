import { sql } from 'kysely';
import type { MessageEvent } from '../adapters/shared/events.ts';
import { cappedAt } from '../common/time.ts';
import type { ChangeSet } from '../conversations/change-set.ts';
import { anyOf, insertAll } from '../database/queries.ts';
import type { ChannelRecord } from '../database/schema.ts';
import { keysOf } from './contact-matcher.ts';

/** An echo is found by its client's contact keys, which are unique only within their channel. */
export const echoKeys = (channel: ChannelRecord, contactKeys: string[]): string[] =>
  contactKeys.map((key) => `${channel.id} ${key}`);

/** What staff sent from the vendor's app to someone who has not written yet. It starts no conversation. */
export class EarlyEchoes {
  private readonly waiting: Map<string, MessageEvent>;

  constructor(
    private readonly changes: ChangeSet,
    private readonly channel: ChannelRecord,
    private readonly stored: MessageEvent[],
  ) {
    this.waiting = new Map(stored.map((echo) => [echo.externalId, echo]));
  }

  keep(echo: MessageEvent): void {
    if (this.waiting.has(echo.externalId)) return;
    this.waiting.set(echo.externalId, { ...echo, at: cappedAt(this.changes.now, echo.at).getTime() });
  }

  /** Removes the wanted echoes, and gives them. */
  take(isWanted: (echo: MessageEvent) => boolean): MessageEvent[] {
    const echoes = [...this.waiting.values()].filter(isWanted);
    for (const { externalId } of echoes) this.waiting.delete(externalId);
    return echoes;
  }

  save(): void {
    const { changes, channel, stored, waiting } = this;
    const added = [...waiting.values()]
      .filter((echo) => !stored.includes(echo))
      .map((event) => ({
        channel_id: channel.id,
        company_id: channel.company_id,
        external_id: event.externalId,
        client_keys: echoKeys(channel, keysOf(event.client)),
        event,
        received_at: changes.now,
      }));
    changes.statements.push(insertAll('early_echoes', added, sql`on conflict do nothing`));

    const takenIds = stored.map(({ externalId }) => externalId).filter((id) => !waiting.has(id));
    if (takenIds.length === 0) return;
    changes.statements.push(
      sql`delete from early_echoes where channel_id = ${channel.id} and external_id = ${anyOf(takenIds)}`,
    );
  }
}
