import {
  type AccountCheck,
  type ChannelAccount,
  type ChannelAdapter,
  ChannelError,
} from '../shared/adapter.ts';
import { ChannelApi } from '../shared/api.ts';
import type { CallFailure } from '../shared/failures.ts';
import { type Fields, fieldsOf, idOf, itemsOf, joinLines, labelOf } from '../shared/lenient-json.ts';
import { replyParts } from '../shared/reply-parts.ts';
import { openMedia } from './download.ts';
import { MESSENGER_ERRORS } from './errors.ts';
import { send } from './sending.ts';
import { listTemplates } from './templates.ts';
import { parseMessengerWebhook } from './webhook.ts';

const MAX_REASON_LENGTH = 400;
/** The channel does not say what it counts as a character, so this counts the strictest way. */
const measure = (text: string): number => text.length;
const LIMITS = { text: { max: 4096, measure }, caption: { max: 1024, measure } };

export function createMessengerAdapter(baseUrl: string): ChannelAdapter {
  const api = (account: ChannelAccount, signal: AbortSignal): ChannelApi =>
    new ChannelApi(baseUrl, MESSENGER_ERRORS, account, signal);
  return {
    echoesOwnSends: false,
    reportsDelivery: true,
    parseWebhook: parseMessengerWebhook,
    splitReply: (text, photoCount) => replyParts(text, photoCount, LIMITS),
    send: (account, call, signal) => send(api(account, signal), call),
    connect: (account, signal, businessRef) => checkNumber(api(account, signal), businessRef),
    openMedia: (account, mediaId, signal) => openMedia(api(account, signal), mediaId),
    business: {
      subscribe: (account, businessRef, signal) => api(account, signal).subscribe(businessRef),
      listTemplates: (account, businessRef, signal) => listTemplates(api(account, signal), businessRef),
    },
  };
}

function blockIn(health: Fields): CallFailure | null {
  if (health.can_send_message !== 'BLOCKED') return null;
  const errors = itemsOf(health.entities)
    .filter(({ can_send_message }) => can_send_message === 'BLOCKED')
    .flatMap((entity) => itemsOf(entity.errors));
  const words = errors.flatMap((error) => [error.error_description, error.possible_solution]);
  return { code: 'account_blocked', reason: labelOf(joinLines(words, ' '), MAX_REASON_LENGTH) };
}

async function checkNumber(api: ChannelApi, knownBusinessRef?: string | null): Promise<AccountCheck> {
  const number = await api.ask(api.account.accountRef);
  const displayName = labelOf(joinLines([number.verified_name, number.display_phone_number], ' · '));
  // The business account's id passes this call too, but no webhook would ever name it as the number.
  if (!displayName) throw new ChannelError({ code: 'refused', cause: 'not_a_number_id', reason: null });

  // A token may send and yet not manage the business, so neither of the next two calls has to succeed.
  const answer = await api.ask(api.account.accountRef, '?fields=health_status').catch(() => null);
  const health = fieldsOf(answer?.health_status);
  const found = { displayName, ...(answer && { block: blockIn(health) }) };
  const named = idOf(itemsOf(health.entities).find(({ entity_type }) => entity_type === 'WABA')?.id);
  for (const businessRef of new Set([knownBusinessRef, named])) {
    if (!businessRef) continue;
    try {
      await api.subscribe(businessRef);
      return { ...found, businessRef };
    } catch {
      // The Channels screen then asks a head for the id.
    }
  }
  return found;
}
