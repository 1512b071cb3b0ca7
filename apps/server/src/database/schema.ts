import type {
  AlertReason,
  AnswerState,
  Attachment,
  Channel,
  ChannelType,
  ContentKind,
  Language,
  Member,
  Message,
  PushRegistration,
  Role,
  SendFailure,
} from '@sales-chat/core';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';
import type { CallFailure, MessageUpdate, ReplyPart } from '../adapters/shared/adapter.ts';

interface OfCompany {
  company_id: string;
}

interface OfChannel extends OfCompany {
  channel_id: string;
}

export interface MemberRecord extends OfCompany {
  user_id: string;
  role: Role;
  status: Member['status'];
  invited_by: string | null;
  invited_at: Date | null;
  invitation_mail_due_at: Date | null;
  joined_at: Date | null;
}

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

export interface ConversationRecord extends OfChannel {
  id: string;
  channel_type: ChannelType;
  assigned_to: string | null;
  /** Rises with every change. The other `_version` columns store its value when something happened. */
  version: number;
  last_seq: number;
  last_message_at: Date;
  last_inbound_at: Date | null;
  preview_seq: number;
  preview_at: Date;
  preview_direction: Message['direction'];
  preview_kind: ContentKind;
  preview_text: string;
  state: AnswerState['state'];
  unanswered_since: Date | null;
  waiting_from_seq: number | null;
  answered_by: string | null;
  answered_at: Date | null;
  dismissed_by: string | null;
  dismissal_id: string | null;
  not_delivered: boolean;
  /**
   * The version at which the latest successful reply, retry or dismissal was made. Failures up to it are
   * dealt with.
   */
  mended_version: number;
}

export interface MessageRecord extends OfChannel {
  id: string;
  conversation_id: string;
  seq: number;
  version: number;
  direction: Message['direction'];
  kind: ContentKind;
  text: string;
  attachments: Attachment[];
  external_id: string | null;
  /** For an edit, the original's external id. */
  corrects: string | null;
  reaction: string | null;
  reaction_at: Date | null;
  created_at: Date;
  status: Message['status'];
  sent_by: string | null;
  sent_by_name: string | null;
  client_id: string | null;
  seen_seq: number | null;
  /** Fixed at the first call, so that a retry after an upgrade splits the same way. */
  parts: ReplyPart[] | null;
  attempt: number | null;
  attempt_version: number | null;
  failure: SendFailure | null;
  /** The conversation's version when the reply failed. It is kept through a retry, until the reply goes out. */
  failed_version: number | null;
}

export interface AnswerRecord extends OfCompany {
  id: string;
  conversation_id: string;
  kind: 'reply' | 'dismissal';
  ordinal: number;
  author_id: string;
  author_name: string;
  client_id: string | null;
  at: Date;
  seen_seq: number;
  covered_seqs: number[] | null;
  /** When the reply failed or the dismissal was undone. Null while it stands. */
  ended_at: Date | null;
  wait_started_at: Date | null;
  wait_seconds: number | null;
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

export interface PushJobRecord extends OfCompany {
  id: string;
  conversation_id: string;
  reason: AlertReason | 'clear';
  /** Null means every holder, or for `clear` every head. */
  user_id: string | null;
  leased_until: Date | null;
}

export interface MediaRecord extends OfCompany {
  id: string;
  conversation_ids: string[];
  uploaded_by: string | null;
  mime: string;
  /** Null until the file is on disk. */
  size: number | null;
  name: string | null;
  created_at: Date;
}

/** With a `message_id` it downloads the media of the same `id`. With none it looks up a profile. */
export interface FetchJobRecord extends OfChannel {
  id: string;
  conversation_id: string;
  message_id: string | null;
  source_ref: string;
  tries: number;
  due_at: Date;
}

/** A test compares this with the migrated database, column by column. */
export interface Schema {
  installation: { singleton: Generated<boolean>; has_been_live: boolean };
  users: {
    id: string;
    email: string;
    display_name: string;
    notifications_on: Generated<boolean>;
    language: Language | null;
  };
  sessions: {
    id: string;
    token_hash: string;
    user_id: string;
    created_at: Date;
    push_token_hash: string | null;
    push_token_sealed: string | null;
    push_platform: PushRegistration['platform'] | null;
  };
  sign_in_codes: { email: string; code_hash: string; tries: number; expires_at: Date };
  throttles: { key: string; hits: number; ends_at: Date };
  companies: { id: string; name: string; created_at: Date };
  members: MemberRecord;
  channels: ChannelRecord;
  contacts: ContactRecord;
  contact_keys: ContactKeyRecord;
  conversations: ConversationRecord & {
    holder: GeneratedAlways<string>;
    /** A bigint, which the driver reads as text. */
    sort_key: ColumnType<string, number, number>;
  };
  waiting_counts: OfCompany & { holder: string; waiting: number; version: string };
  messages: MessageRecord;
  answers: AnswerRecord;
  /** Dismissals and retries already handled, by the id that the app gave each. */
  handled_taps: OfCompany & { conversation_id: string; action: 'dismiss' | 'retry'; client_id: string };
  outbox: OutboxRecord;
  send_calls: SendCallRecord;
  /** Statuses, reactions and deletions that arrived before their message. */
  parked_news: OfChannel & { id: string; target_id: string; news: MessageUpdate; received_at: Date };
  push_jobs: PushJobRecord;
  media: MediaRecord;
  fetch_jobs: FetchJobRecord;
}
