import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { DATABASES, useWorld } from '../support/suite.ts';

const newEmail = () => `${randomUUID()}@example.com`;
const refusal = (status, code) => ({ status, body: { error: { code } } });
const span = { from: '09:00', to: '14:00' };

describe.each(DATABASES)('a company on %s', (database) => {
  const world = useWorld(database);

  it('starts with the defaults, and in the phone’s zone if it is given', async () => {
    const founder = await world.server.signIn(newEmail());
    expect(await founder.call('POST', '/companies', { name: 'Oak', timeZone: 'Mars/Base' })).toMatchObject(
      refusal(400, 'invalid_time_zone'),
    );
    expect(
      (await founder.post('/companies', { name: 'Oak', timeZone: 'america/santiago' })).company,
    ).toMatchObject({
      timeZone: 'America/Santiago',
      hours: null,
      closedDates: [],
      remindAfterMinutes: 15,
      escalateAfterMinutes: 60,
      newClients: 'head',
    });
    expect((await world.company.head.get('/me')).company.timeZone).toBe('UTC');
  });

  it('takes any of its settings from a head, and tells its own members at once', async () => {
    const { head } = world.company;
    const [ana, other] = [await world.company.hire('Ana'), await world.server.newCompany()];
    const [anas, others] = [await world.socketOf(ana), await world.socketOf(other.head)];
    const settings = {
      name: 'Elm',
      timeZone: 'Europe/Madrid',
      hours: { mon: [span, { from: '22:00', to: '02:00' }], sun: [] },
      closedDates: ['2027-01-06', '2027-12-25'],
      remindAfterMinutes: null,
      escalateAfterMinutes: 5,
      newClients: 'rotate',
    };

    expect(await ana.call('PATCH', '/company', { name: 'Mine' })).toMatchObject(refusal(403, 'head_only'));
    const { user, company } = await head.patch('/company', {
      ...settings,
      closedDates: ['2027-12-25', '2027-01-06', '2027-12-25'],
    });

    expect([user.userId, company]).toMatchObject([head.userId, settings]);
    await expect
      .poll(() => anas.payloads('me:updated').at(-1))
      .toMatchObject({ user: { userId: ana.userId }, company });
    await others.drain();
    expect(others.payloads('me:updated').map((me) => me.company.name)).not.toContain('Elm');
    expect((await head.patch('/company', { hours: null })).company).toEqual({ ...company, hours: null });
    expect((await head.patch('/company', {})).company).toEqual({ ...company, hours: null });
  });

  it('takes a zone in any letter case, and keeps a current name that engines would change', async () => {
    const stored = async (timeZone) =>
      (await world.company.head.patch('/company', { timeZone })).company.timeZone;
    expect(await stored(' europe/MADRID ')).toBe('Europe/Madrid');
    expect(await stored('utc')).toBe('UTC');
    expect(await stored('Europe/Kyiv')).toBe('Europe/Kyiv');
    expect(await stored('asia/kolkata')).toMatch(/^Asia\/(Kolkata|Calcutta)$/);
    expect((await world.company.head.get('/time-zones')).items).toContain('America/Mexico_City');
  });

  it('refuses a bad setting by its name, and changes nothing', async () => {
    const { head } = world.company;
    const before = await head.get('/me');
    const dates = Array.from({ length: 101 }, (_, year) => `${2030 + year}-01-01`);
    const bad = {
      name: ['A', null],
      timeZone: ['Madrid', '+02:00', '', null, 2],
      hours: [
        {},
        { mon: [] },
        { monday: [span] },
        { mon: [span, span, span, span] },
        { mon: [{ from: '9', to: '25:00' }] },
        'always',
      ],
      closedDates: [['2027-02-30'], ['25/12/2027'], dates, null, 7],
      remindAfterMinutes: [0, 1441, 1.5, '15', 60],
      escalateAfterMinutes: [-1, 15],
      newClients: ['random', null],
    };

    for (const [field, values] of Object.entries(bad)) {
      for (const value of values) {
        const { status, body } = await head.call('PATCH', '/company', { name: 'Changed', [field]: value });
        expect([value, status, body.error?.message]).toEqual([value, 400, expect.stringContaining(field)]);
      }
    }
    expect(await head.get('/me')).toEqual(before);
  });

  it('can be deleted only by a head who is alone, with no conversations', async () => {
    const { head, id, messenger } = world.company;
    const remove = (person = head) => person.call('DELETE', '/company');
    const ana = await world.company.hire('Ana');
    expect(await remove(ana)).toMatchObject(refusal(403, 'head_only'));
    expect(await remove()).toMatchObject(refusal(409, 'company_in_use'));
    await head.patch(`/team/${ana.userId}`, { status: 'deactivated' });
    const busy = await world.server.newCompany();
    await busy.client('Zoë');
    expect(await remove(busy.head)).toMatchObject(refusal(409, 'company_in_use'));

    expect(await remove()).toMatchObject({ status: 200, body: { company: null, user: { role: null } } });

    for (const table of ['members', 'channels'])
      expect(
        await world.server.db.selectFrom(table).selectAll().where('company_id', '=', id).execute(),
      ).toEqual([]);
    expect(await busy.head.allRows()).toHaveLength(1);
    expect((await busy.connect('messenger', messenger.accountRef)).status).toBe('active');
  });

  it('no longer keeps out for good a deactivated manager who made one', async () => {
    const { head } = world.company;
    const { email, userId } = await world.company.hire('Ana');
    await head.patch(`/team/${userId}`, { status: 'deactivated' });
    const ana = await world.server.signIn(email);
    expect((await ana.get('/me')).membership).toEqual({ status: 'deactivated', companyName: 'Oak & Ash' });
    await ana.post('/companies', { name: 'By mistake' });

    await ana.delete('/company');
    await head.patch(`/team/${userId}`, { status: 'active' });

    expect(await ana.get('/me')).toMatchObject({ company: { id: world.company.id }, membership: null });
  });
});
