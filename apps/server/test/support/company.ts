import { randomInt } from 'node:crypto';
import type { Channel, ChannelType, ConversationRow, Role } from '@sales-chat/core';
import { type Person, signIn } from './client.ts';
import { standInClient } from './stand-in.ts';
import { postWebhook, webhooksFrom } from './webhook-bodies.ts';

export const APP_SECRET = 'test-app-secret';

const unique = () => String(randomInt(1e14, 2e14));

/** A new company with a head and both channels, on any local-mode server whose app secrets are APP_SECRET. */
export async function newCompany(url: string, name = 'Oak & Ash') {
  const domain = `${unique()}.example`;
  const head = await signIn(url, `head@${domain}`);
  const { company } = await head.post('/companies', { name });
  const standIn = standInClient(url);

  const connect = (type: ChannelType, accountRef = unique()): Promise<Channel> =>
    head.post('/channels', { type, accountRef, credential: `credential-${accountRef}` });
  const messenger = await connect('messenger');
  const socialDm = await connect('social_dm');

  async function deliver(channel: Pick<Channel, 'type'>, body: unknown) {
    const status = await postWebhook(url, channel.type, APP_SECRET, body);
    if (status !== 200) throw new Error(`The webhook was answered with ${status}`);
  }

  return {
    id: company.id as string,
    head,
    messenger,
    socialDm,
    standIn,
    connect,
    deliver,

    async hire(firstName: string, role: Role = 'manager'): Promise<Person> {
      const email = `${firstName.toLowerCase()}@${domain}`;
      await head.post('/team/invite', { email, role });
      const person = await signIn(url, email);
      await person.patch('/me', { displayName: firstName });
      return person;
    },

    /** A client who has written once. `id` is their conversation's. */
    async client(
      clientName: string,
      first: { text?: string; at?: Date | number; id?: string; channel?: Channel; assignee?: Person } = {},
    ) {
      const { text = 'Hello', channel = messenger, assignee, ...stamp } = first;
      const bodies = webhooksFrom(channel, clientName);
      if (channel.type === 'social_dm') await standIn.addClient(channel.type, clientName);
      await deliver(channel, bodies.text(text, stamp));
      const id = await findConversation(head, channel, [bodies.client.phone, bodies.client.userId]);
      if (assignee) await head.assign(id, assignee);
      return {
        id,
        channel,
        bodies,
        send: (body: unknown) => deliver(channel, body),
        write: (more: string, later?: { at?: Date | number; id?: string }) =>
          deliver(channel, bodies.text(more, later)),
        received: async () => (await standIn.received(channel, clientName)).map((message) => message.text),
      };
    },
  };
}

async function findConversation(head: Person, channel: Channel, externalIds: unknown[]): Promise<string> {
  for (let cursor: string | null = ''; cursor !== null;) {
    const page = await head.inbox(`cursor=${cursor}`);
    const row = page.items.find(
      ({ channelId, contact }: ConversationRow) =>
        channelId === channel.id && externalIds.includes(contact.externalId),
    );
    if (row) return row.id;
    cursor = page.nextCursor;
  }
  throw new Error('The client has no conversation.');
}

export type Company = Awaited<ReturnType<typeof newCompany>>;
export type TestClient = Awaited<ReturnType<Company['client']>>;
