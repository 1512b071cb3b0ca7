import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { root } from './run.mjs';

const NOT_AN_INPUT = /^(node_modules|dist|ios|android|test|test-output|__tests__|\..*|.*\.test\..*)$/;

/** @type {(input: string) => string[]} */
function filesOf(input) {
  const full = path.join(root, input);
  if (!fs.statSync(full).isDirectory()) return [input];
  const names = fs.readdirSync(full).filter((name) => !NOT_AN_INPUT.test(name));
  return names.sort().flatMap((name) => filesOf(`${input}/${name}`));
}

/**
 * Runs `make` unless the folder `output` was last made from the same content of `inputs`.
 * @param {{ output: string, inputs: string[] }} target Paths from the project's root.
 * @param {() => unknown} make
 * @returns {Promise<void>}
 */
export async function makeIfStale({ output, inputs }, make) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesOf))
    hash.update(`${file}\0`).update(fs.readFileSync(path.join(root, file)));
  const digest = hash.digest('hex');
  const stamp = path.join(root, output, '.made-from');
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === digest) return;
  await make();
  fs.writeFileSync(stamp, digest);
}
