import { spawnSync } from 'node:child_process';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createMailer } from '../../src/mail/mailer.ts';
import { signIn } from '../support/client.ts';
import { canUse } from '../support/programs.ts';
import { startTestServer } from '../support/server.ts';
import { startSmtpServer } from '../support/smtp.ts';

/** A new key, followed by a certificate for it. */
const pem = spawnSync(
  'openssl',
  'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:prime256v1 -nodes -days 2 -keyout - -subj /CN=mail -addext subjectAltName=IP:127.0.0.1'.split(
    ' ',
  ),
  { encoding: 'utf8' },
).stdout;
const cert = pem?.match(/-----BEGIN CERTIFICATE[^]+/)?.[0];
const LOGIN = 'chat%40example.com:p%23ss';
const trusting = `tls.ca=${encodeURIComponent(cert)}`;

/** Takes no mail before a login, and no login before TLS. */
async function strictServer(secure) {
  const smtp = await startSmtpServer({
    secure,
    key: pem,
    cert,
    disabledCommands: [],
    authOptional: false,
    allowInsecureAuth: false,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p#ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
  });
  onTestFinished(smtp.close);
  const urlWith = (login, query = '') =>
    `${smtp.url.replace('smtp://', `${secure ? 'smtps' : 'smtp'}://${login}@`)}?${query}`;
  return { smtp, urlWith };
}

function send(smtpUrl) {
  const mailer = createMailer({ smtpUrl, from: 'chat@example.com' });
  onTestFinished(mailer.close);
  return mailer.sendCode('ana@example.com', '012345', 'en');
}

describe.runIf(canUse('openssl'))('a mail server with TLS and a login', () => {
  it('carries a code that signs in, and an invitation that gives the address', async () => {
    const { smtp, urlWith } = await strictServer(true);
    const server = await startTestServer({
      env: { SMTP_URL: urlWith(LOGIN, trusting), MAIL_FROM: 'chat@example.com' },
    });
    onTestFinished(server.close);

    const head = await signIn(server.url, 'head@example.com', smtp.codeFor);
    await head.post('/companies', { name: 'Oak & Ash' });
    await head.post('/team/invite', { email: 'ana@example.com', role: 'manager' });

    await expect
      .poll(() => smtp.mails)
      .toMatchObject([
        { to: ['head@example.com'], secure: true, login: 'chat@example.com' },
        {
          to: ['ana@example.com'],
          secure: true,
          text: expect.stringContaining(`address, enter ${server.url}`),
        },
      ]);
  });

  it.each([
    ['with a certificate that is trusted', `requireTLS=true&${trusting}`],
    ['on this machine, with a certificate of its own', ''],
  ])('is logged in to after STARTTLS, %s', async (_name, query) => {
    const { smtp, urlWith } = await strictServer(false);
    await send(urlWith(LOGIN, query));
    expect(smtp.mails).toMatchObject([{ secure: true, login: 'chat@example.com' }]);
  });

  it('gets no mail with a wrong password, or where TLS was asked for and its certificate is not trusted', async () => {
    const [direct, upgraded] = [await strictServer(true), await strictServer(false)];
    await expect(send(direct.urlWith('chat:wrong', trusting))).rejects.toThrow('Wrong password');
    await expect(send(direct.urlWith(LOGIN))).rejects.toThrow('certificate');
    await expect(send(upgraded.urlWith(LOGIN, 'requireTLS=true'))).rejects.toThrow('certificate');
    expect([...direct.smtp.mails, ...upgraded.smtp.mails]).toEqual([]);
  });
});
