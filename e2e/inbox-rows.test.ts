import { expect, test } from 'vitest';
import { chatOf, MINUTE, minutesAgo } from './support/chat.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

test('rows say who is away, whose window closes, and what was promised', async () => {
  const { head, hire, client } = stage.company;
  const ana = await hire('Ana');
  await client('Closed', { at: minutesAgo(25 * 60) });
  await client('Social', { at: minutesAgo(25 * 60), channel: stage.company.socialDm });
  await client('Closing', { at: minutesAgo(22 * 60), assignee: ana });
  await client('Open', { at: minutesAgo(20 * 60) });
  const [due, later] = [await client('Due', { at: minutesAgo(30) }), await client('Later')];
  for (const { id } of [due, later]) await head.reply(id, 'I will check');
  const remind = ({ id }: { id: string }, time: number) =>
    head.put(`/conversations/${id}/follow-up`, {
      dueAt: new Date(time).toISOString(),
      note: 'Send the quote',
    });
  await remind(due, Date.now());
  await remind(later, minutesAgo(-24 * 60));
  const phone = await chatOf(stage, head);
  await ana.patch('/me', { away: true });

  await expect
    .poll(() => phone.rowText('Closing'))
    .toMatch(/Window closes in (2 h|1 h 5\d min)\s+Ana · away/);
  expect(await phone.rowText('Closed')).toContain('Window closed');
  expect(await phone.rowText('Social')).not.toContain('Window');
  expect(await phone.rowText('Open')).not.toContain('Window');
  expect(await phone.rowText('Due')).toMatch(/Send the quote\s+Follow up · <?1 min/);
  expect(await phone.rowText('Later')).toContain('Follow-up: Tomorrow');

  await phone.page.getByRole('checkbox', { name: 'Follow-ups' }).click();
  await expect.poll(phone.names).toEqual(['Due', 'Later']);
});

test('case 32: after "No reply needed", the row does not show a failed reply as sent', async () => {
  const { head, client, standIn, messenger } = stage.company;
  const carla = await client('Carla', { text: 'How much is it?' });
  const phone = await chatOf(stage, head);
  await standIn.script(messenger, ['permanent']);
  await head.reply(carla.id, 'It is 900');
  await phone.text('Not delivered').waitFor();

  await head.dismiss(carla.id);

  await expect.poll(() => phone.rowText('Carla')).toMatch(/How much is it\?\s+No reply needed/);
  expect(await phone.row('Carla').getAttribute('aria-label')).not.toContain('900');
});

test('at 320 wide a waiting row gives the question its whole line', async () => {
  const question = 'Can you deliver on Friday?';
  await stage.company.client('Carla', { text: question, at: minutesAgo(185) });
  const phone = await chatOf(stage, stage.company.head, { width: 320 });

  expect(await phone.text(question).evaluate((line) => line.scrollWidth <= line.clientWidth)).toBe(true);
});

test('a client who wants to pay and is ignored shows as overdue to the head, until answered', async () => {
  const { head, hire, client } = stage.company;
  const ana = await hire('Ana');
  const carla = await client('Carla', { text: 'I want to pay today', assignee: ana });
  const phone = await chatOf(stage, head);
  await phone.row('Carla').waitFor();
  expect([await phone.text('Overdue').count(), await phone.tray()]).toEqual([0, []]);

  await stage.server.passTime(61 * MINUTE);

  await phone.text('Overdue').waitFor();
  await expect.poll(phone.tray).toMatchObject([{ title: expect.stringContaining('Carla') }]);
  await phone.open('Carla');
  await phone.send('Here is the link');
  await expect.poll(carla.received).toEqual(['Here is the link']);
  await phone.back();
  await expect.poll(() => phone.rowText('Carla')).not.toMatch(/Overdue|Unanswered/);
  await expect.poll(phone.tray).toEqual([]);
});
