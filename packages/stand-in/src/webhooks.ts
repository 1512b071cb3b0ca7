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
  phone: string | null;
}

/** One message between an account and a client. `at` is in epoch milliseconds. */
export interface Envelope extends AccountKey {
  client: Client;
  id: string;
  at: number;
}

interface Media {
  id: string;
  mime: string;
  url: string;
}

export interface MessageContent {
  text: string;
  photo?: Media;
  voice?: Media;
  document?: Media;
  /** The id of the message that it quotes. */
  quotes?: string;
}

/** The business account that holds a number's templates and subscription. */
export const businessOf = (accountRef: string): string => `2${accountRef}`;

export type WireStatus = 'sent' | 'delivered' | 'read' | 'failed';

/** The same ids for a name, after a restart too. No country has the calling code 999. */
export function clientNamed(type: ChannelType, name: string): Client {
  const hash = createHash('sha256').update(name.normalize().toLowerCase()).digest();
  const digits = hash.readBigUInt64BE().toString().padStart(20, '0');
  return type === 'messenger'
    ? { name, userId: `ZZ.${digits}`, phone: `999${digits.slice(-10)}` }
    : { name, userId: `8${digits.slice(-16)}`, phone: null };
}

export function newMessageId(type: ChannelType): string {
  return `${type === 'messenger' ? 'wamid' : 'mid'}.${randomBytes(16).toString('hex')}`;
}

const seconds = (at: number): string => String(Math.floor(at / 1000));

function messengerChange({ accountRef, client }: Envelope, field: string, items: object): object {
  const value = {
    messaging_product: 'whatsapp',
    metadata: { display_phone_number: '9990000000000', phone_number_id: accountRef },
    contacts: [{ profile: { name: client.name }, wa_id: client.phone ?? undefined, user_id: client.userId }],
    ...items,
  };
  return businessChange(accountRef, field, value);
}

function businessChange(accountRef: string, field: string, value: object): object {
  return {
    object: 'whatsapp_business_account',
    entry: [{ id: businessOf(accountRef), changes: [{ field, value }] }],
  };
}

export function templateNotice(accountRef: string): object {
  return businessChange(accountRef, 'message_template_status_update', { event: 'APPROVED' });
}

export function messengerMessage(
  envelope: Envelope,
  type: string,
  content: unknown,
  quotes?: string,
): object {
  const { client, id, at } = envelope;
  const sender = { from: client.phone ?? undefined, from_user_id: client.userId };
  const context = quotes && { id: quotes };
  const messages = [{ ...sender, id, timestamp: seconds(at), context, type, [type]: content }];
  return messengerChange(envelope, 'messages', { messages });
}

/** A call that rings, and ends with nobody having taken it. */
export function missedCallWebhooks(envelope: Envelope): object[] {
  const { client, id, at } = envelope;
  const call = { id, from: client.phone, direction: 'USER_INITIATED', timestamp: seconds(at) };
  return [{ event: 'connect' }, { event: 'terminate', status: 'FAILED' }].map((step) =>
    messengerChange(envelope, 'calls', { calls: [{ ...call, ...step }] }),
  );
}

export function socialDmEvent(envelope: Envelope, payload: object, isOwn = false): object {
  const { accountRef, client, at } = envelope;
  const [sender, recipient] = isOwn ? [accountRef, client.userId] : [client.userId, accountRef];
  const event = { sender: { id: sender }, recipient: { id: recipient }, timestamp: at, ...payload };
  return { object: 'instagram', entry: [{ id: accountRef, time: at, messaging: [event] }] };
}

function socialDmContent({ text, photo, voice, document, quotes }: MessageContent): object {
  const attachments = Object.entries({ image: photo, audio: voice, file: document }).flatMap(
    ([type, media]) => (media ? { type, payload: { url: media.url } } : []),
  );
  return {
    text: text || undefined,
    attachments: attachments.length > 0 ? attachments : undefined,
    reply_to: quotes && { mid: quotes },
  };
}

export function messageWebhook(envelope: Envelope, content: MessageContent): object {
  if (envelope.type === 'social_dm') {
    return socialDmEvent(envelope, { message: { mid: envelope.id, ...socialDmContent(content) } });
  }
  const { text, photo, voice, quotes } = content;
  const media = ({ id, mime }: Media): object => ({ id, mime_type: mime });
  if (voice) return messengerMessage(envelope, 'audio', { ...media(voice), voice: true }, quotes);
  return photo
    ? messengerMessage(envelope, 'image', { ...media(photo), caption: text || undefined }, quotes)
    : messengerMessage(envelope, 'text', { body: text }, quotes);
}

export function echoWebhook(envelope: Envelope, content: MessageContent): object {
  const { type, client, id, at } = envelope;
  if (type === 'social_dm') {
    return socialDmEvent(
      envelope,
      { message: { mid: id, is_echo: true, ...socialDmContent(content) } },
      true,
    );
  }
  const recipient = { to: client.phone ?? undefined, to_user_id: client.userId };
  const echo = { ...recipient, id, timestamp: seconds(at), type: 'text', text: { body: content.text } };
  return messengerChange(envelope, 'smb_message_echoes', { message_echoes: [echo] });
}

/** social_dm reports only that a message was read. */
export function statusWebhook(
  envelope: Envelope,
  status: WireStatus,
  details: { callId?: string | null; error?: WireError } = {},
): object {
  const { type, client, id, at } = envelope;
  if (type === 'social_dm') return socialDmEvent(envelope, { read: { mid: id } });
  const item = {
    id,
    status,
    timestamp: seconds(at),
    recipient_id: client.phone ?? undefined,
    recipient_user_id: client.userId,
    biz_opaque_callback_data: details.callId ?? undefined,
    errors: details.error && [{ ...details.error, title: details.error.message }],
  };
  return messengerChange(envelope, 'messages', { statuses: [item] });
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
