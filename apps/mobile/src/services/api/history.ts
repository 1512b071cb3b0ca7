import type { HistoryPage } from '@sales-chat/core';
import { conversationPath, request } from './client';

/** A page of history, by where it lies from a message. */
export interface PageQuery {
  side: 'before' | 'around' | 'after';
  seq: number;
}

function queryOf({ side, seq }: PageQuery): Record<string, string> {
  if (side === 'around') return { around: `${seq}` };
  return { cursor: side === 'after' ? `after${seq}` : `${seq}` };
}

export const historyApi = {
  /** The newest page, unless `place` names another. */
  getHistory: (id: string, place?: PageQuery): Promise<HistoryPage> =>
    request('GET', `${conversationPath(id)}/messages`, { query: place && queryOf(place) }),
  /** `mediaPath` is an attachment's url on this server. */
  getMediaLink: (mediaPath: string): Promise<{ url: string }> => request('GET', `${mediaPath}/link`),
  erase: (id: string): Promise<unknown> => request('DELETE', conversationPath(id)),
};
