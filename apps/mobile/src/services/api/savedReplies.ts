import type { NewSavedReply, SavedReply } from '@sales-chat/core';
import { request } from './client';

export const savedRepliesApi = {
  list: (): Promise<{ items: SavedReply[] }> => request('GET', '/saved-replies'),
  add: (reply: NewSavedReply): Promise<SavedReply> => request('POST', '/saved-replies', { body: reply }),
  change: (id: string, reply: NewSavedReply): Promise<SavedReply> =>
    request('PATCH', `/saved-replies/${id}`, { body: reply }),
  remove: (id: string): Promise<unknown> => request('DELETE', `/saved-replies/${id}`),
};
