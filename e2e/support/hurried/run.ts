import { setTimeout as pause } from 'node:timers/promises';
import type { Phone } from '../phone.ts';
import type { useStage } from '../stage.ts';
import { diceOf } from './dice.ts';
import { faultsIn, type Story, tagsOwed } from './oracle.ts';
import { CLIENTS, openShop, type Shop } from './shop.ts';
import { hurriedUser, prepareForUser } from './user.ts';
import { addWitness, readTestimony, type Screen, tagsIn, type Testimony } from './witness.ts';

type Stage = ReturnType<typeof useStage>;

const STEPS = 24;
const PATIENCE_MS = 45_000;
/** On the shorter screens the lowest Inbox row lies where "No reply needed" will be. */
const SCREENS = [
  { width: 360, height: 640 },
  { width: 375, height: 667 },
  { width: 390, height: 844 },
];

/** Plays one seed in a company of its own. Gives its faults and steps, or nothing if all went well. */
export async function playSeed(stage: Stage, seed: number): Promise<string> {
  const cast = diceOf(`${seed}`);
  const role = cast.chance(0.25) ? 'head' : 'manager';
  const viewport = cast.oneOf(SCREENS);
  const shop = await openShop(await stage.server.newCompany(), role, cast);
  const phone = await stage.phoneOf(shop.user, {
    viewport,
    prepare: (page) => prepareForUser(page).then(() => addWitness(page, CLIENTS)),
  });
  const howBusy = cast.oneOf([0.25, 0.4, 0.6]);
  const user = await hurriedUser(phone, shop, cast);

  for (let step = 0; step < STEPS; step++) {
    // Dice for each step, so that a difference in timing does not change all that follows.
    const dice = diceOf(`${seed} step ${step}`);
    if (dice.chance(howBusy)) {
      const name = (dice.chance(0.85) && (await user.openClient())) || dice.oneOf(CLIENTS);
      await shop.somethingHappens(name, dice);
    }
    await user.move(dice);
  }

  await shop.letPhotosArrive();
  await user.setOffline(false);
  await user.reload(stage.server.url);
  const testimony = await readTestimony(phone.page);
  const faults = [...(await judge(stage, shop, phone, testimony)), ...phone.faults()];
  if (faults.length === 0) return '';
  const heading = `HURRIED_SEEDS=${seed}: a ${role} on a screen of ${viewport.width} by ${viewport.height}`;
  return [heading, ...faults.map((fault) => `FAULT ${fault}`), ...logOf(shop, testimony)].join('\n');
}

/** Lets what is on its way arrive. A text that is owed may be anywhere on that way, so it looks again. */
async function judge(stage: Stage, shop: Shop, phone: Phone, testimony: Testimony): Promise<string[]> {
  const shown = new Set<string>();
  for (const deadline = Date.now() + PATIENCE_MS; ; await pause(250)) {
    const isBusy = (await phone.text(/^Offline|pending$/).count()) > 0;
    const stories = await Promise.all(CLIENTS.map((name) => storyOf(name, stage, shop, testimony)));
    const faults: string[] = [];
    let isOwing = false;
    for (const story of stories) {
      const { name } = story.row.contact;
      const missing = () => tagsOwed(story).filter((tag) => !shown.has(tag));
      if (!isBusy && missing().length > 0)
        for (const tag of tagsIn(await wordsKeptFor(story, phone, stage.server.url))) shown.add(tag);
      isOwing ||= missing().length > 0;
      const found = [...faultsIn(story), ...missing().map((tag) => `${tag} has vanished.`)];
      faults.push(...found.map((fault) => `${name}: ${fault}`));
    }
    if (!isBusy && !isOwing) return faults;
    if (Date.now() > deadline) return isBusy ? ['The app is still offline, or sending.', ...faults] : faults;
  }
}

