import {
  type Contact,
  type ConversationRow,
  describeContent,
  describeFailure,
  type Dismissal,
  type FollowUpMark,
  type Message,
} from '@sales-chat/core';
import { toIso } from '../common/time.ts';
import type { AnswerRecord, ContactRecord, FollowUpMarkRecord, MessageRecord } from '../database/schema.ts';
import type { FullConversation } from './queries.ts';

function toContact(contact: ContactRecord): Contact {
  const externalId = contact.phone ?? contact.channel_user_id ?? contact.id;
  const phone = contact.phone && `+${contact.phone}`;
  const handle = contact.username && `@${contact.username}`;
  return {
    id: contact.id,
    companyId: contact.company_id,
    channelId: contact.channel_id,
    externalId,
    name: contact.name ?? handle ?? phone ?? `Client ${externalId.slice(-4)}`,
    avatarUrl: contact.avatar_url,
    phone,
    username: contact.username,
  };
}

export function toRow({ record, contact, assigneeName }: FullConversation): ConversationRow {
  return {
    id: record.id,
    companyId: record.company_id,
    channelId: record.channel_id,
    channelType: record.channel_type,
    contactId: contact.id,
    contact: toContact(contact),
    assignedTo: record.assigned_to,
    assigneeName,
    assigneeAway: record.assignee_away,
    lastSeq: record.last_seq,
    lastMessageAt: record.last_message_at.toISOString(),
    lastPreview: describeContent(record.preview_kind, record.preview_text, 'en'),
    lastPreviewKind: record.preview_kind,
    lastPreviewDirection: record.preview_direction,
    lastInboundAt: toIso(record.last_inbound_at),
    state: record.state,
    unansweredSince: toIso(record.unanswered_since),
    waitingFromSeq: record.waiting_from_seq,
    waitingFor: record.waiting_for,
    dueNote: record.due_follow_ups?.at(-1)?.note ?? null,
    dueFollowUps: record.due_follow_ups ?? [],
    overdue: record.overdue,
    followUp: record.follow_up,
    answeredBy: record.answered_by,
    answeredAt: toIso(record.answered_at),
    dismissedBy: record.dismissed_by,
    dismissalId: record.dismissal_id,
    notDelivered: record.not_delivered,
    version: record.version,
  };
}

export function toMessage(record: MessageRecord): Message {
  return {
    id: record.id,
    conversationId: record.conversation_id,
    seq: record.seq,
    version: record.version,
    externalId: record.external_id,
    clientId: record.client_id,
    direction: record.direction,
    kind: record.kind,
    text: record.attachments.length > 0 ? record.text : describeContent(record.kind, record.text, 'en'),
    attachments: record.attachments,
    quoted: null,
    product: null,
    forwarded: false,
    fromGroup: false,
    ...record.about,
    isCorrection: record.corrects !== null,
    reaction: record.reaction,
    sentBy: record.sent_by,
    sentByName: record.sent_by_name,
    seenSeq: record.seen_seq,
    createdAt: record.created_at.toISOString(),
    sentAt: toIso(record.sent_at),
    template: record.template?.name ?? null,
    status: record.status,
    error: record.failure && describeFailure(record.failure, 'en'),
    failure: record.failure,
  };
}

export function toDismissal(record: AnswerRecord): Dismissal {
  return {
    id: record.id,
    conversationId: record.conversation_id,
    clientId: record.client_id,
    by: record.author_id,
    byName: record.author_name,
    at: record.at.toISOString(),
    seenSeq: record.seen_seq,
    reason: record.reason,
    undoneAt: toIso(record.ended_at),
    undoneByName: record.undone_by_name,
  };
}

export function toFollowUpMark(record: FollowUpMarkRecord): FollowUpMark {
  return {
    id: record.id,
    conversationId: record.conversation_id,
    clientId: record.client_id,
    action: record.action,
    dueAt: record.due_at.toISOString(),
    note: record.note,
    by: record.author_id,
    byName: record.author_name,
    at: record.at.toISOString(),
    afterSeq: record.after_seq,
  };
}
