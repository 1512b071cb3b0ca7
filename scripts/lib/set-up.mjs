// This runs before any package is installed, so it uses none.
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { root, runNpm } from './run.mjs';

const LOCKFILE = path.join(root, 'package-lock.json');
/** A copy of the lockfile as it was when the packages were installed. */
const INSTALLED = path.join(root, 'node_modules/.installed-from');
/** Holds the id of the process that is installing. */
const INSTALLER = path.join(root, '.installing');
/** Standard output is left to the command itself, such as `npm pack`. */
const TO_STDERR = { stdio: ['ignore', process.stderr, process.stderr] };

/** @type {() => boolean} */
const isInstalled = () =>
  fs.existsSync(INSTALLED) && fs.readFileSync(INSTALLED).equals(fs.readFileSync(LOCKFILE));

/** @type {() => boolean} */
function becomeInstaller() {
  try {
    fs.writeFileSync(INSTALLER, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    if (isAbandoned()) fs.rmSync(INSTALLER, { force: true });
    return false;
  }
}

/** @type {() => boolean} */
function isAbandoned() {
  try {
    const installer = Number(fs.readFileSync(INSTALLER, 'utf8'));
    process.kill(installer, 0);
    // No install takes this long, so the id has since gone to another program.
    return installer === process.pid || Date.now() - fs.statSync(INSTALLER).mtimeMs > 15 * 60_000;
  } catch (error) {
    return error.code === 'ESRCH';
  }
}

/**
 * Installs the packages unless they match the lockfile. Commands that start together take turns.
 * @returns {Promise<void>}
 */
export async function install() {
  if (isInstalled()) return;
  while (!becomeInstaller()) await setTimeout(100);
  try {
    if (isInstalled()) return;
    console.error('Installing packages…');
    // npm writes this file last, so it marks an install that can be brought up to date in place.
    const isWhole = fs.existsSync(path.join(root, 'node_modules/.package-lock.json'));
    const options = ['--include=dev', '--global=false', '--no-audit', '--no-fund', '--loglevel=error'];
    runNpm([...(isWhole ? ['install', '--no-save'] : ['ci']), ...options], TO_STDERR);
    fs.copyFileSync(LOCKFILE, INSTALLED);
  } finally {
    fs.rmSync(INSTALLER, { force: true });
  }
}

/**
 * Runs one of the builds in package.json. Wireit skips what is up to date.
 * @param {'build' | 'build:server' | 'build:database'} [script]
 * @returns {void}
 */
export function build(script = 'build') {
  runNpm(['run', '--silent', script], TO_STDERR);
}
