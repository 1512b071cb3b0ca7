import { type AccountCheck, type ChannelAccount, ChannelError } from '../shared/adapter.ts';
import { objectUrl, subscribe } from '../shared/api.ts';
import type { CallFailure } from '../shared/failures.ts';
import { type Fields, fieldsOf, idOf, itemsOf, joinLines, labelOf } from '../shared/lenient-json.ts';
import { messengerApi as api } from './errors.ts';

const MAX_REASON_LENGTH = 400;

export function subscribeBusiness(
  baseUrl: string,
  account: ChannelAccount,
  businessRef: string,
  signal: AbortSignal,
): Promise<void> {
  return subscribe(api, objectUrl(baseUrl, businessRef, '/subscribed_apps'), { account, signal });
}

function blockIn(health: Fields): CallFailure | null {
  if (health.can_send_message !== 'BLOCKED') return null;
  const errors = itemsOf(health.entities)
    .filter(({ can_send_message }) => can_send_message === 'BLOCKED')
    .flatMap((entity) => itemsOf(entity.errors));
  const words = errors.flatMap((error) => [error.error_description, error.possible_solution]);
  return { code: 'account_blocked', reason: labelOf(joinLines(words, ' '), MAX_REASON_LENGTH) };
}

export async function checkNumber(
  baseUrl: string,
  account: ChannelAccount,
  signal: AbortSignal,
  knownBusinessRef?: string | null,
): Promise<AccountCheck> {
  const ask = (query: string): Promise<Fields> =>
    api.ask(objectUrl(baseUrl, account.accountRef, query), { account, signal });
  const number = await ask('');
  const displayName = labelOf(joinLines([number.verified_name, number.display_phone_number], ' · '));
  // The business account's id passes this call too, but no webhook would ever name it as the number.
  if (!displayName) throw new ChannelError({ code: 'refused', cause: 'not_a_number_id', reason: null });

  // A token may send and yet not manage the business, so neither of the next two calls has to succeed.
  const answer = await ask('?fields=health_status').catch(() => null);
  const health = fieldsOf(answer?.health_status);
  const found = { displayName, ...(answer && { block: blockIn(health) }) };
  const named = idOf(itemsOf(health.entities).find(({ entity_type }) => entity_type === 'WABA')?.id);
  for (const businessRef of new Set([knownBusinessRef, named])) {
    if (!businessRef) continue;
    try {
      await subscribeBusiness(baseUrl, account, businessRef, signal);
      return { ...found, businessRef };
    } catch {
      // Channels asks a head for the id.
    }
  }
  return found;
}
