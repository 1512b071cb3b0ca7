// Making an embedded database takes 750 MB of memory, so the build does it and a first start only unpacks it.
import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import { pack } from 'tar-stream';
import { root } from './lib/run.mjs';

// The tests copy this folder.
const folder = path.join(root, 'dist/empty-database');
fs.mkdirSync(path.join(root, 'dist/server'), { recursive: true });
await (await PGlite.create(folder)).close();

const tar = pack();
for (const found of fs.readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort()) {
  const [name, file] = [found.replaceAll(path.sep, '/'), path.join(folder, found)];
  if (fs.statSync(file).isDirectory()) tar.entry({ name, type: 'directory' });
  else tar.entry({ name }, fs.readFileSync(file));
}
tar.finalize();
await pipeline(tar, createGzip(), fs.createWriteStream(path.join(root, 'dist/server/empty-database.tar.gz')));
