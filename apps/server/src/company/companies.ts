import { isDeepStrictEqual } from 'node:util';
import { type CompanyChange, delaysAreInOrder, type NewCompany, type User } from '@sales-chat/core';
import { uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { type Actor, findIdentities, toCompany } from '../auth/identity.ts';
import { announceProfile, profileUpdated } from '../auth/users.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { changeConversations } from '../conversations/change-set.ts';
import { followSettingsChange } from '../conversations/reviews.ts';
import { inTransaction } from '../database/connect.ts';
import { runTogether } from '../database/queries.ts';
import { tablesOwnedBy } from '../database/row-security.ts';
import { removeMediaFiles } from '../media/files.ts';
import { expireInvitations } from '../team/invitations.ts';
import { refuseIfInAnotherCompany } from '../team/members.ts';

/** A change to one of these moves the reminders of clients who are waiting. */
const CLOCK_SETTINGS = [
  'timeZone',
  'hours',
  'closedDates',
  'remindAfterMinutes',
  'escalateAfterMinutes',
] as const;

export async function createCompany(
  context: Context,
  user: User,
  { name, timeZone }: NewCompany,
): Promise<void> {
  const { db, now, settings } = context;
  await expireInvitations(context);
  const membership = await db
    .selectFrom('members')
    .select('status')
    .where('user_id', '=', user.userId)
    .where('status', '<>', 'deactivated')
    .executeTakeFirst();
  if (membership)
    throw new Refusal(membership.status === 'invited' ? 'invitation_waiting' : 'already_in_company');
  if (settings.companyCreators !== 'anyone' && !settings.companyCreators.includes(user.email)) {
    throw new Refusal('may_not_create_company');
  }

  const id = newId();
  await inTransaction(db, async (tx) => {
    await tx.insertInto('companies').values({ id, name, time_zone: timeZone, created_at: now() }).execute();
    await tx
      .insertInto('members')
      .values({ company_id: id, user_id: user.userId, role: 'head', status: 'active', joined_at: now() })
      .execute();
  }).catch((error: unknown) => refuseIfInAnotherCompany(error, 'already_in_company'));
  await announceProfile(context, user.userId);
}

/** For a company made by mistake, which would keep its founder out of the one that they meant to join. */
export async function deleteCompany(context: Context, { companyId, userId }: Actor): Promise<void> {
  await expireInvitations(context);
  const uploads = await inTransaction(context.db, async (tx) => {
    // These locks keep a new member or a new client from being added meanwhile.
    await tx.selectFrom('companies').select('id').where('id', '=', companyId).forUpdate().execute();
    await tx.selectFrom('channels').select('id').where('company_id', '=', companyId).forUpdate().execute();
    const team = await tx
      .selectFrom('members')
      .select(['user_id', 'status'])
      .where('company_id', '=', companyId)
      .forUpdate()
      .execute();
    const hasOthers = team.some((member) => member.user_id !== userId && member.status !== 'deactivated');
    const conversation = await tx
      .selectFrom('conversations')
      .select('id')
      .where('company_id', '=', companyId)
      .limit(1)
      .executeTakeFirst();
    if (hasOthers || conversation) throw new Refusal('company_in_use');

    const files = await tx.selectFrom('media').select('id').where('company_id', '=', companyId).execute();
    const tables = await tablesOwnedBy(tx, 'company_id');
    // In one statement, as foreign keys are checked only at its end.
    await runTogether(
      tx,
      ...tables.map((name) => sql`delete from ${sql.table(name)} where company_id = ${companyId}`),
      sql`delete from companies where id = ${companyId}`,
    );
    return files.map(({ id }) => id);
  });
  await announceProfile(context, userId);
  await removeMediaFiles(context, uploads);
}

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
  const signedIn = await findIdentities(context.db, 'm.company_id', head.companyId);
  context.publish(uniqBy(signedIn, ({ user }) => user.userId).map(profileUpdated));
}
