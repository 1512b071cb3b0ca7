// Saves a small backup of this release, and what the API showed of it. Run it for each release; keep the older ones.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import project from '../../../../package.json' with { type: 'json' };
import { SECRET_KEY } from './support/shop.ts';
import { buildCommand, spawnCommand } from './support/command.ts';
import { startOutsideWorld } from './support/outside.ts';
import { fillShop, readShop } from './support/sample-shop.ts';

const fixture = path.join(import.meta.dirname, 'fixtures', `backup-${project.version}`);
buildCommand();
const outside = await startOutsideWorld();
const cwd = fs.mkdtempSync(path.join(os.tmpdir(), 'sales-chat-fixture-'));
const options = { cwd, env: { PORT: '0', DATA_DIR: 'data', SECRET_KEY, ...outside.settings } };
const server = spawnCommand([], options);
try {
  const [, url] = await server.printed(/App: +(\S+)\n/);
  const content = await readShop(await fillShop({ url }));
  // The waits' clocks run on after a restore, and change these.
  for (const { row } of content.conversations) for (const field of ['version', 'overdue']) delete row[field];
  await server.signal('SIGTERM');
  const { code, output } = await spawnCommand(['backup', `${fixture}.tar.gz`, '--replace'], options).ended;
  assert.equal(code, 0, output);
  fs.writeFileSync(`${fixture}.json`, `${JSON.stringify(content, null, 2)}\n`);
  console.log(`Wrote ${fixture}.tar.gz and its .json`);
} finally {
  await server.signal('SIGKILL');
  outside.close();
  fs.rmSync(cwd, { recursive: true });
}
