import type { Language } from '@sales-chat/core';
import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import type { Context } from '../context.ts';
import type { Database } from '../database/connect.ts';
import { emit, headsRoom, type Notice, setRooms, userRoom } from '../notices.ts';
import { findIdentities, type Profile } from './identity.ts';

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

export const teamChanged = (companyId: string): Notice => emit([headsRoom(companyId)], 'team:changed', {});

export const profileUpdated = ({ user, company }: Profile): Notice =>
  emit([userRoom(user.userId)], 'me:updated', { user, company });

/** Rows carry their assignee's name, so those who see them must fetch again. */
export const memberRenamed = (companyId: string, userId: string): Notice =>
  emit([headsRoom(companyId), userRoom(userId)], 'inbox:stale', {});

/** Brings the person's open sockets in line with the database. */
export async function announceProfile(context: Context, userId: string): Promise<void> {
  const [identity] = await findIdentities(context.db, 's.user_id', userId);
  if (identity) context.publish([setRooms(identity.user, identity.company?.id), profileUpdated(identity)]);
}
