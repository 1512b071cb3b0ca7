import { channel, channelChange, channelConnection, channelList, connectedChannel } from '@sales-chat/core';
import { headOf, headOnly } from '../auth/identity.ts';
import type { Context } from '../context.ts';
import { type Api, idParams } from '../http/api.ts';
import { connectChannel, disconnectChannel, listChannels, setBusinessAccount } from './connections.ts';

/** `afterConnect` restarts work that was waiting for a working credential. */
export function channelRoutes(
  api: Api,
  context: Context,
  afterConnect: (context: Context, channelId: string) => Promise<void>,
): void {
  api.get(
    '/channels',
    { ...headOnly, schema: { summary: 'List channels', response: { 200: channelList } } },
    async ({ identity }) => ({ items: await listChannels(context, headOf(identity)) }),
  );

  api.post(
    '/channels',
    {
      ...headOnly,
      schema: {
        summary: 'Connect a channel, or replace its credential',
        description:
          '400 if the channel refuses the credential; 409 if another company has the account connected.',
        body: channelConnection,
        response: { 200: connectedChannel },
      },
    },
    async ({ identity, body }) => {
      const connected = await connectChannel(context, headOf(identity), body);
      await afterConnect(context, connected.id);
      return connected;
    },
  );

  api.patch(
    '/channels/:id',
    {
      ...headOnly,
      schema: {
        summary: 'Name a messenger channel’s business account, and subscribe to it',
        params: idParams,
        body: channelChange,
        response: { 200: channel },
      },
    },
    ({ identity, params, body }) =>
      setBusinessAccount(context, headOf(identity), params.id, body.businessAccountRef),
  );

  api.delete(
    '/channels/:id',
    {
      ...headOnly,
      schema: {
        summary: 'Disconnect a channel and erase its credential',
        params: idParams,
        response: { 200: channel },
      },
    },
    ({ identity, params }) => disconnectChannel(context, headOf(identity), params.id),
  );
}
