import { type Language, singleLine, type Translated } from '@sales-chat/core';

export interface Letter {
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

const letter = (subject: string, ...paragraphs: string[]): Letter => ({
  subject,
  text: `${paragraphs.join('\n\n')}\n`,
});

const CODE_LETTERS: Translated<(code: string) => Letter> = {
  en: (code) =>
    letter(
      'Your Sales Chat sign-in code',
      `Your sign-in code is ${code}`,
      'It works once, for 10 minutes. If you did not ask for it, ignore this email.',
    ),
  es: (code) =>
    letter(
      'Tu código de acceso a Sales Chat',
      `Tu código de acceso es ${code}`,
      'Sirve una sola vez, durante 10 minutos. Si no lo has pedido, ignora este correo.',
    ),
};

const INVITATION_LETTERS: Translated<(invitation: Invitation) => Letter> = {
  en: ({ to, companyName, inviterName, appUrl }) =>
    letter(
      `Join ${companyName} on Sales Chat`,
      `${inviterName} has invited you to answer clients with ${companyName}.`,
      `To join, sign in as ${to} in the phone app, or here:\n${appUrl}`,
      'The invitation lasts 14 days.',
    ),
  es: ({ to, companyName, inviterName, appUrl }) =>
    letter(
      `Únete a ${companyName} en Sales Chat`,
      `${inviterName} te ha invitado a atender clientes con ${companyName}.`,
      `Para unirte, inicia sesión como ${to} en la aplicación del teléfono o aquí:\n${appUrl}`,
      'La invitación dura 14 días.',
    ),
};

export function codeLetter(code: string, language: Language): Letter {
  return CODE_LETTERS[language](code);
}

export function invitationLetter(invitation: Invitation): Letter {
  return INVITATION_LETTERS[invitation.language]({
    ...invitation,
    companyName: singleLine(invitation.companyName),
    inviterName: singleLine(invitation.inviterName),
  });
}
