import path from 'node:path';
import { commandOf, root, run } from './run.mjs';

/**
 * @param {string[]} args
 * @param {Record<string, string>} [env]
 * @returns {void}
 */
export function expoExport(args, env = {}) {
  runExpo(['export', ...args], { env });
}

/**
 * Runs Expo's command without touching the network.
 * @param {string[]} args
 * @param {{ cwd?: string, env?: Record<string, string> }} options
 * @returns {void}
 */
export function runExpo(args, { cwd = path.join(root, 'apps/mobile'), env = {} }) {
  const preload = JSON.stringify(path.join(root, 'scripts/lib/no-network.cjs'));
  run(process.execPath, [commandOf('expo'), ...args], {
    cwd,
    // `npm pack` prints its result on standard output, so the build keeps off it.
    stdio: ['ignore', process.stderr, process.stderr],
    env: {
      ...process.env,
      NODE_ENV: 'production',
      NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} -r ${preload}`,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...env,
    },
  });
}
