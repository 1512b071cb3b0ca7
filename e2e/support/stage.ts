import fs from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { afterAll, afterEach, beforeAll, beforeEach, expect, type TestContext } from 'vitest';
import type { Company } from '../../apps/server/test/support/company.ts';
import { startTestServer, type TestServer } from '../../apps/server/test/support/server.ts';
import { launchBrowser, openPhone, type Phone, type PhoneOptions, WEB_DIR } from './phone.ts';

const FAILURES_DIR = path.resolve(import.meta.dirname, '../../test-output');

/** A real server and a browser for the enclosing suite, and a new company for each of its tests. */
export function useStage(env: Record<string, string> = {}) {
  let browser: Browser;
  const phones: Phone[] = [];

  const stage = {
    server: undefined as unknown as TestServer,
    company: undefined as unknown as Company,

    /** A phone on the Sign-in screen. It closes with the test. */
    async newPhone(options?: PhoneOptions) {
      const phone = await openPhone(browser, stage.server.url, options);
      phones.push(phone);
      return phone;
    },

    /** A phone on which this person has just signed in. */
    async phoneOf({ email }: { email: string }, options?: PhoneOptions) {
      const phone = await stage.newPhone(options);
      await phone.signIn(email);
      return phone;
    },
  };

  beforeAll(async () => {
    if (!fs.existsSync(WEB_DIR)) throw new Error('There is no web export to test. Run "npm run build:web".');
    [stage.server, browser] = await Promise.all([startTestServer({ env, webDir: WEB_DIR }), launchBrowser()]);
  });
  beforeEach(async () => {
    stage.company = await stage.server.newCompany();
  });
  afterEach(async ({ task }) => {
    const used = phones.splice(0);
    const faults = used.flatMap((phone) => phone.faults);
    if (task.result?.state === 'fail') await keepPictures(task, used);
    await Promise.all(used.map(({ context }) => context.close()));
    stage.server.clock.reset();
    expect(faults).toEqual([]);
  });
  afterAll(async () => {
    await browser?.close();
    await stage.server?.close();
  });
  return stage;
}

function keepPictures(task: TestContext['task'], phones: Phone[]) {
  const name = task.name.replace(/\W+/g, '-').slice(0, 80);
  return Promise.allSettled(
    phones.map(({ page }, index) =>
      page.screenshot({ path: path.join(FAILURES_DIR, `${name}-${index + 1}.png`) }),
    ),
  );
}
