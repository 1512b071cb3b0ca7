// Takes the pictures in docs/screenshots from the running app: npm run screenshots
import fs from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { WEEKDAYS } from '@sales-chat/core';
import sharp from 'sharp';
import { startTestServer } from '../apps/server/test/support/server.ts';
import { busyMorning } from './support/busy-morning.ts';
import { launchBrowser, openPhone, type Phone, WEB_DIR } from './support/phone.ts';
import { card, openCompanyPage, rowOf } from './support/shell-steps.ts';

const FOLDER = fileURLToPath(new URL('../docs/screenshots/', import.meta.url));
const SETTLE_MS = 600;

/** A zone in which it is now past 1 pm, so that the pictures show a working day whenever they are taken. */
function middayZone() {
  const hourIn = (timeZone: string) => new Date().toLocaleString('en-GB', { timeZone, hour: 'numeric' });
  const zones = ['Europe/Madrid', ...Intl.supportedValuesOf('timeZone')];
  return zones.find((zone) => hourIn(zone) === '13') ?? 'UTC';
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
  const hours = Object.fromEntries(
    WEEKDAYS.slice(0, 6).map((day) => [day, [{ from: '09:00', to: '19:00' }]]),
  );
  await head.patch('/company', { timeZone: middayZone(), hours });
  const phone = await openPhone(browser, server.url, {
    viewport: { width: 390, height: 720 },
    deviceScaleFactor: 1.5,
    timezoneId: middayZone(),
  });
  await phone.signIn(head.email);
  await phone.text('Overdue').waitFor();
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
  await openCompanyPage(phone);
  await take(phone, 'company');
  await phone.button('Back').click();
  await phone.openTab('Channels');
  await phone.button('Connect').click();
  await take(phone, 'connect');
  await phone.button('Close').click();

  await phone.openTab('Inbox');
  await rowOf(phone, 'Maria Lopez').click();
  await phone.text('Smoked, please').waitFor();
  await phone.field('Message').fill('Let me ask the driver, and I will get back to you.');
  await phone.button('Send').click();
  await phone.button('Remind me').click();
  await phone.field('Note (optional)').fill('Friday delivery');
  await take(phone, 'follow-up');
  await phone.button(/^In 1 hour/).click();

  await phone.button('Next').click();
  // It takes a tap once the client's message has been seen.
  await phone.button('No reply needed').click({ trial: true });
  await phone.button('Send a template').click();
  await phone.button(/^quote ready/).click();
  await phone.field('Quote').fill('Q-117');
  await take(phone, 'template');
} finally {
  await browser.close();
  await server.close();
}
