import type { ChannelFailure, FailureCause, FailureCode, SendFailure } from '../api/failures.ts';
import { CONNECT_CAUSES } from './errors.ts';
import type { Language, Translated } from './language.ts';

const CODES: Record<FailureCode, Translated> = {
  window_closed: {
    en: 'The reply window has closed. It opens again when the client writes.',
    es: 'El plazo para responder ha terminado. Se abre de nuevo cuando el cliente escribe.',
  },
  access_lost: {
    en: 'The channel no longer accepts this account’s token. A head must enter a new one in Channels.',
    es: 'El canal ya no acepta el token de esta cuenta. La dirección de ventas debe escribir otro en Canales.',
  },
  account_blocked: {
    en: 'The channel does not let this account send. A head must check it at the vendor.',
    es: 'El canal no deja enviar a esta cuenta. La dirección de ventas debe revisarla en el proveedor.',
  },
  channel_busy: {
    en: 'The channel was unavailable. Try again in a few minutes.',
    es: 'El canal no estaba disponible. Inténtalo de nuevo en unos minutos.',
  },
  unconfirmed: {
    en: 'Delivery could not be confirmed.',
    es: 'No se pudo confirmar la entrega.',
  },
  refused: { en: 'The channel refused this message.', es: 'El canal rechazó este mensaje.' },
  interrupted: { en: 'Sending stopped partway.', es: 'El envío quedó a medias.' },
  disconnected: { en: 'The channel is disconnected.', es: 'El canal está desconectado.' },
};

const CAUSES: Record<FailureCause, Translated> = {
  ...CONNECT_CAUSES,
  client_unreachable: {
    en: 'The client cannot be reached on this channel. Try a call or another way.',
    es: 'No se puede llegar al cliente por este canal. Prueba con una llamada u otro medio.',
  },
  not_a_test_recipient: {
    en: 'This is a test number. A head must add the client to its recipients at the vendor.',
    es: 'Este número es de prueba. La dirección de ventas debe añadir al cliente a sus destinatarios en el proveedor.',
  },
  too_fast_for_client: {
    en: 'Too many messages went to this client at once. Try again in a few minutes.',
    es: 'Se enviaron demasiados mensajes seguidos a este cliente. Inténtalo de nuevo en unos minutos.',
  },
  marketing_withheld: {
    en: 'The channel withheld this marketing template from the client. Send a utility template, call, or wait a day.',
    es: 'El canal no entregó esta plantilla de marketing al cliente. Envía una de utilidad, llama o espera un día.',
  },
  marketing_stopped: {
    en: 'The client has turned off your marketing. Send a utility template, or call.',
    es: 'El cliente desactivó tus mensajes de marketing. Envía una plantilla de utilidad o llama.',
  },
  file_unreadable: {
    en: 'The server could not read the file. Attach it again in a new reply.',
    es: 'El servidor no pudo leer el archivo. Adjúntalo de nuevo en otra respuesta.',
  },
  template_unusable: {
    en: 'This template is paused, gone or no longer approved. Choose another.',
    es: 'Esta plantilla está en pausa, ya no existe o dejó de estar aprobada. Elige otra.',
  },
  template_mismatch: {
    en: 'The channel refused the template as it was filled in. Send it again with short, plain values.',
    es: 'El canal rechazó la plantilla tal como se rellenó. Envíala de nuevo con valores cortos y sencillos.',
  },
  human_agent_not_granted: {
    en: 'Replying after 24 hours needs the vendor’s Human Agent feature, which a head must request. Until then, answer from the vendor’s own app.',
    es: 'Para responder después de 24 horas hace falta la función Human Agent, que la dirección de ventas debe pedir al proveedor. Mientras tanto, responde desde la app del proveedor.',
  },
  billing: {
    en: 'There is a billing problem. A head must fix the payment method at the vendor.',
    es: 'Hay un problema de facturación. La dirección de ventas debe corregir el método de pago en el proveedor.',
  },
  number_unusable: {
    en: 'This number cannot send. A head must check at the vendor that it is registered and its name approved.',
    es: 'Este número no puede enviar. La dirección de ventas debe comprobar en el proveedor que está registrado y su nombre aprobado.',
  },
  account_restricted: {
    en: 'The vendor has restricted or disabled this account. A head can see why, and appeal, at the vendor.',
    es: 'El proveedor restringió o desactivó esta cuenta. La dirección de ventas puede ver el motivo y apelar en el proveedor.',
  },
  sending_limited: {
    en: 'The vendor is limiting what this account sends. Reach the client another way, and tell a head.',
    es: 'El proveedor está limitando los envíos de esta cuenta. Contacta con el cliente por otro medio y avisa a la dirección de ventas.',
  },
  no_permission: {
    en: 'The token lacks a permission. A head must grant it at the vendor, or enter another token in Channels.',
    es: 'Al token le falta un permiso. La dirección de ventas debe concederlo en el proveedor o escribir otro token en Canales.',
  },
  access_removed: {
    en: 'This app’s access to the account was removed. A head must grant it again, and enter a new token in Channels.',
    es: 'Se retiró el acceso de esta app a la cuenta. La dirección de ventas debe concederlo de nuevo y escribir otro token en Canales.',
  },
  no_api_url: {
    en: 'The server has no address for this channel. Its operator must set:',
    es: 'El servidor no tiene la dirección de este canal. Quien lo administra debe definir:',
  },
  secret_key_changed: {
    en: 'The server’s SECRET_KEY has changed. A head must enter the token again in Channels.',
    es: 'La SECRET_KEY del servidor cambió. La dirección de ventas debe escribir el token de nuevo en Canales.',
  },
};

/** For a code that only a newer server knows. */
const NOT_DELIVERED: Translated = {
  en: 'This message was not delivered.',
  es: 'Este mensaje no se entregó.',
};

const NOT_WORKING: Translated = { en: 'The channel is not working.', es: 'El canal no funciona.' };

const PARTS_SENT: Translated<(sent: number, total: number) => string> = {
  en: (sent, total) => `${sent} of ${total} parts went out. Retry sends only the rest.`,
  es: (sent, total) =>
    `${sent === 1 ? 'Salió' : 'Salieron'} ${sent} de ${total} partes. Al reintentar solo se envía el resto.`,
};

const sentences = (...parts: (string | null | false)[]): string => parts.filter(Boolean).join(' ');

export function describeFailure(failure: SendFailure, language: Language): string {
  const { code, cause, reason, partsSent, partsTotal } = failure;
  const advice = (cause && CAUSES[cause]) ?? CODES[code] ?? NOT_DELIVERED;
  return sentences(advice[language], reason, partsSent > 0 && PARTS_SENT[language](partsSent, partsTotal));
}

/** Why a channel is in error. The wording of most codes is about one message, and so does not fit. */
export function describeChannelFailure({ code, cause, reason }: ChannelFailure, language: Language): string {
  const ofAccount = code === 'access_lost' || code === 'account_blocked' ? CODES[code] : NOT_WORKING;
  return sentences(((cause && CAUSES[cause]) ?? ofAccount)[language], reason);
}
