import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@sales-chat/core';
import type { FastifyRequest } from 'fastify';
import { Refusal } from '../common/errors.ts';
import type { Context } from '../context.ts';
import type { Api } from '../http/api.ts';
import { headOf, type Identity } from './identity.ts';
import { resumeSession } from './sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that needs a token. */
    identity: Identity;
  }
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

/** A route option that refuses a manager before the input is looked at. */
export const headOnly = {
  preParsing: async (request: FastifyRequest): Promise<void> => void headOf(request.identity),
};
