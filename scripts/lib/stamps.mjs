import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { root } from './run.mjs';

const NOT_AN_INPUT =
  /^(node_modules|dist|ios|android|test|test-output|__tests__|\..*|.*\.test\..*|.*\.tsbuildinfo)$/;

/** @type {(input: string) => string[]} */
function filesOf(input) {
  const full = path.join(root, input);
  if (!fs.statSync(full).isDirectory()) return [input];
  const names = fs.readdirSync(full).filter((name) => !NOT_AN_INPUT.test(name));
  return names.sort().flatMap((name) => filesOf(`${input}/${name}`));
}

/** @type {(inputs: string[]) => string} */
function digestOf(inputs) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesOf))
    hash.update(`${file}\0`).update(fs.readFileSync(path.join(root, file)));
  return hash.digest('hex');
}

/**
 * Runs `make` unless the folder `output` was last made from the same content of `inputs`.
 * @param {{ output: string, inputs: string[] }} target Paths from the project's root.
 * @param {() => unknown} make
 * @returns {Promise<void>}
 */
export async function makeIfStale({ output, inputs }, make) {
  const digest = digestOf(inputs);
  const stamp = path.join(root, output, '.made-from');
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === digest) return;
  await make();
  fs.writeFileSync(stamp, digest);
}

/**
 * A folder that `make` fills once for each content of `inputs`. Several processes may ask at once.
 * @param {{ name: string, inputs: string[] }} target `inputs` are paths from the project's root.
 * @param {(folder: string) => unknown} make
 * @returns {Promise<string>}
 */
export async function cachedFolder({ name, inputs }, make) {
  const home = path.join(root, 'test-output/cache', name);
  const digest = digestOf(inputs).slice(0, 16);
  const folder = path.join(home, digest);
  if (fs.existsSync(folder)) return folder;
  fs.mkdirSync(home, { recursive: true });
  for (const older of fs.readdirSync(home).filter((entry) => !entry.startsWith(digest)))
    fs.rmSync(path.join(home, older), { recursive: true, force: true });
  const draft = fs.mkdtempSync(`${folder}-`);
  try {
    await make(draft);
    fs.renameSync(draft, folder);
  } catch (error) {
    // The rename fails when another process was first.
    if (!fs.existsSync(folder)) throw error;
  } finally {
    fs.rmSync(draft, { recursive: true, force: true });
  }
  return folder;
}
