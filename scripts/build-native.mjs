import path from 'node:path';
import { expoExport } from './lib/expo.mjs';
import { checkNativeSettings } from './lib/native-settings.mjs';
import { root } from './lib/run.mjs';
import { install } from './lib/set-up.mjs';

await install();
checkNativeSettings();
// Hermes ships its Linux compiler for x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
// Metro's cache does not notice that these variables changed.
const clear = process.env.EXPO_PUBLIC_SERVER_URL || process.env.EXPO_PUBLIC_ALLOW_LAN ? ['--clear'] : [];
const outDir = path.join(root, 'dist/native');
expoExport(['--platform', 'ios', '--platform', 'android', '--output-dir', outDir, ...bytecode, ...clear]);
