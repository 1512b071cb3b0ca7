/** What the two simulated APIs have in common. */
import { DAY } from '@sales-chat/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { type CallKind, type Outcome, refusal, type Refusal, refused, Refused } from './outcomes.ts';
import type { ChatMessage, Simulation } from './simulation.ts';
import { type AccountKey, type Client, newMessageId, statusWebhook } from './webhooks.ts';

const DELAY_MS = 10_000;
const LATE_FAILURE_MS = 3000;
const WEBHOOK_DELAY_MS = 150;

export function credentialOf(request: FastifyRequest): string {
  const credential = /^Bearer (\S+)$/.exec(request.headers.authorization ?? '')?.[1];
  if (!credential) throw new Refused(401, { code: 190, message: 'An access token is required.' });
  return credential;
}

/** Plays the next outcome scripted for this kind of call. Returns only if the call is to take effect. */
export async function playOutcome(
  simulation: Simulation,
  key: AccountKey,
  kind: CallKind,
  reply: FastifyReply,
): Promise<Outcome> {
  const { scripts, held } = simulation.account(key);
  let outcome = scripts[kind]?.shift() ?? 'accept';
  if (outcome === 'hold') {
    outcome = await new Promise<Outcome>((resolve) => {
      held.add(function release(chosen) {
        held.delete(release);
        resolve(chosen);
      });
    });
  }
  if (outcome === 'delay') await simulation.pause(DELAY_MS);
  if (outcome === 'drop' || outcome === 'deliver_and_drop') reply.raw.destroy();
  if (outcome === 'drop') throw refused(key.type, 'unknown_error');
  const asRefusal = refusal.safeParse(outcome);
  if (asRefusal.success) throw refused(key.type, asRefusal.data);
  return outcome;
}

export function reportFailure(simulation: Simulation, message: ChatMessage, cause: Refusal): Promise<number> {
  message.failed = true;
  const details = { callId: message.callId, error: refused(message.type, cause).wire };
  return simulation.post(
    message.type,
    statusWebhook({ ...message, at: simulation.now() }, 'failed', details),
  );
}

export function recipientAt(simulation: Simulation, address: string, isPhone: boolean): Client {
  return simulation.clientAt(address) ?? { name: address, userId: address, phone: isPhone ? address : null };
}

/** Hands a reply to the client, and then posts the webhooks that `webhooksFor` gives for it. */
export async function deliver(
  simulation: Simulation,
  sent: AccountKey &
    Pick<ChatMessage, 'client' | 'text' | 'photoId' | 'callId' | 'document' | 'template' | 'tag'>,
  reply: FastifyReply,
  webhooksFor: (message: ChatMessage) => object[],
): Promise<ChatMessage> {
  const window = sent.template ? Infinity : sent.tag ? 7 * DAY : DAY;
  if (simulation.silenceOf(sent, sent.client) >= window) throw refused(sent.type, 'window_closed');
  const outcome = await playOutcome(simulation, sent, 'send', reply);
  const id = newMessageId(sent.type);
  const message = simulation.messages.set(id, {
    ...sent,
    id,
    from: 'business',
    failed: false,
    at: simulation.now(),
  });

  if (outcome === 'fail_later' && sent.type === 'messenger') {
    simulation.later(LATE_FAILURE_MS, () => reportFailure(simulation, message, 'permanent'));
  } else if (simulation.account(sent).autoEvents) {
    simulation.later(WEBHOOK_DELAY_MS, async () => {
      for (const webhook of webhooksFor(message))
        if (!message.failed) await simulation.post(sent.type, webhook);
    });
  }
  return message;
}
