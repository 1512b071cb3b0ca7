import type { Migration } from 'kysely';
import { accounts } from './0002/accounts.ts';
import { intake } from './0002/intake.ts';
import { replies } from './0002/replies.ts';
import { alerts } from './0002/alerts.ts';
import { savedReplies } from './0002/saved-replies.ts';
import { search } from './0002/search.ts';
import { stats } from './0002/stats.ts';
import { toolsFor } from './0002/tools.ts';
import { waits } from './0002/waits.ts';

const PARTS = [accounts, waits, intake, replies, alerts, stats, savedReplies, search];

export const followThrough: Migration = {
  async up(db) {
    const tools = await toolsFor(db);
    for (const part of PARTS) await part(tools);
  },
};
