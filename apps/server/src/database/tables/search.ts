import type { OfCompany } from './columns.ts';

export interface SearchTables {
  /** Kept by a trigger on `messages`, and read only by `find_messages`. */
  message_words: OfCompany & { conversation_id: string; seq: number; created_at: Date; words: string };
}
