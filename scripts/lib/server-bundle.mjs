import fs from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import { root } from './run.mjs';

// The bundled CommonJS packages expect these.
const COMMON_JS_NAMES = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);
const __dirname = import.meta.dirname;`;

/**
 * Bundles the server into `outDir`/main.js, with the stand-in's page beside it.
 * Packages with binaries stay outside, as the root's dependencies.
 * @param {string} outDir
 * @returns {Promise<void>}
 */
export async function bundleServer(outDir) {
  const { dependencies } = JSON.parse(fs.readFileSync(path.join(root, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: root,
    entryPoints: ['apps/server/src/cli/main.ts'],
    outdir: outDir,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20.19',
    external: Object.keys(dependencies),
    banner: { js: COMMON_JS_NAMES },
    logLevel: 'warning',
  });
  fs.cpSync(path.join(root, 'packages/stand-in/src/page'), path.join(outDir, 'page'), { recursive: true });
}
