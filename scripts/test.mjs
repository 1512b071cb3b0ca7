import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { root, runNpm } from './lib/run.mjs';
import { install } from './lib/set-up.mjs';

const REPORTS = path.join(root, 'test-output/reports');
const env = {
  ...process.env,
  WIREIT_FAILURES: 'continue',
  WIREIT_LOGGER: 'simple',
  // A suite holds databases or browsers of up to 4 GB.
  WIREIT_PARALLEL: String(
    Math.max(1, Math.min(os.availableParallelism(), Math.floor(os.totalmem() / 2 ** 32))),
  ),
};

fs.rmSync(REPORTS, { recursive: true, force: true });
fs.mkdirSync(REPORTS, { recursive: true });
try {
  await install();
  (await import('./lib/browser.mjs')).ensureBrowser();
  runNpm(['run', '--silent', process.argv.includes('--phone-bundles') ? 'test:ci' : 'test:all'], { env });
} catch (error) {
  console.log(error.message);
  process.exitCode = 1;
}

const reports = fs.readdirSync(REPORTS).map((name) => JSON.parse(fs.readFileSync(path.join(REPORTS, name))));
/** @type {(field: string) => number} */
const total = (field) => reports.reduce((sum, report) => sum + report[field], 0);
// A run can fail with no failed test, as when the linter objects or a file does not load.
const failed = Math.max(total('numFailedTests'), process.exitCode ?? 0);
const skipped = total('numPendingTests') > 0 ? `, ${total('numPendingTests')} skipped` : '';
console.log(`${total('numPassedTests')} passed, ${failed} failed${skipped}`);
