import type {
  Attachment,
  ConversationRow,
  Dismissal,
  DismissalReason,
  DismissalRequest,
  Message,
  NewFollowUp,
  NewReply,
  RetryRequest,
  Template,
} from '@sales-chat/core';
import { conversationPath, request } from './client';

const UPLOAD_TIMEOUT_MS = 120_000;

export const queueApi = {
  health: (): Promise<unknown> => request('GET', '/health', { token: null }),
  sendReply: (id: string, reply: NewReply): Promise<Message> =>
    request('POST', `${conversationPath(id)}/messages`, { body: reply }),
  retryReply: (id: string, messageId: string, tap: RetryRequest): Promise<Message> =>
    request('POST', `${conversationPath(id)}/messages/${messageId}/retry`, { body: tap }),
  dismiss: (id: string, tap: DismissalRequest): Promise<ConversationRow> =>
    request('POST', `${conversationPath(id)}/dismiss`, { body: tap }),
  undoDismissal: (id: string, dismissalId: string): Promise<ConversationRow> =>
    request('DELETE', `${conversationPath(id)}/dismiss`, { query: { dismissalId } }),
  giveReason: (dismissalId: string, reason: DismissalReason | null): Promise<Dismissal> =>
    request('PATCH', `/dismissals/${dismissalId}`, { body: { reason } }),
  setFollowUp: (id: string, followUp: NewFollowUp): Promise<ConversationRow> =>
    request('PUT', `${conversationPath(id)}/follow-up`, { body: followUp }),
  endFollowUp: (id: string, followUpId: string | null): Promise<ConversationRow> =>
    request('DELETE', `${conversationPath(id)}/follow-up`, { query: { followUpId } }),
  listTemplates: (id: string): Promise<{ items: Template[] }> =>
    request('GET', `${conversationPath(id)}/templates`),
  /** A document's name goes in the query, as a phone names the part after the file on its disk. */
  upload: (file: Blob, name?: string): Promise<Attachment> => {
    const body = new FormData();
    body.append('file', file);
    return request('POST', '/attachments', { body, query: { name }, timeoutMs: UPLOAD_TIMEOUT_MS });
  },
};
