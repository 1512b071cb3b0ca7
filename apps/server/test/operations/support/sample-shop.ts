import sharp from 'sharp';
import { signIn } from '../../support/client.ts';
import { clientWrites, openShop } from './shop.ts';

/** Fills a running server with some of everything, and gives the head. */
export async function fillShop(server) {
  const head = await openShop(server);
  const { userId } = await head.post('/team/invite', { email: 'mia@example.com', role: 'manager' });
  const manager = await signIn(server, 'mia@example.com');
  await head.post('/team/invite', { email: 'invited@example.com', role: 'head' });
  await clientWrites(server, 'Ana', `¿Tienen "sillas"? 🪑\n\\N\t'); null`);
  for (const name of ['Ben', 'Cem', 'سارة']) await clientWrites(server, name, 'Hello');
  const [ana, ben, cem] = await Promise.all(['Ana', 'Ben', 'Cem'].map(head.rowOf));

  for (const { id } of [ana, cem]) await head.post(`/conversations/${id}/assign`, { userId });
  const photo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
  const attachments = [(await manager.upload(photo, 'photo.png', 'image/png')).body];
  await manager.reply(ana.id, 'Sí, estas', { clientId: 'first-reply', attachments });
  await head.post(`/conversations/${ben.id}/dismiss`, {});
  return head;
}

/** All that a head can read and that does not change with time. */
export async function readShop(head) {
  const conversations = [];
  for (const row of await head.allRows()) {
    const { items: messages, dismissals } = await head.get(`/conversations/${row.id}/messages`);
    const urls = messages.flatMap(({ attachments }) => attachments.map(({ url }) => url));
    const photos = await Promise.all(urls.map(async (url) => (await head.get(url)).toString('base64')));
    conversations.push({ row, messages, dismissals, photos });
  }
  return {
    company: (await head.get('/me')).company,
    unansweredCount: (await head.get('/conversations')).unansweredCount,
    // An invitation lapses.
    team: (await head.get('/team')).items.filter(({ status }) => status === 'active'),
    channels: (await head.get('/channels')).items.map(({ id, accountRef, status }) => ({
      id,
      accountRef,
      status,
    })),
    conversations,
  };
}
