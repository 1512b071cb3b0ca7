import { DATA_EPOCH_HEADER } from '@sales-chat/core';
import { accountRoutes, signInRoutes } from './account/routes.ts';
import { STAND_IN_PREFIX } from './adapters/registry.ts';
import { requireSignIn } from './auth/sessions.ts';
import { channelRoutes } from './channels/routes.ts';
import { Refusal } from './common/errors.ts';
import { companyRoutes } from './company/routes.ts';
import type { Context } from './context.ts';
import { conversationRoutes } from './conversations/routes.ts';
import { erasureRoutes } from './erasure/routes.ts';
import { healthRoute } from './health.ts';
import type { Api } from './http/api.ts';
import { webhookRoutes } from './intake/routes.ts';
import { resumeFetches } from './media/fetcher.ts';
import { mediaRoutes, uploadRoutes } from './media/routes.ts';
import { alertRoutes } from './pushes/routes.ts';
import type { Outbox } from './replies/outbox.ts';
import { replyRoutes } from './replies/routes.ts';
import { savedReplyRoutes } from './saved-replies/routes.ts';
import { searchRoutes } from './search/search.ts';
import { statsRoutes } from './stats/routes.ts';
import { teamRoutes } from './team/routes.ts';

export async function addRoutes(app: Api, context: Context, outbox: Outbox): Promise<void> {
  healthRoute(app, context);
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  signInRoutes(app, context);
  mediaRoutes(app, context);
  await app.register(async (scope) => webhookRoutes(scope, context));
  if (context.channels.standInTypes.length > 0) await app.register((scope) => standInRoutes(scope, context));

  await app.register(async (signedIn) => {
    await requireSignIn(signedIn, context);
    signedIn.addHook('onRequest', async ({ headers }, reply) => {
      // What a browser keeps of a response would outlast a sign-out or a reassignment.
      void reply.header('cache-control', 'no-store');
      // An app that knows the data from before a restore would claim to have seen other messages than it did.
      const epoch = headers[DATA_EPOCH_HEADER];
      if (epoch && epoch !== context.dataEpoch) throw new Refusal('data_restored', context.dataEpoch);
    });
    accountRoutes(signedIn, context);
    companyRoutes(signedIn, context);
    alertRoutes(signedIn, context);
    conversationRoutes(signedIn, context);
    replyRoutes(signedIn, context, outbox);
    savedReplyRoutes(signedIn, context);
    searchRoutes(signedIn, context);
    erasureRoutes(signedIn, context);
    statsRoutes(signedIn, context);
    channelRoutes(signedIn, context, resumeFetches);
    teamRoutes(signedIn, context);
    await signedIn.register((scope) => uploadRoutes(scope, context));
  });
}

/** The simulated channels of local mode. A live server never loads them. */
async function standInRoutes(scope: Api, { channels, db, now, origin }: Context): Promise<void> {
  const { standIn } = await import('@sales-chat/stand-in');
  scope.addHook('onRequest', async (request) => {
    if (!channels.standInPathFor(request.ip)) throw new Refusal('forbidden');
  });
  await scope.register(standIn, {
    prefix: STAND_IN_PREFIX,
    appSecret: (type) => channels.appSecret(type),
    now,
    serverUrl: origin,
    listAccounts: () =>
      db
        .selectFrom('channels')
        .select(['type', 'account_ref as accountRef', 'display_name as displayName'])
        .where('status', '<>', 'disconnected')
        .where('type', 'in', channels.standInTypes)
        .orderBy('id')
        .execute(),
  });
}
