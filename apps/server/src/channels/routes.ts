import { channel, channelChange, channelConnection, channelList, connectedChannel } from '@sales-chat/core';
import { headOf, headOnly } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { addRoute, type Api, idParams } from '../http/api.ts';
import { connectChannel, disconnectChannel, listChannels, setBusinessAccount } from './connections.ts';

/** `afterConnect` restarts work that was waiting for a working credential. */
export function channelRoutes(
  api: Api,
  context: Context,
  afterConnect: (context: Context, channelId: string) => Promise<void>,
): void {
  addRoute(api, 'GET', '/channels', {
    summary: 'List channels',
    ...headOnly,
    response: channelList,
    handler: async ({ identity }) => ({ items: await listChannels(context, headOf(identity)) }),
  });

  addRoute(api, 'POST', '/channels', {
    summary: 'Connect a channel, or replace its credential',
    description:
      '400 if the channel refuses the credential; 409 if another company has the account connected.',
    ...headOnly,
    body: channelConnection,
    response: connectedChannel,
    async handler({ identity, body }) {
      const connected = await connectChannel(context, headOf(identity), body);
      await afterConnect(context, connected.id);
      return connected;
    },
  });

  addRoute(api, 'PATCH', '/channels/:id', {
    summary: 'Name a messenger channel’s business account, and subscribe to it',
    ...headOnly,
    params: idParams,
    body: channelChange,
    response: channel,
    handler: ({ identity, params, body }) =>
      setBusinessAccount(context, headOf(identity), params.id, body.businessAccountRef),
  });

  addRoute(api, 'DELETE', '/channels/:id', {
    summary: 'Disconnect a channel and erase its credential',
    ...headOnly,
    params: idParams,
    response: channel,
    handler: ({ identity, params }) => disconnectChannel(context, headOf(identity), params.id),
  });
}
