import { build, install } from './lib/set-up.mjs';

try {
  await install();
  build();
} catch (error) {
  console.error(`The set-up did not finish. ${error.message}`);
  process.exit(1);
}
// In this process, so that the server gets its signals.
await import('../dist/server/main.js');
