import { afterEach, beforeEach, expect, it } from 'vitest';
import { createMailer } from '../../src/mail/mailer.ts';
import { startSmtpServer } from '../support/smtp.ts';

let smtp, mailer;
const from = 'Sales Chat <chat@example.com>';
const invitation = {
  to: 'ana@example.com',
  companyName: 'Ñandú',
  inviterName: 'Zoë',
  appUrl: 'https://chat.example.com',
};

beforeEach(async () => {
  smtp = await startSmtpServer();
  mailer = createMailer({ smtpUrl: smtp.url.replace('//', '//chat%40example.com:p%23ss@'), from });
});
afterEach(async () => {
  mailer.close();
  await smtp.close();
});

it("mails a code in the person's language, with the login of the URL", async () => {
  await mailer.sendCode('ana@example.com', '012345', 'en');
  await mailer.sendCode('luz@example.com', '543210', 'es');
  expect(smtp.mails).toMatchObject([
    {
      to: ['ana@example.com'],
      text: expect.stringContaining('code is 012345'),
      login: 'chat@example.com:p#ss',
    },
    { to: ['luz@example.com'], text: expect.stringContaining('código de acceso es 543210') },
  ]);
  expect(smtp.mails[0].from).toContain('chat@example.com');
});

it.each([
  ['en', 'Join Ñandú on Sales Chat'],
  ['es', 'Únete a Ñandú en Sales Chat'],
])('an invitation in %s says who invites, and where to sign in', async (language, subject) => {
  await mailer.sendInvitation({ ...invitation, language });
  expect(smtp.mails[0].subject).toBe(subject);
  expect(smtp.mails[0].text).toMatch(/Zoë[^]*ana@example\.com[^]*https:\/\/chat\.example\.com/);
});

it('a company name stays text, and adds no header or recipient', async () => {
  await mailer.sendInvitation({
    ...invitation,
    companyName: '<b>A</b>\r\nBcc: eve@example.com',
    language: 'en',
  });
  expect(smtp.mails).toMatchObject([
    { to: ['ana@example.com'], subject: 'Join <b>A</b> Bcc: eve@example.com on Sales Chat' },
  ]);
  expect(smtp.mails[0].headers).not.toContain('bcc');
});

it('fails when the server refuses the mail', async () => {
  smtp.behaviour = 'refuse';
  await expect(mailer.sendCode('ana@example.com', '012345', 'en')).rejects.toThrow('No such mailbox');
});

it('gives up on a server that hangs, and sends other mail meanwhile', async () => {
  smtp.behaviour = 'hang';
  const stuck = mailer.sendCode('ana@example.com', '012345', 'en').catch((error) => error);
  await expect.poll(() => smtp.hung).toBe(1);
  smtp.behaviour = 'accept';
  await mailer.sendCode('luz@example.com', '543210', 'en');
  expect((await stuck).message).toBe('The mail server did not answer in time');
  expect(smtp.mails.map(({ to }) => to)).toEqual([['luz@example.com']]);
});
