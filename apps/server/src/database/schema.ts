import type { Generated } from 'kysely';
import type { AccountTables } from './tables/accounts.ts';
import type { ChannelTables } from './tables/channels.ts';
import type { ConversationTables } from './tables/conversations.ts';
import type { PushTables } from './tables/pushes.ts';

export type * from './tables/accounts.ts';
export type * from './tables/channels.ts';
export type * from './tables/conversations.ts';
export type * from './tables/pushes.ts';

/** A test compares this with the migrated database, column by column. */
export interface Schema extends AccountTables, ChannelTables, ConversationTables, PushTables {
  installation: { singleton: Generated<boolean>; has_been_live: boolean; data_epoch: Generated<string> };
}
