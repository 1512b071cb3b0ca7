/** The JSON calls behind the "write as a client" page. Tests use them too. */
import { channelType, MAX_PHOTO_BYTES, MINUTE, singleLine } from '@sales-chat/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { writeAsClient, writeAsCrowd } from './clients.ts';
import { reportFailure } from './messenger-api.ts';
import { badRequest, callKind, outcome, refusal } from './outcomes.ts';
import type { Simulation } from './simulation.ts';
import { wireTemplate } from './templates.ts';
import { businessChange, clientNamed } from './webhooks.ts';

const bodyLimit = 2 * MAX_PHOTO_BYTES;
const account = z.object({ type: channelType, accountRef: z.string().min(1).max(200) });
const name = z.string().overwrite(singleLine).min(1).max(200);
const file = z
  .object({ mime: z.string().max(200), base64: z.string() })
  .transform(({ mime, base64 }) => ({ mime, bytes: Buffer.from(base64, 'base64') }));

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

/** The address by which the page was opened is the one that this person's app can reach too. */
const originOf = (request: FastifyRequest): string => `${request.protocol}://${request.host}`;

export function controlApi(app: FastifyInstance, simulation: Simulation): void {
  app.get('/api/accounts', async () => ({ items: await simulation.options.listAccounts() }));

  // With a name, `messages` has only that client's.
  app.get('/api/state', (request) => {
    const { type, accountRef, name } = account.extend({ name: z.string().optional() }).parse(request.query);
    const { scripts, held } = simulation.account({ type, accountRef });
    const { userId, phone } = clientNamed(type, singleLine(name ?? ''));
    const messages = [...simulation.messages.values()]
      .reverse()
      .filter((message) => message.type === type && message.accountRef === accountRef)
      .filter(({ client }) => name === undefined || client.userId === userId || client.userId === phone);
    return { scripts, held: held.length, messages };
  });

  app.post('/api/messages', { bodyLimit }, (request) => {
    const action = clientMessage.parse(request.body);
    const at = action.at ?? Math.round(simulation.now() - action.minutesAgo * MINUTE);
    return writeAsClient(simulation, { ...action, at }, originOf(request));
  });

  app.post('/api/crowd', async (request) => ({
    names: await writeAsCrowd(simulation, account.parse(request.body), originOf(request)),
  }));

  app.post('/api/templates', async (request) => {
    const body = account.extend({ items: z.array(wireTemplate).max(1000) }).parse(request.body);
    simulation.account(body).templates = body.items;
    const notice = businessChange(body.accountRef, 'message_template_status_update', { event: 'APPROVED' });
    return { status: await simulation.post('messenger', notice) };
  });

  app.post('/api/clients', (request) => {
    const client = z.object({ type: channelType, name }).parse(request.body);
    return simulation.rememberClient(clientNamed(client.type, client.name));
  });

  app.post('/api/files', { bodyLimit }, (request) => simulation.keepFile(file.parse(request.body)));

  app.post('/api/script', (request) => {
    const script = account.extend({ call: callKind.default('send'), outcomes: z.array(outcome).max(1000) });
    const { call, outcomes, ...key } = script.parse(request.body);
    simulation.account(key).scripts[call] = outcomes;
    return {};
  });

  app.post('/api/release', (request) => {
    const body = account.extend({ outcome: outcome.exclude(['hold']).default('accept') }).parse(request.body);
    for (const release of simulation.account(body).held.splice(0)) release(body.outcome);
    return {};
  });

  app.post('/api/failures', async (request) => {
    const { id, cause } = z.object({ id: z.string(), cause: refusal }).parse(request.body);
    const message = simulation.messages.peek(id);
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

  app.get<{ Params: { id: string } }>('/files/:id', (request, reply) =>
    simulation.serveFile(request.params.id, reply),
  );
}
