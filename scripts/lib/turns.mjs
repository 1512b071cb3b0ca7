import fs from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { root } from './run.mjs';

const LOCK = path.join(root, 'dist/.set-up.lock');
/** Longer than any set-up, for a lock whose process id has since gone to another program. */
const ABANDONED_AFTER_MS = 15 * 60_000;

/**
 * Lets one process at a time install and build. It runs before the install, so it can use no package.
 * @param {() => Promise<void>} work
 * @returns {Promise<void>}
 */
export async function inTurn(work) {
  fs.mkdirSync(path.dirname(LOCK), { recursive: true });
  while (!takeLock()) await setTimeout(100);
  try {
    await work();
  } finally {
    fs.rmSync(LOCK, { force: true });
  }
}

/** @type {() => boolean} */
function takeLock() {
  try {
    fs.writeFileSync(LOCK, String(process.pid), { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    if (isAbandoned()) fs.rmSync(LOCK, { force: true });
    return false;
  }
}

/** @type {() => boolean} */
function isAbandoned() {
  try {
    const holder = Number(fs.readFileSync(LOCK, 'utf8'));
    process.kill(holder, 0);
    return holder === process.pid || Date.now() - fs.statSync(LOCK).mtimeMs > ABANDONED_AFTER_MS;
  } catch (error) {
    return error.code === 'ESRCH';
  }
}
