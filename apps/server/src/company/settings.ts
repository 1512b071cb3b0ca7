import { isDeepStrictEqual } from 'node:util';
import { type CompanyChange, delaysAreInOrder } from '@sales-chat/core';
import { sql } from 'kysely';
import { toCompany } from '../auth/company.ts';
import { type Actor, identitiesInCompany } from '../auth/identity.ts';
import { profileUpdated } from '../auth/users.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { changeConversations } from '../conversations/change-set.ts';
import { followSettingsChange } from '../conversations/reviews.ts';

const CLOCK_SETTINGS = [
  'timeZone',
  'hours',
  'closedDates',
  'remindAfterMinutes',
  'escalateAfterMinutes',
] as const;

export async function changeCompany(context: Context, head: Actor, change: CompanyChange): Promise<void> {
  await changeConversations(context, head, async (changes) => {
    const { tx } = changes;
    const record = await tx.selectFrom('companies').selectAll().forNoKeyUpdate().executeTakeFirstOrThrow();
    const saved = toCompany(record);
    const wanted = { ...saved, ...change };
    if (!delaysAreInOrder(wanted))
      throw new Refusal('delays_out_of_order', '(escalateAfterMinutes, remindAfterMinutes)');

    await tx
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
      .execute();
    const movesClocks = CLOCK_SETTINGS.some((field) => !isDeepStrictEqual(wanted[field], saved[field]));
    if (movesClocks) followSettingsChange(changes, head.companyId);
  });
  context.publish((await identitiesInCompany(context.db, head.companyId)).map(profileUpdated));
}
