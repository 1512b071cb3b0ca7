import type { Channel, ChannelFailure, ChannelType } from '@sales-chat/core';
import type { MessageEvent, MessageUpdate } from '../../adapters/shared/events.ts';
import type { CallFailure } from '../../adapters/shared/failures.ts';
import type { OfChannel, OfCompany } from './columns.ts';

export interface ChannelRecord extends OfCompany {
  id: string;
  type: ChannelType;
  account_ref: string;
  /** The business account as webhooks name it. */
  parent_ref: string | null;
  /** The business account to which the credential could subscribe. */
  business_ref: string | null;
  display_name: string;
  status: Channel['status'];
  failure: ChannelFailure | null;
  /** A check that passes ends only an error that a check can find. */
  failure_found_by: 'check' | 'use' | null;
  /** News of the account from this time or before is out of date. */
  news_until: Date | null;
  /** Changes whenever the account's templates may have. */
  templates_stamp: string | null;
  last_event_at: Date | null;
  is_stand_in: boolean;
  credential_sealed: string | null;
  credential_expires_at: Date | null;
  check_due_at: Date | null;
}

export interface OutboxRecord extends OfChannel {
  message_id: string;
  conversation_id: string;
  position: number;
  /** The call under way. `due_at` is then the end of its lease. */
  call_id: string | null;
  due_at: Date;
  /** When its author asked for this attempt. */
  queued_at: Date | null;
}

export interface SendCallRecord extends OfChannel {
  id: string;
  conversation_id: string;
  message_id: string;
  number: number;
  attempt: number;
  part_index: number;
  /** `refused` is the call's own response; `failed` is a later report. */
  outcome: 'sending' | 'unconfirmed' | 'refused' | 'sent' | 'failed' | 'delivered';
  failure: CallFailure | null;
  external_id: string | null;
  started_at: Date;
  accepted_at: Date | null;
}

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

export interface ChannelTables {
  channels: ChannelRecord;
  outbox: OutboxRecord;
  send_calls: SendCallRecord;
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
