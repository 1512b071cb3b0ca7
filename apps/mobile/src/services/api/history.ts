import type { HistoryPage } from '@sales-chat/core';
import { conversationPath, request } from './client';

export const historyApi = {
  getHistory: (id: string, cursor?: string): Promise<HistoryPage> =>
    request('GET', `${conversationPath(id)}/messages`, { query: { cursor } }),
  /** `mediaPath` is an attachment's url on this server. */
  getMediaLink: (mediaPath: string): Promise<{ url: string }> => request('GET', `${mediaPath}/link`),
};
