import type { Attachment, ConversationRow, DismissalRequest, Message, NewReply } from '@sales-chat/core';
import { conversationPath, request } from './client';

const UPLOAD_TIMEOUT_MS = 120_000;

export const queueApi = {
  health: (): Promise<unknown> => request('GET', '/health', { token: null }),
  sendReply: (id: string, reply: NewReply): Promise<Message> =>
    request('POST', `${conversationPath(id)}/messages`, { body: reply }),
  retryReply: (id: string, messageId: string, clientId: string): Promise<Message> =>
    request('POST', `${conversationPath(id)}/messages/${messageId}/retry`, { body: { clientId } }),
  dismiss: (id: string, tap: DismissalRequest): Promise<ConversationRow> =>
    request('POST', `${conversationPath(id)}/dismiss`, { body: tap }),
  undoDismissal: (id: string, dismissalId: string): Promise<ConversationRow> =>
    request('DELETE', `${conversationPath(id)}/dismiss`, { query: { dismissalId } }),
  uploadPhoto: (photo: Blob): Promise<Attachment> => {
    const body = new FormData();
    body.append('file', photo);
    return request('POST', '/attachments', { body, timeoutMs: UPLOAD_TIMEOUT_MS });
  },
};
