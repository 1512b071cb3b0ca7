import { fileURLToPath } from 'node:url';
import { type Browser, type BrowserContextOptions, chromium, type Page } from 'playwright-core';
import { findBrowser } from '../../scripts/lib/browser.mjs';

/** The export that the tests run. `npm test` and `npm run build:web` both make it. */
export const WEB_DIR = process.env.WEB_DIR ?? fileURLToPath(new URL('../../dist/web', import.meta.url));

const LOOPBACK = new Set(['127.0.0.1', 'localhost', '[::1]']);
const PATIENCE_MS = 20_000;

export function launchBrowser() {
  return chromium.launch({
    executablePath: findBrowser(),
    // No name resolves, so that not even the browser's own services reach an outside host.
    args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost'],
  });
}

export interface PhoneOptions extends BrowserContextOptions {
  /** Runs before the app loads: for init scripts, routes and a fake clock. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** The app in a browser profile of its own, at the size of a phone. */
export async function openPhone(browser: Browser, url: string, { prepare, ...options }: PhoneOptions = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['notifications'],
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);

  /** Whatever no test may cause: an uncaught error, a blocked resource, a request to an outside host. */
  const faults: string[] = [];
  context.on('weberror', (event) => faults.push(`Page error: ${event.error().stack}`));
  context.on(
    'console',
    (line) => line.text().includes('Content Security Policy') && faults.push(line.text()),
  );
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !LOOPBACK.has(hostname))
      faults.push(`Outside request: ${request.url()}`);
  });

  const page = await context.newPage();
  await prepare?.(page);
  await page.goto(url);
  return { ...controlsOf(page), page, context, faults };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** Finds things as a screen reader does, which leaves out the tabs and screens that lie underneath. */
function controlsOf(page: Page) {
  type Name = string | RegExp;
  const byRole = (role: Parameters<Page['getByRole']>[0]) => (name: Name) =>
    page.getByRole(role, { name, exact: true });
  const [button, field, heading, radio] = (['button', 'textbox', 'heading', 'radio'] as const).map(byRole);
  const tab = (name: string) => page.getByRole('tab', { name });
  const onTop = page.locator('xpath=//*[not(ancestor-or-self::*[@aria-hidden="true"])]');

  return {
    button,
    field,
    heading,
    radio,
    tab,
    dialog: byRole('dialog'),
    /** Matches a part of the text. */
    text: (words: Name) => page.getByText(words).and(onTop).filter({ visible: true }),
    tabNames: () =>
      page.getByRole('tab').evaluateAll((tabs) => tabs.map((one) => one.ariaLabel?.split(',')[0])),
    openTab: (name: string) => tab(name).click(),

    /** Through the Sign-in screen, in any language, with local mode's code. */
    async signIn(email: string) {
      await field(/^(Email|Correo)$/).fill(email);
      await page.keyboard.press('Enter');
      const code = field(/^(Code|Código)$/);
      await code.fill('000000');
      await page.keyboard.press('Enter');
      await code.waitFor({ state: 'detached' });
    },

    /** Waits until the app's files are kept, so that it can be reloaded with no network. */
    keptForOffline: () => page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined)),
  };
}
