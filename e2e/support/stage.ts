import fs from 'node:fs';
import path from 'node:path';
import type { Browser } from 'playwright-core';
import { afterAll, afterEach, beforeAll, beforeEach, expect, type TestContext } from 'vitest';
import type { Company } from '../../apps/server/test/support/company.ts';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../apps/server/test/support/server.ts';
import { launchBrowser, openPhone, type Phone, type PhoneOptions, WEB_DIR } from './phone.ts';

const FAILURES_DIR = path.resolve(import.meta.dirname, '../../test-output');

/** A real server and a browser for the enclosing suite, and a new company for each of its tests. */
export function useStage(serverOptions: TestServerOptions = {}) {
  let browser: Browser;
  const phones: Phone[] = [];

  const stage = {
    server: undefined as unknown as TestServer,
    company: undefined as unknown as Company,

    /** A phone on the Sign-in screen. It closes with the test. */
    async newPhone(options?: PhoneOptions) {
      const phone = await openPhone(browser, stage.server.url, {
        ...options,
        async prepare(page) {
          // Once the service worker has claimed the page, Chromium no longer lets routing be switched on.
          await page.context().route('**/never-requested', (route) => route.abort());
          await options?.prepare?.(page);
        },
      });
      phones.push(phone);
      return phone;
    },

    /** A phone on which this person has just signed in, with a session of its own. */
    async phoneOf({ email }: { email: string }, options: PhoneOptions = {}) {
      const language = options.locale?.startsWith('es') ? 'es' : 'en';
      const signIn = { email, code: '000000', language };
      const { token, ...me } = await stage.server.anonymous.post('/auth/code/verify', signIn);
      const { userId } = me.user;
      const records = {
        'sales-chat.credentials.v1': { session: { token, userId }, unrevoked: [] },
        [`sales-chat/${userId}/me/v1/current`]: me,
      };
      const phone = await stage.newPhone({
        ...options,
        async prepare(page) {
          await page.addInitScript(storeOnce, records);
          await options.prepare?.(page);
        },
      });
      await phone.page.locator('h1, [role="heading"]').first().waitFor();
      return phone;
    },
  };

  beforeAll(async () => {
    if (!fs.existsSync(WEB_DIR)) throw new Error('There is no web export to test. Run "npm run build:web".');
    [stage.server, browser] = await Promise.all([
      startTestServer({ ...serverOptions, webDir: WEB_DIR }),
      launchBrowser(),
    ]);
  });
  beforeEach(async () => {
    stage.company = await stage.server.newCompany();
  });
  afterEach(async ({ task }) => {
    const used = phones.splice(0);
    const faults = used.flatMap((phone) => phone.faults());
    if (task.result?.state === 'fail') await keepPictures(task, used);
    await Promise.all(used.map(({ context }) => context.close()));
    stage.server.reset();
    expect(faults).toEqual([]);
  });
  afterAll(async () => {
    await browser?.close();
    await stage.server?.close();
  });
  return stage;
}

/** Only at the first load, so that a reload finds what the app itself left. */
function storeOnce(records: Record<string, unknown>) {
  if (location.protocol !== 'http:' || sessionStorage.hasSignedIn) return;
  sessionStorage.hasSignedIn = true;
  for (const [key, value] of Object.entries(records)) localStorage.setItem(key, JSON.stringify(value));
}

function keepPictures(task: TestContext['task'], phones: Phone[]) {
  const name = task.name.replace(/\W+/g, '-').slice(0, 80);
  return Promise.allSettled(
    phones.map(({ page }, index) =>
      page.screenshot({ path: path.join(FAILURES_DIR, `${name}-${index + 1}.png`) }),
    ),
  );
}
