import { type AccountCheck, type ChannelAccount, ChannelError } from '../shared/adapter.ts';
import { objectUrl, subscribe } from '../shared/api.ts';
import { idOf, itemsOf, labelOf } from '../shared/lenient-json.ts';
import { socialDmApi as api } from './errors.ts';

const NEEDED_FIELDS = 'messages,messaging_postbacks,messaging_seen,message_reactions,messaging_referral';
/** One field that an app may not have fails the whole call, so these are given up in turn. */
const OPTIONAL_FIELDS = [',standby,message_edit', ',standby', ',message_edit', ''];

async function subscribeAccount(
  baseUrl: string,
  account: ChannelAccount,
  signal: AbortSignal,
): Promise<void> {
  for (const optional of OPTIONAL_FIELDS) {
    const edge = `/subscribed_apps?subscribed_fields=${NEEDED_FIELDS}${optional}`;
    try {
      return await subscribe(api, objectUrl(baseUrl, account.accountRef, edge), { account, signal });
    } catch (error) {
      const isRefusal = error instanceof ChannelError && error.failure.code !== 'channel_busy';
      if (!isRefusal || optional === '') throw error;
    }
  }
}

export async function checkAccount(
  baseUrl: string,
  account: ChannelAccount,
  signal: AbortSignal,
): Promise<AccountCheck> {
  const { accountRef } = account;
  const answer = await api.ask(`${baseUrl}/me?fields=user_id,username`, { account, signal });
  // The vendor's pages show it both bare and in a list.
  const me = itemsOf(answer.data)[0] ?? answer;
  // As a JSON number, so long an id has lost its last digits.
  if (me.user_id !== accountRef && me.user_id !== Number(accountRef)) {
    throw new ChannelError({ code: 'refused', cause: 'other_account', reason: labelOf(idOf(me.user_id)) });
  }
  await subscribeAccount(baseUrl, account, signal);
  const username = labelOf(me.username);
  return { displayName: username ? `@${username}` : accountRef, block: null };
}
