import { DAY, HOUR } from '@sales-chat/core';
import { expect, test } from 'vitest';
import { type Chat, chatOf, minutesAgo } from './support/chat.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

/** Each waits a minute less than the one before. */
async function waitingClients(...names: string[]) {
  const clients = [];
  for (const [index, name] of names.entries())
    clients.push(await stage.company.client(name, { text: `I am ${name}`, at: minutesAgo(30 - index) }));
  return clients;
}

async function goNext(phone: Chat, name: string) {
  await phone.button('Next').click();
  await phone.bubble(`I am ${name}`).waitFor();
}

const noNext = (phone: Chat) => phone.button('Next').waitFor({ state: 'detached' });

test('Next with a saved reply is at most 4 taps, and Send and "No reply needed" are one each', async () => {
  await stage.company.head.post('/saved-replies', { title: 'Price', text: 'It is 90.' });
  const [carla, dora, eva] = await waitingClients('Carla', 'Dora', 'Eva');
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');
  await phone.page.evaluate(`taps = 0; addEventListener('pointerdown', () => taps++, true)`);
  const takeTaps = () => phone.page.evaluate<number>('[taps, (taps = 0)][0]');

  await phone.send('Coming right up');
  await expect.poll(carla.received).toEqual(['Coming right up']);
  expect(await takeTaps()).toBe(1);

  await goNext(phone, 'Dora');
  await phone.button('Saved replies').click();
  await phone.button(/^Price/).click();
  await phone.button('Send').click();
  await expect.poll(dora.received).toEqual(['It is 90.']);
  await expect.poll(() => stage.company.head.row(dora.id)).toMatchObject({ state: 'answered' });
  expect(await takeTaps()).toBeLessThanOrEqual(4);

  await goNext(phone, 'Eva');
  await takeTaps();
  await phone.dismiss();
  await expect.poll(() => stage.company.head.row(eva.id)).toMatchObject({ state: 'dismissed' });
  expect(await takeTaps()).toBe(1);
});

test('it opens each wait once, answered or not, and starts afresh from the Inbox', async () => {
  const [carla] = await waitingClients('Carla', 'Dora', 'Eva');
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Dora');

  await goNext(phone, 'Carla');
  await goNext(phone, 'Eva');
  await noNext(phone);

  await stage.company.head.reply(carla.id, 'Hello');
  await carla.write('I am Carla again');
  await goNext(phone, 'Carla again');
  await noNext(phone);

  await phone.back();
  await phone.open('Eva');
  await goNext(phone, 'Dora');
});

test('a double tap on it skips nobody and ends no wait', async () => {
  await waitingClients('Carla', 'Dora', 'Eva');
  const phone = await chatOf(stage, stage.company.head);
  await phone.open('Carla');

  // The second tap comes as soon as the next conversation is drawn.
  await phone.page.evaluate(() => {
    const next = () => document.querySelector<HTMLElement>('[aria-label="Next"]');
    const first = next();
    new MutationObserver((_, observer) => {
      if (!next() || next() === first || !document.body.innerText.includes('I am Dora')) return;
      observer.disconnect();
      next()?.click();
    }).observe(document.body, { childList: true, subtree: true });
  });
  await goNext(phone, 'Dora');

  await goNext(phone, 'Eva');
  expect((await stage.company.head.inbox()).unansweredCount).toBe(3);
});

test('it passes over those whom no reply can reach, and those whose reply is on its way', async () => {
  const { head, client, standIn, messenger, socialDm } = stage.company;
  await standIn.setTemplates(messenger, []);
  await client('Silent', { channel: socialDm, at: Date.now() - 8 * DAY });
  await client('Lapsed', { at: Date.now() - 30 * HOUR });
  const [slow] = await waitingClients('Slow', 'Queued', 'Carla', 'Dora');
  await standIn.script(messenger, ['hold']);
  const slowReply = head.reply(slow.id, 'One moment');
  await expect.poll(() => head.row(slow.id)).toMatchObject({ lastSeq: 2 });
  const phone = await chatOf(stage, head);
  await expect.poll(phone.stored).toMatch(/^(?=.*One moment)(?=.*history\/.*I am Dora)/);
  const templates = phone.page.waitForResponse(/\/templates$/);
  await phone.open('Queued');
  await (await templates).finished();
  await phone.setOffline(true);
  await phone.send('With you shortly');
  await phone.back();
  await phone.open('Carla');

  await goNext(phone, 'Dora');

  await noNext(phone);
  await standIn.release(messenger);
  await slowReply;
});

test.each([
  { width: 320, locale: 'es-MX' },
  { width: 320, locale: 'es-MX', textScale: 1.5 },
  { width: 390, locale: 'en-US' },
])('nothing that ends a wait lies in the column of Next or Send, with %o', async (options) => {
  const { head } = stage.company;
  await head.patch('/me', { language: options.locale.slice(0, 2) });
  const [, dora, eva] = await waitingClients('Carla', 'Dora', 'Eva');
  for (const { id } of [dora, eva]) {
    for (const time of [Date.now(), Date.now() + DAY])
      await head.put(`/conversations/${id}/follow-up`, { dueAt: new Date(time), note: 'Ask the workshop' });
  }
  const phone = await chatOf(stage, head, options);
  const edges = (name: RegExp, edge: 'left' | 'right') =>
    phone.button(name).evaluateAll((all, edge) => all.map((one) => one.getBoundingClientRect()[edge]), edge);
  const goingOn: number[] = [];
  const ending: number[] = [];

  await phone.open('Carla');
  for (const name of ['Carla', 'Dora', 'Eva']) {
    await phone.bubble(`I am ${name}`).waitFor();
    goingOn.push(...(await edges(/^(Next|Send|Siguiente|Enviar)$/, 'left')));
    ending.push(...(await edges(/^(No reply needed|Done|No requiere respuesta|Hecho)$/, 'right')));
    if (name !== 'Eva') await phone.button(/^(Next|Siguiente)$/).click();
  }

  expect([goingOn.length, ending.length]).toEqual([5, 7]);
  expect(Math.max(...ending)).toBeLessThanOrEqual(Math.min(...goingOn));
});
