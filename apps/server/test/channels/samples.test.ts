import fc from 'fast-check';
import { afterAll, beforeEach, describe, expect, test, vi } from 'vitest';
import type { Company } from '../support/company.ts';
import { sample, samples } from '../support/samples.ts';
import { DATABASES, useWorld } from '../support/suite.ts';
import {
  addressedTo,
  AFTER_THE_SAMPLES,
  messagesOf,
  onlyConversationOf,
  postRaw,
  postSamples,
  rowsOf,
} from './helpers.ts';

/** By sample: each conversation that it makes, as the client's name and its bubbles. All of them wait. */
const ALONE: Record<string, Record<string, string[]>> = {
  'messenger/01': { 'Zoë Tarrant': ['text: Hello! Is the café table in oak still in stock? 🙂'] },
  'messenger/02': { 'Idris Palmgren': ['photo: Do you have a chair like this one? [image/jpeg]'] },
  'messenger/03': { 'Maren Okoro': ['voice: [audio/ogg]'] },
  'messenger/04': {
    'Tobias Wrenfield': [
      'video: The corner where the shelf would go [video/mp4]',
      'file: [floor-plan.pdf]',
      'sticker: [image/webp]',
    ],
  },
  'messenger/05': {
    'Lena Ashgrove': [
      'location: Side entrance\n4 Sample Lane\n10.5, -30.25',
      'contact_card: Piet Ashgrove\n+1 555 010 0199',
    ],
  },
  'messenger/06': {
    'Ravi Dunmore': ['button: Call me back', 'button: Morning', 'button: Walnut\nOiled finish'],
  },
  'messenger/07': { 'Noor Hallbeck': ['order: Can these arrive by Friday?\n4 × stool-ash · 59.5 USD'] },
  'messenger/08': {},
  'messenger/09': { 'Emil Varnhagen': ['unsupported: A message that cannot be shown here'] },
  'messenger/10': {
    'Sunniva Prewitt': [
      'text: I need 6 chairs',
      'corrected text: I need 8 chairs',
      'deleted: Message deleted',
    ],
  },
  'messenger/11': {
    'Caspar Lindqvale': [
      'text: Does the winter offer cover benches?\n\n↪ Winter workshop sale · https://ads.example.invalid/winter',
    ],
  },
  'messenger/12': { 'Juno Maplethorn': ['text: What is your lead time for a desk?'] },
  'messenger/13': {},
  'messenger/14': {},
  'messenger/15': {},
  'messenger/16': {},
  'messenger/17': {
    'Odile Brackwater': ['text: Are you open on Saturday?', 'text: Or Sunday?'],
    'Farid Quillon': ['text: Please resend the quote.'],
    'Hanne Rookwood': ['text: Do you deliver upstairs?'],
  },
  'social_dm/01': { 'Client 0001': ['text: ¿Hacen envíos? I love the green lamp 💚'] },
  'social_dm/02': { 'Client 0002': ['photo: [photo-1] [photo-2]'] },
  'social_dm/03': { 'Client 0003': ['story_mention: [story-1]'] },
  'social_dm/04': { 'Client 0004': ['story_reply: How much is this mirror? [story-2]'] },
  'social_dm/05': { 'Client 0005': ['share: Sanding a tabletop [reel-1]'] },
  'social_dm/06': { 'Client 0006': ['button: Book a showroom visit'] },
  'social_dm/07': {},
  'social_dm/08': {},
  'social_dm/09': {},
  'social_dm/10': {},
  'social_dm/11': { 'Client 0011': ['unsupported: A message that cannot be shown here'] },
  'social_dm/12': {},
};

const TOGETHER = Object.assign({}, ...Object.values(ALONE), { 'Client 0002': ['deleted: Message deleted'] });

async function clientBubbles(company: Company) {
  const bubbles: Record<string, string[]> = {};
  for (const row of await rowsOf(company)) {
    const inbound = (await messagesOf(company, row.id)).filter(({ direction }) => direction === 'in');
    expect(row).toMatchObject({ state: 'unanswered', unansweredSince: inbound[0]?.createdAt });
    expect(row.lastPreview).not.toBe('');
    expect(bubbles).not.toHaveProperty([row.contact.name]);
    bubbles[row.contact.name] = inbound.map(({ kind, text, attachments, isCorrection }) => {
      const files = attachments.map(({ url, mime, name }) =>
        url.startsWith('/media/') ? (name ?? mime) : url.replace('https://media.example.invalid/social/', ''),
      );
      const words = [isCorrection && 'corrected', `${kind}:`, text, ...files.map((file) => `[${file}]`)];
      return words.filter(Boolean).join(' ');
    });
  }
  return bubbles;
}

