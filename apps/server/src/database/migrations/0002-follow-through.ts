import { type Migration, sql } from 'kysely';
import { accounts } from './0002/accounts.ts';
import { alerts } from './0002/alerts.ts';
import { erasure } from './0002/erasure.ts';
import { intake } from './0002/intake.ts';
import { replies } from './0002/replies.ts';
import { savedReplies } from './0002/saved-replies.ts';
import { search, searchWords } from './0002/search.ts';
import { stats } from './0002/stats.ts';
import { toolsFor } from './0002/tools.ts';
import { waits } from './0002/waits.ts';

const PARTS = [accounts, waits, intake, replies, alerts, stats, savedReplies, erasure, searchWords, search];

export const followThrough = (report: (step: string) => void): Migration => ({
  async up(db) {
    const tools = await toolsFor(db);
    const { rows: stored } = await sql`select from messages limit 1`.execute(db);
    for (const [index, part] of PARTS.entries()) {
      if (stored.length > 0) report(`Upgrading the data: step ${index + 1} of ${PARTS.length}`);
      await part(tools);
    }
  },
});
