import type { OfCompany } from './columns.ts';

export interface ErasureTables {
  /** For phones that were offline at the time, and for restoring an older backup. */
  erased_conversations: OfCompany & { id: string; erased_at: Date };
  /** Keyed hashes of the channel's ids, as the ids themselves can hold the client's number. */
  erased_messages: { hash: string };
}
