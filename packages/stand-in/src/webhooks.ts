/** Webhook bodies as the two channels write them. */
import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { ChannelType } from '@sales-chat/core';
import type { WireError } from './outcomes.ts';

export interface AccountKey {
  type: ChannelType;
  accountRef: string;
}

export interface Client {
  name: string;
  userId: string;
  phone?: string;
}

/** One message between an account and a client. `at` is in epoch milliseconds. */
export interface Envelope extends AccountKey {
  client: Client;
  id: string;
  at: number;
}

type Author = 'client' | 'business';

export interface Media {
  type: 'image' | 'audio' | 'file';
  id: string;
  mime: string;
  url: string;
}

interface MessageContent {
  text: string;
  file?: Media;
  /** The id of the message that it quotes. */
  quotes?: string;
}

/** The business account that holds a number's templates and subscription. */
export const businessOf = (accountRef: string): string => `2${accountRef}`;

/** The same ids for a name, after a restart too. No country has the calling code 999. */
export function clientNamed(type: ChannelType, name: string): Client {
  const hash = createHash('sha256').update(name.normalize().toLowerCase()).digest();
  const digits = hash.readBigUInt64BE().toString().padStart(20, '0');
  return type === 'messenger'
    ? { name, userId: `ZZ.${digits}`, phone: `999${digits.slice(-10)}` }
    : { name, userId: `8${digits.slice(-16)}` };
}

export function newMessageId(type: ChannelType): string {
  return `${type === 'messenger' ? 'wamid' : 'mid'}.${randomBytes(16).toString('hex')}`;
}

const seconds = (at: number): string => String(Math.floor(at / 1000));

export function businessChange(accountRef: string, field: string, value: object): object {
  const entry = { id: businessOf(accountRef), changes: [{ field, value }] };
  return { object: 'whatsapp_business_account', entry: [entry] };
}

export function messengerChange({ accountRef, client }: Envelope, field: string, items: object): object {
  return businessChange(accountRef, field, {
    messaging_product: 'whatsapp',
    metadata: { display_phone_number: '9990000000000', phone_number_id: accountRef },
    contacts: [{ profile: { name: client.name }, wa_id: client.phone, user_id: client.userId }],
    ...items,
  });
}

export function messengerMessage(envelope: Envelope, type: string, content: object, quotes?: string): object {
  const { client, id, at } = envelope;
  const sender = { from: client.phone, from_user_id: client.userId };
  const context = quotes && { id: quotes };
  const messages = [{ ...sender, id, timestamp: seconds(at), context, type, [type]: content }];
  return messengerChange(envelope, 'messages', { messages });
}

export function messengerStatus(
  envelope: Envelope & { callId?: string },
  status: 'sent' | 'delivered' | 'read' | 'failed',
  error?: WireError,
): object {
  const { client, id, at, callId } = envelope;
  const recipient = { recipient_id: client.phone, recipient_user_id: client.userId };
  const errors = error && [{ ...error, title: error.message }];
  const item = { ...recipient, id, status, timestamp: seconds(at), biz_opaque_callback_data: callId, errors };
  return messengerChange(envelope, 'messages', { statuses: [item] });
}

/** A call that rings, and ends with nobody having taken it. */
export function missedCallWebhooks(envelope: Envelope): object[] {
  const { client, id, at } = envelope;
  const call = { id, from: client.phone, direction: 'USER_INITIATED', timestamp: seconds(at) };
  return [{ event: 'connect' }, { event: 'terminate', status: 'FAILED' }].map((step) =>
    messengerChange(envelope, 'calls', { calls: [{ ...call, ...step }] }),
  );
}

export function socialDmEvent(envelope: Envelope, payload: object, from: Author = 'client'): object {
  const { accountRef, client, at } = envelope;
  const [sender, recipient] = from === 'client' ? [client.userId, accountRef] : [accountRef, client.userId];
  const event = { sender: { id: sender }, recipient: { id: recipient }, timestamp: at, ...payload };
  return { object: 'instagram', entry: [{ id: accountRef, time: at, messaging: [event] }] };
}

export function socialDmMessage(envelope: Envelope, content: MessageContent, from: Author): object {
  const { text, file, quotes } = content;
  const message = {
    mid: envelope.id,
    is_echo: from === 'business' || undefined,
    text: text || undefined,
    attachments: file && [{ type: file.type, payload: { url: file.url } }],
    reply_to: quotes && { mid: quotes },
  };
  return socialDmEvent(envelope, { message }, from);
}

/** A client's message, on either channel. */
export function messageWebhook(envelope: Envelope, content: MessageContent): object {
  if (envelope.type === 'social_dm') return socialDmMessage(envelope, content, 'client');
  const { text, file, quotes } = content;
  if (!file) return messengerMessage(envelope, 'text', { body: text }, quotes);
  const details = file.type === 'audio' ? { voice: true } : { caption: text || undefined };
  return messengerMessage(envelope, file.type, { id: file.id, mime_type: file.mime, ...details }, quotes);
}

/** Like the channels, writes and signs whatever is not ASCII in its escaped form. */
export function signedRequest(
  webhook: unknown,
  appSecret: string,
): { method: 'POST'; headers: Record<string, string>; body: string } {
  const body = JSON.stringify(webhook).replace(
    /[\u0080-\uffff]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  const signature = `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`;
  const headers = { 'content-type': 'application/json', 'x-hub-signature-256': signature };
  return { method: 'POST', headers, body };
}
