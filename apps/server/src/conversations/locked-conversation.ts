import {
  type AlertReason,
  type AnswerState,
  type ClientMessage,
  type Clock,
  type CompanySettings,
  type Dismissal,
  effectiveSeenSeq,
  singleLine,
  takesOverPreview,
  withUncovered,
} from '@sales-chat/core';
import { v7 as newId } from 'uuid';
import { laterOf, toDate, toEpoch } from '../common/time.ts';
import type {
  ContactRecord,
  ConversationRecord,
  FollowUpMarkRecord,
  MessageRecord,
} from '../database/schema.ts';
import type { FullConversation, StoredConversation } from './queries.ts';

const PREVIEW_LENGTH = 200;

type NewMessage = Pick<
  MessageRecord,
  'direction' | 'kind' | 'text' | 'attachments' | 'created_at' | 'status'
> &
  Partial<MessageRecord>;

export interface Assignee {
  userId: string;
  displayName: string;
  away: boolean;
}

/** A reply counts as failed through a retry too, until it goes out. */
export const hasFailed = ({ status, failed_version }: MessageRecord): boolean =>
  status === 'failed' || failed_version !== null;

/** A client's message or a follow-up's entry, as the answer rules see it. */
export function toClientMessage({
  seq,
  created_at,
  direction,
  text,
}: Pick<MessageRecord, 'seq' | 'created_at' | 'direction' | 'text'>): ClientMessage {
  return {
    seq,
    createdAt: created_at.getTime(),
    ...(direction === 'note' && { followUp: { note: text || null } }),
  };
}

/** A conversation whose row this transaction holds. Its changes are kept here until `ChangeSet` writes them. */
export class LockedConversation implements FullConversation {
  readonly record: ConversationRecord;
  readonly contact: ContactRecord;
  assigneeName: string | null;
  readonly settings: CompanySettings;

  readonly before: Readonly<ConversationRecord>;
  readonly addedMessages: MessageRecord[] = [];
  readonly changedMessages = new Map<string, MessageRecord>();
  readonly changedDismissals: Dismissal[] = [];
  readonly addedMarks: FollowUpMarkRecord[] = [];
  alertReason: AlertReason | null = null;
  /** A reply has failed, or gone out after all, so another message may be the preview now. */
  previewNeedsCheck = false;
  /** The clock was set outright, and does not follow from this transaction's other changes. */
  clockWasSet = false;

  constructor({ record, contact, assigneeName, settings, wasAway }: StoredConversation) {
    this.record = record;
    this.contact = contact;
    this.assigneeName = assigneeName;
    this.settings = settings;
    const awayChanged = record.state === 'unanswered' && wasAway !== record.assignee_away;
    this.before = { ...record, ...(awayChanged && { assignee_away: wasAway }) };
    if (awayChanged) this.bumpVersion();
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
      waitingFor: record.waiting_for,
      dueFollowUps: record.due_follow_ups ?? [],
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
    record.waiting_for = state.waitingFor;
    record.due_follow_ups = state.dueFollowUps.length > 0 ? state.dueFollowUps : null;
    record.unanswered_since = toDate(state.unansweredSince);
    record.waiting_from_seq = state.waitingFromSeq;
    record.answered_by = state.answeredBy;
    record.answered_at = toDate(state.answeredAt);
    record.dismissed_by = state.dismissedBy;
    record.dismissal_id = state.dismissalId;
  }

  get clock(): Clock | null {
    const { clock_started_at, reminded, overdue } = this.record;
    return clock_started_at && { startedAt: clock_started_at.getTime(), reminded, overdue };
  }

  /** Set this only to a result of the clock's rules. */
  set clock(clock: Clock | null) {
    const { record } = this;
    record.clock_started_at = toDate(clock?.startedAt ?? null);
    record.reminded = clock?.reminded ?? false;
    record.overdue = clock?.overdue ?? false;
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
    if (message.direction !== 'out') {
      this.answerState = withUncovered(this.answerState, toClientMessage(message));
      this.alertReason = message.direction === 'in' ? 'message' : 'follow_up';
    }
    if (message.direction === 'note') return message;

    const { preview_seq, preview_direction, preview_at } = record;
    const previewed = { seq: preview_seq, direction: preview_direction, createdAt: preview_at.toISOString() };
    const { seq, direction, created_at } = message;
    if (takesOverPreview(previewed, { seq, direction, createdAt: created_at.toISOString() }))
      this.preview(message);
    record.last_message_at = laterOf(record.last_message_at, message.created_at);
    if (message.direction === 'in' && +message.created_at > (toEpoch(record.last_inbound_at) ?? -Infinity)) {
      record.last_inbound_at = message.created_at;
      record.window_warned = false;
    }
    return message;
  }

  /** Changes a message that an earlier transaction stored. */
  revise(message: MessageRecord, change: Partial<MessageRecord>): void {
    const hadFailed = hasFailed(message);
    Object.assign(message, change, { version: this.bumpVersion() });
    if (hadFailed || hasFailed(message)) this.previewNeedsCheck = true;
    this.changedMessages.set(message.id, message);
    if (message.seq === this.record.preview_seq) this.preview(message);
  }

  /** Call it after giving a waiting message new words in place. An answer written before will not cover it. */
  markRewritten(seq: number): void {
    const { record } = this;
    const earlier = record.rewritten?.seq ?? Infinity;
    const stillWaits = earlier >= (record.waiting_from_seq ?? Infinity);
    record.rewritten = { seq: stillWaits ? Math.min(earlier, seq) : seq, version: record.version };
  }

  /** The newest message that an action's author can have seen as it now reads. */
  seenSeqOf({ seenSeq, seenVersion }: { seenSeq?: number | null; seenVersion?: number | null }): number {
    const { rewritten, last_seq } = this.record;
    const missedWords = rewritten && (seenVersion ?? Infinity) < rewritten.version;
    return effectiveSeenSeq(seenSeq, missedWords ? rewritten.seq - 1 : last_seq);
  }

  /** `replyId` is the head's reply, where that is what assigns the client to them. */
  assign(assignee: Assignee | null, replyId: string | null = null): void {
    if (this.record.assigned_to === (assignee?.userId ?? null)) return;
    this.record.assigned_to = assignee?.userId ?? null;
    this.record.assigned_by_reply = replyId;
    this.record.assignee_away = assignee?.away ?? false;
    this.assigneeName = assignee?.displayName ?? null;
    this.bumpVersion();
  }

  preview({ seq, created_at, direction, kind, text }: MessageRecord): void {
    if (direction === 'note') return;
    const { record } = this;
    record.preview_seq = seq;
    record.preview_at = created_at;
    record.preview_direction = direction;
    record.preview_kind = kind;
    record.preview_text = Array.from(singleLine(text)).slice(0, PREVIEW_LENGTH).join('');
  }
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
  keep_follow_ups: false,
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
  settings: CompanySettings,
): LockedConversation {
  const never = new Date(0);
  const record: ConversationRecord = {
    id: contact.id,
    company_id: contact.company_id,
    channel_id: contact.channel_id,
    channel_type: type,
    assigned_to: null,
    assigned_at: null,
    assigned_by_reply: null,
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
    rewritten: null,
    assignee_away: false,
    waiting_for: null,
    due_follow_ups: null,
    clock_started_at: null,
    reminded: false,
    overdue: false,
    window_warned: false,
    follow_up: null,
    due_at: null,
  };
  return new LockedConversation({ record, contact, assigneeName: null, settings, wasAway: false });
}
