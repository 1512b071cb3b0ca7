import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { it } from 'vitest';
import { postWebhook } from '../support/webhook-bodies.ts';
import { request } from '../support/client.ts';
import {
  APP_SECRET,
  clientWrites,
  CREDENTIAL,
  openShop,
  PUSH_TOKEN,
  SECRET_KEY,
  VERIFY_TOKEN,
} from './support/shop.ts';
import { newSite } from './support/site.ts';

const MAIL_PASSWORD = 'mail-password-of-the-test';

it('no credential, token or code is in a log line, a response, a stored file or a backup', async (test) => {
  const site = await newSite(test, 'embedded');
  const SMTP_URL = site.smtp.url.replace('//', `//user:${MAIL_PASSWORD}@`);
  const server = await site.start({ ...site.live, SMTP_URL, LOG_LEVEL: 'trace' });
  const head = await openShop(site, site.smtp.codeFor);
  await site.openApp(site, head.token);
  await clientWrites(site, 'Ana', 'Stored in the clear');
  await head.reply((await head.rowOf('Ana')).id, 'Hello');
  await request(
    `${site.url}/webhooks/messenger?hub.mode=subscribe&hub.challenge=1&hub.verify_token=${VERIFY_TOKEN}`,
  );
  await request(`${site.url}/missing?hub.verify_token=${VERIFY_TOKEN}`);
  await postWebhook(site.url, 'messenger', 'another secret', {});
  await head.call('POST', '/auth/code/request', { email: 'unused@example.com' });
  site.smtp.behaviour = 'refuse';
  await head.call('POST', '/auth/code/request', { email: 'refused@example.com' });
  const responses = await Promise.all(
    ['/me', '/channels', '/team', '/conversations'].map((url) => head.get(url)),
  );
  responses.push(await head.call('POST', '/channels', { type: 'wrong', credential: CREDENTIAL }));
  const { output } = await server.signal('SIGTERM');
  await site.run(['backup', 'backup.tar.gz'], site.live);

  const backup = gunzipSync(fs.readFileSync(path.join(site.dir, 'backup.tar.gz')));
  const files = fs
    .readdirSync(site.env.DATA_DIR, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile());
  const stored = files.map(({ parentPath, name }) => fs.readFileSync(path.join(parentPath, name)));
  const places = [Buffer.from(output), Buffer.from(JSON.stringify(responses)), backup, ...stored];
  const isSomewhere = (text) => places.some((place) => place.includes(text));

  test
    .expect([backup, Buffer.concat(stored)].map((place) => place.includes('Stored in the clear')))
    .toEqual([true, true]);
  test
    .expect(
      [head.token, CREDENTIAL, PUSH_TOKEN, APP_SECRET, VERIFY_TOKEN, SECRET_KEY, MAIL_PASSWORD].filter(
        isSomewhere,
      ),
    )
    .toEqual([]);
  // Six digits can occur by chance inside a longer value, so a code counts only as a word of its own.
  const codes = await Promise.all(
    ['head@example.com', 'unused@example.com'].map((email) => site.smtp.codeFor(email)),
  );
  test
    .expect(`${output.replace(/"pid":\d+/g, '')}${backup}`)
    .not.toMatch(new RegExp(`(?<![\\w.-])(${codes.join('|')})(?![\\w-])`));
});
