import { localDay, openingOn, SECOND } from '@sales-chat/core';
import { toCompany } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { inTransaction } from '../database/connect.ts';
import { emit, userRoom } from '../notices.ts';
import { startLoop, type Stoppable } from '../work/loop.ts';
import { heldBy, readWaitGroups } from './held-waits.ts';
import { insertPushJobs } from './push-jobs.ts';

/** At each day's first opening, everyone who holds a waiting client gets a summary. */
export function startDaySummaries(context: Context): Stoppable {
  const options = { name: 'Sending the day’s summaries', everyMs: 5 * SECOND, log: context.log };
  const loop = startLoop(options, () => summariseOpenedCompanies(context));
  context.signals.on('queued:day_summaries', loop.wake);
  return loop;
}

/** Openings are worked out afresh each time, so a change of hours or zone needs no bookkeeping. */
async function summariseOpenedCompanies(context: Context): Promise<void> {
  const companies = await context.db
    .selectFrom('companies as c')
    .leftJoin('day_summaries as d', 'd.company_id', 'c.id')
    .selectAll('c')
    .select(['d.sent_at', 'd.local_day'])
    .execute();
  const now = context.now().getTime();
  for (const { sent_at, local_day, ...company } of companies) {
    const today = localDay(company.time_zone, now);
    const opening = local_day === today ? null : openingOn(toCompany(company), today);
    const lastAt = (sent_at ?? company.created_at).getTime();
    if (opening !== null && lastAt < opening && opening <= now)
      await summarise(context, company.id, today, opening);
  }
}

async function summarise(context: Context, companyId: string, today: number, opening: number): Promise<void> {
  const holders = await inTransaction(context.db, async (tx) => {
    const mark = { sent_at: new Date(opening), local_day: today };
    const isOurs = await tx
      .insertInto('day_summaries')
      .values({ company_id: companyId, ...mark })
      .onConflict((conflict) =>
        conflict
          .column('company_id')
          .doUpdateSet(mark)
          .where('day_summaries.local_day', 'is distinct from', today),
      )
      .returning('company_id')
      .executeTakeFirst();
    if (!isOurs) return [];

    const groups = await readWaitGroups(tx, companyId);
    const members = await tx
      .selectFrom('members')
      .select(['user_id as userId', 'role'])
      .where('company_id', '=', companyId)
      .where('status', '=', 'active')
      .where('away', 'is', false)
      .execute();
    // After an outage this runs late, and clients who wrote since the opening have had alerts of their own.
    const holders = members
      .map((member) => ({ ...member, ...heldBy(member, groups) }))
      .filter(({ since }) => since < opening);
    const jobs = holders.map(
      ({ userId }) => ({ company_id: companyId, reason: 'summary', user_id: userId }) as const,
    );
    await insertPushJobs(context, jobs)?.execute(tx);
    return holders;
  });
  if (holders.length === 0) return;
  context.publish(holders.map(({ userId, count }) => emit([userRoom(userId)], 'alert:summary', { count })));
  context.signals.emit('queued:device_alerts');
}
