import { type AccountCheck, type ChannelAdapter, ChannelError } from '../shared/adapter.ts';
import { ChannelApi, UNREACHABLE } from '../shared/api.ts';
import type { ErrorClasses } from '../shared/failures.ts';
import { idOf, itemsOf, labelOf, numberOf, textOf, webUrlOf } from '../shared/lenient-json.ts';
import { replyParts } from '../shared/reply-parts.ts';
import { parseSocialDmWebhook } from './webhook.ts';

const ERRORS: ErrorClasses = [
  { code: 'window_closed', errors: ['10/2534022', '10/2018278', '10/2018065'] },
  // Only its words tell this from a lost permission.
  { code: 'refused', cause: 'human_agent_not_granted', errors: [10], saying: /human.?agent/i },
  { code: 'access_lost', errors: [190] },
  { code: 'access_lost', cause: 'no_permission', errors: [10, 200] },
  { code: 'account_blocked', cause: 'account_restricted', errors: ['100/2534029'] },
  { code: 'channel_busy', errors: [2, 4, 17, 613] },
  { code: 'unconfirmed', errors: [1] },
  { code: 'refused', cause: 'client_unreachable', errors: [551, '10/2018108', '200/1545041'] },
  { code: 'refused', cause: 'sending_limited', errors: ['10/1893063', '613/2018338'] },
  { code: 'refused', errors: [100, 230] },
];
/** One client who blocks the account makes a permission error, which says nothing of the channel's health. */
const PROFILE_ERRORS: ErrorClasses = [{ code: 'access_lost', errors: [190] }];

const LIMITS = { text: { max: 1000, measure: (text: string): number => Buffer.byteLength(text) } };
const HUMAN_AGENT_TAG = { messaging_type: 'MESSAGE_TAG', tag: 'HUMAN_AGENT' };
const NEEDED_FIELDS = 'messages,messaging_postbacks,messaging_seen,message_reactions,messaging_referral';
/** One field that an app may not have fails the whole subscription, so these are given up in turn. */
const OPTIONAL_FIELDS = [',standby,message_edit', ',standby', ',message_edit', ''];

export function createSocialDmAdapter(baseUrl: string): ChannelAdapter {
  return {
    echoesOwnSends: true,
    reportsDelivery: false,
    parseWebhook: parseSocialDmWebhook,
    splitReply: (text, photoCount) => replyParts(text, photoCount, LIMITS),
    connect: (account, signal) => checkAccount(new ChannelApi(baseUrl, ERRORS, account, signal)),

    send(account, { recipient, text, file, asHumanAgent }, signal) {
      const type = file?.mime.startsWith('image/') ? 'image' : 'file';
      const message = file ? { attachment: { type, payload: { url: file.url } } } : { text };
      const body = { recipient: { id: recipient.userId }, message, ...(asHumanAgent && HUMAN_AGENT_TAG) };
      return new ChannelApi(baseUrl, ERRORS, account, signal).deliver(body, (sent) => sent.message_id);
    },

    async renewCredential(account, signal) {
      const unversioned = new ChannelApi(baseUrl.replace(/\/v\d+(\.\d+)?$/, ''), ERRORS, account, signal);
      const query = new URLSearchParams({ grant_type: 'ig_refresh_token', access_token: account.credential });
      const answer = await unversioned.ask('refresh_access_token', `?${query}`);
      const [credential, seconds] = [textOf(answer.access_token), numberOf(answer.expires_in)];
      if (!/^[!-~]+$/.test(credential)) throw new ChannelError(UNREACHABLE);
      return { credential, lifeMs: seconds && seconds * 1000 };
    },

    async lookUpProfile(account, userId, signal) {
      const api = new ChannelApi(baseUrl, PROFILE_ERRORS, account, signal);
      const { name, username, profile_pic } = await api.ask(userId, '?fields=name,username,profile_pic');
      return { name: labelOf(name), username: labelOf(username), avatarUrl: webUrlOf(profile_pic) };
    },
  };
}

async function checkAccount(api: ChannelApi): Promise<AccountCheck> {
  const { accountRef } = api.account;
  const answer = await api.ask('me', '?fields=user_id,username');
  // The vendor's pages show it both bare and in a list.
  const me = itemsOf(answer.data)[0] ?? answer;
  // An id this long loses its last digits if it comes as a JSON number.
  if (me.user_id !== accountRef && me.user_id !== Number(accountRef)) {
    throw new ChannelError({ code: 'refused', cause: 'other_account', reason: labelOf(idOf(me.user_id)) });
  }
  await subscribe(api);
  const username = labelOf(me.username);
  return { displayName: username ? `@${username}` : accountRef, block: null };
}

async function subscribe(api: ChannelApi): Promise<void> {
  for (const optional of OPTIONAL_FIELDS) {
    try {
      return await api.subscribe(api.account.accountRef, `?subscribed_fields=${NEEDED_FIELDS}${optional}`);
    } catch (error) {
      const isRefusal = error instanceof ChannelError && error.failure.code !== 'channel_busy';
      if (!isRefusal || optional === '') throw error;
    }
  }
}
