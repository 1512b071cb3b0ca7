// Takes the pictures in docs/screenshots from the running app: npm run screenshots
import fs from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { startTestServer } from '../apps/server/test/support/server.ts';
import { busyMorning } from './support/busy-morning.ts';
import { launchBrowser, openPhone, type Phone, WEB_DIR } from './support/phone.ts';
import { card, rowOf } from './support/shell-steps.ts';

const FOLDER = fileURLToPath(new URL('../docs/screenshots/', import.meta.url));
const SETTLE_MS = 600;

/** A zone in which it is now past 1 pm, so that the pictures show a working day whenever they are taken. */
function middayZone() {
  const hoursAhead = 13 - new Date().getUTCHours();
  return `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;
}

async function take({ page }: Phone, name: string) {
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot())
    .png({ palette: true, colours: 128, dither: 0 })
    .toFile(`${FOLDER}${name}.png`);
  console.log(`${name}.png`);
}

await fs.mkdir(FOLDER, { recursive: true });
const server = await startTestServer({ webDir: WEB_DIR });
const browser = await launchBrowser();
try {
  const { head } = await busyMorning(server);
  const phone = await openPhone(browser, server.url, {
    viewport: { width: 390, height: 720 },
    deviceScaleFactor: 1.5,
    timezoneId: middayZone(),
  });
  await phone.signIn(head.email);
  await rowOf(phone, 'Maria Lopez').waitFor();
  await take(phone, 'inbox');

  await phone.page.emulateMedia({ colorScheme: 'dark' });
  await take(phone, 'inbox-dark');
  await phone.page.emulateMedia({ colorScheme: 'light' });

  await rowOf(phone, 'Maria Lopez').click();
  await phone.button('No reply needed').waitFor();
  await take(phone, 'conversation');
  await phone.button('Back').click();

  await phone.openTab('Dashboard');
  await card(phone, 'Unassigned').waitFor();
  await take(phone, 'dashboard');

  for (const tab of ['Settings', 'Team']) {
    await phone.openTab(tab);
    await take(phone, tab.toLowerCase());
  }
  await phone.openTab('Channels');
  await phone.button('Connect').click();
  await take(phone, 'connect');
} finally {
  await browser.close();
  await server.close();
}
