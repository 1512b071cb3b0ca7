import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { signIn } from '../support/client.ts';
import { startTestServer } from '../support/server.ts';
import { startSmtpServer } from '../support/smtp.ts';

const MINUTE = 60_000;
const newEmail = () => `${randomUUID()}@example.com`;
let smtp, server;

beforeAll(async () => {
  smtp = await startSmtpServer();
  server = await startTestServer({ env: { SMTP_URL: smtp.url, MAIL_FROM: 'chat@example.com' } });
});
afterEach(() => {
  smtp.behaviour = 'accept';
  server.reset();
});
afterAll(async () => {
  await server?.close();
  await smtp?.close();
});

describe('a sign-in code', () => {
  const outcome = async (path, body) =>
    (await server.anonymous.call('POST', path, body)).body.error?.code ?? 'ok';
  const ask = (email, language) => outcome('/auth/code/request', { email, language });
  const verify = (email, code) => outcome('/auth/code/verify', { email, code });

  it('that could not be mailed is reported, leaves the last one working and uses no quota', async () => {
    const email = newEmail();
    await ask(email);
    const code = await smtp.codeFor(email);

    for (const behaviour of ['busy', 'denied', 'no relay', 'spam', 'busy', 'denied']) {
      smtp.behaviour = behaviour;
      expect([behaviour, await ask(email)]).toEqual([behaviour, 'mail_failed']);
    }

    expect(await verify(email, code)).toBe('ok');
    smtp.behaviour = 'accept';
    for (let sent = 1; sent < 5; sent++) expect(await ask(email)).toBe('ok');
    expect(await ask(email)).toBe('too_many_requests');
  });

  it('does not reveal that a mailbox does not exist, nor kill a code on that answer', async () => {
    const [email, reached] = [newEmail(), newEmail()];
    await ask(reached);
    smtp.behaviour = 'refuse';
    expect([await ask(reached), await verify(reached, await smtp.codeFor(reached))]).toEqual(['ok', 'ok']);
    expect([await ask(email), await verify(email, '123456')]).toEqual(['ok', 'invalid_code']);
  });

  it('says to ask for a new one once it is spent, expired or out of tries', async () => {
    const [spent, late, guessed] = [newEmail(), newEmail(), newEmail()];
    for (const email of [spent, late, guessed]) await ask(email);
    const verifyRight = async (email) => verify(email, await smtp.codeFor(email));
    const wrong = (await smtp.codeFor(guessed)) === '111111' ? '222222' : '111111';

    expect([await verifyRight(spent), await verifyRight(spent)]).toEqual(['ok', 'code_expired']);
    for (let tries = 0; tries < 5; tries++) expect(await verify(guessed, wrong)).toBe('invalid_code');
    expect(await verifyRight(guessed)).toBe('code_expired');
    server.clock.advance(10 * MINUTE);
    expect(await verifyRight(late)).toBe('code_expired');
  });

  it('is mailed in the saved language, or else in the phone’s', async () => {
    const [luz, stranger] = [await signIn(server.url, newEmail(), smtp.codeFor), newEmail()];
    await luz.patch('/me', { language: 'es' });
    await ask(luz.email, 'en');
    await ask(stranger, 'es');
    for (const email of [luz.email, stranger])
      expect(smtp.mailsTo(email).at(-1).subject).toContain('Tu código');
  });
});

describe('an invitation', () => {
  async function inviteWhile(behaviour) {
    const head = await signIn(server.url, newEmail(), smtp.codeFor);
    await head.post('/companies', { name: 'Oak & Ash' });
    const socket = await head.listen();
    smtp.behaviour = behaviour;
    const { email, userId } = await head.post('/team/invite', { email: newEmail(), role: 'manager' });
    await expect.poll(() => socket.payloads('team:changed')).toHaveLength(2);
    socket.close();
    smtp.behaviour = 'accept';
    const member = async () => (await head.get('/team')).items.find((one) => one.userId === userId);
    return { head, email, userId, member };
  }

  it('that was refused says so to the head, and goes only when it is sent again', async () => {
    const { head, email, userId, member } = await inviteWhile('refuse');
    expect(await member()).toMatchObject({ status: 'invited', invitationProblem: 'mail_refused' });
    const stored = server.db
      .selectFrom('members')
      .select('invitation_mail_due_at')
      .where('user_id', '=', userId);
    expect(await stored.execute()).toEqual([{ invitation_mail_due_at: null }]);

    expect(await head.post(`/team/${userId}/resend`)).toMatchObject({ invitationProblem: null });
    await expect.poll(() => smtp.mailsTo(email)).toHaveLength(1);
  });

  it('that was put off says so, and goes by itself', async () => {
    const { email, member } = await inviteWhile('busy');
    expect((await member()).invitationProblem).toBe('mail_delayed');

    server.passTime(MINUTE);
    await expect.poll(async () => (await member()).invitationProblem).toBeNull();
    expect(smtp.mailsTo(email)).toHaveLength(1);
  });
});
