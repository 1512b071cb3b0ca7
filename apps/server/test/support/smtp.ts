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
  secure: boolean;
}

const refusal = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

/** What a server can answer to the recipient, and to the mail itself. */
const REFUSALS = {
  recipient: {
    refuse: refusal(550, 'No such mailbox'),
    busy: refusal(450, '4.2.0 Greylisted, try again later'),
    denied: refusal(554, '5.7.1 Access denied'),
    'no relay': refusal(550, '5.7.1 Relaying denied'),
  },
  mail: { spam: refusal(554, '5.7.1 Rejected as spam') },
};

/** A real SMTP server on loopback. Set `behaviour` to make it refuse or hang. `options` are smtp-server's. */
export async function startSmtpServer(options = {}) {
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
      else done(REFUSALS.recipient[smtp.behaviour]);
    },
    async onData(stream, session, done) {
      const { from, subject, text, headers } = await simpleParser(stream);
      if (REFUSALS.mail[smtp.behaviour]) return done(REFUSALS.mail[smtp.behaviour]);
      const to = session.envelope.rcptTo.map(({ address }) => address);
      mails.push({
        to,
        from: from.text,
        subject,
        text,
        headers: [...headers.keys()],
        login: session.user,
        secure: session.secure,
      });
      done();
    },
    ...options,
  });
  // A server under test may be killed in the middle of a mail.
  server.on('error', () => undefined);
  const mailsTo = (email: string) => mails.filter(({ to }) => to.includes(email));
  const smtp = {
    url: `smtp://127.0.0.1:${await listenOnLoopback(server.server)}`,
    behaviour: 'accept' as 'accept' | 'hang' | 'spam' | keyof typeof REFUSALS.recipient,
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
