import type { ChannelType } from '@sales-chat/core';
import { type Refusal, refused } from '@sales-chat/stand-in/outcomes';
import {
  type AccountKey,
  type Client,
  clientNamed,
  messageWebhook,
  type Media,
  messengerChange,
  messengerMessage,
  messengerStatus,
  newMessageId,
  signedRequest,
  socialDmEvent,
  socialDmMessage,
} from '@sales-chat/stand-in/webhooks';

export { signedRequest };

interface Stamp {
  id?: string;
  at?: Date | number;
}

type WireStatus = Parameters<typeof messengerStatus>[1];

interface WireEntry {
  changes?: { value: { messages: object[] } }[];
  messaging?: { message: object }[];
}

/** Builds webhook bodies about one client. A name stands for the same person as in the stand-in. */
export function webhooksFrom({ type, accountRef }: AccountKey, who: string | Client) {
  const client = typeof who === 'string' ? clientNamed(type, who) : who;
  const envelope = ({ id = newMessageId(type), at = Date.now() }: Stamp = {}) => ({
    type,
    accountRef,
    client,
    id,
    at: Number(at),
  });
  const either = (stamp: Stamp | undefined, messenger: [string, object], socialDm: object) =>
    type === 'messenger'
      ? messengerMessage(envelope(stamp), ...messenger)
      : socialDmEvent(envelope(stamp), socialDm);

  /** A text with more fields beside it. */
  function textWith(text: string, fields: object) {
    const body = messageWebhook(envelope(), { text });
    const [entry] = (body as { entry: WireEntry[] }).entry;
    Object.assign(entry!.changes?.[0]!.value.messages[0] ?? entry!.messaging![0]!.message, fields);
    return body;
  }

  function echo(text: string, stamp?: Stamp, file?: Media) {
    const sent = envelope(stamp);
    if (type === 'social_dm') return socialDmMessage(sent, { text, file }, 'business');
    const timestamp = String(Math.floor(sent.at / 1000));
    const item = { to: client.phone, to_user_id: client.userId, id: sent.id, timestamp };
    const message_echoes = [{ ...item, type: 'text', text: { body: text } }];
    return messengerChange(sent, 'smb_message_echoes', { message_echoes });
  }

  return {
    client,
    echo,
    quote: (id: string, text: string) =>
      textWith(text, type === 'messenger' ? { context: { id } } : { reply_to: { mid: id } }),
    aboutProduct: (id: string, text: string) =>
      textWith(
        text,
        type === 'messenger'
          ? {
              context: {
                id: newMessageId(type),
                referred_product: { catalog_id: '1', product_retailer_id: id },
              },
            }
          : { referral: { product: { id } } },
      ),
    /** Only messenger says that a message was forwarded. */
    forward: (text: string) => textWith(text, { context: { forwarded: true } }),
    photoEcho: (stamp?: Stamp) =>
      echo('', stamp, { type: 'image', id: '1', mime: 'image/png', url: 'https://cdn.example.invalid/1' }),
    text: (text: string, stamp?: Stamp) => messageWebhook(envelope(stamp), { text }),

    /** On social_dm every status is a read receipt. */
    status(id: string, status: WireStatus, extra: { callId?: string | null; cause?: Refusal } = {}) {
      if (type === 'social_dm') return socialDmEvent(envelope({ id }), { read: { mid: id } });
      const error = status === 'failed' ? refused(type, extra.cause ?? 'permanent').wire : undefined;
      return messengerStatus({ ...envelope({ id }), callId: extra.callId ?? undefined }, status, error);
    },

    reaction: (targetId: string, emoji: string | null, stamp?: Stamp) =>
      either(stamp, ['reaction', { message_id: targetId, emoji: emoji ?? '' }], {
        reaction: { mid: targetId, action: emoji ? 'react' : 'unreact', emoji: emoji ?? undefined },
      }),

    edit: (targetId: string, text: string, stamp?: Stamp & { count?: number }) =>
      either(
        stamp,
        ['edit', { original_message_id: targetId, message: { type: 'text', text: { body: text } } }],
        {
          message_edit: { mid: targetId, text, num_edit: stamp?.count ?? 1 },
        },
      ),

    deletion: (targetId: string, stamp?: Stamp) =>
      either(stamp, ['revoke', { original_message_id: targetId }], {
        message: { mid: targetId, is_deleted: true },
      }),
  };
}

/** Signs and posts a body, and gives the status of the answer. */
export async function postWebhook(serverUrl: string, type: ChannelType, appSecret: string, body: unknown) {
  const response = await fetch(`${serverUrl}/webhooks/${type}`, signedRequest(body, appSecret));
  await response.arrayBuffer();
  return response.status;
}
