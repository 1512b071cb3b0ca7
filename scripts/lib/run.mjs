import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/**
 * Runs a program to its end, and throws unless it succeeds.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 * @returns {string} What it printed, where `options.stdio` pipes that.
 */
export function run(program, args, options = {}) {
  const result = spawnSync(program, args, { cwd: root, stdio: 'inherit', ...options });
  if (result.status === 0) return String(result.stdout ?? '');
  const cause = result.error?.message ?? result.signal ?? `exit code ${result.status}`;
  throw new Error(`"${[path.basename(program), ...args].join(' ')}" failed: ${cause}`);
}

/**
 * The script behind a package's command, to be run with this Node on any platform.
 * @param {string} packageName
 * @param {string} [command]
 * @returns {string}
 */
export function commandOf(packageName, command = packageName) {
  const require = createRequire(path.join(root, 'apps/mobile/'));
  const manifest = require.resolve(`${packageName}/package.json`);
  const { bin } = require(manifest);
  return path.join(path.dirname(manifest), typeof bin === 'string' ? bin : bin[command]);
}

/** @type {(args: string[], options?: import('node:child_process').SpawnSyncOptions) => string} */
export function runNpm(args, options) {
  const script = process.env.npm_execpath;
  // On Windows, npm is a batch file that cannot be spawned, but it names its own script.
  if (script?.endsWith('npm-cli.js')) return run(process.execPath, [script, ...args], options);
  return run('npm', args, options);
}
