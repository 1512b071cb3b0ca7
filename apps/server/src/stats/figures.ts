import { type Figures, WAITING_KEYS_END, wholeSecondsBetween } from '@sales-chat/core';
import { sql } from 'kysely';
import { NOBODY } from '../conversations/waiting-counts.ts';
import type { Database } from '../database/connect.ts';

type Line = Omit<Figures, 'oldestWaitSeconds'> & { oldestWaitSince: Date | null };

/**
 * Every active member, a deactivated one while they have figures in the range, and last the Unassigned line.
 */
export async function readFigures(tx: Database, since: Date, now: Date): Promise<Figures[]> {
  const { rows } = await sql<Line>`
    select person.user_id as "userId", person.name as "displayName",
      coalesce((select waiting from waiting_counts where holder = person.holder), 0) as "unansweredNow",
      (select unanswered_since from conversations
        where holder = person.holder and sort_key < ${sql.lit(WAITING_KEYS_END)}
        order by sort_key, id limit 1) as "oldestWaitSince",
      answered.*
    from (
      select m.user_id, m.user_id as holder, u.display_name as name, m.status = 'active' as always_listed
      from members m join users u on u.id = m.user_id
      union all
      select null, ${NOBODY}::uuid, 'Unassigned', true
    ) person
    cross join lateral (
      select percentile_cont(0.5) within group (order by wait_seconds) as "medianReplySeconds",
        count(wait_seconds)::int as "replyStatCount",
        count(*) filter (where kind = 'reply')::int as "repliesSent",
        count(*) filter (where kind = 'dismissal')::int as dismissals
      from answers where author_id = person.holder and ended_at is null and at >= ${since}
    ) answered
    where person.always_listed or answered."repliesSent" + answered.dismissals > 0
    order by person.user_id is null, lower(person.name), person.user_id`.execute(tx);

  return rows.map(({ oldestWaitSince, ...line }) => ({
    ...line,
    oldestWaitSeconds: oldestWaitSince && wholeSecondsBetween(oldestWaitSince.getTime(), now.getTime()),
  }));
}
