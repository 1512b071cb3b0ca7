/** Writes docs/api-reference.md from the server's own route schemas. */
import fs from 'node:fs/promises';
import { startTestServer } from '../apps/server/test/support/server.ts';
import { renderApiReference } from './lib/api-reference.ts';

const server = await startTestServer();
const reference = renderApiReference(await server.anonymous.get('/openapi.json'));
await server.close();
await fs.writeFile(new URL('../docs/api-reference.md', import.meta.url), reference);
