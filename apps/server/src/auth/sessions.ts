import rateLimit from '@fastify/rate-limit';
import { DAY, MINUTE, type PushRegistration } from '@sales-chat/core';
import type { FastifyRequest } from 'fastify';
import { type Expression, sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { Refusal } from '../common/errors.ts';
import { plus } from '../common/time.ts';
import { hashToken, randomToken } from '../common/vault.ts';
import type { Context } from '../context.ts';
import { inTransaction } from '../database/connect.ts';
import type { Api } from '../http/api.ts';
import { sessionRoom } from '../notices.ts';
import { findIdentities, type Identity } from './identity.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that needs a token. */
    identity: Identity;
  }
}

const UNUSED_LIFE_MS = 90 * DAY;
const RECORD_USE_EVERY_MS = 60 * MINUTE;
const NO_PUSH_TOKEN = { push_token_hash: null, push_token_sealed: null, push_platform: null };

export async function startSession(
  { db, now }: Context,
  userId: string,
): Promise<{ id: string; token: string }> {
  const session = { id: newId(), token: randomToken() };
  await db
    .insertInto('sessions')
    .values({
      id: session.id,
      token_hash: hashToken(session.token),
      user_id: userId,
      created_at: now(),
      last_used_at: now(),
    })
    .execute();
  return session;
}

/** Who a token signs in, unless it has ended or lain unused too long. Counts as a use of it. */
export async function resumeSession(
  { db, now }: Pick<Context, 'db' | 'now'>,
  token: string,
): Promise<Identity | null> {
  const [identity] = await findIdentities(db, 's.token_hash', hashToken(token));
  if (!identity) return null;
  const unusedMs = +now() - +identity.lastUsedAt;
  if (unusedMs >= UNUSED_LIFE_MS) return null;
  if (unusedMs >= RECORD_USE_EVERY_MS) {
    await db
      .updateTable('sessions')
      .set({ last_used_at: now() })
      .where('id', '=', identity.sessionId)
      .execute()
      // Reading must go on while the database takes no writes, as on a full disk. The next request tries again.
      .catch(() => undefined);
  }
  return identity;
}

export async function authenticate(context: Context, request: FastifyRequest): Promise<Identity> {
  const token = /^Bearer\s+(\S+)\s*$/i.exec(request.headers.authorization ?? '')?.[1];
  const identity = token && (await resumeSession(context, token));
  if (!identity) throw new Refusal('unauthorized');
  return identity;
}

/** Makes every route of this scope need a token, and counts its requests against the user's limit. */
export async function requireSignIn(api: Api, context: Context): Promise<void> {
  await api.register(rateLimit, { global: false });
  api.decorateRequest('identity');
  api.addHook('onRequest', async (request) => {
    request.identity = await authenticate(context, request);
  });
  api.addHook(
    'onRequest',
    api.rateLimit({
      max: context.settings.rateLimitPerMinute,
      timeWindow: MINUTE,
      keyGenerator: (request) => request.identity.user.userId,
      errorResponseBuilder: () => new Refusal('too_many_requests'),
    }),
  );
}

/** Ends their pushes and sockets too. */
async function endSessions({ db, publish }: Context, which: Expression<boolean>): Promise<void> {
  const ended = await db.deleteFrom('sessions').where(which).returning('id').execute();
  if (ended.length > 0) publish(ended.map(({ id }) => ({ type: 'disconnect', room: sessionRoom(id) })));
}

export function endSession(context: Context, sessionId: string): Promise<void> {
  return endSessions(context, sql`id = ${sessionId}`);
}

export function endUnusedSessions(context: Context): Promise<void> {
  return endSessions(context, sql`last_used_at <= ${plus(context.now(), -UNUSED_LIFE_MS)}`);
}

/** A device belongs to whoever registered it last, so its pushes for anyone before them end here. */
export async function registerDevice(
  context: Context,
  sessionId: string,
  device: PushRegistration,
): Promise<void> {
  await inTransaction(context.db, async (db) => {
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
