import type { Generated } from 'kysely';
import type { AccountTables } from './tables/accounts.ts';
import type { ChannelTables } from './tables/channels.ts';
import type { ContactTables } from './tables/contacts.ts';
import type { ConversationTables } from './tables/conversations.ts';
import type { ErasureTables } from './tables/erasure.ts';
import type { MediaTables } from './tables/media.ts';
import type { PushTables } from './tables/pushes.ts';
import type { SavedReplyTables } from './tables/saved-replies.ts';
import type { SearchTables } from './tables/search.ts';

export type * from './tables/accounts.ts';
export type * from './tables/channels.ts';
export type * from './tables/contacts.ts';
export type * from './tables/conversations.ts';
export type * from './tables/media.ts';
export type * from './tables/pushes.ts';

/** A test compares this with the migrated database, column by column. */
export interface Schema
  extends
    AccountTables,
    ChannelTables,
    ContactTables,
    ConversationTables,
    MediaTables,
    PushTables,
    SavedReplyTables,
    SearchTables,
    ErasureTables {
  installation: { singleton: Generated<boolean>; has_been_live: boolean; data_epoch: Generated<string> };
}
