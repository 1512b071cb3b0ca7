import { createHash } from 'node:crypto';
import multipart from '@fastify/multipart';
import { countCharacters } from '@sales-chat/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { credentialOf, deliver, playOutcome, recipientAt } from './calls.ts';
import { badRequest } from './outcomes.ts';
import { acceptedPdf, acceptedPhoto, MEGABYTE, safeContentType } from './files.ts';
import type { ChatMessage, Simulation } from './simulation.ts';
import { renderTemplate, templateSend } from './templates.ts';
import { type AccountKey, businessOf, statusWebhook } from './webhooks.ts';

type ById = { Params: { id: string } };

const MAX_PHOTO_BYTES = 5 * MEGABYTE;
const MAX_DOCUMENT_BYTES = 100 * MEGABYTE;
const words = (max: number): z.ZodString =>
  z.string().refine((text) => text.trim() !== '' && countCharacters(text) <= max, `1 to ${max} characters`);

const sendRequest = z
  .object({
    messaging_product: z.literal('whatsapp'),
    to: z.string().optional(),
    recipient: z.string().optional(),
    biz_opaque_callback_data: z.string().max(512).optional(),
  })
  .and(
    z.discriminatedUnion('type', [
      z.object({ type: z.literal('text'), text: z.object({ body: words(4096) }) }),
      z.object({
        type: z.literal('image'),
        image: z.object({ id: z.string(), caption: words(1024).optional() }),
      }),
      z.object({
        type: z.literal('document'),
        document: z.object({ id: z.string(), filename: z.string(), caption: words(1024).optional() }),
      }),
      z.object({ type: z.literal('template'), template: templateSend }),
    ]),
  );

const uploadRequest = z.object({
  messaging_product: z.literal('whatsapp'),
  type: z.string(),
  file: z.instanceof(Buffer),
});
const listQuery = z.object({
  status: z.string().optional(),
  limit: z.coerce.number().int().positive().default(25),
  after: z.coerce.number().int().nonnegative().default(0),
});

export async function messengerApi(
  app: FastifyInstance,
  { simulation }: { simulation: Simulation },
): Promise<void> {
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    limits: { fileSize: MAX_DOCUMENT_BYTES },
  });

  function accountOf(request: FastifyRequest<ById>): AccountKey {
    simulation.rememberCredential('messenger', credentialOf(request), request.params.id);
    return { type: 'messenger', accountRef: request.params.id };
  }

  /** For the calls that take the id of a number's business account. */
  function numberOf(request: FastifyRequest<ById>): AccountKey {
    credentialOf(request);
    const accountRef = request.params.id.slice(1);
    if (businessOf(accountRef) !== request.params.id) throw badRequest('No business account has this id.');
    return { type: 'messenger', accountRef };
  }

  function uploaded(id: string): string {
    if (!simulation.files.get(id)) throw badRequest('No media has this id.');
    return id;
  }

  function contentOf(
    account: AccountKey,
    body: z.infer<typeof sendRequest>,
  ): Pick<ChatMessage, 'text' | 'document' | 'template'> & { photoId?: string } {
    switch (body.type) {
      case 'text':
        return { text: body.text.body };
      case 'image':
        return { text: body.image.caption ?? '', photoId: uploaded(body.image.id) };
      case 'document': {
        const { id, filename, caption = '' } = body.document;
        return { text: caption, document: { id: uploaded(id), name: filename } };
      }
      case 'template': {
        const text = renderTemplate(simulation.account(account).templates, body.template);
        return { text, template: body.template.name };
      }
    }
  }

  app.post<ById>('/v25.0/:id/messages', async (request, reply) => {
    const account = accountOf(request);
    const body = sendRequest.parse(request.body);
    // Like the channel, it takes a number with no plus for one in the business's own country.
    const phone = body.to && (body.to.startsWith('+') ? body.to.slice(1) : `999${body.to}`);
    const address = phone ?? body.recipient;
    if (!address) throw badRequest('Either "to" or "recipient" is required.');

    const client = recipientAt(simulation, address, phone !== undefined);
    const content = { photoId: null, ...contentOf(account, body) };
    const callId = body.biz_opaque_callback_data ?? null;
    const { id } = await deliver(simulation, { ...account, client, ...content, callId }, reply, (sent) => [
      statusWebhook(sent, 'sent', { callId }),
      statusWebhook(sent, 'delivered', { callId }),
    ]);
    const contacts = [{ input: body.to ?? address, wa_id: client.phone ?? undefined }];
    return { messaging_product: 'whatsapp', contacts, messages: [{ id }] };
  });

  app.post<ById>('/v25.0/:id/media', async (request, reply) => {
    await playOutcome(simulation, accountOf(request), 'upload', reply);
    const { file, type } = uploadRequest.parse(request.body);
    const accepted =
      type === 'application/pdf' ? acceptedPdf(file) : await acceptedPhoto(file, MAX_PHOTO_BYTES);
    return { id: simulation.keepFile(accepted) };
  });

  app.post<ById>('/v25.0/:id/subscribed_apps', async (request, reply) => {
    await playOutcome(simulation, numberOf(request), 'subscribe', reply);
    return { success: true };
  });

  app.get<ById>('/v25.0/:id/message_templates', async (request, reply) => {
    const account = numberOf(request);
    await playOutcome(simulation, account, 'templates', reply);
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
    const { id } = request.params;
    if (request.query.fields === 'health_status') {
      const entities = [
        { entity_type: 'PHONE_NUMBER', id: accountOf(request).accountRef, can_send_message: 'AVAILABLE' },
        { entity_type: 'WABA', id: businessOf(id), can_send_message: 'AVAILABLE' },
      ];
      return { id, health_status: { can_send_message: 'AVAILABLE', entities } };
    }
    const file = simulation.files.get(id);
    if (!file) {
      await playOutcome(simulation, accountOf(request), 'connect', reply);
      return { id, verified_name: 'Stand-in', display_phone_number: id };
    }
    await playOutcome(simulation, simulation.ownerOf('messenger', credentialOf(request)), 'download', reply);
    return {
      id,
      url: `${simulation.options.serverUrl()}${app.prefix}/downloads/${encodeURIComponent(id)}`,
      mime_type: file.mime,
      file_size: file.bytes.length,
      sha256: createHash('sha256').update(file.bytes).digest('hex'),
    };
  });

  app.get<ById>('/downloads/:id', (request, reply) => {
    credentialOf(request);
    const file = simulation.files.get(request.params.id);
    if (!file) throw badRequest('No media has this id.');
    return reply.type(safeContentType(file.mime)).send(file.bytes);
  });
}
