// Installs the last commit in empty folders, from a tarball and from a git URL, and uses the command.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { root, run, runNpm } from './lib/run.mjs';

const workDir = fs.mkdtempSync(path.join(os.tmpdir(), 'sales-chat-install-'));

/** @type {(server: import('node:child_process').ChildProcess) => Promise<string>} */
async function addressOf(server) {
  for await (const line of createInterface(server.stdout)) {
    const [, address] = /App:\s+(\S+)/.exec(line) ?? [];
    if (address) return address;
  }
  throw new Error('The server ended before it printed its address.');
}

/** @type {(url: URL) => Promise<string>} */
async function download(url) {
  const response = await fetch(url);
  assert.equal(response.status, 200, `${url} is served`);
  return response.text();
}

/** @type {(address: string) => Promise<void>} */
async function checkWebApp(address) {
  await download(new URL('/health', address));
  const [, script] = /<script src="([^"]+)"/.exec(await download(new URL(address))) ?? [];
  assert.ok(script, 'the page loads the app');
  /** @type {string[]} */
  const files = JSON.parse(await download(new URL('/app-files.json', address)));
  assert.ok(
    files.includes(script) && files.some((file) => file.endsWith('.woff2')),
    'the app lists its code and fonts',
  );
  for (const file of files) await download(new URL(file, address));
}

/** @type {(cwd: string) => { cwd: string, env: Record<string, string | undefined> }} */
const inFolder = (cwd) => ({
  cwd,
  env: { PATH: process.env.PATH, PORT: '0', DATA_DIR: path.join(cwd, 'data') },
});

/** @type {(cwd: string, command: string, args?: string[]) => Promise<void>} */
async function checkServer(cwd, command, args = []) {
  const server = spawn(command, args, {
    ...inFolder(cwd),
    stdio: ['ignore', 'pipe', 'inherit'],
    timeout: 300_000,
  });
  const exit = once(server, 'exit');
  try {
    await checkWebApp(await addressOf(server));
  } finally {
    server.stdout.resume();
    server.kill();
  }
  assert.deepEqual(await exit, [0, null], 'SIGTERM stops the server cleanly');
}

/** @type {(name: string, source: string) => Promise<void>} */
async function checkInstall(name, source) {
  const cwd = path.join(workDir, name);
  fs.mkdirSync(cwd);
  runNpm(['install', '--prefix', cwd, '--no-audit', '--no-fund', '--loglevel=error', source], { cwd });
  assert.ok(!fs.existsSync(path.join(cwd, 'node_modules/expo')), 'Expo is not installed');
  const command = path.join(cwd, 'node_modules/.bin/sales-chat');
  await checkServer(cwd, command);
  run(command, ['backup', 'backup.tar.gz'], inFolder(cwd));
  console.log(`Installed from the ${name}: the command serves the web app and makes a backup.`);
}

try {
  const clone = path.join(workDir, 'clone');
  run('git', ['clone', '--quiet', root, clone]);
  await checkInstall('git-url', `git+${pathToFileURL(clone)}`);
  runNpm(['pack', '--loglevel=error', '--pack-destination', workDir], { cwd: clone });
  const tarball = fs.readdirSync(workDir).find((name) => name.endsWith('.tgz'));
  await checkInstall('tarball', path.join(workDir, tarball));
  await checkServer(clone, 'npm', ['start']);
  console.log('In the clone, npm start serves the web app and passes on SIGTERM.');
} finally {
  fs.rmSync(workDir, { recursive: true, force: true });
}
