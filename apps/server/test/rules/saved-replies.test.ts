import { randomUUID } from 'node:crypto';
import { MAX_SAVED_REPLIES } from '@sales-chat/core';
import { describe, expect, test } from 'vitest';
import { asMember } from '../../src/database/row-security.ts';
import { DATABASES, useWorld } from '../support/suite.ts';

const PRICE = { title: 'Price', text: 'Hello {name}, it is 90.' };

describe.each(DATABASES)('saved replies on %s', (kind) => {
  const world = useWorld(kind);
  const listOf = async (person) => (await person.get('/saved-replies')).items;
  const refusal = async (call) => call.then(({ status, body }) => [status, body.error?.code]);

  test('anyone adds one, and the whole company hears of it and no other', async () => {
    const { company, server } = world;
    const [ana, ben] = [await company.hire('Ana'), await company.hire('Ben')];
    const { head: stranger } = await server.newCompany();
    const [bens, strangers] = [await world.socketOf(ben), await world.socketOf(stranger)];

    const price = await ana.post('/saved-replies', { title: ' Price\n', text: ` ${PRICE.text}\0 ` });
    const address = await company.head.post('/saved-replies', {
      title: 'Ávila shop',
      text: 'Line 1\nLine 2',
    });

    expect(price).toEqual({ ...PRICE, id: expect.any(String), by: ana.userId });
    expect(await listOf(ben)).toEqual([address, price]);
    expect(await listOf(stranger)).toEqual([]);
    await Promise.all([bens.drain(), strangers.drain()]);
    expect(bens.payloads('saved-replies:changed')).toHaveLength(2);
    expect(strangers.payloads('saved-replies:changed')).toEqual([]);
  });

  test('only its author or a head changes or deletes one', async () => {
    const { company, server } = world;
    const [ana, ben] = [await company.hire('Ana'), await company.hire('Ben')];
    const { head: stranger } = await server.newCompany();
    const price = await ana.post('/saved-replies', PRICE);
    const path = `/saved-replies/${price.id}`;

    for (const method of ['PATCH', 'DELETE']) {
      expect(await refusal(ben.call(method, path, { text: 'Free' }))).toEqual([403, 'not_your_saved_reply']);
      expect(await refusal(stranger.call(method, path, { text: 'Free' }))).toEqual([404, 'not_found']);
      expect(await refusal(ana.call(method, '/saved-replies/nonsense', {}))).toEqual([404, 'not_found']);
    }
    expect(await listOf(ana)).toEqual([price]);

    expect(await ana.patch(path, { text: 'It is 95.' })).toEqual({ ...price, text: 'It is 95.' });
    await company.head.patch(path, { title: 'Chair' });
    expect(await listOf(ben)).toEqual([{ ...price, title: 'Chair', text: 'It is 95.' }]);
    await company.head.delete(path);
    expect(await listOf(ana)).toEqual([]);
  });

  test('a repeat adds nothing, and a change from words that are out of date is refused', async () => {
    const { head, hire } = world.company;
    const ana = await hire('Ana');
    const addition = { ...PRICE, clientId: 'one' };
    const [price, repeat] = await Promise.all([1, 2].map(() => ana.post('/saved-replies', addition)));
    const heads = await head.post('/saved-replies', addition);
    expect(repeat).toEqual(price);
    expect((await listOf(ana)).map(({ id }) => id).sort()).toEqual([price.id, heads.id].sort());

    const change = (person, text) =>
      refusal(person.call('PATCH', `/saved-replies/${price.id}`, { text, was: PRICE }));
    expect(await change(head, 'It is 120.')).toEqual([200, undefined]);
    expect(await change(head, 'It is 120.')).toEqual([200, undefined]);
    expect(await change(ana, 'It is 95.')).toEqual([409, 'saved_reply_changed']);
    expect(await listOf(ana)).toContainEqual({ ...price, text: 'It is 120.' });
  });

  test('the database itself keeps a manager to their own', async () => {
    const { company, server } = world;
    const ben = await company.hire('Ben');
    const price = await company.head.post('/saved-replies', PRICE);
    const asBen = (work) =>
      asMember(server.context, { userId: ben.userId, role: 'manager', companyId: company.id }, work);

    await asBen((tx) => tx.updateTable('saved_replies').set({ text: 'Free' }).execute());
    await asBen((tx) => tx.deleteFrom('saved_replies').execute());
    const inHeadsName = {
      ...PRICE,
      id: randomUUID(),
      company_id: company.id,
      author_id: company.head.userId,
    };
    await expect(asBen((tx) => tx.insertInto('saved_replies').values(inHeadsName).execute())).rejects.toThrow(
      /row-level security/,
    );

    expect(await listOf(ben)).toEqual([price]);
  });

  test('a blank or overlong title or text is refused by name', async () => {
    const add = (change) =>
      refusal(world.company.head.call('POST', '/saved-replies', { ...PRICE, ...change }));

    for (const title of [' ', 'x'.repeat(61), undefined])
      expect(await add({ title })).toEqual([400, 'invalid_saved_reply_title']);
    for (const text of ['\n', 'x'.repeat(4097), 7])
      expect(await add({ text })).toEqual([400, 'invalid_saved_reply_text']);

    expect(await listOf(world.company.head)).toEqual([]);
  });

  test('of several people adding the last one at once, one succeeds', async () => {
    const { id, head } = world.company;
    const held = Array.from({ length: MAX_SAVED_REPLIES - 1 }, () => ({
      ...PRICE,
      id: randomUUID(),
      company_id: id,
      author_id: head.userId,
    }));
    await world.server.db.insertInto('saved_replies').values(held).execute();

    const answers = await Promise.all([1, 2, 3, 4].map(() => head.call('POST', '/saved-replies', PRICE)));

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect(await listOf(head)).toHaveLength(MAX_SAVED_REPLIES);
  });
});
