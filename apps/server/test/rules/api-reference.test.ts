import fs from 'node:fs/promises';
import { expect, it, onTestFinished } from 'vitest';
import { renderApiReference } from '../../../../scripts/lib/api-reference.ts';
import { startTestServer } from '../support/server.ts';

it('has an API reference that matches the schemas (npm run docs:api renews it)', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const written = await fs.readFile(new URL('../../../../docs/api-reference.md', import.meta.url), 'utf8');
  expect(written).toBe(renderApiReference(await server.anonymous.get('/openapi.json')));
});
