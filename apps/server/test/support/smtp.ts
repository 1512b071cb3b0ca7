import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { vi } from 'vitest';
import { listenOnLoopback } from './ports.ts';

export interface ReceivedMail {
  to: string[];
  from: string;
  subject: string;
  text: string;
  headers: string[];
  login?: string;
}

/** A real SMTP server on loopback. Set `behaviour` to make it refuse or hang. */
export async function startSmtpServer() {
  const mails: ReceivedMail[] = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    authOptional: true,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    closeTimeout: 50,
    onAuth: ({ username, password }, _session, done) => done(null, { user: `${username}:${password}` }),
    onRcptTo(_address, _session, done) {
      if (smtp.behaviour === 'hang') smtp.hung += 1;
      else done(smtp.behaviour === 'refuse' ? new Error('No such mailbox') : null);
    },
    async onData(stream, session, done) {
      const { from, subject, text, headers } = await simpleParser(stream);
      const to = session.envelope.rcptTo.map(({ address }) => address);
      mails.push({ to, from: from.text, subject, text, headers: [...headers.keys()], login: session.user });
      done();
    },
  });
  // A server under test may be killed in the middle of a mail.
  server.on('error', () => undefined);
  const mailsTo = (email: string) => mails.filter(({ to }) => to.includes(email));
  const smtp = {
    url: `smtp://127.0.0.1:${await listenOnLoopback(server.server)}`,
    behaviour: 'accept' as 'accept' | 'refuse' | 'hang',
    hung: 0,
    mails,
    mailsTo,
    /** The code in the latest mail to `email`, once at least `count` mails have come. */
    async codeFor(email: string, count = 1) {
      await vi.waitUntil(() => mailsTo(email).length >= count, { timeout: 20_000 });
      return mailsTo(email)
        .at(-1)
        .text.match(/\b\d{6}\b/)[0];
    },
    close: () => new Promise<void>((resolve) => server.close(resolve)),
  };
  return smtp;
}
