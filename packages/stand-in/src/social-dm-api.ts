import { randomBytes } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { credentialOf, deliver, playOutcome, recipientAt } from './calls.ts';
import { acceptedPdf, acceptedPhoto, fetchFile, MEGABYTE } from './files.ts';
import type { Simulation } from './simulation.ts';
import { type AccountKey, echoWebhook, type MessageContent } from './webhooks.ts';

type ById = { Params: { id: string } };

const MAX_PHOTO_BYTES = 8 * MEGABYTE;
const CREDENTIAL_LIFE_SECONDS = 60 * 24 * 60 * 60;

const sendRequest = z.object({
  recipient: z.object({ id: z.string().min(1) }),
  message: z.union([
    z.strictObject({
      text: z
        .string()
        .refine((text) => text.trim() !== '' && Buffer.byteLength(text) <= 1000, '1 to 1000 bytes'),
    }),
    z.strictObject({
      attachment: z.object({ type: z.enum(['image', 'file']), payload: z.object({ url: z.url() }) }),
    }),
  ]),
  messaging_type: z.literal('MESSAGE_TAG').optional(),
  tag: z.literal('HUMAN_AGENT').optional(),
});

/** The call has no field for a name, so the address is all that can give one. */
function fileNameIn(message: z.infer<typeof sendRequest>['message']): string {
  const path = 'attachment' in message ? new URL(message.attachment.payload.url).pathname : '';
  return decodeURIComponent(path.slice(path.lastIndexOf('/') + 1));
}

const renewalQuery = z.object({ grant_type: z.literal('ig_refresh_token'), access_token: z.string().min(1) });

export async function socialDmApi(
  app: FastifyInstance,
  { simulation }: { simulation: Simulation },
): Promise<void> {
  function accountOf(request: FastifyRequest, accountRef: string): AccountKey {
    simulation.rememberCredential('social_dm', credentialOf(request), accountRef);
    return { type: 'social_dm', accountRef };
  }

  async function contentOf(message: z.infer<typeof sendRequest>['message']): Promise<MessageContent> {
    if ('text' in message) return message;
    const { type, payload } = message.attachment;
    const bytes = await fetchFile(payload.url, simulation.options.serverUrl());
    const file = type === 'file' ? acceptedPdf(bytes) : await acceptedPhoto(bytes, MAX_PHOTO_BYTES);
    const id = simulation.keepFile(file);
    // Like the channel, the echo names a copy and not the address that was given.
    const copy = new URL(`${app.prefix}/../files/${id}`, simulation.options.serverUrl());
    return { text: '', [type === 'file' ? 'document' : 'photo']: { id, mime: file.mime, url: copy.href } };
  }

  app.post<ById>('/v25.0/:id/messages', async (request, reply) => {
    const account = accountOf(request, request.params.id);
    const { recipient, message, messaging_type, tag } = sendRequest.parse(request.body);
    const content = await contentOf(message);
    const client = recipientAt(simulation, recipient.id, false);
    const sent = {
      ...account,
      client,
      text: content.text,
      photoId: content.photo?.id ?? null,
      document: content.document && { id: content.document.id, name: fileNameIn(message) },
      tag: messaging_type && tag,
      callId: null,
    };
    const { id } = await deliver(simulation, sent, reply, (delivered) => [echoWebhook(delivered, content)]);
    return { recipient_id: recipient.id, message_id: id };
  });

  app.get('/v25.0/me', async (request, reply) => {
    const account = accountOf(request, decodeURIComponent(credentialOf(request).replace(/:.*/, '')));
    await playOutcome(simulation, account, 'connect', reply);
    return {
      id: `9${account.accountRef}`,
      user_id: account.accountRef,
      username: `stand_in_${account.accountRef}`,
    };
  });

  app.post<ById>('/v25.0/:id/subscribed_apps', (request) => {
    accountOf(request, request.params.id);
    z.object({ subscribed_fields: z.string().includes('messages') }).parse(request.query);
    return { success: true };
  });

  app.get<ById>('/v25.0/:id', async (request, reply) => {
    await playOutcome(simulation, simulation.ownerOf('social_dm', credentialOf(request)), 'profile', reply);
    const { id } = request.params;
    return { id, name: simulation.clientAt(id)?.name ?? null, profile_pic: null };
  });

  app.get('/refresh_access_token', async (request, reply) => {
    const account = simulation.ownerOf('social_dm', renewalQuery.parse(request.query).access_token);
    await playOutcome(simulation, account, 'renew', reply);
    const renewed = `renewed-${randomBytes(24).toString('hex')}`;
    simulation.rememberCredential('social_dm', renewed, account.accountRef);
    return { access_token: renewed, token_type: 'bearer', expires_in: CREDENTIAL_LIFE_SECONDS };
  });
}
