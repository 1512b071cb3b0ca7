import { expect, test } from 'vitest';
import { chatOf } from './support/chat.ts';
import { crowdWrites } from './support/crowd.ts';
import { useStage } from './support/stage.ts';

const stage = useStage();

test('handing out 40 clients takes 3 taps, and first says who gets how many', async () => {
  const team = [];
  for (const name of ['Ana', 'Ben', 'Cho']) team.push(await stage.company.hire(name));
  await crowdWrites(stage.company, 40);
  const phone = await chatOf(stage, stage.company.head);

  await phone.page.getByRole('checkbox', { name: 'Unassigned' }).click();
  await phone.button('Share out').click();
  await phone.button('Share out 40 clients').waitFor();
  const plan = await phone.dialog('Share out').innerText();
  expect((await team[0].inbox()).items).toEqual([]);
  await phone.button('Share out 40 clients').click();

  await phone.text('40 clients shared out').waitFor();
  await expect.poll(phone.names).toEqual([]);
  for (const [index, name] of ['Ana', 'Ben', 'Cho'].entries()) {
    const { unansweredCount } = await team[index].inbox();
    expect(plan).toMatch(new RegExp(`${name}\\s+${unansweredCount} clients`));
    expect([13, 14]).toContain(unansweredCount);
  }
});

test('under rotation it takes none, and with nobody to take them Share out says what to do', async () => {
  const { head, hire } = stage.company;
  const ana = await hire('Ana');
  await head.patch('/company', { newClients: 'rotate' });
  const phone = await chatOf(stage, head);

  await crowdWrites(stage.company, 40);

  await phone.text('40 unanswered').waitFor();
  expect(await phone.row('Client 1').getAttribute('aria-label')).toContain('Assigned to Ana');
  expect((await ana.inbox()).unansweredCount).toBe(40);

  await phone.button('Manager').click();
  await phone.radio(/^Ana/).click();
  await phone.button('Share out').click();
  await phone.text('Nobody can take these clients.').waitFor();
  await phone.button('Open Team').click();
  await phone.heading('Team').waitFor();
});

test('if its open preview no longer holds, nothing is dealt until the new one is confirmed', async () => {
  const [ana, ben] = [await stage.company.hire('Ana'), await stage.company.hire('Ben')];
  await crowdWrites(stage.company, 4);
  const phone = await chatOf(stage, stage.company.head);
  await phone.page.getByRole('checkbox', { name: 'Unassigned' }).click();
  await phone.button('Share out').click();
  await phone.button('Share out 4 clients').waitFor();
  await ben.patch('/me', { away: true });

  await phone.button('Share out 4 clients').click();

  await phone.text('Nothing was shared out').waitFor();
  expect(await phone.dialog('Share out').innerText()).toMatch(/Ana\s+4 clients/);
  expect((await ana.inbox()).unansweredCount).toBe(0);
  await phone.button('Share out 4 clients').click();
  await phone.text('4 clients shared out').waitFor();
  expect((await ana.inbox()).unansweredCount).toBe(4);
});
