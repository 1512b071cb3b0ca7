import type { MessageUpdate } from '../../adapters/shared/adapter.ts';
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
}

export interface ContactTables {
  contacts: ContactRecord;
  contact_keys: ContactKeyRecord;
  /** Statuses, reactions and deletions that arrived before their message. */
  parked_news: OfChannel & { id: string; target_id: string; news: MessageUpdate; received_at: Date };
}
