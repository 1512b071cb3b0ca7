import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import { pack } from 'tar-stream';
import { cachedFolder } from './stamps.mjs';

const FILE = 'empty-database.tar.gz';

/** @type {(outDir: string) => Promise<void>} */
async function packEmptyDatabase(outDir) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'sales-chat-empty-'));
  await (await PGlite.create(folder)).close();
  const tar = pack();
  for (const found of fs.readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort()) {
    const [name, file] = [found.replaceAll(path.sep, '/'), path.join(folder, found)];
    if (fs.statSync(file).isDirectory()) tar.entry({ name, type: 'directory' });
    else tar.entry({ name }, fs.readFileSync(file));
  }
  tar.finalize();
  await pipeline(tar, createGzip(), fs.createWriteStream(path.join(outDir, FILE)));
  fs.rmSync(folder, { recursive: true });
}

/**
 * Making an embedded database takes 750 MB of memory, so the build does it and a first start only unpacks it.
 * @param {string} outDir
 * @returns {Promise<void>}
 */
export async function addEmptyDatabase(outDir) {
  const inputs = ['package-lock.json', 'scripts/lib/empty-database.mjs'];
  const packed = await cachedFolder({ name: 'empty-database', inputs }, packEmptyDatabase);
  fs.copyFileSync(path.join(packed, FILE), path.join(outDir, FILE));
}
