import type { MessageEvent, MessageUpdate } from '../../adapters/shared/events.ts';
import type { OfChannel } from './columns.ts';

export interface ContactRecord extends OfChannel {
  id: string;
  channel_user_id: string | null;
  phone: string | null;
  name: string | null;
  username: string | null;
  avatar_url: string | null;
  /** The time of the event that last changed these details, so that a delayed one does not undo them. */
  identified_at: Date;
  looked_up_at: Date | null;
}

export interface ContactKeyRecord extends OfChannel {
  key: string;
  contact_id: string;
  /** When the client gave this id or number up. */
  retired_at: Date | null;
  /** When it passed to this contact, so that a delayed event does not take it back. Null if not known. */
  claimed_at: Date | null;
}

/** A quote of a message that had not come yet. */
export interface EarlyQuote {
  type: 'quote';
  targetId: string;
  conversationId: string;
  messageId: string;
}

export interface EarlyEchoRecord extends OfChannel {
  external_id: string;
  /** Each is the channel's id, a space and a contact key. */
  client_keys: string[];
  event: MessageEvent;
  received_at: Date;
}

/** Every edit that came, also one that changed nothing, so that a repeated or delayed one is known. */
export interface EditRecord extends OfChannel {
  conversation_id: string;
  corrects: string;
  external_id: string;
  number: number | null;
  at: Date;
}

export interface ContactTables {
  contacts: ContactRecord;
  contact_keys: ContactKeyRecord;
  /** Statuses, reactions, deletions and quotes that arrived before their message. */
  parked_news: OfChannel & {
    id: string;
    target_id: string;
    news: MessageUpdate | EarlyQuote;
    received_at: Date;
  };
  early_echoes: EarlyEchoRecord;
  edits: EditRecord;
}
