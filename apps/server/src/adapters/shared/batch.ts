import type { ChannelEvent, ParsedWebhook } from './events.ts';
import { type Fields, itemsOf } from './lenient-json.ts';

/** What one item of a webhook means: an event, nothing, or a message that names no sender or account. */
export type ParsedItem = ChannelEvent | null | 'unusable';

/** Collects a webhook's events so that one odd item never costs the rest. */
export class Batch {
  private readonly events: ChannelEvent[] = [];
  private readonly parents = new Map<string, string | null>();
  private unusable = 0;

  addAccount(accountRef: string, parentRef: string | null): void {
    this.parents.set(accountRef, parentRef ?? this.parents.get(accountRef) ?? null);
  }

  readEach(items: unknown, read: (item: Fields) => ParsedItem): void {
    for (const item of itemsOf(items)) {
      try {
        const parsed = read(item);
        if (parsed === 'unusable') this.unusable++;
        else if (parsed) this.events.push(parsed);
      } catch {
        this.unusable++;
      }
    }
  }

  finish(): ParsedWebhook {
    const accounts = Array.from(this.parents, ([accountRef, parentRef]) => ({ accountRef, parentRef }));
    return { events: this.events, accounts, unusable: this.unusable };
  }
}
