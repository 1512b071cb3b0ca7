import type {
  AnswerState,
  Attachment,
  ChannelType,
  Clock,
  ContentKind,
  ConversationRow,
  DismissalReason,
  FollowUp,
  FollowUpMark,
  Message,
  SendFailure,
} from '@sales-chat/core';
import type { ColumnType, GeneratedAlways } from 'kysely';
import type { ReplyPart, SentTemplate } from '../../adapters/shared/adapter.ts';
import type { OfChannel, OfCompany } from './columns.ts';

export interface ConversationRecord extends OfChannel {
  id: string;
  channel_type: ChannelType;
  assigned_to: string | null;
  /** When `assigned_to` last changed, if that is known. */
  assigned_at: Date | null;
  /** The head's reply that made the assignment, if one did. */
  assigned_by_reply: string | null;
  /** Rises with every change. The other `_version` columns store its value when something happened. */
  version: number;
  last_seq: number;
  last_message_at: Date;
  last_inbound_at: Date | null;
  preview_seq: number;
  preview_at: Date;
  preview_direction: ConversationRow['lastPreviewDirection'];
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
  /** The lowest message whose words came only while it waited, and the version at which the latest did. */
  rewritten: { seq: number; version: number } | null;
  /**
   * Read from the member. The stored value is the one that the row's alerts last followed, so that a change
   * shows as a difference when the row is locked.
   */
  assignee_away: boolean;
  waiting_for: ConversationRow['waitingFor'];
  /** Null if there is none. */
  due_follow_ups: AnswerState['dueFollowUps'] | null;
  /** Set exactly while the conversation waits. */
  clock_started_at: Date | null;
  reminded: boolean;
  overdue: boolean;
  /** Of the window that `last_inbound_at` opened. */
  window_warned: boolean;
  follow_up: FollowUp | null;
  /** The time of its next step or of its follow-up, whichever comes first. */
  due_at: Date | null;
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
  keep_follow_ups: boolean;
  /** Fixed at the first call, so that a retry after an upgrade splits the same way. */
  parts: ReplyPart[] | null;
  attempt: number | null;
  attempt_version: number | null;
  failure: SendFailure | null;
  /** The conversation's version when the reply failed. It is kept through a retry, until the reply goes out. */
  failed_version: number | null;
  /** What a client's message refers to, or where it came from. */
  about: Partial<Pick<Message, 'quoted' | 'product' | 'forwarded' | 'fromGroup'>> | null;
  template: SentTemplate | null;
  sent_at: Date | null;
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
  /** A reply that covers only the client's messages. */
  keep_follow_ups: boolean;
  covered_seqs: number[] | null;
  /** When the reply failed or the dismissal was undone. Null while it stands. */
  ended_at: Date | null;
  wait_started_at: Date | null;
  wait_seconds: number | null;
  reason: DismissalReason | null;
  undone_by_name: string | null;
  /** The ReplyStat's working time for its author, fixed when it is written. */
  working_seconds: number | null;
  /** The same for the company: always from the client's message. */
  client_working_seconds: number | null;
  /** A dismissal that covered only follow-ups is not counted as one. */
  only_follow_ups: boolean;
  /** When a reply's author had been given the client. Null if they were not the assignee. */
  author_assigned_at: Date | null;
  /** The clock as a dismissal found it, for Undo. */
  stopped_clock: Clock | null;
}

export interface FollowUpMarkRecord extends OfCompany {
  id: string;
  conversation_id: string;
  /** The conversation's version, which orders its marks. */
  ordinal: number;
  after_seq: number;
  action: FollowUpMark['action'];
  due_at: Date;
  note: string | null;
  author_id: string;
  author_name: string;
  client_id: string | null;
  at: Date;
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

export interface ConversationTables {
  conversations: ConversationRecord & {
    holder: GeneratedAlways<string>;
    /** A bigint, which the driver reads as text. */
    sort_key: ColumnType<string, number, number>;
  };
  waiting_counts: OfCompany & { holder: string; waiting: number; version: string };
  messages: MessageRecord;
  answers: AnswerRecord;
  follow_up_marks: FollowUpMarkRecord;
  /** Actions already handled, by the id that the app gave each. */
  handled_taps: OfCompany & {
    conversation_id: string;
    action: 'dismiss' | 'retry' | 'follow_up';
    client_id: string;
    handled_at: Date;
  };
  /** The lowest `turn` was given a client longest ago. A bigint, which the driver reads as text. */
  rotation_turns: OfCompany & { user_id: string; turn: ColumnType<string, number, number> };
  /** Companies whose waits have yet to follow a change of settings, or of who is away. */
  wait_reviews: OfCompany & { id: string; is_second_pass: boolean; due_at: Date };
  media: MediaRecord;
  fetch_jobs: FetchJobRecord;
  /** Kept by a trigger on `messages`, and read only by `find_messages`. */
  message_words: OfCompany & { conversation_id: string; seq: number; created_at: Date; words: string };
  /** For phones that were offline at the time, and for restoring an older backup. */
  erased_conversations: OfCompany & { id: string; erased_at: Date };
  /** Keyed hashes of the channel's ids, as the ids themselves can hold the client's number. */
  erased_messages: { hash: string };
}
