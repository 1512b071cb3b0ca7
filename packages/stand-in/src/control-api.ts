/** The JSON calls behind the "write as a client" page. Tests use them too. */
import { channelType, MAX_PHOTO_BYTES, MINUTE, singleLine } from '@sales-chat/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { reportFailure } from './calls.ts';
import { writeAsCrowd } from './crowd.ts';
import { badRequest, callKind, outcome, refusal } from './outcomes.ts';
import { safeContentType } from './files.ts';
import type { Simulation } from './simulation.ts';
import { wireTemplate } from './templates.ts';
import { clientNamed, templateNotice } from './webhooks.ts';
import { writeAsClient } from './writing.ts';

const bodyLimit = 2 * MAX_PHOTO_BYTES;
const account = z.object({ type: channelType, accountRef: z.string().min(1).max(200) });
const name = z.string().overwrite(singleLine).min(1).max(200);
const file = z
  .object({ mime: z.string().max(200), base64: z.string(), id: z.string().max(100).optional() })
  .transform(({ mime, base64, id }) => ({ id, content: { mime, bytes: Buffer.from(base64, 'base64') } }));

const clientMessage = account
  .extend({
    name,
    kind: z.enum(['message', 'voice', 'missed_call']).default('message'),
    text: z.string().max(10_000).default(''),
    photo: file.optional(),
    quotes: z.string().max(200).optional(),
    at: z.int().optional(),
    minutesAgo: z.number().min(0).max(525_600).default(0),
  })
  .refine(
    ({ kind, text, photo }) => kind !== 'message' || text.trim() !== '' || photo,
    'Write a message or choose a photo.',
  );

export async function controlApi(
  app: FastifyInstance,
  { simulation }: { simulation: Simulation },
): Promise<void> {
  app.get('/api/accounts', async () => ({ items: await simulation.options.listAccounts() }));

  app.get('/api/state', (request) => {
    const { scripts, held, autoEvents } = simulation.account(account.parse(request.query));
    return { scripts, held: held.size, autoEvents };
  });

  // The address by which the page was opened is the one that this person's app can reach too.
  const filesUrl = (request: FastifyRequest): string =>
    `${request.protocol}://${request.host}${app.prefix}/files`;

  app.post('/api/messages', { bodyLimit }, (request) => {
    const action = clientMessage.parse(request.body);
    const at = action.at ?? Math.round(simulation.now() - action.minutesAgo * MINUTE);
    return writeAsClient(simulation, action, { ...action, at }, filesUrl(request));
  });

  app.post('/api/crowd', async (request) => ({
    names: await writeAsCrowd(simulation, account.parse(request.body), filesUrl(request)),
  }));

  app.post('/api/templates', async (request) => {
    const body = account.extend({ items: z.array(wireTemplate).max(1000) }).parse(request.body);
    simulation.account(body).templates = body.items;
    return { status: await simulation.post('messenger', templateNotice(body.accountRef)) };
  });

  app.get('/api/messages', (request) => {
    const { type, accountRef, name: wanted } = account.extend({ name: name.optional() }).parse(request.query);
    const client = wanted === undefined ? undefined : clientNamed(type, wanted);
    const addresses = [client?.userId, client?.phone];
    const items = simulation.messages
      .values()
      .filter((message) => message.type === type && message.accountRef === accountRef)
      .filter((message) => !client || addresses.includes(message.client.userId));
    return { items };
  });

  app.post('/api/clients', (request) => {
    const client = z.object({ type: channelType, name }).parse(request.body);
    return simulation.rememberClient(clientNamed(client.type, client.name));
  });

  app.post('/api/files', { bodyLimit }, (request) => {
    const { content, id } = file.parse(request.body);
    return { id: simulation.keepFile(content, id) };
  });

  app.post('/api/script', (request) => {
    const script = account
      .extend({ call: callKind.default('send'), outcomes: z.array(outcome).max(1000) })
      .parse(request.body);
    simulation.account(script).scripts[script.call] = script.outcomes;
    return {};
  });

  app.post('/api/release', (request) => {
    const body = account.extend({ outcome: outcome.exclude(['hold']).default('accept') }).parse(request.body);
    const held = [...simulation.account(body).held];
    for (const release of held) release(body.outcome);
    return { released: held.length };
  });

  app.post('/api/failures', async (request) => {
    const { id, cause } = z
      .object({ id: z.string(), cause: refusal.default('permanent') })
      .parse(request.body);
    const message = simulation.messages.get(id);
    if (message?.from !== 'business' || message.type !== 'messenger') {
      throw badRequest('Only a reply on the messenger channel can fail after it was accepted.');
    }
    return { status: await reportFailure(simulation, message, cause) };
  });

  app.post('/api/auto-events', (request) => {
    const body = account.extend({ on: z.boolean() }).parse(request.body);
    simulation.account(body).autoEvents = body.on;
    return {};
  });

  app.get<{ Params: { id: string } }>('/files/:id', (request, reply) => {
    const stored = simulation.files.get(request.params.id);
    if (!stored) return reply.code(404).send();
    return reply
      .type(safeContentType(stored.mime))
      .header('x-content-type-options', 'nosniff')
      .send(stored.bytes);
  });
}
