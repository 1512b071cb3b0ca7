import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { commandOf, npmCommand, root } from './lib/run.mjs';
import { install } from './lib/set-up.mjs';

/** @typedef {{ title: string, command: string[], reportFile?: string }} Stage */

const OUTPUT_DIR = path.join(root, 'test-output');
/** A stage of tests keeps up to two cores busy, and holds databases or browsers of up to 4 GB. */
const STAGES_AT_ONCE = Math.max(
  1,
  Math.min(os.availableParallelism() - 1, Math.floor(os.totalmem() / (4 * 2 ** 30))),
);

const total = { passed: 0, failed: 0, skipped: 0 };
const failedStages = [];

/** @type {(title: string, script: string) => Stage} */
const check = (title, script) => ({ title, command: npmCommand(['run', '--silent', script]) });

/** @type {(title: string, commandFor: (reportFile: string) => string[]) => Stage} */
function suite(title, commandFor) {
  const reportFile = path.join(OUTPUT_DIR, `${title.toLowerCase().replace(/\W+/g, '-')}.json`);
  fs.rmSync(reportFile, { force: true });
  return { title, command: commandFor(reportFile), reportFile };
}

/** @type {(project: string) => (reportFile: string) => string[]} */
const vitest = (project) => (reportFile) => [
  ...[process.execPath, commandOf('vitest'), 'run', `--project=${project}`],
  ...['--reporter=default', '--reporter=json', `--outputFile.json=${reportFile}`],
];

/** @type {(reportFile: string) => string[]} */
const jest = (reportFile) =>
  npmCommand(['test', '--silent', '-w', 'apps/mobile', '--', '--json', `--outputFile=${reportFile}`]);

/**
 * The longest come first, so that the short ones fill the cores that are left.
 * @returns {Stage[]}
 */
const allStages = () => [
  suite('Browser tests', vitest('browser')),
  suite('Server tests', vitest('server')),
  suite('Component tests', jest),
  ...(process.argv.includes('--phone-bundles') ? [check('iOS and Android bundles', 'build:native')] : []),
  check('Lint', 'lint'),
  check('Types', 'typecheck'),
  check('Format', 'format:check'),
  suite('Core tests', vitest('core')),
];

/**
 * Prints a stage's output in one piece when it ends, as several run at once.
 * @param {Stage} stage
 * @returns {Promise<void>}
 */
async function runStage({ title, command: [program, ...args], reportFile }) {
  console.log(`Started: ${title}`);
  const startedAt = performance.now();
  const child = spawn(program, args, { cwd: root, stdio: ['ignore', 'pipe', 'pipe'] });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  const succeeded = (await once(child, 'close'))[0] === 0;

  const seconds = Math.round((performance.now() - startedAt) / 1000);
  console.log(`\n== ${title}: ${succeeded ? 'passed' : 'FAILED'} in ${seconds} s\n${output.trim()}\n`);
  if (!succeeded) failedStages.push(title);
  const report = fs.existsSync(reportFile ?? '') ? JSON.parse(fs.readFileSync(reportFile, 'utf8')) : {};
  // A check counts as one test. A runner can fail with no failed test, as when a file does not load.
  total.passed += report.numPassedTests ?? (succeeded ? 1 : 0);
  total.skipped += report.numPendingTests ?? 0;
  total.failed += Math.max(report.numFailedTests ?? 0, succeeded ? 0 : 1);
}

/** @returns {Promise<boolean>} */
async function setUp() {
  try {
    await install();
    (await import('./lib/browser.mjs')).ensureBrowser();
    fs.mkdirSync(OUTPUT_DIR, { recursive: true });
    return true;
  } catch (error) {
    console.log(error.message);
    failedStages.push('Set-up');
    total.failed += 1;
    return false;
  }
}

const waiting = (await setUp()) ? allStages() : [];
await Promise.all(
  Array.from({ length: STAGES_AT_ONCE }, async () => {
    while (waiting.length > 0) await runStage(waiting.shift());
  }),
);

if (failedStages.length > 0) console.log(`Failed: ${failedStages.join(', ')}`);
if (total.skipped > 0)
  console.log(`${total.skipped} tests were skipped. Those on a PostgreSQL server need it installed.`);
console.log(`${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
