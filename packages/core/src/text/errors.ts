import type { Language, Translated } from './language.ts';

const ERRORS = {
  bad_request: { en: 'The request is not valid.', es: 'La solicitud no es válida.' },
  invalid_email: { en: 'Enter a valid email address.', es: 'Escribe un correo electrónico válido.' },
  invalid_code: { en: 'Invalid code', es: 'Código no válido' },
  invalid_company_name: {
    en: 'A company name has 2 to 80 characters.',
    es: 'El nombre de la empresa debe tener entre 2 y 80 caracteres.',
  },
  invalid_display_name: {
    en: 'A name has 1 to 80 characters.',
    es: 'El nombre debe tener entre 1 y 80 caracteres.',
  },
  invalid_account: {
    en: 'Enter the account ID: letters, digits, dots, hyphens or underscores.',
    es: 'Escribe el ID de la cuenta: letras, cifras, puntos, guiones o guiones bajos.',
  },
  invalid_credential: {
    en: 'Enter the access token exactly as the channel shows it.',
    es: 'Escribe el token de acceso tal como lo muestra el canal.',
  },
  invalid_cursor: {
    en: 'That page link is not valid. Reload the list.',
    es: 'El enlace a esa página no es válido. Vuelve a cargar la lista.',
  },
  invalid_time_zone: {
    en: 'The time zone must be an IANA name, such as Europe/Madrid.',
    es: 'La zona horaria debe ser un nombre IANA, como Europe/Madrid.',
  },
  invalid_assignee: {
    en: 'Choose an active member of the team.',
    es: 'Elige a un miembro activo del equipo.',
  },
  empty_reply: { en: 'Write a message or add a photo.', es: 'Escribe un mensaje o añade una foto.' },
  reply_too_long: {
    en: 'A message can have at most 4,096 characters.',
    es: 'Un mensaje puede tener como máximo 4096 caracteres.',
  },
  too_many_photos: {
    en: 'A message can have at most 10 photos.',
    es: 'Un mensaje puede tener como máximo 10 fotos.',
  },
  unknown_attachment: {
    en: 'That photo is not on the server. Add it again.',
    es: 'Esa foto no está en el servidor. Añádela de nuevo.',
  },
  not_a_photo: {
    en: 'That file is not a photo that can be sent. Use JPEG, PNG, WebP or GIF.',
    es: 'Ese archivo no es una foto que se pueda enviar. Usa JPEG, PNG, WebP o GIF.',
  },
  photo_too_many_pixels: {
    en: 'A photo can have at most 100 megapixels.',
    es: 'Una foto puede tener como máximo 100 megapíxeles.',
  },
  photo_too_large: { en: 'A photo can be at most 10 MB.', es: 'Una foto puede pesar como máximo 10 MB.' },
  too_large: { en: 'The request is too large.', es: 'La solicitud es demasiado grande.' },
  channel_refused: { en: 'The channel refused the connection.', es: 'El canal rechazó la conexión.' },
  channel_unreachable: {
    en: 'The channel did not answer. Try again.',
    es: 'El canal no respondió. Inténtalo de nuevo.',
  },
  channel_not_set_up: {
    en: 'This server is not set up for that type of channel.',
    es: 'Este servidor no está configurado para ese tipo de canal.',
  },
  unauthorized: { en: 'Sign in again.', es: 'Vuelve a iniciar sesión.' },
  bad_signature: { en: 'The signature is not valid.', es: 'La firma no es válida.' },
  forbidden: { en: 'You do not have access to this.', es: 'No tienes acceso a esto.' },
  head_only: {
    en: 'Only a head of sales can do this.',
    es: 'Solo la dirección de ventas puede hacer esto.',
  },
  no_company: { en: 'Create or join a company first.', es: 'Primero crea una empresa o únete a una.' },
  local_only: {
    en: 'This server is in local mode and takes only direct requests. Set PUBLIC_URL to go live.',
    es: 'Este servidor está en modo local y solo acepta solicitudes directas. Define PUBLIC_URL para publicarlo.',
  },
  may_not_create_company: {
    en: 'This email may not create a company. Ask your head of sales for an invitation.',
    es: 'Este correo no puede crear una empresa. Pide una invitación a la dirección de ventas.',
  },
  not_found: { en: 'Nothing was found there.', es: 'No se encontró nada.' },
  media_not_ready: {
    en: 'This file has not arrived from the channel.',
    es: 'Este archivo no ha llegado desde el canal.',
  },
  already_in_company: { en: 'You already belong to a company.', es: 'Ya perteneces a una empresa.' },
  invitation_waiting: {
    en: 'You have been invited to a company. Sign in again to join it.',
    es: 'Tienes una invitación a una empresa. Vuelve a iniciar sesión para unirte.',
  },
  already_member: {
    en: 'That person is already in a company, or invited to one.',
    es: 'Esa persona ya está en una empresa o tiene una invitación.',
  },
  last_head: {
    en: 'The company needs at least one active head of sales.',
    es: 'La empresa necesita al menos una persona activa en la dirección de ventas.',
  },
  account_taken: {
    en: 'Another company has this account connected.',
    es: 'Otra empresa tiene conectada esta cuenta.',
  },
  nothing_to_undo: {
    en: 'This can no longer be undone: it is not the latest answer.',
    es: 'Ya no se puede deshacer: no es la última respuesta.',
  },
  too_many_requests: {
    en: 'Too many tries. Wait a little and try again.',
    es: 'Demasiados intentos. Espera un poco e inténtalo de nuevo.',
  },
  mail_failed: {
    en: 'The email could not be sent. Try again.',
    es: 'No se pudo enviar el correo. Inténtalo de nuevo.',
  },
  server_error: {
    en: 'The server could not do this. Try again.',
    es: 'El servidor no pudo hacerlo. Inténtalo de nuevo.',
  },
} satisfies Record<string, Translated>;

export type ErrorCode = keyof typeof ERRORS;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERRORS, code);
}

/** `detail` is untranslated: a field's name, or a channel's own words. */
export function describeError(code: ErrorCode, language: Language, detail?: string): string {
  return detail ? `${ERRORS[code][language]} ${detail}` : ERRORS[code][language];
}
