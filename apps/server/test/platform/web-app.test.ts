import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { expect, it } from 'vitest';
import { addSecurityHeaders, webApp } from '../../src/http/app.ts';
import { readSettings } from '../../src/settings/settings.ts';
import { tempDir } from '../support/temp-dir.ts';

const BUNDLE = `index-${'a1'.repeat(16)}.js`;

async function serve(overrides = {}) {
  const dir = tempDir();
  for (const name of ['index.html', 'service-worker.js', BUNDLE]) {
    fs.writeFileSync(path.join(dir, name), name);
    fs.writeFileSync(path.join(dir, `${name}.gz`), gzipSync(name));
  }
  const app = Fastify();
  addSecurityHeaders(app, { ...readSettings({}), ...overrides });
  await app.register(webApp, { dir });
  return (url, headers = {}) => app.inject({ url, headers });
}

it.each([
  ['/', 'index.html', 'no-cache'],
  ['/service-worker.js', 'service-worker.js', 'no-cache'],
  [`/${BUNDLE}`, BUNDLE, 'public, max-age=31536000, immutable'],
])('serves %s plain or compressed, with its caching', async (url, content, caching) => {
  const get = await serve();
  const [plain, compressed] = [await get(url), await get(url, { 'accept-encoding': 'gzip, br' })];
  expect([plain.body, gunzipSync(compressed.rawPayload).toString()]).toEqual([content, content]);
  expect([plain.headers['cache-control'], compressed.headers['cache-control']]).toEqual([caching, caching]);
  expect(compressed.headers['content-type']).toBe(plain.headers['content-type']);
});

it('answers 404 for any other path', async () => {
  const get = await serve();
  expect((await get('/missing')).statusCode).toBe(404);
});

it('allows only its own scripts, and insists on HTTPS only where it has it', async () => {
  const local = (await (await serve())('/')).headers;
  const live = (await (await serve({ mode: 'live', publicUrl: 'https://chat.example.com' }))('/')).headers;
  expect(local['content-security-policy']).toContain("script-src 'self';");
  expect(local['content-security-policy']).not.toContain('upgrade-insecure-requests');
  expect(local).not.toHaveProperty('strict-transport-security');
  expect(live['strict-transport-security']).toContain('max-age=');
});
