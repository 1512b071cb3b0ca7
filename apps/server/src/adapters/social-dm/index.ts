import { type ChannelAdapter, ChannelError } from '../shared/adapter.ts';
import { objectUrl, UNREACHABLE } from '../shared/api.ts';
import { labelOf, numberOf, textOf, webUrlOf } from '../shared/lenient-json.ts';
import { replyParts } from '../shared/reply-parts.ts';
import { checkAccount } from './account.ts';
import { profileApi, socialDmApi as api } from './errors.ts';
import { parseSocialDmWebhook } from './webhook.ts';

const LIMITS = { text: { max: 1000, measure: (text: string): number => Buffer.byteLength(text) } };
const HUMAN_AGENT_TAG = { messaging_type: 'MESSAGE_TAG', tag: 'HUMAN_AGENT' };

export function createSocialDmAdapter(baseUrl: string): ChannelAdapter {
  return {
    echoesOwnSends: true,
    reportsDelivery: false,
    parseWebhook: parseSocialDmWebhook,
    splitReply: (text, photoCount) => replyParts(text, photoCount, LIMITS),
    connect: (account, signal) => checkAccount(baseUrl, account, signal),

    send(account, { recipient, text, file, asHumanAgent }, signal) {
      const type = file?.mime.startsWith('image/') ? 'image' : 'file';
      const message = file ? { attachment: { type, payload: { url: file.url } } } : { text };
      const body = { recipient: { id: recipient.userId }, message, ...(asHumanAgent && HUMAN_AGENT_TAG) };
      const url = objectUrl(baseUrl, account.accountRef, '/messages');
      return api.deliver(url, { account, signal, body }, (sent) => sent.message_id);
    },

    async renewCredential(account, signal) {
      const query = new URLSearchParams({ grant_type: 'ig_refresh_token', access_token: account.credential });
      const url = `${baseUrl.replace(/\/v\d+(\.\d+)?$/, '')}/refresh_access_token?${query}`;
      const answer = await api.ask(url, { account, signal });
      const [credential, seconds] = [textOf(answer.access_token), numberOf(answer.expires_in)];
      if (!/^[!-~]+$/.test(credential)) throw new ChannelError(UNREACHABLE);
      return { credential, lifeMs: seconds && seconds * 1000 };
    },

    async lookUpProfile(account, userId, signal) {
      const url = objectUrl(baseUrl, userId, '?fields=name,username,profile_pic');
      const { name, username, profile_pic } = await profileApi.ask(url, { account, signal });
      return { name: labelOf(name), username: labelOf(username), avatarUrl: webUrlOf(profile_pic) };
    },
  };
}
