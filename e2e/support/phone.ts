import { fileURLToPath } from 'node:url';
import {
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  chromium,
  type Page,
} from 'playwright-core';
import { findBrowser } from '../../scripts/lib/browser.mjs';

/** The export that the tests run. `npm test` and `npm run build:web` both make it. */
export const WEB_DIR = process.env.WEB_DIR ?? fileURLToPath(new URL('../../dist/web', import.meta.url));

const LOOPBACK = new Set(['127.0.0.1', 'localhost', '[::1]']);
const PATIENCE_MS = 20_000;

const DISABLED_FEATURES = [
  // Chromium's own pages, which it would load for each phone at as much cost as the app.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup', 'WebUIReloadButton'],
  ...['InitialWebUI', 'PreloadTopChromeWebUI', 'SpareRendererForSitePerProcess'],
  // This list replaces Playwright's, which relies on these being off.
  ...['PaintHolding', 'DestroyProfileOnBrowserClose', 'AvoidUnnecessaryBeforeUnloadCheckSync'],
  ...['HttpsUpgrades', 'ThirdPartyStoragePartitioning', 'AvoidCorsURLLoaderRestartOnRedirect'],
  ...['MediaRouter', 'LensOverlay', 'OptimizationHints', 'NetworkTimeServiceQuerying', 'AimEnabled'],
];

export function launchBrowser() {
  return chromium.launch({
    executablePath: findBrowser(),
    args: [
      // No name resolves, so that not even the browser's own services reach an outside host.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--disable-gpu',
      '--disable-software-rasterizer',
      `--disable-features=${DISABLED_FEATURES.join(',')}`,
    ],
  });
}

/** Playwright's own options pass through, such as `colorScheme: 'dark'` and `locale: 'es-MX'`. */
export interface PhoneOptions extends BrowserContextOptions {
  width?: number;
  /** A phone's text size setting, where 1 is the usual. */
  textScale?: number;
  /** Runs before the app loads: for init scripts, routes and a fake clock. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** The app in a browser profile of its own, at the size of a phone. */
export async function openPhone(browser: Browser, url: string, phoneOptions: PhoneOptions = {}) {
  const { width = 390, textScale, prepare, ...options } = phoneOptions;
  const context = await browser.newContext({
    viewport: { width, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    permissions: ['notifications'],
    reducedMotion: 'reduce',
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const faults = watchForFaults(context);
  if (textScale) await context.addInitScript(scaleText, textScale);

  const page = await context.newPage();
  await prepare?.(page);
  await page.goto(url);
  return { ...controlsOf(page), ...faults, page, context };
}

/** Browsers have no such setting for sizes in pixels. React Native gives each of its texts a `dir`. */
function scaleText(scale: number) {
  const sheet = new CSSStyleSheet();
  sheet.replaceSync(`[dir="auto"]:not([dir="auto"] *) { zoom: ${scale} }`);
  document.adoptedStyleSheets.push(sheet);
}

/** What no test may cause: an uncaught or logged error, a blocked resource, a request to an outside host. */
function watchForFaults(context: BrowserContext) {
  const seen: string[] = [];
  const expected: RegExp[] = [];
  context.on('weberror', (event) => seen.push(`Page error: ${event.error().stack}`));
  context.on('console', (line) => {
    // The browser's own lines, such as those about failed requests, have no arguments.
    const isLoggedError = line.type() === 'error' && line.args().length > 0;
    if (isLoggedError || line.text().includes('Content Security Policy')) seen.push(line.text());
  });
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !LOOPBACK.has(hostname))
      seen.push(`Outside request: ${request.url()}`);
  });
  return {
    faults: () => seen.filter((fault) => !expected.some((pattern) => pattern.test(fault))),
    /** For a test that provokes an error on purpose. */
    expectError: (pattern: RegExp) => void expected.push(pattern),
  };
}

export type Phone = Awaited<ReturnType<typeof openPhone>>;

/** Finds things as a screen reader does, which leaves out the tabs and screens that lie underneath. */
export function controlsOf(page: Page) {
  type Name = string | RegExp;
  const byRole = (role: Parameters<Page['getByRole']>[0]) => (name: Name) =>
    page.getByRole(role, { name, exact: true });
  const field = byRole('textbox');
  const tab = (name: string) => page.getByRole('tab', { name });
  const onTop = page.locator('xpath=//*[not(ancestor-or-self::*[@aria-hidden="true"])]');

  return {
    button: byRole('button'),
    field,
    heading: byRole('heading'),
    radio: byRole('radio'),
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
    keptForOffline: () =>
      page.evaluate(async () => {
        await navigator.serviceWorker.ready;
        while (!(await caches.match('/'))) await new Promise((done) => setTimeout(done, 50));
      }),
  };
}
