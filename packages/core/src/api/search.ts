import { z } from 'zod';
import { MAX_SEARCH_CHARACTERS, MIN_SEARCH_CHARACTERS } from '../limits.ts';
import { conversationRow } from './conversations.ts';
import { nameField, queryField, timestamp } from './fields.ts';

export const searchQuery = z.object({
  q: nameField(MIN_SEARCH_CHARACTERS, MAX_SEARCH_CHARACTERS, 'invalid_search'),
  cursor: queryField(z.string().max(200)),
});
export type SearchQuery = z.infer<typeof searchQuery>;

export const searchHit = z.object({
  conversation: conversationRow,
  message: z
    .object({ id: z.string(), seq: z.int(), text: z.string(), at: timestamp })
    .nullable()
    .describe('Null where the client’s name or number was found.'),
});
export type SearchHit = z.infer<typeof searchHit>;

export const searchPage = z.object({ items: z.array(searchHit), nextCursor: z.string().nullable() });
export type SearchPage = z.infer<typeof searchPage>;

export const erasureList = z.object({ items: z.array(z.object({ conversationId: z.string() })) });
export type ErasureList = z.infer<typeof erasureList>;