const hostsAskedFor = new Set<string>();
const realFetch = fetch;
vi.stubGlobal('fetch', (url: string | URL, init?: RequestInit) => {
  const { hostname } = new URL(url);
  hostsAskedFor.add(hostname);
  return hostname === '127.0.0.1' ? realFetch(url, init) : Promise.reject(new Error('Not this machine'));
});
afterAll(() => {
  vi.unstubAllGlobals();
  expect([...hostsAskedFor].filter((host) => host !== '127.0.0.1')).toEqual([]);
});

describe.each(DATABASES)('the webhook samples on %s', (kind) => {
  const world = useWorld(kind);
  beforeEach(() => world.server.clock.set(AFTER_THE_SAMPLES));
  const post = (...names: string[]) => postSamples(world.server, world.company, names.map(sample));

  const onlyConversation = () => onlyConversationOf(world.company);

  test.each(samples)('$name has its result, and the same when posted twice', async ({ name }) => {
    for (let round = 0; round < 2; round++) {
      await post(name);
      expect(await clientBubbles(world.company)).toEqual(ALONE[name.slice(0, 12)]);
    }
  });

  test.each([1, 2, 3])('all of them, twice over and shuffled with seed %i, have one result', async (seed) => {
    const twice = [...samples, ...samples];
    const [shuffled] = fc.sample(fc.shuffledSubarray(twice, { minLength: twice.length }), {
      seed,
      numRuns: 1,
    });
    await postSamples(world.server, world.company, shuffled!);
    expect(await clientBubbles(world.company)).toEqual(TOGETHER);
    const idris = (await rowsOf(world.company)).find(({ contact }) => contact.name === 'Idris Palmgren');
    expect(idris?.contact.phone).toBe('+15550100116');
  });

  test('all of them at the same moment, twice over, have that result too', async () => {
    await Promise.all([...samples, ...samples].map(({ name }) => post(name)));
    expect(await clientBubbles(world.company)).toEqual(TOGETHER);
  });

  test.each([
    ['messenger/01', '2027-01-04T09:00:00.000Z'],
    ['social_dm/01', '2027-01-04T09:00:00.250Z'],
  ])('%s waits since the channel’s own time', async (name, since) => {
    await post(name);
    expect((await onlyConversation()).row.unansweredSince).toBe(since);
  });

  test('an echo from the business app is shown once with no author, and answers nothing', async () => {
    await post('messenger/01', 'messenger/13', 'messenger/13');
    expect(await onlyConversation()).toMatchObject({
      row: { state: 'unanswered' },
      messages: [
        {},
        { direction: 'out', sentBy: null, text: 'I have put one aside for you until tomorrow.' },
      ],
    });
  });

  test.each([
    ['07', '08', '09', '12'],
    ['12', '09', '08', '07'],
  ])('social_dm %s, %s, %s, %s mark the echo as read and liked', async (...numbers) => {
    await post('social_dm/01', ...[...numbers, ...numbers].map((number) => `social_dm/${number}`));
    expect(await onlyConversation()).toMatchObject({
      row: { state: 'unanswered' },
      messages: [{}, { direction: 'out', sentBy: null, status: 'delivered', reaction: '❤' }],
    });
  });

  async function replyThenHear(...names: string[]) {
    const { company, server } = world;
    await company.standIn.autoEvents(company.messenger, false);
    await post('messenger/01');
    const { externalId } = await company.head.reply((await onlyConversation()).row.id, 'Yes');
    for (const name of [...names, ...names]) {
      const body = addressedTo(company, sample(name)).replace(/wamid\.SAMPLE-OUT-\d/g, externalId);
      expect(await postRaw(server, 'messenger', body)).toBe(200);
    }
    return onlyConversation();
  }

  test('statuses out of order and a reaction leave a reply delivered and the client answered', async () => {
    expect(await replyThenHear('messenger/14', 'messenger/08', 'messenger/01')).toMatchObject({
      row: { state: 'answered' },
      messages: [{}, { status: 'delivered', reaction: '👍' }],
    });
  });

  test('a late failure gives its reason, and the client waits since the original time', async () => {
    const reason = 'Reply window closed: The client last wrote over a day ago.';
    expect(await replyThenHear('messenger/15')).toMatchObject({
      row: { state: 'unanswered', unansweredSince: '2027-01-04T09:00:00.000Z', notDelivered: true },
      messages: [{}, { status: 'failed', failure: { code: 'window_closed', reason } }],
    });
  });
});
