import type { ContentKind } from '@sales-chat/core';
import type { AccountNews, CallFailure } from './failures.ts';
import { type Fields, itemsOf } from './lenient-json.ts';

/** A client as one event names them. At least one of `userId` and `phone` is set. */
export interface ClientIdentity {
  /** The channel's own id for this person. */
  userId: string | null;
  /** Digits as the channel spelt them, with no plus. */
  phone: string | null;
  name: string | null;
  username: string | null;
}

/** A file to download by `mediaId`, or a link that may only be kept as it is. */
export type IncomingAttachment = { mime: string; name?: string } & ({ mediaId: string } | { url: string });

/** `text` holds only the sender's words or data, and may be empty: labels are added per language. */
export interface IncomingContent {
  kind: ContentKind;
  text: string;
  attachments: IncomingAttachment[];
  /** The id of the message that this one quotes. */
  quotes?: string;
  product?: string;
  forwarded?: true;
  fromGroup?: true;
}

interface EventBase {
  accountRef: string;
  /** The channel's time in epoch milliseconds, or null if it gave none that makes sense. */
  at: number | null;
}

/** `echo` is what the business itself sent. For an edit, `corrects` is the original's id. */
export interface MessageEvent extends EventBase {
  type: 'message' | 'echo';
  client: ClientIdentity;
  /** The same on every delivery of this message, and shared with no other. */
  externalId: string;
  corrects: string | null;
  /** Which edit of its message this is, where the channel counts them. */
  editNumber?: number;
  content: IncomingContent;
}

/** A status, reaction or deletion for the earlier message whose id is `targetId`. */
export type MessageUpdate = EventBase & { targetId: string } & (
    | { type: 'status'; status: 'sent' | 'delivered'; callId: string | null }
    | { type: 'status'; status: 'failed'; callId: string | null; failure: CallFailure }
    | { type: 'reaction'; emoji: string | null }
    | { type: 'deletion' }
  );

export interface IdentityChange extends EventBase {
  type: 'identity';
  externalId: string | null;
  previous: ClientIdentity;
  current: ClientIdentity;
}

/** Where the channel names only the parent business account, `accountRef` is that parent's id. */
interface AccountNotice extends EventBase {
  type: 'account_notice';
  news: AccountNews;
}

export type ChannelEvent = MessageEvent | MessageUpdate | IdentityChange | AccountNotice;

export interface ParsedWebhook {
  /** In the order given. Every string in them can be stored, and ids are at most 1,000 bytes. */
  events: ChannelEvent[];
  /** Every account that the body named, even by an event that means nothing to us. */
  accounts: { accountRef: string; parentRef: string | null }[];
  /** Items that looked like a client's message but named no sender or account. */
  unusable: number;
}

/** What came from `openMedia`. `size` and `sha256`, in hex, are what the channel said that they would be. */
export interface Download {
  mime: string;
  size: number | null;
  sha256: string | null;
  body: AsyncIterable<Uint8Array>;
}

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
