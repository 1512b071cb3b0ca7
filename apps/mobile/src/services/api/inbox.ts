import type {
  ConversationRow,
  InboxPage,
  InboxQuery,
  SearchPage,
  SearchQuery,
  ShareOutRequest,
  ShareOutResult,
} from '@sales-chat/core';
import { conversationPath, request } from './client';

export const inboxApi = {
  listConversations: (query: InboxQuery): Promise<InboxPage> => request('GET', '/conversations', { query }),
  getConversation: (id: string): Promise<ConversationRow> => request('GET', conversationPath(id)),
  assign: (id: string, userId: string | null): Promise<ConversationRow> =>
    request('POST', `${conversationPath(id)}/assign`, { body: { userId } }),
  shareOut: (body: ShareOutRequest): Promise<ShareOutResult> =>
    request('POST', '/conversations/share-out', { body }),
  search: (query: SearchQuery): Promise<SearchPage> => request('GET', '/search', { query }),
};
