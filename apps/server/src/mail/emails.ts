import { type Language, singleLine, type Translated } from '@sales-chat/core';

export interface Email {
  subject: string;
  text: string;
}

export interface Invitation {
  to: string;
  companyName: string;
  inviterName: string;
  appUrl: string;
  language: Language;
}

const email = (subject: string, ...paragraphs: string[]): Email => ({
  subject,
  text: `${paragraphs.join('\n\n')}\n`,
});

export const CODE_EMAILS: Translated<(code: string) => Email> = {
  en: (code) =>
    email(
      'Your Sales Chat sign-in code',
      `Your sign-in code is ${code}`,
      'It works once, for 10 minutes. If you did not ask for it, ignore this email.',
    ),
  es: (code) =>
    email(
      'Tu código de acceso a Sales Chat',
      `Tu código de acceso es ${code}`,
      'Sirve una sola vez, durante 10 minutos. Si no lo has pedido, ignora este correo.',
    ),
};

const INVITATION_EMAILS: Translated<(invitation: Invitation) => Email> = {
  en: ({ to, companyName, inviterName, appUrl }) =>
    email(
      `Join ${companyName} on Sales Chat`,
      `${inviterName} has invited you to answer clients with ${companyName}.`,
      `To join, sign in as ${to} in the phone app, or here:\n${appUrl}`,
      `If the phone app asks for your server's address, enter ${appUrl}`,
      'The invitation lasts 14 days.',
    ),
  es: ({ to, companyName, inviterName, appUrl }) =>
    email(
      `Únete a ${companyName} en Sales Chat`,
      `${inviterName} te ha invitado a atender clientes con ${companyName}.`,
      `Para unirte, inicia sesión como ${to} en la aplicación del teléfono o aquí:\n${appUrl}`,
      `Si la aplicación te pide la dirección de tu servidor, escribe ${appUrl}`,
      'La invitación dura 14 días.',
    ),
};

export function invitationEmail(invitation: Invitation): Email {
  return INVITATION_EMAILS[invitation.language]({
    ...invitation,
    companyName: singleLine(invitation.companyName),
    inviterName: singleLine(invitation.inviterName),
  });
}
