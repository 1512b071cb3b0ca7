import fs from 'node:fs';
import path from 'node:path';
import { root, runNpm } from './run.mjs';
import { makeIfStale } from './stamps.mjs';
import { inTurn } from './turns.mjs';
import { buildWeb } from './web.mjs';

const SHARED_INPUTS = ['package-lock.json', 'tsconfig.base.json', 'packages/core/src'];
const WEB = {
  output: 'dist/web',
  inputs: [...SHARED_INPUTS, 'apps/mobile', 'scripts/lib/web.mjs', 'scripts/lib/expo.mjs'],
};
export const SERVER = {
  output: 'dist/server',
  inputs: [
    ...SHARED_INPUTS,
    'apps/server/src',
    'scripts/lib/server-bundle.mjs',
    'scripts/lib/empty-database.mjs',
  ],
};

/** @returns {Promise<void>} */
export function install() {
  return inTurn(() =>
    makeIfStale({ output: 'node_modules', inputs: ['package-lock.json'] }, () => {
      console.error('Installing packages…');
      // npm writes this file last, so it marks an install that can be brought up to date in place.
      const isWhole = fs.existsSync(path.join(root, 'node_modules/.package-lock.json'));
      const command = isWhole ? ['install', '--no-save'] : ['ci'];
      runNpm([...command, '--include=dev', '--global=false', '--no-audit', '--no-fund', '--loglevel=error'], {
        stdio: ['ignore', process.stderr, process.stderr],
      });
    }),
  );
}

/** @returns {Promise<void>} */
export function build() {
  return inTurn(async () => {
    await makeIfStale(SERVER, async () => {
      const { bundleServer } = await import('./server-bundle.mjs');
      await bundleServer(path.join(root, SERVER.output));
    });
    await makeIfStale(WEB, () => {
      console.error('Building the web app…');
      buildWeb(path.join(root, WEB.output));
    });
  });
}
