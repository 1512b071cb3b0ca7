import type { Channel, ChannelType } from '@sales-chat/core';
import type { CallFailure } from '../../adapters/shared/adapter.ts';
import type { OfChannel, OfCompany } from './columns.ts';

export interface ChannelRecord extends OfCompany {
  id: string;
  type: ChannelType;
  account_ref: string;
  parent_ref: string | null;
  display_name: string;
  status: Channel['status'];
  error_message: string | null;
  last_event_at: Date | null;
  is_stand_in: boolean;
  credential_sealed: string | null;
  check_due_at: Date | null;
}

/** What the channel needs to send a reply by template. */
export interface SentTemplate {
  name: string;
  language: string;
}

export interface OutboxRecord extends OfChannel {
  message_id: string;
  conversation_id: string;
  position: number;
  /** The call under way. `due_at` is then the end of its lease. */
  call_id: string | null;
  due_at: Date;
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

export interface ChannelTables {
  channels: ChannelRecord;
  outbox: OutboxRecord;
  send_calls: SendCallRecord;
}
