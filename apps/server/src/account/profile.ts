import type { ProfileChange } from '@sales-chat/core';
import { recheckTrays } from '../alerts/tray-checks.ts';
import { type Identity, memberOf } from '../auth/identity.ts';
import { announceProfile, memberRenamed, teamChanged } from '../auth/users.ts';
import type { Context } from '../context.ts';
import { setOwnAway } from '../team/member-changes.ts';

export async function changeProfile(
  context: Context,
  identity: Identity,
  change: ProfileChange,
): Promise<void> {
  const { user, company } = identity;
  const { displayName, notificationsOn, language, away } = change;
  if (away !== undefined) await setOwnAway(context, memberOf(identity), away);
  if ([displayName, notificationsOn, language].some((value) => value !== undefined)) {
    await context.db
      .updateTable('users')
      .set({ display_name: displayName, notifications_on: notificationsOn, language })
      .where('id', '=', user.userId)
      .execute();
  }
  await announceProfile(context, user.userId);
  if (!company) return;

  const differs = (field: keyof ProfileChange): boolean => (change[field] ?? user[field]) !== user[field];
  if (differs('displayName') || differs('notificationsOn') || differs('away'))
    context.publish([teamChanged(company.id)]);
  if (differs('displayName')) context.publish([memberRenamed(company.id, user.userId)]);
  if (differs('notificationsOn') && !notificationsOn) await recheckTrays(context, company.id, user.userId);
}
