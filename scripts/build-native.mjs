import path from 'node:path';
import { expoExport } from './lib/expo.mjs';
import { root } from './lib/run.mjs';

// Hermes ships its Linux compiler for x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const outDir = path.join(root, 'dist/native');
expoExport(['--platform', 'ios', '--platform', 'android', '--output-dir', outDir, ...bytecode]);
