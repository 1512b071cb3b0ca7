import path from 'node:path';
import { root } from './lib/run.mjs';
import { bundleServer } from './lib/server-bundle.mjs';

await bundleServer(path.join(root, 'dist/server'));
