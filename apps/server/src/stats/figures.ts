import {
  type Figures,
  type Stats,
  type TotalFigures,
  WAITING_KEYS_END,
  wholeSecondsBetween,
} from '@sales-chat/core';
import { sum } from 'es-toolkit';
import { sql } from 'kysely';
import type { Actor } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { NOBODY } from '../conversations/waiting-counts.ts';
import type { Database } from '../database/connect.ts';
import { asMember } from '../database/row-security.ts';
import { countDismissals, type DismissalFigures } from './dismissals.ts';
import { countTimes, type DayOfReplies, median, type Period, readReplies } from './replies.ts';

interface Holder extends Pick<Figures, 'userId' | 'displayName' | 'unansweredNow'> {
  status: string;
  oldestWaitSince: Date | null;
}

/** Every member by name, and last the Unassigned line. */
async function readHolders(tx: Database): Promise<Holder[]> {
  const { rows } = await sql<Holder>`
    select person.user_id as "userId", person.name as "displayName", person.status,
      coalesce((select waiting from waiting_counts where holder = person.holder), 0) as "unansweredNow",
      (select unanswered_since from conversations
        where holder = person.holder and sort_key < ${sql.lit(WAITING_KEYS_END)}
        order by sort_key, id limit 1) as "oldestWaitSince"
    from (
      select m.user_id, m.user_id as holder, u.display_name as name, m.status
      from members m join users u on u.id = m.user_id
      union all
      select null, ${NOBODY}::uuid, 'Unassigned', 'active'
    ) person
    order by person.user_id is null, lower(person.name), person.user_id`.execute(tx);
  return rows;
}

const NO_DISMISSALS: DismissalFigures = { dismissals: 0, neverAnswered: 0, neverAnsweredUnexplained: 0 };

function waitFigures(
  holders: Holder[],
  now: Date,
): Pick<TotalFigures, 'unansweredNow' | 'oldestWaitSeconds'> {
  const starts = holders.flatMap(({ oldestWaitSince }) => oldestWaitSince?.getTime() ?? []);
  return {
    unansweredNow: sum(holders.map(({ unansweredNow }) => unansweredNow)),
    oldestWaitSeconds: starts.length > 0 ? wholeSecondsBetween(Math.min(...starts), now.getTime()) : null,
  };
}

function workFigures(
  replies: DayOfReplies[],
  timedAs: 'working' | 'clientWorking',
): Pick<TotalFigures, 'repliesSent' | 'medianWorkingSeconds'> {
  return {
    repliesSent: sum(replies.map(({ sent }) => sent)),
    medianWorkingSeconds: median(replies.map((day) => day[timedAs])),
  };
}

function plainFigures(replies: DayOfReplies[]): Pick<TotalFigures, 'replyStatCount' | 'medianReplySeconds'> {
  const times = replies.map(({ plain }) => plain);
  return { replyStatCount: countTimes(times), medianReplySeconds: median(times) };
}

/** Lists every active member, and any other while they have figures in the period. */
export async function readStats(context: Context, head: Actor, period: Period): Promise<Stats> {
  // On two connections, so that the two long reads run side by side.
  const [replies, { holders, dismissals }] = await Promise.all([
    asMember(context, head, (tx) => readReplies(tx, period)),
    asMember(context, head, async (tx) => ({
      holders: await readHolders(tx),
      dismissals: await countDismissals(tx, period.since),
    })),
  ]);
  const now = context.now();

  const lines = holders.map((holder): Figures => {
    const { userId, displayName, status } = holder;
    const own = replies.filter(({ authorId }) => authorId === userId);
    return {
      userId,
      displayName,
      deactivated: status !== 'active',
      ...waitFigures([holder], now),
      ...plainFigures(own),
      ...workFigures(own, 'working'),
      ...((userId && dismissals.get(userId)) || NO_DISMISSALS),
    };
  });
  return {
    items: lines.filter((line) => !line.deactivated || line.repliesSent + line.dismissals > 0),
    total: {
      ...waitFigures(holders, now),
      ...plainFigures(replies),
      ...workFigures(replies, 'clientWorking'),
      ...(dismissals.get(null) ?? NO_DISMISSALS),
    },
    days: period.days.map(({ date }, index) => ({
      date,
      ...workFigures(
        replies.filter(({ day }) => day === index),
        'clientWorking',
      ),
    })),
  };
}
