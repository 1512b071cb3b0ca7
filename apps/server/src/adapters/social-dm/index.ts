import { type ChannelAdapter, ChannelError } from '../shared/adapter.ts';
import { channelApi, objectUrl, UNREACHABLE } from '../shared/api.ts';
import { idOf, isTrue, labelOf, textOf, webUrlOf } from '../shared/lenient-json.ts';
import { replyParts } from '../shared/reply-parts.ts';
import { parseSocialDmWebhook } from './webhook.ts';

/** Real credentials belong to one account. The stand-in takes any, and learns the account from this. */
export const ACCOUNT_HINT_HEADER = 'x-account-hint';

const LIMITS = { text: { max: 1000, measure: (text: string): number => Buffer.byteLength(text) } };
const WEBHOOK_FIELDS = 'messages,messaging_postbacks,messaging_seen,message_reactions,messaging_referral';

const api = channelApi({
  window_closed: ['10/2534022', '10/2018278'],
  access_lost: [10, 190, 200, '100/2534029'],
  channel_busy: [2, 4, 17, 613, '10/1893063'],
  unconfirmed: [1],
  refused: [100, 230, 551],
});

/** One client who blocks the account makes a permission error, which says nothing of the channel's health. */
const profileApi = channelApi({ access_lost: [190] });

export function createSocialDmAdapter(baseUrl: string): ChannelAdapter {
  return {
    echoesOwnSends: true,
    parseWebhook: parseSocialDmWebhook,
    splitReply: (text, photoCount) => replyParts(text, photoCount, LIMITS),

    send(account, { recipient, text, photo }, signal) {
      const message = photo ? { attachment: { type: 'image', payload: { url: photo.url } } } : { text };
      const body = { recipient: { id: recipient.userId }, message };
      const url = objectUrl(baseUrl, account.accountRef, '/messages');
      return api.deliver(url, { account, signal, body }, (sent) => sent.message_id);
    },

    async connect(account, signal) {
      const { accountRef } = account;
      const headers = { [ACCOUNT_HINT_HEADER]: accountRef };
      const me = await api.ask(`${baseUrl}/me?fields=user_id,username`, { account, signal, headers });
      // As a JSON number, so long an id has lost its last digits.
      if (me.user_id !== accountRef && me.user_id !== Number(accountRef)) {
        const owner = labelOf(idOf(me.user_id)) ?? 'unknown';
        throw new ChannelError({ code: 'refused', reason: `This credential is for account ${owner}.` });
      }
      const url = objectUrl(baseUrl, accountRef, `/subscribed_apps?subscribed_fields=${WEBHOOK_FIELDS}`);
      if (!isTrue((await api.ask(url, { account, signal, method: 'POST' })).success)) {
        throw new ChannelError({ code: 'refused', reason: 'The subscription to webhooks was not accepted.' });
      }
      const username = labelOf(me.username);
      return { displayName: username ? `@${username}` : accountRef };
    },

    async renewCredential(account, signal) {
      const query = new URLSearchParams({ grant_type: 'ig_refresh_token', access_token: account.credential });
      const url = `${baseUrl.replace(/\/v\d+(\.\d+)?$/, '')}/refresh_access_token?${query}`;
      const renewed = textOf((await api.ask(url, { account, signal })).access_token);
      if (!/^[!-~]+$/.test(renewed)) throw new ChannelError(UNREACHABLE);
      return renewed;
    },

    async lookUpProfile(account, userId, signal) {
      const url = objectUrl(baseUrl, userId, '?fields=name,username,profile_pic');
      const { name, username, profile_pic } = await profileApi.ask(url, { account, signal });
      return { name: labelOf(name), username: labelOf(username), avatarUrl: webUrlOf(profile_pic) };
    },
  };
}
