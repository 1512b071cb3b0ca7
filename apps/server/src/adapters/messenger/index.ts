import { readFile } from 'node:fs/promises';
import {
  type ChannelAccount,
  type ChannelAdapter,
  ChannelError,
  type OutgoingCall,
} from '../shared/adapter.ts';
import { channelApi, notAccepted, objectUrl, UNREACHABLE } from '../shared/api.ts';
import { type Fields, idOf, itemsOf, joinLines, labelOf, numberOf, textOf } from '../shared/lenient-json.ts';
import { replyParts } from '../shared/reply-parts.ts';
import { mimeOf } from './content.ts';
import { openDownload } from './download.ts';
import { MESSENGER_ERRORS } from './errors.ts';
import { parseMessengerWebhook } from './webhook.ts';

const PRODUCT = 'whatsapp';
/** The channel does not say what it counts as a character, so this counts the strictest way. */
const measure = (text: string): number => text.length;
const LIMITS = { text: { max: 4096, measure }, caption: { max: 1024, measure } };
const api = channelApi(MESSENGER_ERRORS);

export function createMessengerAdapter(baseUrl: string): ChannelAdapter {
  async function contentOf(
    account: ChannelAccount,
    call: OutgoingCall,
    signal: AbortSignal,
  ): Promise<Fields> {
    if (!call.photo) return { type: 'text', text: { body: call.text } };
    const { path, mime } = call.photo;
    const body = new FormData();
    body.set('messaging_product', PRODUCT);
    body.set('type', mime);
    body.set('file', new Blob([await readFile(path)], { type: mime }), mime.replace('image/', 'photo.'));
    const url = objectUrl(baseUrl, account.accountRef, '/media');
    const id = idOf((await api.ask(url, { account, signal, method: 'POST', body })).id);
    if (!id) throw new ChannelError(UNREACHABLE);
    return { type: 'image', image: { id, ...(call.text && { caption: call.text }) } };
  }

  return {
    echoesOwnSends: false,
    parseWebhook: parseMessengerWebhook,
    splitReply: (text, photoCount) => replyParts(text, photoCount, LIMITS),

    async send(account, call, signal) {
      const { phone, userId } = call.recipient;
      try {
        const body = {
          messaging_product: PRODUCT,
          ...(phone ? { to: phone } : { recipient: userId }),
          ...(await contentOf(account, call, signal)),
          biz_opaque_callback_data: call.callId,
        };
        const url = objectUrl(baseUrl, account.accountRef, '/messages');
        return await api.deliver(url, { account, signal, body }, (sent) => itemsOf(sent.messages)[0]?.id);
      } catch (error) {
        return notAccepted(error, { code: 'refused', reason: 'The photo could not be read.' });
      }
    },

    async connect(account, signal) {
      const number = await api.ask(objectUrl(baseUrl, account.accountRef), { account, signal });
      const displayName = labelOf(joinLines([number.verified_name, number.display_phone_number], ' · '));
      if (displayName) return { displayName };
      // The business account's id passes this call too, but no webhook would ever name it as the number.
      throw new ChannelError({ code: 'refused', reason: 'This id is not a phone number id.' });
    },

    async openMedia(account, mediaId, signal) {
      const file = await api.ask(objectUrl(baseUrl, mediaId), { account, signal });
      return {
        mime: mimeOf(file.mime_type) ?? 'application/octet-stream',
        size: numberOf(file.file_size),
        body: await openDownload(textOf(file.url), { baseUrl, credential: account.credential, signal }),
      };
    },
  };
}
