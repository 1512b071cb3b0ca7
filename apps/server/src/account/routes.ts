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
import { addRoute, type Api, done, DONE } from '../http/api.ts';
import { acceptInvitation } from '../team/invitations.ts';
import { changeProfile, readMe, toMe } from './profile.ts';
import { codeDelivery, issueCode, redeemCode } from './sign-in-codes.ts';

export function signInRoutes(api: Api, context: Context): void {
  addRoute(api, 'POST', '/auth/code/request', {
    summary: 'Send a sign-in code',
    security: [],
    body: codeRequest,
    response: codeRequested,
    async handler({ body, ip }) {
      await issueCode(context, { email: body.email, address: ip }, body.language);
      return { delivery: codeDelivery(context) };
    },
  });

  addRoute(api, 'POST', '/auth/code/verify', {
    summary: 'Sign in with a code',
    description:
      'A mailed code works once, and dies after 10 minutes or 5 wrong tries. An invited person joins. The token ends after 90 days unused.',
    security: [],
    body: codeVerification,
    response: signedIn,
    async handler(request) {
      const { email, code, language } = request.body;
      await redeemCode(context, { email, address: request.ip }, code);
      const userId = await ensureUser(context.db, email, language ?? null);
      const { id, token } = await startSession(context, userId);
      await acceptInvitation(context, userId);
      return { token, ...(await readMe(context, request, id)) };
    },
  });
}

export function accountRoutes(api: Api, context: Context): void {
  addRoute(api, 'POST', '/auth/sign-out', {
    summary: 'End this token, its sockets and its pushes',
    response: done,
    async handler({ identity }) {
      await endSession(context, identity.sessionId);
      return DONE;
    },
  });

  addRoute(api, 'GET', '/me', {
    summary: 'Read the signed-in person',
    response: me,
    handler: (request) => toMe(context, request, request.identity),
  });

  addRoute(api, 'PATCH', '/me', {
    summary: 'Change name, notifications, language or Away',
    body: profileChange,
    response: me,
    async handler(request) {
      await changeProfile(context, request.identity, request.body);
      return readMe(context, request);
    },
  });

  addRoute(api, 'POST', '/me/join', {
    summary: 'Accept an invitation that came after signing in, if there is one',
    response: me,
    async handler(request) {
      await acceptInvitation(context, request.identity.user.userId);
      return readMe(context, request);
    },
  });

  addRoute(api, 'PUT', '/me/push-token', {
    summary: 'Register this device for pushes',
    body: pushRegistration,
    response: done,
    async handler({ identity, body }) {
      await registerDevice(context, identity.sessionId, body);
      return DONE;
    },
  });
}
