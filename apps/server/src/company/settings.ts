import { type CompanyChange, delaysAreInOrder } from '@sales-chat/core';
import { sql } from 'kysely';
import { toCompany } from '../auth/company.ts';
import { type Actor, identitiesInCompany } from '../auth/identity.ts';
import { profileUpdated } from '../auth/users.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { changeConversations } from '../conversations/change-set.ts';

export async function changeCompany(context: Context, head: Actor, change: CompanyChange): Promise<void> {
  await changeConversations(context, head, async (changes) => {
    const { tx } = changes;
    const before = await tx.selectFrom('companies').selectAll().forNoKeyUpdate().executeTakeFirstOrThrow();
    const wanted = { ...toCompany(before), ...change };
    if (!delaysAreInOrder(wanted))
      throw new Refusal('delays_out_of_order', '(escalateAfterMinutes, remindAfterMinutes)');

    const after = await tx
      .updateTable('companies')
      .set({
        name: wanted.name,
        time_zone: wanted.timeZone,
        hours: wanted.hours && sql`${JSON.stringify(wanted.hours)}::jsonb`,
        closed_dates: wanted.closedDates,
        remind_after_minutes: wanted.remindAfterMinutes,
        escalate_after_minutes: wanted.escalateAfterMinutes,
        new_clients: wanted.newClients,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return after;
  });
  context.publish((await identitiesInCompany(context.db, head.companyId)).map(profileUpdated));
}
