import { expect, test } from 'vitest';
import { lastMessage, picture, rowsOf } from '../apps/server/test/channels/helpers.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

async function writeAs(name: string, channel: { type: string; accountRef: string }) {
  const phone = await stage.newPhone();
  await phone.page.goto(`${stage.server.url}/stand-in/`);
  const { type, accountRef } = channel;
  await phone.page.getByLabel('Channel', { exact: true }).selectOption(JSON.stringify({ type, accountRef }));
  await phone.field('Your name').fill(name);
  return phone;
}

test.each(['messenger', 'socialDm'] as const)(
  'the stand-in page writes as a %s client, shows replies, and can refuse one',
  async (type) => {
    const { company } = stage;
    const { page, field, button } = await writeAs('Zoë', company[type]);
    const bubbles = () => page.getByRole('listitem').allInnerTexts();

    await field('Message').fill('<b>In stock?</b>');
    const buffer = await picture().png().toBuffer();
    await page.getByLabel('Photo').setInputFiles({ name: 'chair.png', mimeType: 'image/png', buffer });
    await button('Send').click();
    await expect.poll(bubbles).toEqual(['<b>In stock?</b>']);
    await expect
      .poll(() => rowsOf(company))
      .toMatchObject([{ contact: { name: 'Zoë' }, lastPreviewKind: 'photo' }]);
    const { id } = (await rowsOf(company))[0]!;

    const outcome = page.getByLabel('What happens to the next reply');
    await Promise.all([page.waitForResponse('**/api/script'), outcome.selectOption('window_closed')]);
    expect(await company.head.reply(id, 'Too late')).toMatchObject({ failure: { code: 'window_closed' } });
    await company.head.reply(id, '<i>Yes</i>');
    await expect.poll(bubbles).toEqual(['<b>In stock?</b>', '<i>Yes</i>']);
    await expect.poll(() => outcome.inputValue()).toBe('');
  },
);

test('the page writes as of an earlier time, quotes, speaks, calls, and fills the Inbox', async () => {
  const { company } = stage;
  const { page, field, button } = await writeAs('Zoë', company.messenger);
  const bubbles = (count: number) => expect.poll(() => page.getByRole('listitem').count()).toBe(count);
  await page.getByLabel('Written').selectOption('1800');
  await field('Message').fill('Two chairs');
  await button('Send').click();
  await bubbles(1);
  const { id } = (await rowsOf(company))[0]!;
  expect(await company.head.reply(id, 'Yes')).toMatchObject({ failure: { code: 'window_closed' } });

  await page.getByLabel('Written').selectOption('0');
  await page.getByLabel('Quoting').selectOption({ label: 'Two chairs' });
  await button('Voice note').click();
  await bubbles(2);
  expect(await lastMessage(company, id)).toMatchObject({ kind: 'voice', quoted: { text: 'Two chairs' } });
  await button('Missed call').click();
  await bubbles(3);
  expect((await lastMessage(company, id)).kind).toBe('missed_call');

  await button('Write as a dozen clients').click();
  await page.getByText('12 clients have written').waitFor();
  expect(await rowsOf(company)).toHaveLength(13);
});

function oneSecondOfSound() {
  const header = '52494646641f000057415645666d74201000000001000100401f0000401f00000100080064617461401f0000';
  return Buffer.concat([Buffer.from(header, 'hex'), Buffer.alloc(8000, 128)]);
}

test('a client’s audio plays from its signed link', async () => {
  const { company, server } = stage;
  await company.standIn.write(company.messenger, 'Ana', '', {
    photo: { mime: 'audio/wav', bytes: oneSecondOfSound() },
  });
  const attachment = async () => (await lastMessage(company, (await rowsOf(company))[0]!.id)).attachments[0]!;
  await expect.poll(async () => (await attachment()).download).toBeUndefined();

  const { page } = await stage.newPhone();
  await page.goto(server.url + (await company.head.get(`${(await attachment()).url}/link`)).url);
  await expect.poll(() => page.evaluate(() => document.querySelector('video')?.duration)).toBe(1);
});
