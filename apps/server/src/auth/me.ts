import { DAY, type Me, type Membership } from '@sales-chat/core';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import { identityOfSession, type Profile } from './identity.ts';

export const INVITATION_LIFE_MS = 14 * DAY;

/** For a person with no company: an invitation if they have one, or else how their latest place ended. */
async function readMembership({ db, now }: Context, userId: string): Promise<Membership | null> {
  const latest = await db
    .selectFrom('members as m')
    .innerJoin('companies as c', 'c.id', 'm.company_id')
    .select(['c.name as companyName', 'm.status', 'm.invited_at', 'm.invitation_problem as problem'])
    .where('m.user_id', '=', userId)
    .where('m.status', '<>', 'active')
    .orderBy(sql`m.status = 'invited'`, 'desc')
    .orderBy(sql`greatest(m.invited_at, m.joined_at)`, 'desc')
    .executeTakeFirst();
  if (!latest) return null;
  const { companyName, status, invited_at: invitedAt, problem } = latest;
  if (status === 'invited') {
    const hasLapsed = !invitedAt || +now() - +invitedAt >= INVITATION_LIFE_MS;
    return { companyName, status: hasLapsed ? 'lapsed' : 'invited' };
  }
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
  };
  return { user, company, membership: company ? null : await readMembership(context, user.userId), server };
}

export async function readMe(context: Context, request: FastifyRequest, sessionId: string): Promise<Me> {
  const identity = await identityOfSession(context.db, sessionId);
  if (!identity) throw new Refusal('unauthorized');
  return toMe(context, request, identity);
}
