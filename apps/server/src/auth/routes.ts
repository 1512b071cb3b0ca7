import {
  codeRequest,
  codeRequested,
  codeVerification,
  type Me,
  me,
  newCompany,
  profileChange,
  pushRegistration,
  signedIn,
} from '@sales-chat/core';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context.ts';
import { type Api, DONE, done } from '../http/api.ts';
import { Refusal } from '../http/refusal.ts';
import { standInPathFor } from '../channels/stand-in-mount.ts';
import { createCompany } from '../team/companies.ts';
import { acceptInvitation } from '../team/invitations.ts';
import { codeDelivery, issueCode, redeemCode } from './codes.ts';
import { identityOfSession, type Profile } from './identity.ts';
import { endSession, registerDevice, startSession } from './sessions.ts';
import { changeProfile, ensureUser } from './users.ts';

function toMe(context: Context, request: FastifyRequest, { user, company }: Profile): Me {
  const server = {
    pushRelay: context.settings.pushRelayUrl !== null,
    standInPath: standInPathFor(context, request),
    channelTypes: context.channels.types,
  };
  return { user, company, server };
}

async function readMe(context: Context, request: FastifyRequest, sessionId: string): Promise<Me> {
  const identity = await identityOfSession(context.db, sessionId);
  if (!identity) throw new Refusal('unauthorized');
  return toMe(context, request, identity);
}

export function signInRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/code/request',
    {
      schema: {
        summary: 'Send a sign-in code',
        security: [],
        body: codeRequest,
        response: { 200: codeRequested },
      },
    },
    async ({ body, ip }) => {
      await issueCode(context, { email: body.email, address: ip }, body.language ?? 'en');
      return { delivery: codeDelivery(context) };
    },
  );

  api.post(
    '/auth/code/verify',
    {
      schema: {
        summary: 'Sign in with a code',
        description:
          'A mailed code works once, and dies after 10 minutes or 5 wrong tries. An invited person joins.',
        security: [],
        body: codeVerification,
        response: { 200: signedIn },
      },
    },
    async (request) => {
      const { email, code, language } = request.body;
      await redeemCode(context, { email, address: request.ip }, code);
      const userId = await ensureUser(context.db, email, language ?? null);
      const { id, token } = await startSession(context, userId);
      await acceptInvitation(context, userId);
      return { token, ...(await readMe(context, request, id)) };
    },
  );
}

export function accountRoutes(api: Api, context: Context): void {
  api.post(
    '/auth/sign-out',
    { schema: { summary: 'End this token, its sockets and its pushes', response: { 200: done } } },
    async ({ identity }) => {
      await endSession(context, identity.sessionId);
      return DONE;
    },
  );

  api.get('/me', { schema: { summary: 'Read the signed-in person', response: { 200: me } } }, (request) =>
    toMe(context, request, request.identity),
  );

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change name, notifications or language',
        body: profileChange,
        response: { 200: me },
      },
    },
    async (request) => {
      await changeProfile(context, request.identity, request.body);
      return readMe(context, request, request.identity.sessionId);
    },
  );

  api.put(
    '/me/push-token',
    {
      schema: { summary: 'Register this device for pushes', body: pushRegistration, response: { 200: done } },
    },
    async ({ identity, body }) => {
      await registerDevice(context, identity.sessionId, body);
      return DONE;
    },
  );

  api.post(
    '/companies',
    { schema: { summary: 'Create a company and become its head', body: newCompany, response: { 200: me } } },
    async (request) => {
      await createCompany(context, request.identity.user, request.body.name);
      return readMe(context, request, request.identity.sessionId);
    },
  );
}
