import type { FailureCode, SendFailure } from '../api/failures.ts';
import type { Language, Translated } from './language.ts';

const CAUSES: Record<FailureCode, Translated> = {
  window_closed: {
    en: 'The reply window has closed.',
    es: 'El plazo para responder ha terminado.',
  },
  access_lost: {
    en: 'The channel no longer accepts this account’s credential.',
    es: 'El canal ya no acepta la credencial de esta cuenta.',
  },
  channel_busy: {
    en: 'The channel was unavailable on all 3 tries.',
    es: 'El canal no estuvo disponible en ninguno de los 3 intentos.',
  },
  unconfirmed: {
    en: 'Delivery could not be confirmed.',
    es: 'No se pudo confirmar la entrega.',
  },
  refused: { en: 'The channel refused this message.', es: 'El canal rechazó este mensaje.' },
  interrupted: { en: 'Sending stopped partway.', es: 'El envío quedó a medias.' },
  disconnected: { en: 'The channel is disconnected.', es: 'El canal está desconectado.' },
};

/** For a code that only a newer server knows. */
const UNKNOWN_CAUSE: Translated = {
  en: 'This message was not delivered.',
  es: 'Este mensaje no se entregó.',
};

const PARTS_SENT: Translated<(sent: number, total: number) => string> = {
  en: (sent, total) => `${sent} of ${total} parts went out. Retry sends only the rest.`,
  es: (sent, total) =>
    `${sent === 1 ? 'Salió' : 'Salieron'} ${sent} de ${total} partes. Al reintentar solo se envía el resto.`,
};

export function describeFailure(failure: SendFailure, language: Language): string {
  const { code, reason, partsSent, partsTotal } = failure;
  const cause = CAUSES[code] ?? UNKNOWN_CAUSE;
  return [cause[language], reason, partsSent > 0 && PARTS_SENT[language](partsSent, partsTotal)]
    .filter(Boolean)
    .join(' ');
}
