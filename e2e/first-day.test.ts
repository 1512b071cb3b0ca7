import { expect, test } from 'vitest';
import type { Phone } from './support/phone.ts';
import { connectChannel, createCompany, figuresOf, invite, rowOf } from './support/shell-steps.ts';
import { useStage } from './support/stage.ts';

const MESSENGER = { type: 'messenger', accountRef: '15550101' } as const;
const SOCIAL_DM = { type: 'social_dm', accountRef: '17000101' } as const;

/** Times are seconds after the shop opens. With no `answer`, the client is left waiting. */
const CLIENTS = [
  { name: 'Maria', channel: MESSENGER, wrote: 0, manager: 'ana', answer: 'reply', at: 420 },
  { name: 'Tom', channel: SOCIAL_DM, wrote: 60, manager: 'ben', answer: 'reply', at: 505 },
  { name: 'Yuki', channel: SOCIAL_DM, wrote: 120, manager: 'ana', answer: 'dismiss', at: 600 },
  { name: 'Omar', channel: MESSENGER, wrote: 180, manager: 'ana', answer: 'reply', at: 730 },
  { name: 'Daniel', channel: MESSENGER, wrote: 240, manager: 'ben' },
  { name: 'Priya', channel: SOCIAL_DM, wrote: 300 },
];
const CLOSING = 1800;

function workOutFigures(manager?: string) {
  const theirs = CLIENTS.filter((client) => client.manager === manager);
  const waiting = theirs.filter(({ answer }) => !answer);
  const now = {
    'Unanswered now': String(waiting.length),
    'Oldest wait': waiting.length
      ? `${(CLOSING - Math.min(...waiting.map(({ wrote }) => wrote))) / 60} min`
      : 'none',
  };
  if (!manager) return now;

  const times = theirs
    .flatMap(({ answer, at, wrote }) => (answer === 'reply' ? at! - wrote : []))
    .sort((a, b) => a - b);
  const median = (times[Math.floor((times.length - 1) / 2)] + times[Math.floor(times.length / 2)]) / 2;
  const replyTime = times.length ? `${Math.floor(median / 60)} min ${median % 60} s` : 'none';
  return {
    ...now,
    'Replies sent': String(times.length),
    'Median first reply': replyTime,
    // The shop is always open, and each client is assigned the moment that they write.
    'In working time': replyTime,
    'No reply needed': String(theirs.filter(({ answer }) => answer === 'dismiss').length),
  };
}

const stage = useStage();

test('a first day, from signing up to the dashboard', { timeout: 300_000 }, async () => {
  const opening = new Date().setUTCHours(9, 0, 0, 0);
  const goTo = (seconds: number) => stage.server.clock.set(opening + seconds * 1000);
  const { standIn } = stage.company;
  goTo(0);

  // The one phone with its animations on.
  const head = await stage.newPhone({ reducedMotion: 'no-preference' });
  await head.signIn('helen@firstday.example');
  await createCompany(head, 'Oak & Ash');
  await connectChannel(head, 'Messenger', MESSENGER.accountRef);
  await connectChannel(head, 'Social DM', SOCIAL_DM.accountRef);
  await head.openTab('Team');
  const phones: Record<string, Phone> = {};
  for (const manager of ['ana', 'ben']) {
    await invite(head, `${manager}@firstday.example`);
    phones[manager] = await stage.newPhone();
    await phones[manager].signIn(`${manager}@firstday.example`);
  }

  await head.openTab('Inbox');
  for (const { name, channel, wrote, manager } of CLIENTS) {
    goTo(wrote);
    await standIn.write(channel, name, `A question from ${name}`, { at: stage.server.clock.now() });
    if (!manager) continue;
    await rowOf(head, name).click();
    await head.button('Reassign').click();
    await head.radio(new RegExp(`^${manager}`)).click();
    await head.text(`Assigned to ${manager}`).waitFor();
    await head.button('Back').click();
  }
  await head.tab('Inbox, 6 unanswered').waitFor();
  await phones.ana.tab('Inbox, 3 unanswered').waitFor();
  await phones.ben.tab('Inbox, 2 unanswered').waitFor();

  for (const { name, manager, answer, at } of CLIENTS.filter((client) => client.answer)) {
    const phone = phones[manager!];
    goTo(at!);
    await rowOf(phone, name).click();
    await phone.text(`A question from ${name}`).waitFor();
    if (answer === 'reply') await phone.field('Message').fill(`An answer for ${name}`);
    await phone.button(answer === 'reply' ? 'Send' : 'No reply needed').click();
    await phone.button('No reply needed').waitFor({ state: 'detached' });
    await phone.button('Back').click();
  }

  goTo(CLOSING);
  await head.tab('Inbox, 2 unanswered').waitFor();
  await head.openTab('Dashboard');
  for (const member of ['ana', 'ben', 'helen', undefined]) {
    await expect.poll(() => figuresOf(head, member ?? 'Unassigned')).toEqual(workOutFigures(member));
  }
  for (const { name, channel, answer } of CLIENTS) {
    const received = (await standIn.received(channel, name)).map(({ text }) => text);
    expect(received).toEqual(answer === 'reply' ? [`An answer for ${name}`] : []);
  }
});
