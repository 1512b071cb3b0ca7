import type { PushRegistration } from '@sales-chat/core';
import { v7 as newId } from 'uuid';
import { hashToken, randomToken } from '../common/vault.ts';
import type { Context } from '../context.ts';
import { sessionRoom } from '../notices.ts';

const NO_PUSH_TOKEN = { push_token_hash: null, push_token_sealed: null, push_platform: null };

export async function startSession(
  { db, now }: Context,
  userId: string,
): Promise<{ id: string; token: string }> {
  const session = { id: newId(), token: randomToken() };
  await db
    .insertInto('sessions')
    .values({ id: session.id, token_hash: hashToken(session.token), user_id: userId, created_at: now() })
    .execute();
  return session;
}

export async function endSession({ db, publish }: Context, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
  publish([{ type: 'disconnect', room: sessionRoom(sessionId) }]);
}

/** A device belongs to whoever registered it last, so its pushes for anyone before them end here. */
export async function registerDevice(
  context: Context,
  sessionId: string,
  device: PushRegistration,
): Promise<void> {
  await context.db.transaction().execute(async (db) => {
    await forgetDevice({ db }, device.token);
    await db
      .updateTable('sessions')
      .set({
        push_token_hash: hashToken(device.token),
        push_token_sealed: context.vault.seal(device.token),
        push_platform: device.platform,
      })
      .where('id', '=', sessionId)
      .execute();
  });
}

export async function forgetDevice({ db }: Pick<Context, 'db'>, pushToken: string): Promise<void> {
  await db
    .updateTable('sessions')
    .set(NO_PUSH_TOKEN)
    .where('push_token_hash', '=', hashToken(pushToken))
    .execute();
}
