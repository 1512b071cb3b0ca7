import type { Channel, ChannelFailure, ChannelType } from '@sales-chat/core';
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

export type { SentTemplate } from '../../adapters/shared/adapter.ts';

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

export interface ChannelTables {
  channels: ChannelRecord;
  outbox: OutboxRecord;
  send_calls: SendCallRecord;
}
