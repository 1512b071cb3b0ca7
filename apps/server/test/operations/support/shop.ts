import { signIn } from '../../support/client.ts';
import { postWebhook, webhooksFrom } from '../../support/webhook-bodies.ts';

export const APP_SECRET = 'app-secret-of-the-test';
export const CREDENTIAL = 'channel-credential-of-the-test';
export const SECRET_KEY = 'secret-key-of-the-test-0123456789';
export const VERIFY_TOKEN = 'verify-token-of-the-test';
export const PUSH_TOKEN = 'device-token-of-the-head';
export const ACCOUNT = { type: 'messenger', accountRef: '1001' } as const;

/** A head with a company, a messenger channel and a phone that takes pushes. */
export async function openShop(server, readCode?) {
  const head = await signIn(server, 'head@example.com', readCode);
  await head.post('/companies', { name: 'Shop' });
  await head.post('/channels', { ...ACCOUNT, credential: CREDENTIAL });
  await head.put('/me/push-token', { token: PUSH_TOKEN, platform: 'android' });
  return head;
}

/** Gives the webhook's status. The text is also the message's id, so writing it again is a redelivery. */
export function clientWrites(server, name: string, text: string, account: { type; accountRef } = ACCOUNT) {
  return postWebhook(
    server.url,
    account.type,
    APP_SECRET,
    webhooksFrom(account, name).text(text, { id: `wamid.${name}.${text}` }),
  );
}
