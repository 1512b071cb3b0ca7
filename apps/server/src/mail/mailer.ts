import type { Language } from '@sales-chat/core';
import { TimeoutError, withTimeout } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import { isLoopbackHost } from '../settings/addresses.ts';
import type { Settings } from '../settings/settings.ts';
import { CODE_EMAILS, type Email, type Invitation, invitationEmail } from './emails.ts';

export interface Mailer {
  sendCode(to: string, code: string, language: Language): Promise<void>;
  sendInvitation(invitation: Invitation): Promise<void>;
  close(): void;
}

interface SmtpError {
  command?: string;
  responseCode?: number;
  response?: string;
}

/** Under the 10 s after which the app tells a person to try again. */
const DEADLINE_MS = 7000;

export function createMailer({ smtpUrl, from }: NonNullable<Settings['mail']>): Mailer {
  const transport = createTransport(withDefaults(smtpUrl));

  async function send(to: string, email: Email): Promise<void> {
    const headers = { 'Auto-Submitted': 'auto-generated' };
    const mail = { from, to: { name: '', address: to }, headers, ...email };
    // The transport's time limits are for each step, and a slow server can stay under every one.
    await withTimeout(() => transport.sendMail(mail), DEADLINE_MS).catch((error: unknown) => {
      throw error instanceof TimeoutError ? new Error('The mail server did not answer in time') : error;
    });
  }

  return {
    sendCode: (to, code, language) => send(to, CODE_EMAILS[language](code)),
    sendInvitation: (invitation) => send(invitation.to, invitationEmail(invitation)),
    close: () => transport.close(),
  };
}

/**
 * `no_mailbox` and `refused` are the mail server's last word on this mail (RFC 5321, 4.2.3). The rest may pass,
 * as when that server is busy or the operator mends a setting.
 */
export function whyMailFailed(error: unknown): 'no_mailbox' | 'refused' | 'temporary' {
  const { command, responseCode = 0, response = '' } = error as SmtpError;
  if (responseCode < 500 || (command !== 'RCPT TO' && command !== 'DATA')) return 'temporary';
  // 550 also stands for "relaying denied", which is about us and not about the mailbox.
  const isPolicy = /\b5\.7\.\d|relay|auth/i.test(response.replace(/\S+@\S+/g, ''));
  return command === 'RCPT TO' && [550, 551, 553].includes(responseCode) && !isPolicy
    ? 'no_mailbox'
    : 'refused';
}

/** Nodemailer reads its options from the URL's query, where the operator's own take precedence. */
function withDefaults(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const isLocal = isLoopbackHost(url.hostname);
  const asksForTls =
    url.protocol === 'smtps:' ||
    ['secure', 'requireTLS'].some((name) => url.searchParams.get(name) === 'true');
  const defaults = {
    dnsTimeout: DEADLINE_MS,
    connectionTimeout: DEADLINE_MS,
    greetingTimeout: DEADLINE_MS,
    socketTimeout: DEADLINE_MS,
    // A relay on this machine seldom has a valid certificate, though it may ask for STARTTLS before a login.
    ...(isLocal && !asksForTls && { opportunisticTLS: true, 'tls.rejectUnauthorized': false }),
    // A password never crosses a network in the clear.
    requireTLS: !isLocal && url.password !== '',
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url.href;
}
