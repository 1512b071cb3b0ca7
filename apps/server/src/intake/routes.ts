import { channelType } from '@sales-chat/core';
import { z } from 'zod';
import { hasValidSignature } from '../adapters/shared/api.ts';
import { Refusal } from '../common/errors.ts';
import { sameSecret } from '../common/vault.ts';
import type { Context } from '../context.ts';
import { addRoute, type Api, done, DONE } from '../http/api.ts';
import { Intake } from './intake.ts';

const MAX_WEBHOOK_BYTES = 5 * 1024 * 1024;

const handshake = z.object({
  'hub.mode': z.string().optional(),
  'hub.verify_token': z.string().optional(),
  'hub.challenge': z.string().optional(),
});

function parseJson(raw: Buffer): unknown {
  try {
    return JSON.parse(raw.toString());
  } catch {
    throw new Refusal('bad_request', 'The body is not JSON.');
  }
}

export function webhookRoutes(api: Api, context: Context): void {
  const intake = new Intake(context);
  // The signature is over the bytes as sent, which parsing and writing again would change.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, parsed) => parsed(null, body));

  for (const type of channelType.options) {
    addRoute(api, 'GET', `/webhooks/${type}`, {
      summary: 'Answer the channel’s handshake',
      security: [],
      querystring: handshake,
      handler({ query, log }, reply) {
        if (
          query['hub.mode'] !== 'subscribe' ||
          !sameSecret(query['hub.verify_token'] ?? '', context.channels.verifyToken)
        ) {
          log.warn(`A ${type} handshake was refused. Check WEBHOOK_VERIFY_TOKEN`);
          throw new Refusal('forbidden');
        }
        return reply.type('text/plain; charset=utf-8').send(query['hub.challenge'] ?? '');
      },
    });

    addRoute(api, 'POST', `/webhooks/${type}`, {
      summary: 'Receive the channel’s events',
      description: '200 once its messages are stored and visible. 401 for a bad `X-Hub-Signature-256`.',
      bodyLimit: MAX_WEBHOOK_BYTES,
      security: [],
      response: done,
      async handler({ body, headers, log }) {
        const raw = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
        const setUp = context.channels.get(type);
        if (!setUp || !hasValidSignature(raw, headers['x-hub-signature-256']?.toString(), setUp.appSecret)) {
          log.warn(`A ${type} webhook had a bad signature. Check ${type.toUpperCase()}_APP_SECRET`);
          throw new Refusal('bad_signature');
        }
        const webhook = setUp.adapter.parseWebhook(parseJson(raw));
        if (webhook.unusable > 0) log.warn(`${webhook.unusable} ${type} items named no sender or account`);
        await intake.receive(type, webhook);
        return DONE;
      },
    });
  }
}
