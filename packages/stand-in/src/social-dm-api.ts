import { randomUUID } from 'node:crypto';
import { DAY, SECOND } from '@sales-chat/core';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { badRequest } from './outcomes.ts';
import { acceptedFile, accountOfToken, callerOf, type Simulation } from './simulation.ts';
import { type Media, socialDmMessage } from './webhooks.ts';

type ById = { Params: { id: string } };

const words = z.string().refine((text) => text.trim() && Buffer.byteLength(text) <= 1000, '1 to 1000 bytes');
const attachment = z.object({ type: z.enum(['image', 'file']), payload: z.object({ url: z.url() }) });
const sendRequest = z.object({
  recipient: z.object({ id: z.string().min(1) }),
  message: z.union([z.strictObject({ text: words }), z.strictObject({ attachment })]),
  messaging_type: z.literal('MESSAGE_TAG').optional(),
  tag: z.literal('HUMAN_AGENT').optional(),
});
const renewalQuery = z.object({ grant_type: z.literal('ig_refresh_token'), access_token: z.string() });

export function socialDmApi(app: FastifyInstance, simulation: Simulation): void {
  /** Like the channel, it keeps a copy. The call has no field for a name, so the address gives it. */
  async function copyOf({ type, payload }: z.infer<typeof attachment>): Promise<Media & { name: string }> {
    const url = new URL(payload.url);
    if (url.origin !== new URL(simulation.options.serverUrl()).origin) {
      throw badRequest('The stand-in fetches files only from its own server.');
    }
    const response = await fetch(url, { redirect: 'error' });
    const bytes = Buffer.from(await response.arrayBuffer());
    if (!response.ok) throw badRequest(`The file could not be fetched: HTTP ${response.status}.`);
    const file = await acceptedFile('social_dm', bytes, type === 'file');
    return { type, ...simulation.keepFile(file), name: decodeURIComponent(url.pathname.replace(/.*\//, '')) };
  }

  app.post<ById>('/v25.0/:id/messages', async (request, reply) => {
    const account = { ...callerOf('social_dm', request), accountRef: request.params.id };
    const { recipient, message: content, messaging_type, tag } = sendRequest.parse(request.body);
    const text = 'text' in content ? content.text : '';
    const file = 'attachment' in content ? await copyOf(content.attachment) : undefined;
    const shown = file?.type === 'file' ? { text, document: file } : { text, photoId: file?.id };
    const client = simulation.clients.get(recipient.id) ?? { name: '', userId: recipient.id };
    const sent = { ...account, client, ...shown, tag: messaging_type && tag };
    const { message } = await simulation.deliver(sent, sent.tag ? 7 * DAY : DAY, reply);
    simulation.postAfter(message, [socialDmMessage(message, { text, file }, 'business')]);
    return { recipient_id: recipient.id, message_id: message.id };
  });

  app.get('/v25.0/me', async (request, reply) => {
    const account = callerOf('social_dm', request);
    await simulation.playOutcome(account, 'connect', reply);
    const { accountRef } = account;
    return { id: `9${accountRef}`, user_id: accountRef, username: `stand_in_${accountRef}` };
  });

  app.post('/v25.0/:id/subscribed_apps', (request) => {
    callerOf('social_dm', request);
    z.object({ subscribed_fields: z.string().includes('messages') }).parse(request.query);
    return { success: true };
  });

  app.get<ById>('/v25.0/:id', async (request, reply) => {
    await simulation.playOutcome(callerOf('social_dm', request), 'profile', reply);
    const { id } = request.params;
    return { id, name: simulation.clients.get(id)?.name ?? null, profile_pic: null };
  });

  app.get('/refresh_access_token', async (request, reply) => {
    const account = accountOfToken('social_dm', renewalQuery.parse(request.query).access_token);
    await simulation.playOutcome(account, 'renew', reply);
    const renewed = `${encodeURIComponent(account.accountRef)}:renewed-${randomUUID()}`;
    return { access_token: renewed, token_type: 'bearer', expires_in: (60 * DAY) / SECOND };
  });
}
