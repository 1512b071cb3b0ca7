import { createHash } from 'node:crypto';
import multipart from '@fastify/multipart';
import { countCharacters, DAY, SECOND } from '@sales-chat/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { badRequest, type Refusal, refused } from './outcomes.ts';
import { acceptedFile, callerOf, type ChatMessage, type Simulation } from './simulation.ts';
import { renderTemplate, templateSend } from './templates.ts';
import { type AccountKey, businessOf, messengerStatus } from './webhooks.ts';

type ById = { Params: { id: string } };

const MAX_DOCUMENT_BYTES = 100_000_000;

const words = (max: number): z.ZodString =>
  z.string().refine((text) => text.trim() !== '' && countCharacters(text) <= max, `1 to ${max} characters`);
const media = z.object({ id: z.string(), caption: words(1024).default('') });
const sendContent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.object({ body: words(4096) }) }),
  z.object({ type: z.literal('image'), image: media }),
  z.object({ type: z.literal('document'), document: media.extend({ filename: z.string() }) }),
  z.object({ type: z.literal('template'), template: templateSend }),
]);
const product = z.object({ messaging_product: z.literal('whatsapp') });
const sendRequest = product.extend({
  to: z.string().optional(),
  recipient: z.string().optional(),
  biz_opaque_callback_data: z.string().max(512).optional(),
});
const uploadRequest = product.extend({ type: z.string(), file: z.instanceof(Buffer) });
const listQuery = z.object({
  status: z.string().optional(),
  limit: z.coerce.number().int().positive().default(25),
  after: z.coerce.number().int().nonnegative().default(0),
});

function numberIn(request: FastifyRequest<ById>): AccountKey {
  return { ...callerOf('messenger', request), accountRef: request.params.id };
}

/** For the calls that take the id of a number's business account. */
function numberOfBusinessIn(request: FastifyRequest<ById>): AccountKey {
  const account = callerOf('messenger', request);
  if (businessOf(account.accountRef) !== request.params.id) throw badRequest('No such business account.');
  return account;
}

export function reportFailure(simulation: Simulation, message: ChatMessage, cause: Refusal): Promise<number> {
  message.failed = true;
  const { wire } = refused('messenger', cause);
  return simulation.post('messenger', messengerStatus({ ...message, at: simulation.now() }, 'failed', wire));
}

export function messengerApi(app: FastifyInstance, simulation: Simulation): void {
  void app.register(multipart, { attachFieldsToBody: 'keyValues', limits: { fileSize: MAX_DOCUMENT_BYTES } });

  function uploaded(id: string): string {
    if (!simulation.files.has(id)) throw badRequest('No media has this id.');
    return id;
  }

  function shownAs(
    account: AccountKey,
    content: z.infer<typeof sendContent>,
  ): Pick<ChatMessage, 'text' | 'photoId' | 'document'> {
    switch (content.type) {
      case 'text':
        return { text: content.text.body };
      case 'image':
        return { text: content.image.caption, photoId: uploaded(content.image.id) };
      case 'document': {
        const { id, filename, caption } = content.document;
        return { text: caption, document: { id: uploaded(id), name: filename } };
      }
      case 'template':
        return { text: renderTemplate(simulation.account(account).templates, content.template) };
    }
  }

  app.post<ById>('/v25.0/:id/messages', async (request, reply) => {
    const account = numberIn(request);
    const { to, recipient, biz_opaque_callback_data: callId } = sendRequest.parse(request.body);
    const content = sendContent.parse(request.body);
    // Like the channel, it takes a number with no plus for one in the business's own country.
    const phone = to && (to.startsWith('+') ? to.slice(1) : `999${to}`);
    const address = phone ?? recipient;
    if (!address) throw badRequest('Either "to" or "recipient" is required.');

    const client = simulation.clients.get(address) ?? { name: address, userId: address, phone };
    const sent = { ...account, client, callId, ...shownAs(account, content) };
    const windowMs = content.type === 'template' ? Infinity : DAY;
    const { message, outcome } = await simulation.deliver(sent, windowMs, reply);
    if (outcome === 'fail_later') {
      simulation.later(3 * SECOND, () => reportFailure(simulation, message, 'permanent'));
    } else {
      simulation.postAfter(message, [
        messengerStatus(message, 'sent'),
        messengerStatus(message, 'delivered'),
      ]);
    }
    const contacts = [{ input: to ?? address, wa_id: client.phone }];
    return { messaging_product: 'whatsapp', contacts, messages: [{ id: message.id }] };
  });

  app.post('/v25.0/:id/media', async (request) => {
    callerOf('messenger', request);
    const { file, type } = uploadRequest.parse(request.body);
    return { id: simulation.keepFile(await acceptedFile('messenger', file, type === 'application/pdf')).id };
  });

  app.post<ById>('/v25.0/:id/subscribed_apps', async (request, reply) => {
    await simulation.playOutcome(numberOfBusinessIn(request), 'subscribe', reply);
    return { success: true };
  });

  app.get<ById>('/v25.0/:id/message_templates', async (request, reply) => {
    const account = numberOfBusinessIn(request);
    await simulation.playOutcome(account, 'templates', reply);
    const { status, limit, after } = listQuery.parse(request.query);
    const all = simulation.account(account).templates.filter((item) => !status || item.status === status);
    const end = after + limit;
    const next = new URL(request.url, simulation.options.serverUrl());
    next.searchParams.set('after', String(end));
    const cursors = { before: String(after), after: String(end) };
    return { data: all.slice(after, end), paging: { cursors, next: end < all.length ? next : undefined } };
  });

  // Accounts and media share one address space, so any id that is not a file's is an account's.
  app.get<ById & { Querystring: { fields?: string } }>('/v25.0/:id', async (request, reply) => {
    const caller = callerOf('messenger', request);
    const { id } = request.params;
    if (request.query.fields === 'health_status') {
      const entities = [
        { entity_type: 'PHONE_NUMBER', id, can_send_message: 'AVAILABLE' },
        { entity_type: 'WABA', id: businessOf(id), can_send_message: 'AVAILABLE' },
      ];
      return { id, health_status: { can_send_message: 'AVAILABLE', entities } };
    }
    const file = simulation.files.get(id);
    await simulation.playOutcome(caller, file ? 'download' : 'connect', reply);
    if (!file) return { id, verified_name: 'Stand-in', display_phone_number: id };
    const url = `${simulation.options.serverUrl()}${app.prefix}/downloads/${id}`;
    const sha256 = createHash('sha256').update(file.bytes).digest('hex');
    return { id, url, mime_type: file.mime, file_size: file.bytes.length, sha256 };
  });

  app.get<ById>('/downloads/:id', (request, reply) => {
    callerOf('messenger', request);
    return simulation.serveFile(request.params.id, reply);
  });
}
