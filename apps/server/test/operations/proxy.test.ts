import { execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import https from 'node:https';
import path from 'node:path';
import sharp from 'sharp';
import { it } from 'vitest';
import { request } from '../support/client.ts';
import { freePort } from '../support/ports.ts';
import { canUse, NGINX } from '../support/programs.ts';
import { signedRequest, webhooksFrom } from '../support/webhook-bodies.ts';
import { ACCOUNT, APP_SECRET, openShop } from './support/shop.ts';
import { newSite } from './support/site.ts';

const GUIDE = path.resolve(import.meta.dirname, '../../../../docs/going-live.md');

/** Debian's nginx on loopback, with a new certificate and the guide's own `location` block. */
async function startNginx(test, { dir, url }) {
  const port = await freePort();
  const subject = ['-subj', '/CN=test', '-addext', 'subjectAltName=IP:127.0.0.1'];
  const files = ['-keyout', 'key.pem', '-out', 'cert.pem'];
  execFileSync('openssl', ['req', '-x509', '-newkey', 'ed25519', '-nodes', ...subject, ...files], {
    cwd: dir,
    stdio: 'pipe',
  });
  const location = /```nginx\n(.*?)```/s.exec(fs.readFileSync(GUIDE, 'utf8'))[1];
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(
    (kind) => `${kind}_temp_path ${kind};`,
  );
  fs.writeFileSync(
    path.join(dir, 'nginx.conf'),
    `daemon off; master_process off; pid nginx.pid; ${process.getuid() === 0 ? 'user root;' : ''} events {}
     http { access_log off; ${temporary.join(' ')}
       server { listen 127.0.0.1:${port} ssl; ssl_certificate cert.pem; ssl_certificate_key key.pem;
         ${location.replace('http://127.0.0.1:3000', url)} } }`,
  );
  const nginx = spawn(NGINX, ['-p', dir, '-c', 'nginx.conf', '-e', 'stderr'], { stdio: 'inherit' });
  const ca = fs.readFileSync(path.join(dir, 'cert.pem'), 'utf8');
  https.globalAgent.options.ca = ca;
  test.onTestFinished(async () => {
    delete https.globalAgent.options.ca;
    if (nginx.kill()) await once(nginx, 'close');
  });
  return { url: `https://127.0.0.1:${port}`, ca };
}

it.runIf(canUse('nginx') && canUse('openssl'))(
  'the guide’s nginx passes a webhook, a socket and a 10 MB photo',
  async (test) => {
    const { expect } = test;
    const site = await newSite(test);
    await site.start(site.live);
    const proxy = await startNginx(test, site);
    await expect.poll(async () => (await request(`${proxy.url}/health`)).status).toBe(200);
    const head = await openShop(proxy, site.smtp.codeFor);
    const app = await site.openApp(proxy, head.token, { ca: proxy.ca });

    const { body, headers } = signedRequest(webhooksFrom(ACCOUNT, 'Ana').text('¿Sillas? 🪑'), APP_SECRET);
    const webhook = https.request(`${proxy.url}/webhooks/messenger`, { method: 'POST', headers }).end(body);
    expect((await once(webhook, 'response'))[0].resume().statusCode).toBe(200);
    await expect.poll(() => app.payloads('message:new')).toMatchObject([{ text: '¿Sillas? 🪑' }]);

    const noise = sharp(randomBytes(1860 * 1860 * 3), { raw: { width: 1860, height: 1860, channels: 3 } });
    const photo = await noise.png({ compressionLevel: 0 }).toBuffer();
    expect(photo.length / 2 ** 20).toBeCloseTo(9.95, 1);
    const uploaded = await head.upload(photo, 'large.png', 'image/png');
    expect(uploaded.status).toBe(200);
    expect(await head.get(uploaded.body.url)).toHaveLength(uploaded.body.size);
  },
);
