import fs from 'node:fs';
import path from 'node:path';
import zlib from 'node:zlib';
import { expoExport } from './expo.mjs';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf|otf|ico)$/;
// The two highest levels take ten times as long for a tenth less.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

/**
 * Exports the app for the web. `outDir` changes only once the export is whole.
 * @param {string} outDir
 * @returns {void}
 */
export function buildWeb(outDir) {
  if (fs.existsSync(outDir) && !isReplaceable(outDir)) {
    throw new Error(`${outDir} holds something other than a web export. Choose an empty or new folder.`);
  }
  fs.mkdirSync(path.dirname(outDir), { recursive: true });
  const workDir = fs.mkdtempSync(`${outDir}-building-`);
  try {
    const staged = path.join(workDir, 'new');
    // The web app always talks to the server that served it.
    expoExport(['--platform', 'web', '--output-dir', staged], {
      EXPO_PUBLIC_SERVER_URL: '',
      EXPO_NO_DOTENV: '1',
    });
    precompress(staged);
    if (fs.existsSync(outDir)) fs.renameSync(outDir, path.join(workDir, 'old'));
    fs.renameSync(staged, outDir);
  } finally {
    fs.rmSync(workDir, { recursive: true, force: true });
  }
}

/** @type {(dir: string) => boolean} */
const isReplaceable = (dir) => fs.readdirSync(dir).length === 0 || fs.existsSync(path.join(dir, '_expo'));

/** @type {(dir: string) => void} */
function precompress(dir) {
  for (const name of fs.readdirSync(dir, { recursive: true, encoding: 'utf8' })) {
    if (!COMPRESSIBLE.test(name)) continue;
    const file = path.join(dir, name);
    const content = fs.readFileSync(file);
    fs.writeFileSync(`${file}.gz`, zlib.gzipSync(content));
    fs.writeFileSync(`${file}.br`, zlib.brotliCompressSync(content, BROTLI));
  }
}
