import {
  codeRequest,
  codeRequested,
  codeVerification,
  me,
  profileChange,
  pushRegistration,
  signedIn,
} from '@sales-chat/core';
import { endSession, registerDevice, startSession } from '../auth/sessions.ts';
import { ensureUser } from '../auth/users.ts';
import type { Context } from '../context.ts';
import { type Api, done, DONE } from '../http/api.ts';
import { acceptInvitation } from '../team/invitations.ts';
import { changeProfile, readMe, toMe } from './profile.ts';
import { codeDelivery, issueCode, redeemCode } from './sign-in-codes.ts';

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
      await issueCode(context, { email: body.email, address: ip }, body.language);
      return { delivery: codeDelivery(context) };
    },
  );

  api.post(
    '/auth/code/verify',
    {
      schema: {
        summary: 'Sign in with a code',
        description:
          'A mailed code works once, and dies after 10 minutes or 5 wrong tries. An invited person joins. The token ends after 90 days unused.',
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
        summary: 'Change name, notifications, language or Away',
        body: profileChange,
        response: { 200: me },
      },
    },
    async (request) => {
      await changeProfile(context, request.identity, request.body);
      return readMe(context, request);
    },
  );

  api.post(
    '/me/join',
    {
      schema: {
        summary: 'Accept an invitation that came after signing in, if there is one',
        response: { 200: me },
      },
    },
    async (request) => {
      await acceptInvitation(context, request.identity.user.userId);
      return readMe(context, request);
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
}
