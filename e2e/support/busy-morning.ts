import type { Person } from '../../apps/server/test/support/client.ts';
import { standInClient } from '../../apps/server/test/support/stand-in.ts';
import type { TestServer } from '../../apps/server/test/support/server.ts';

const MINUTE = 60_000;
const DAY = 24 * 60;

/** An invented furniture shop some hours into its day, made through the API and the stand-in channels. */
export async function busyMorning(server: TestServer) {
  const now = Date.now();
  const goTo = (minutesAgo: number) => server.clock.set(now - minutesAgo * MINUTE);
  const standIn = standInClient(server.url);
  goTo(3 * DAY);

  async function person(displayName: string, head?: Person) {
    const email = `${displayName.split(' ')[0].toLowerCase()}@oakandash.example`;
    await head?.post('/team/invite', { email, role: 'manager' });
    const signedIn = await server.signIn(email);
    await signedIn.patch('/me', { displayName });
    return signedIn;
  }

  const head = await person('Helen Ward');
  await head.post('/companies', { name: 'Oak & Ash' });
  const [ana, ben] = [await person('Ana Ruiz', head), await person('Ben Okafor', head)];
  await head.post('/team/invite', {
    email: 'chloe@oakandash.example',
    role: 'manager',
    displayName: 'Chloe Martin',
  });
  const messenger = await head.post('/channels', {
    type: 'messenger',
    accountRef: '15550100',
    credential: 'any',
  });
  const socialDm = await head.post('/channels', {
    type: 'social_dm',
    accountRef: 'oakandash',
    credential: 'any',
  });

  async function writes(
    minutesAgo: number,
    name: string,
    text: string,
    holder?: Person,
    channel = messenger,
  ) {
    goTo(minutesAgo);
    await standIn.write(channel, name, text, { at: server.clock.now() });
    const { items } = await head.inbox();
    const { id } = items.find(({ lastPreview }: { lastPreview: string }) => lastPreview === text);
    if (holder) await head.assign(id, holder);
    return id as string;
  }
  async function replies(minutesAgo: number, author: Person, id: string, text: string) {
    goTo(minutesAgo);
    await author.reply(id, text);
  }

  await writes(30 * 60, 'Lena Fischer', 'Is my quote for the sideboard ready?', ben);
  await replies(
    171,
    ben,
    await writes(180, 'Tom Becker', 'Is the showroom open on Sunday?', ben),
    'Yes, from 10 to 4.',
  );
  const yuki = await writes(150, 'Yuki Mori', 'Has my order left yet?', ana, socialDm);
  await replies(147.5, ana, yuki, 'It left this morning.');
  await writes(140, 'Yuki Mori', 'Thank you!', ana, socialDm);
  await ana.dismiss(yuki);
  const omar = await writes(110, 'Omar Haddad', 'Could you send me a quote?', ben);
  await replies(104, ben, omar, 'I will check with the workshop.');
  await ben.put(`/conversations/${omar}/follow-up`, { dueAt: new Date(now + 120 * MINUTE).toISOString() });
  const maria = await writes(66, 'Maria Lopez', 'Hello! Do you have the oak dining table in 180 cm?', ana);
  await replies(62, ana, maria, 'Hello Maria! We do, in natural and smoked oak. Both are in stock.');
  await writes(48, 'Maria Lopez', 'Smoked, please, with six chairs.', ana);
  await writes(47, 'Maria Lopez', 'Can you deliver on Friday?', ana);
  await writes(12, 'Daniel Kim', 'How much is the walnut desk?', ben, socialDm);
  await writes(3, 'Priya Nair', 'Do you make shelves to measure?');
  server.clock.reset();

  return { head, ana, ben };
}
