import type {
  Attachment,
  Channel,
  ChannelConnection,
  CodeRequested,
  ConversationRow,
  DismissalTap,
  Figures,
  HeldAlerts,
  HistoryPage,
  InboxPage,
  InboxQuery,
  Invitation,
  Language,
  Me,
  Member,
  MemberChange,
  Message,
  NewReply,
  ProfileChange,
  PushRegistration,
  SignedIn,
  StatsRange,
} from '@sales-chat/core';
import { request } from './client';

const UPLOAD_TIMEOUT_MS = 120_000;

interface List<T> {
  items: T[];
}

const conversation = (id: string): string => `/conversations/${encodeURIComponent(id)}`;

export const api = {
  health: (): Promise<unknown> => request('GET', '/health', { token: null }),

  requestCode: (email: string, language: Language): Promise<CodeRequested> =>
    request('POST', '/auth/code/request', { body: { email, language }, token: null }),
  verifyCode: (email: string, code: string, language: Language): Promise<SignedIn> =>
    request('POST', '/auth/code/verify', { body: { email, code, language }, token: null }),
  signOut: (token: string): Promise<unknown> => request('POST', '/auth/sign-out', { token }),

  getMe: (): Promise<Me> => request('GET', '/me'),
  updateMe: (change: ProfileChange): Promise<Me> => request('PATCH', '/me', { body: change }),
  putPushToken: (registration: PushRegistration): Promise<unknown> =>
    request('PUT', '/me/push-token', { body: registration }),
  getHeldAlerts: (conversationIds: string[]): Promise<HeldAlerts> =>
    request('POST', '/me/alerts', { body: { conversationIds } }),
  createCompany: (name: string): Promise<Me> => request('POST', '/companies', { body: { name } }),

  listConversations: (query: InboxQuery): Promise<InboxPage> => request('GET', '/conversations', { query }),
  getConversation: (id: string): Promise<ConversationRow> => request('GET', conversation(id)),
  getHistory: (id: string, cursor?: string): Promise<HistoryPage> =>
    request('GET', `${conversation(id)}/messages`, { query: { cursor } }),
  sendReply: (id: string, reply: NewReply): Promise<Message> =>
    request('POST', `${conversation(id)}/messages`, { body: reply }),
  retryReply: (id: string, messageId: string, clientId: string): Promise<Message> =>
    request('POST', `${conversation(id)}/messages/${messageId}/retry`, { body: { clientId } }),
  dismiss: (id: string, tap: DismissalTap): Promise<ConversationRow> =>
    request('POST', `${conversation(id)}/dismiss`, { body: tap }),
  undoDismissal: (id: string, dismissalId: string): Promise<ConversationRow> =>
    request('DELETE', `${conversation(id)}/dismiss`, { query: { dismissalId } }),
  assign: (id: string, userId: string | null): Promise<ConversationRow> =>
    request('POST', `${conversation(id)}/assign`, { body: { userId } }),

  uploadPhoto: (photo: Blob): Promise<Attachment> => {
    const body = new FormData();
    body.append('file', photo);
    return request('POST', '/attachments', { body, timeoutMs: UPLOAD_TIMEOUT_MS });
  },
  /** `mediaPath` is an attachment's url on this server. */
  getMediaLink: (mediaPath: string): Promise<{ url: string }> => request('GET', `${mediaPath}/link`),

  getStats: (range: StatsRange, tz: string): Promise<List<Figures>> =>
    request('GET', '/stats', { query: { range, tz } }),

  listChannels: (): Promise<List<Channel>> => request('GET', '/channels'),
  connectChannel: (connection: ChannelConnection): Promise<Channel> =>
    request('POST', '/channels', { body: connection, timeoutMs: 30_000 }),
  disconnectChannel: (id: string): Promise<Channel> => request('DELETE', `/channels/${id}`),

  listTeam: (): Promise<List<Member>> => request('GET', '/team'),
  invite: (invitation: Invitation): Promise<Member> => request('POST', '/team/invite', { body: invitation }),
  updateMember: (userId: string, change: MemberChange): Promise<Member> =>
    request('PATCH', `/team/${userId}`, { body: change }),
};
