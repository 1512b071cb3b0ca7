import type { Me, Membership, ProfileChange } from '@sales-chat/core';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { recheckTrays } from '../alerts/push-jobs.ts';
import { findIdentities, type Identity, memberOf, type Profile } from '../auth/identity.ts';
import { announceProfile, memberRenamed, teamChanged } from '../auth/users.ts';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { expireInvitations } from '../team/invitations.ts';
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
  if (differs('notificationsOn') && !notificationsOn)
    await recheckTrays(context, { company_id: company.id, user_id: user.userId });
}

/** For a person with no company: an invitation if they have one, or else how their latest membership ended. */
async function readMembership(context: Context, userId: string): Promise<Membership | null> {
  await expireInvitations(context);
  const latest = await context.db
    .selectFrom('members as m')
    .innerJoin('companies as c', 'c.id', 'm.company_id')
    .select(['c.name as companyName', 'm.status', 'm.invitation_problem as problem'])
    .where('m.user_id', '=', userId)
    .where('m.status', '<>', 'active')
    .orderBy(sql`m.status = 'invited'`, 'desc')
    .orderBy(sql`greatest(m.invited_at, m.joined_at)`, 'desc')
    .executeTakeFirst();
  if (!latest) return null;
  const { companyName, status, problem } = latest;
  if (status === 'invited') return { companyName, status };
  return { companyName, status: problem === 'lapsed' || problem === 'withdrawn' ? problem : 'deactivated' };
}

export async function toMe(
  context: Context,
  request: FastifyRequest,
  { user, company }: Profile,
): Promise<Me> {
  const server = {
    pushRelay: context.settings.pushRelayUrl !== null,
    standInPath: context.channels.standInPathFor(request.ip),
    channelTypes: context.channels.types,
    standInTypes: context.channels.standInTypes,
    dataEpoch: context.dataEpoch,
  };
  return { user, company, membership: company ? null : await readMembership(context, user.userId), server };
}

/** Reads it again, for a request that has changed it. */
export async function readMe(
  context: Context,
  request: FastifyRequest,
  sessionId = request.identity.sessionId,
): Promise<Me> {
  const [identity] = await findIdentities(context.db, 's.id', sessionId);
  if (!identity) throw new Refusal('unauthorized');
  return toMe(context, request, identity);
}
