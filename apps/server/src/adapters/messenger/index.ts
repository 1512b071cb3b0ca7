import type { ChannelAdapter } from '../shared/adapter.ts';
import { objectUrl } from '../shared/api.ts';
import { replyParts } from '../shared/reply-parts.ts';
import { checkNumber, subscribeBusiness } from './account.ts';
import { openDescribedFile } from './download.ts';
import { messengerApi as api } from './errors.ts';
import { sendToMessenger } from './sending.ts';
import { listTemplates } from './templates.ts';
import { parseMessengerWebhook } from './webhook.ts';

/** The channel does not say what it counts as a character, so this counts the strictest way. */
const measure = (text: string): number => text.length;
const LIMITS = { text: { max: 4096, measure }, caption: { max: 1024, measure } };

export function createMessengerAdapter(baseUrl: string): ChannelAdapter {
  return {
    echoesOwnSends: false,
    reportsDelivery: true,
    parseWebhook: parseMessengerWebhook,
    splitReply: (text, photoCount) => replyParts(text, photoCount, LIMITS),
    send: (...request) => sendToMessenger(baseUrl, ...request),
    connect: (...request) => checkNumber(baseUrl, ...request),
    business: {
      subscribe: (...request) => subscribeBusiness(baseUrl, ...request),
      listTemplates: (...request) => listTemplates(baseUrl, ...request),
    },

    async openMedia(account, mediaId, signal) {
      const file = await api.ask(objectUrl(baseUrl, mediaId), { account, signal });
      return openDescribedFile(file, { baseUrl, credential: account.credential, signal });
    },
  };
}
