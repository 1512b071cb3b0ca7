import fs from 'node:fs';
import path from 'node:path';
import { commandOf, root, run, runNpm } from './lib/run.mjs';
import { build, install } from './lib/set-up.mjs';

const total = { passed: 0, failed: 0, skipped: 0 };
const failedSteps = [];

/** @type {(title: string, work: () => unknown) => Promise<boolean>} */
async function attempt(title, work) {
  console.log(`\n== ${title}`);
  try {
    await work();
    return true;
  } catch (error) {
    console.log(error.message);
    failedSteps.push(title);
    return false;
  }
}

/** @type {(title: string, work: () => unknown) => Promise<void>} */
async function check(title, work) {
  total[(await attempt(title, work)) ? 'passed' : 'failed'] += 1;
}

/** @type {(title: string, work: (reportFile: string) => unknown) => Promise<void>} */
async function suite(title, work) {
  const reportFile = path.join(root, 'test-output', `${title.toLowerCase().replace(/\W+/g, '-')}.json`);
  fs.mkdirSync(path.dirname(reportFile), { recursive: true });
  fs.rmSync(reportFile, { force: true });
  const succeeded = await attempt(title, () => work(reportFile));
  const report = fs.existsSync(reportFile) ? JSON.parse(fs.readFileSync(reportFile, 'utf8')) : {};
  total.passed += report.numPassedTests ?? 0;
  total.skipped += report.numPendingTests ?? 0;
  // A runner can fail with no failed test, as when a file does not load.
  total.failed += Math.max(report.numFailedTests ?? 0, succeeded ? 0 : 1);
}

/** @type {(project: string) => (reportFile: string) => void} */
const vitest = (project) => (reportFile) => {
  const reporters = ['--reporter=default', '--reporter=json', `--outputFile.json=${reportFile}`];
  run(process.execPath, [commandOf('vitest'), 'run', `--project=${project}`, ...reporters]);
};

async function setUp() {
  await install();
  await build();
}

if (await attempt('Set-up', setUp)) {
  await check('Lint', () => runNpm(['run', '--silent', 'lint']));
  await check('Format', () => runNpm(['run', '--silent', 'format:check']));
  await check('Types', () => runNpm(['run', '--silent', 'typecheck']));
  if (process.argv.includes('--phone-bundles')) {
    await check('iOS and Android bundles', () => runNpm(['run', '--silent', 'build:native']));
  }
  await suite('Core tests', vitest('core'));
  await suite('Server tests', vitest('server'));
  await suite('Component tests', (file) =>
    runNpm(['test', '-w', 'apps/mobile', '--', '--json', `--outputFile=${file}`]),
  );
  await suite('Browser tests', async (file) => {
    (await import('./lib/browser.mjs')).ensureBrowser();
    vitest('browser')(file);
  });
} else {
  total.failed += 1;
}

console.log();
if (failedSteps.length > 0) console.log(`Failed: ${failedSteps.join(', ')}`);
if (total.skipped > 0)
  console.log(`${total.skipped} tests were skipped. Those on a PostgreSQL server need it installed.`);
console.log(`${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
