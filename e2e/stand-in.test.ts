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
