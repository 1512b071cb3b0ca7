import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import zlib from 'node:zlib';
import { expoExport } from './lib/expo.mjs';
import { root } from './lib/run.mjs';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ico)$/;
// The two highest levels take ten times as long for a tenth less.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

const [outDir, staged] = ['dist/web', 'dist/web.new'].map((folder) => path.join(root, folder));
// The web app always talks to the server that served it.
expoExport(['--platform', 'web', '--output-dir', staged], {
  EXPO_PUBLIC_SERVER_URL: '',
  EXPO_NO_DOTENV: '1',
});
addFont(staged);
listFiles(staged);
precompress(staged);
// A running server keeps the old export until the new one is whole.
fs.rmSync(outDir, { recursive: true, force: true });
fs.renameSync(staged, outDir);

/**
 * Declares Inter in the page, with a file for each script, which the browser fetches when a text needs it.
 * Expo's export does not follow a style sheet to its fonts.
 * @type {(dir: string) => void}
 */
function addFont(dir) {
  const styleSheet = createRequire(import.meta.url).resolve('@fontsource-variable/inter/wght.css');
  const faces = fs.readFileSync(styleSheet, 'utf8').replace(/\.\/files\/([\w-]+)\.woff2/g, (file, name) => {
    const content = fs.readFileSync(path.join(path.dirname(styleSheet), file));
    const address = `/assets/${name}.${createHash('md5').update(content).digest('hex')}.woff2`;
    fs.writeFileSync(path.join(dir, address), content);
    return address;
  });
  const latin = faces.match(/\/assets\/inter-latin-wght[^)]+/)?.[0];
  const head = `<link rel="preload" href="${latin}" as="font" crossorigin /><style>${faces}</style></head>`;
  const page = path.join(dir, 'index.html');
  fs.writeFileSync(page, fs.readFileSync(page, 'utf8').replace('</head>', head));
}

/**
 * The app keeps these for use with no network, whether or not it has needed them yet.
 * @type {(dir: string) => void}
 */
function listFiles(dir) {
  const files = fs
    .readdirSync(dir, { recursive: true, encoding: 'utf8' })
    .map((name) => `/${name.split(path.sep).join('/')}`)
    .filter(
      (address) => /^\/(_expo|assets)\//.test(address) && fs.statSync(path.join(dir, address)).isFile(),
    );
  fs.writeFileSync(path.join(dir, 'app-files.json'), JSON.stringify(files));
}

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
