import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { apiClient } from '../support/client.ts';
import { useWorld } from '../support/suite.ts';

const DAY = 86_400_000;
const newEmail = () => `${randomUUID()}@example.com`;
const refusal = (status, code) => ({ status, body: { error: { code } } });

describe('accounts and the team', () => {
  const world = useWorld();
  const invite = (email, company = world.company) =>
    company.head.call('POST', '/team/invite', { email, role: 'manager' });
  const companyOf = async (email) =>
    (await (await world.server.signIn(email)).get('/me')).company?.id ?? null;

  it('signs in however the email and the code were typed, in the phone’s language at first', async () => {
    const verify = (email, code, language) =>
      world.server.anonymous.call('POST', '/auth/code/verify', { email, code, language });

    const first = await verify(' Zoe@Example.COM\u200b', ' 000 000\n', 'es');
    const second = await verify('zoe@example.com', '000-000', 'en');

    expect(first.body).toMatchObject({
      company: null,
      user: { email: 'zoe@example.com', role: null, language: 'es' },
    });
    expect(second.body.user).toEqual(first.body.user);
    expect(await verify('zoe@example.com', '123456')).toMatchObject({
      status: 400,
      body: { error: { code: 'invalid_code', message: 'Invalid code' } },
    });
    expect(await verify('zoe', '000000')).toMatchObject(refusal(400, 'invalid_email'));
  });

  it('ends only that token and its sockets on signing out', async () => {
    const { head } = world.company;
    const phone = await world.server.signIn(head.email);
    const [phoneSocket, otherSocket] = [await world.socketOf(phone), await world.socketOf(head)];

    await phone.post('/auth/sign-out');

    expect(await phone.call('GET', '/me')).toMatchObject(refusal(401, 'unauthorized'));
    await expect.poll(() => phoneSocket.socket.connected).toBe(false);
    await otherSocket.drain();
    expect(otherSocket.socket.connected).toBe(true);
  });

  it('needs a token, a company and for a head’s calls the role', async () => {
    const ana = await world.company.hire('Ana');
    const { id } = await world.company.client('Zoë', { assignee: ana });
    const headCalls = [
      ['GET', '/stats'],
      ['GET', '/team'],
      ['POST', '/team/invite'],
      ['PATCH', `/team/${ana.userId}`],
      ['POST', `/team/${ana.userId}/resend`],
      ['PATCH', '/company'],
      ['DELETE', '/company'],
      ['GET', '/channels'],
      ['POST', '/channels'],
      ['DELETE', `/channels/${world.company.messenger.id}`],
      ['POST', `/conversations/${id}/assign`],
    ];
    const loner = await world.server.signIn(newEmail());

    for (const [method, path] of headCalls) {
      expect(await apiClient(world.server.url, 'made-up').call(method, path)).toMatchObject(
        refusal(401, 'unauthorized'),
      );
      expect(await loner.call(method, path)).toMatchObject(refusal(403, 'no_company'));
      expect(await ana.call(method, path)).toMatchObject(refusal(403, 'head_only'));
    }
  });

  it('takes a company name of 2 to 80 characters, once', async () => {
    const founder = await world.server.signIn(newEmail());
    const create = (name) => founder.call('POST', '/companies', { name });

    for (const name of [' A ', '🙂', 'x'.repeat(81), 7])
      expect(await create(name)).toMatchObject(refusal(400, 'invalid_company_name'));
    expect((await create('🙂'.repeat(80))).status).toBe(200);
    expect(await create('Second')).toMatchObject(refusal(409, 'already_in_company'));
  });

  it('makes an invited person active when they sign in, and refuses a second invitation from anyone', async () => {
    const email = newEmail();
    const other = await world.server.newCompany();

    expect((await invite(` ${email.toUpperCase()} `)).body).toMatchObject({
      email,
      status: 'invited',
      role: 'manager',
    });
    for (const company of [world.company, other])
      expect(await invite(email, company)).toMatchObject(refusal(409, 'already_member'));

    expect(await companyOf(email)).toBe(world.company.id);
    expect(
      (await world.company.head.get('/team')).items.find((member) => member.email === email).status,
    ).toBe('active');
    expect(await invite(email, other)).toMatchObject(refusal(409, 'already_member'));
  });

  it('lets an invitation lapse after 14 days', async () => {
    const [lapsed, poached] = [newEmail(), newEmail()];
    await Promise.all([invite(lapsed), invite(poached)]);

    world.server.clock.advance(14 * DAY);

    expect(await companyOf(lapsed)).toBeNull();
    expect((await invite(poached, await world.server.newCompany())).status).toBe(200);
    expect((await invite(lapsed)).body.status).toBe('invited');
  });

  it('withdraws an invitation on deactivating, and brings it back as one', async () => {
    const { head } = world.company;
    const { email, userId } = (await invite(newEmail())).body;

    await head.patch(`/team/${userId}`, { status: 'deactivated' });

    expect(await companyOf(email)).toBeNull();
    expect((await head.patch(`/team/${userId}`, { status: 'active' })).status).toBe('invited');
  });

  it('tells the head and the person how an invitation ended, and Resend brings it back', async () => {
    const { head } = world.company;
    const [lapsed, withdrawn] = [(await invite(newEmail())).body, (await invite(newEmail())).body];
    await head.patch(`/team/${withdrawn.userId}`, { status: 'deactivated' });
    world.server.clock.advance(14 * DAY);

    for (const [status, { email, userId }] of Object.entries({ lapsed, withdrawn })) {
      const person = await world.server.signIn(email);
      expect((await person.post('/me/join')).membership).toEqual({ status, companyName: 'Oak & Ash' });
      expect((await head.get('/team')).items).toContainEqual(
        expect.objectContaining({ userId, invitationProblem: status }),
      );

      expect(await head.post(`/team/${userId}/resend`)).toMatchObject({
        status: 'invited',
        invitationProblem: null,
      });
      expect((await person.get('/me')).membership.status).toBe('invited');
      expect((await person.post('/me/join')).company.id).toBe(world.company.id);
      expect(await head.call('POST', `/team/${userId}/resend`)).toMatchObject(refusal(409, 'not_invited'));
    }
  });

  it('lets a head name and rename their own people, and nobody who is elsewhere', async () => {
    const { head } = world.company;
    const inviteAs = (displayName, email = newEmail()) =>
      head.call('POST', '/team/invite', { email, role: 'manager', displayName });
    expect((await inviteAs('  ', 'sales6@names.example')).body.displayName).toBe('sales6');
    expect(await inviteAs('x'.repeat(81))).toMatchObject(refusal(400, 'invalid_display_name'));
    const { email, userId, displayName } = (await inviteAs(' Ana  Ruiz ')).body;
    expect(displayName).toBe('Ana Ruiz');

    const { id } = await world.company.client('Zoë', { assignee: await world.server.signIn(email) });
    await head.patch(`/team/${userId}`, { displayName: 'Ana R.' });
    expect(JSON.stringify(await head.row(id))).toContain('Ana R.');

    await head.patch(`/team/${userId}`, { status: 'deactivated' });
    const ana = await world.server.signIn(email);
    await ana.post('/companies', { name: 'Ana’s' });
    expect((await head.call('PATCH', `/team/${userId}`, { displayName: 'Gone' })).status).toBe(409);
    expect((await inviteAs('Gone', email)).status).toBe(409);
    expect((await ana.get('/me')).user.displayName).toBe('Ana R.');
  });

  it('keeps who takes new clients and who is away, and tells the heads once of each change', async () => {
    const { head } = world.company;
    const ana = await world.company.hire('Ana');
    await world.company.client('Zoë', { assignee: ana });
    const team = async () => (await head.get('/team')).items;
    expect(await team()).toMatchObject([
      { displayName: 'Ana', takesNewClients: true, away: false, waitingCount: 1 },
      { displayName: 'head', takesNewClients: false, away: false, waitingCount: 0 },
    ]);
    const socket = await world.socketOf(head);

    expect((await ana.patch('/me', { away: true, takesNewClients: false })).user.away).toBe(true);
    expect((await team())[0]).toMatchObject({ away: true, takesNewClients: true });
    expect(await head.patch(`/team/${ana.userId}`, { away: false, takesNewClients: false })).toMatchObject({
      away: false,
      takesNewClients: false,
    });
    await head.patch(`/team/${ana.userId}`, { role: 'head' });

    await socket.drain();
    expect(socket.payloads('team:changed')).toHaveLength(3);
    expect((await ana.get('/me')).user.away).toBe(false);
    expect(await (await world.server.signIn(newEmail())).call('PATCH', '/me', { away: true })).toMatchObject(
      refusal(403, 'no_company'),
    );
  });

  it('reactivates a member, unless they have joined another company', async () => {
    const { head } = world.company;
    const [ana, ben] = [await world.company.hire('Ana'), await world.company.hire('Ben')];
    for (const { userId } of [ana, ben]) await head.patch(`/team/${userId}`, { status: 'deactivated' });
    const benElsewhere = await world.server.signIn(ben.email);
    await benElsewhere.post('/companies', { name: 'Ben’s' });

    await head.patch(`/team/${ana.userId}`, { status: 'active' });
    await head.patch(`/team/${ben.userId}`, { status: 'deactivated' });

    expect(await companyOf(ana.email)).toBe(world.company.id);
    expect((await ana.call('GET', '/me')).status).toBe(401);
    expect((await benElsewhere.get('/me')).company.name).toBe('Ben’s');
    expect(await head.call('PATCH', `/team/${ben.userId}`, { status: 'active' })).toMatchObject(
      refusal(409, 'already_member'),
    );
  });

  it('keeps the last active head, whom an invited one does not replace', async () => {
    const { head } = world.company;
    await head.post('/team/invite', { email: newEmail(), role: 'head' });
    for (const change of [{ role: 'manager' }, { status: 'deactivated' }]) {
      expect(await head.call('PATCH', `/team/${head.userId}`, change)).toMatchObject(
        refusal(409, 'last_head'),
      );
    }
  });

  it('does not let a head change another company’s member or channel', async () => {
    const other = await world.server.newCompany();
    const { head } = world.company;
    expect((await head.call('PATCH', `/team/${other.head.userId}`, { role: 'manager' })).status).toBe(403);
    expect((await head.call('DELETE', `/channels/${other.messenger.id}`)).status).toBe(403);
  });
});
