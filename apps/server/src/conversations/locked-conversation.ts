import {
  type AlertReason,
  type AnswerState,
  type Dismissal,
  type Message,
  singleLine,
  takesOverPreview,
  withUncovered,
} from '@sales-chat/core';
import { v7 as newId } from 'uuid';
import { laterOf, toDate, toEpoch } from '../common/time.ts';
import type { ContactRecord, ConversationRecord, MessageRecord } from '../database/schema.ts';
import type { FullConversation } from './queries.ts';

const PREVIEW_LENGTH = 200;

type NewMessage = Pick<
  MessageRecord,
  'direction' | 'kind' | 'text' | 'attachments' | 'created_at' | 'status'
> &
  Partial<MessageRecord>;

/** A conversation whose row this transaction holds. Its changes are kept here until `ChangeSet` writes them. */
export class LockedConversation implements FullConversation {
  readonly record: ConversationRecord;
  readonly contact: ContactRecord;
  assigneeName: string | null;

  readonly before: Readonly<ConversationRecord>;
  readonly addedMessages: MessageRecord[] = [];
  readonly changedMessages = new Map<string, MessageRecord>();
  readonly changedDismissals: Dismissal[] = [];
  alertReason: AlertReason | null = null;

  constructor({ record, contact, assigneeName }: FullConversation) {
    this.record = record;
    this.contact = contact;
    this.assigneeName = assigneeName;
    this.before = { ...record };
  }

  get isNew(): boolean {
    return this.before.version === 0;
  }

  get changed(): boolean {
    return this.record.version !== this.before.version;
  }

  /** Marks the row as changed, and gives its new version, which no other change shares. */
  bumpVersion(): number {
    return ++this.record.version;
  }

  get answerState(): AnswerState {
    const { record } = this;
    return {
      state: record.state,
      unansweredSince: toEpoch(record.unanswered_since),
      waitingFromSeq: record.waiting_from_seq,
      answeredBy: record.answered_by,
      answeredAt: toEpoch(record.answered_at),
      dismissedBy: record.dismissed_by,
      dismissalId: record.dismissal_id,
    };
  }

  /** Set this only to a result of the answer rules. */
  set answerState(state: AnswerState) {
    const { record } = this;
    record.state = state.state;
    record.waiting_for = state.state === 'unanswered' ? 'client' : null;
    record.unanswered_since = toDate(state.unansweredSince);
    record.waiting_from_seq = state.waitingFromSeq;
    record.answered_by = state.answeredBy;
    record.answered_at = toDate(state.answeredAt);
    record.dismissed_by = state.dismissedBy;
    record.dismissal_id = state.dismissalId;
  }

  append(content: NewMessage): MessageRecord {
    const { record } = this;
    const message: MessageRecord = {
      id: newId(),
      company_id: record.company_id,
      channel_id: record.channel_id,
      conversation_id: record.id,
      seq: ++record.last_seq,
      version: this.bumpVersion(),
      ...UNSET_MESSAGE_COLUMNS,
      ...content,
    };
    this.addedMessages.push(message);

    const previewed = place(record.preview_seq, record.preview_direction, record.preview_at);
    if (takesOverPreview(previewed, place(message.seq, message.direction, message.created_at)))
      this.preview(message);
    record.last_message_at = laterOf(record.last_message_at, message.created_at);
    if (message.direction === 'in') {
      record.last_inbound_at = laterOf(record.last_inbound_at, message.created_at);
      this.answerState = withUncovered(this.answerState, {
        seq: message.seq,
        createdAt: message.created_at.getTime(),
      });
      this.alertReason = 'message';
    }
    return message;
  }

  /** Changes a message that an earlier transaction stored. */
  revise(message: MessageRecord, change: Partial<MessageRecord>): void {
    Object.assign(message, change, { version: this.bumpVersion() });
    this.changedMessages.set(message.id, message);
    if (message.seq === this.record.preview_seq) this.preview(message);
  }

  assign(assignee: { userId: string; displayName: string } | null): void {
    if (this.record.assigned_to === (assignee?.userId ?? null)) return;
    this.record.assigned_to = assignee?.userId ?? null;
    this.assigneeName = assignee?.displayName ?? null;
    this.bumpVersion();
  }

  private preview({ seq, created_at, direction, kind, text }: MessageRecord): void {
    if (direction === 'note') return;
    const { record } = this;
    record.preview_seq = seq;
    record.preview_at = created_at;
    record.preview_direction = direction;
    record.preview_kind = kind;
    record.preview_text = Array.from(singleLine(text)).slice(0, PREVIEW_LENGTH).join('');
  }
}

function place(
  seq: number,
  direction: Message['direction'],
  at: Date,
): Parameters<typeof takesOverPreview>[0] {
  return { seq, direction, createdAt: at.toISOString() };
}

const UNSET_MESSAGE_COLUMNS = {
  external_id: null,
  corrects: null,
  reaction: null,
  reaction_at: null,
  sent_by: null,
  sent_by_name: null,
  client_id: null,
  seen_seq: null,
  parts: null,
  attempt: null,
  attempt_version: null,
  failure: null,
  failed_version: null,
  about: null,
  template: null,
  sent_at: null,
};

/** A conversation with no messages. It is stored only once a client message has been appended. */
export function emptyConversation(
  contact: ContactRecord,
  type: ConversationRecord['channel_type'],
): LockedConversation {
  const never = new Date(0);
  const record: ConversationRecord = {
    id: contact.id,
    company_id: contact.company_id,
    channel_id: contact.channel_id,
    channel_type: type,
    assigned_to: null,
    version: 0,
    last_seq: 0,
    last_message_at: never,
    last_inbound_at: null,
    preview_seq: 0,
    preview_at: never,
    preview_direction: 'out',
    preview_kind: 'text',
    preview_text: '',
    state: 'answered',
    unanswered_since: null,
    waiting_from_seq: null,
    answered_by: null,
    answered_at: null,
    dismissed_by: null,
    dismissal_id: null,
    not_delivered: false,
    mended_version: 0,
    assignee_away: false,
    waiting_for: null,
    due_note: null,
    overdue: false,
    follow_up: null,
  };
  return new LockedConversation({ record, contact, assigneeName: null });
}
