import type { Language, Me, ProfileChange } from '@sales-chat/core';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import { emit, headsRoom, userRoom } from '../notices.ts';
import { type Identity, identityOfSession, identityOfUser, type Profile } from './identity.ts';

/** Gives the id of the person with this email. `language` counts only if they have none yet. */
export async function ensureUser(db: Database, email: string, language: Language | null): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({
      id: newId(),
      email,
      display_name: email.slice(0, email.lastIndexOf('@')).slice(0, 80),
      language,
    })
    .onConflict((conflict) =>
      conflict.column('email').doUpdateSet({ language: sql`coalesce(users.language, excluded.language)` }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function changeProfile(
  context: Context,
  { user, company }: Identity,
  change: ProfileChange,
): Promise<void> {
  const { displayName, notificationsOn, language } = change;
  if ([displayName, notificationsOn, language].every((value) => value === undefined)) return;
  await context.db
    .updateTable('users')
    .set({ display_name: displayName, notifications_on: notificationsOn, language })
    .where('id', '=', user.userId)
    .execute();
  await announceProfile(context, user.userId);
  if (company && displayName !== undefined && displayName !== user.displayName) {
    // Rows carry their assignee's name.
    context.publish([emit([headsRoom(company.id), userRoom(user.userId)], 'inbox:stale', {})]);
  }
}

/** Brings the person's open sockets, and their heads' Team screens, in line with the database. */
export async function announceProfile(context: Context, userId: string): Promise<void> {
  const identity = await identityOfUser(context.db, userId);
  if (!identity) return;
  const { user, company } = identity;
  const headOfCompany = company && user.role === 'head' ? company.id : null;
  context.publish([
    { type: 'set-heads-room', userId, headOfCompany },
    emit([userRoom(userId)], 'me:updated', { user, company }),
    ...(company ? [emit([headsRoom(company.id)], 'team:changed', {})] : []),
  ]);
}

export function toMe(context: Context, request: FastifyRequest, { user, company }: Profile): Me {
  const server = {
    pushRelay: context.settings.pushRelayUrl !== null,
    standInPath: context.channels.standInPathFor(request.ip),
    channelTypes: context.channels.types,
  };
  return { user, company, server };
}

export async function readMe(context: Context, request: FastifyRequest, sessionId: string): Promise<Me> {
  const identity = await identityOfSession(context.db, sessionId);
  if (!identity) throw new Refusal('unauthorized');
  return toMe(context, request, identity);
}