/** What the user can still find: in the list of unsent things, behind one of those, and in the composer. */
async function wordsKeptFor({ row, taps }: Story, { page, button }: Phone, url: string): Promise<string> {
  const words: string[] = [];
  const quickly = { timeout: 5000 };
  try {
    const banner = button(/not (sent|saved)$/);
    if (await banner.count()) {
      await banner.dispatchEvent('click', {}, quickly);
      const listed = await page.getByRole('dialog').innerText(quickly);
      // A client's later replies wait behind one that is listed, and are not listed themselves.
      const sent = taps.filter(({ label }) => label === 'Send').map(({ draft }) => draft);
      const first = sent.findIndex((text) => tagsIn(text).some((tag) => tagsIn(listed).includes(tag)));
      words.push(listed, ...(first < 0 ? [] : sent.slice(first)));
      await button('Close').dispatchEvent('click', {}, quickly);
      await page.getByRole('dialog').waitFor({ state: 'detached' });
    }
    const inboxRow = button(new RegExp(`^${row.contact.name},`));
    if (await inboxRow.count()) {
      await inboxRow.dispatchEvent('click', {}, quickly);
      words.push(await page.getByLabel('Message', { exact: true }).inputValue(quickly));
      await button('Back').dispatchEvent('click', {}, quickly);
      await page.getByRole('heading', { name: 'Inbox' }).waitFor();
    }
  } catch {
    // The screen changed meanwhile. The next look starts afresh.
    await page.goto(url);
  }
  return words.join('\n');
}

async function storyOf(name: string, stage: Stage, shop: Shop, testimony: Testimony): Promise<Story> {
  const { id, received } = shop.clients[name]!;
  const ofClient = <T extends { client: string }>(all: T[]) => all.filter(({ client }) => client === name);
  // In this order, so that the history holds every reply that was received or is among the answers.
  const texts = await received();
  const answers = await stage.server.db
    .selectFrom('answers')
    .selectAll()
    .where('conversation_id', '=', id)
    .orderBy('ordinal')
    .execute();
  const pages = [await shop.head.history(id)];
  for (let cursor; (cursor = pages.at(-1).nextCursor);)
    pages.push(await shop.head.get(`/conversations/${id}/messages?cursor=${cursor}`));
  return {
    sights: ofClient(testimony.sights),
    // The list of unsent things is in the Inbox, where no client is open.
    taps: testimony.taps.filter(({ client }) => client === name || client === ''),
    typed: ofClient(testimony.typed),
    writtenAt: shop.writtenAt,
    received: texts,
    answers: answers.map((answer) => ({
      id: answer.id,
      isUsers: answer.author_id === shop.user.userId,
      at: answer.at.getTime(),
      covers: ({ seq, direction }) =>
        answer.covered_seqs?.includes(seq) ??
        (seq <= answer.seen_seq && !(answer.keep_follow_ups && direction === 'note')),
    })),
    row: await shop.head.row(id),
    messages: pages.flatMap(({ items }) => items),
    marks: pages.flatMap(({ followUpMarks }) => followUpMarks).reverse(),
  };
}

function describeScreen({ client, edges, followUp, draft, dialog }: Screen): string {
  const inView = edges.join(', ').replace(/(\w+) top, \1 bottom/g, '$1');
  const parts = [inView, followUp, draft && `draft ${tagsIn(draft).join(' ')}`, dialog && `"${dialog}"`];
  return `    [${[client || 'Inbox', ...parts].filter(Boolean).join(' | ')}]`;
}

function logOf({ diary }: Shop, { sights, taps }: Testimony): string[] {
  const entries = [
    ...diary,
    ...taps.map(({ at, downAt, label }) => ({
      at,
      line: `The user taps ${label ? `"${label.slice(0, 40)}"` : 'no control'}, down for ${at - downAt} ms`,
    })),
    ...sights.map((sight) => ({ at: sight.begunBy, line: describeScreen(sight) })),
  ].sort((a, b) => a.at - b.at);
  return entries.map(({ at, line }) => `${((at - entries[0]!.at) / 1000).toFixed(2).padStart(6)} ${line}`);
}
