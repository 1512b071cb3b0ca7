import type { Language, Translated } from './language.ts';

/** By error code. The HTTP status is 400 unless given. */
type ErrorTexts = Record<string, Translated & { status?: number }>;

/** Causes of a channel's failure that are also reasons to refuse Connect. */
export const CONNECT_CAUSES = {
  not_a_number_id: {
    en: 'This ID is not a phone number ID. It may be the business account’s.',
    es: 'Este ID no es el de un número de teléfono. Puede ser el de la cuenta de empresa.',
  },
  other_account: {
    en: 'This token belongs to another account ID:',
    es: 'Este token es de otro ID de cuenta:',
  },
  not_subscribed: {
    en: 'The channel refused the subscription to this account’s messages. Check the token’s permissions.',
    es: 'El canal rechazó la suscripción a los mensajes de esta cuenta. Revisa los permisos del token.',
  },
  wrong_business_account: {
    en: 'That is the “WhatsApp account” ID. Enter the “Messaging account” ID.',
    es: 'Ese es el ID de la «cuenta de WhatsApp». Escribe el de la «cuenta de mensajería».',
  },
} satisfies ErrorTexts;

const ERRORS = {
  // Any request
  bad_request: { en: 'The request is not valid.', es: 'La solicitud no es válida.' },
  invalid_cursor: {
    en: 'That page link is not valid. Reload the list.',
    es: 'El enlace a esa página no es válido. Vuelve a cargar la lista.',
  },
  too_large: { status: 413, en: 'The request is too large.', es: 'La solicitud es demasiado grande.' },
  unauthorized: { status: 401, en: 'Sign in again.', es: 'Vuelve a iniciar sesión.' },
  bad_signature: { status: 401, en: 'The signature is not valid.', es: 'La firma no es válida.' },
  forbidden: { status: 403, en: 'You do not have access to this.', es: 'No tienes acceso a esto.' },
  head_only: {
    status: 403,
    en: 'Only a head of sales can do this.',
    es: 'Solo la dirección de ventas puede hacer esto.',
  },
  local_only: {
    status: 403,
    en: 'This server is in local mode and takes only direct requests. Set PUBLIC_URL to go live.',
    es: 'Este servidor está en modo local y solo acepta solicitudes directas. Define PUBLIC_URL para publicarlo.',
  },
  not_found: { status: 404, en: 'Nothing was found there.', es: 'No se encontró nada.' },
  data_restored: {
    status: 409,
    en: 'The server was restored from a backup. Try again.',
    es: 'El servidor se restauró desde una copia de seguridad. Inténtalo de nuevo.',
  },
  too_many_requests: {
    status: 429,
    en: 'Too many tries. Wait a little and try again.',
    es: 'Demasiados intentos. Espera un poco e inténtalo de nuevo.',
  },
  cannot_store: {
    status: 503,
    en: 'The server cannot save anything right now. Try again.',
    es: 'El servidor no puede guardar nada ahora. Inténtalo de nuevo.',
  },
  server_error: {
    status: 500,
    en: 'The server could not do this. Try again.',
    es: 'El servidor no pudo hacerlo. Inténtalo de nuevo.',
  },
  invalid_search: { en: 'Search for 2 to 100 characters.', es: 'Busca entre 2 y 100 caracteres.' },

  // Accounts, the team and the company
  invalid_email: { en: 'Enter a valid email address.', es: 'Escribe un correo electrónico válido.' },
  invalid_code: { en: 'Invalid code', es: 'Código no válido' },
  code_expired: {
    en: 'Invalid code: it has expired or been used up. Ask for a new one.',
    es: 'Código no válido: ha caducado o ya no sirve. Pide uno nuevo.',
  },
  invalid_company_name: {
    en: 'A company name has 2 to 80 characters.',
    es: 'El nombre de la empresa debe tener entre 2 y 80 caracteres.',
  },
  invalid_display_name: {
    en: 'A name has 1 to 80 characters.',
    es: 'El nombre debe tener entre 1 y 80 caracteres.',
  },
  invalid_time_zone: {
    en: 'The time zone must be an IANA name, such as Europe/Madrid.',
    es: 'La zona horaria debe ser un nombre IANA, como Europe/Madrid.',
  },
  invalid_hours: {
    en: 'Hours need at least one span in the week, at most 3 a day, with times such as 09:00.',
    es: 'El horario necesita al menos un tramo en la semana, como máximo 3 al día, con horas como 09:00.',
  },
  invalid_closed_dates: {
    en: 'There can be up to 100 closed dates, each written as 2027-12-25.',
    es: 'Puede haber hasta 100 días de cierre, escritos como 2027-12-25.',
  },
  invalid_delay: {
    en: 'Enter a whole number of minutes, from 1 to 1,440.',
    es: 'Escribe un número entero de minutos, entre 1 y 1440.',
  },
  delays_out_of_order: {
    en: 'Overdue must come later than the reminder.',
    es: 'El aviso de retraso debe llegar después del recordatorio.',
  },
  company_in_use: {
    status: 409,
    en: 'A company can be deleted only while it has no conversations, and nobody else is in it or invited.',
    es: 'Solo se puede eliminar una empresa sin conversaciones y sin nadie más dentro o con invitación.',
  },
  not_invited: {
    status: 409,
    en: 'That person has already joined.',
    es: 'Esa persona ya se ha unido.',
  },
  no_company: {
    status: 403,
    en: 'Create or join a company first.',
    es: 'Primero crea una empresa o únete a una.',
  },
  may_not_create_company: {
    status: 403,
    en: 'This email may not create a company. Ask your head of sales for an invitation.',
    es: 'Este correo no puede crear una empresa. Pide una invitación a la dirección de ventas.',
  },
  already_in_company: {
    status: 409,
    en: 'You already belong to a company.',
    es: 'Ya perteneces a una empresa.',
  },
  invitation_waiting: {
    status: 409,
    en: 'You have been invited to a company. Sign in again to join it.',
    es: 'Tienes una invitación a una empresa. Vuelve a iniciar sesión para unirte.',
  },
  already_member: {
    status: 409,
    en: 'That person is already in a company, or invited to one. If they created one by mistake, they can delete it in Settings.',
    es: 'Esa persona ya está en una empresa o tiene una invitación. Si creó una por error, puede eliminarla en Ajustes.',
  },
  last_head: {
    status: 409,
    en: 'The company needs at least one active head of sales.',
    es: 'La empresa necesita al menos una persona activa en la dirección de ventas.',
  },
  mail_failed: {
    status: 503,
    en: 'The email could not be sent. Try again.',
    es: 'No se pudo enviar el correo. Inténtalo de nuevo.',
  },

  // Channels
  ...CONNECT_CAUSES,
  invalid_account: {
    en: 'Enter the account ID: letters, digits, dots, hyphens or underscores.',
    es: 'Escribe el ID de la cuenta: letras, cifras, puntos, guiones o guiones bajos.',
  },
  invalid_credential: {
    en: 'Enter the access token exactly as the channel shows it.',
    es: 'Escribe el token de acceso tal como lo muestra el canal.',
  },
  channel_refused: { en: 'The channel refused the connection.', es: 'El canal rechazó la conexión.' },
  channel_unreachable: {
    status: 502,
    en: 'The channel did not answer. Try again.',
    es: 'El canal no respondió. Inténtalo de nuevo.',
  },
  channel_not_set_up: {
    en: 'This server is not set up for that type of channel.',
    es: 'Este servidor no está configurado para ese tipo de canal.',
  },
  account_taken: {
    status: 409,
    en: 'Another company has this account connected.',
    es: 'Otra empresa tiene conectada esta cuenta.',
  },
  invalid_business_account: {
    en: 'Enter the business account ID as the vendor shows it.',
    es: 'Escribe el ID de la cuenta de empresa tal como lo muestra el proveedor.',
  },
  no_business_account: {
    status: 409,
    en: 'Templates need the business account ID. A head can enter it in Channels.',
    es: 'Las plantillas necesitan el ID de la cuenta de empresa. La dirección de ventas puede escribirlo en Canales.',
  },
  templates_refused: {
    status: 409,
    en: 'The channel did not give its templates. A head should check the token and the business account ID in Channels.',
    es: 'El canal no entregó sus plantillas. La dirección de ventas debe revisar el token y el ID de la cuenta de empresa en Canales.',
  },
  template_not_approved: {
    en: 'That template is not approved in that language. Choose another.',
    es: 'Esa plantilla no está aprobada en ese idioma. Elige otra.',
  },
  template_value_missing: {
    en: 'Fill in every value of the template.',
    es: 'Rellena todos los valores de la plantilla.',
  },
  template_too_long: {
    en: 'Shorten the values: a template’s heading takes 60 characters, and its text 1,024.',
    es: 'Acorta los valores: el título de una plantilla admite 60 caracteres y su texto, 1024.',
  },
  template_with_content: {
    en: 'A template is sent alone, with no other text or file.',
    es: 'Una plantilla se envía sola, sin otro texto ni archivo.',
  },
  colleague_replied: {
    status: 409,
    en: 'A colleague replied first:',
    es: 'Otra persona del equipo respondió antes:',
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

  // Conversations
  invalid_assignee: {
    en: 'Choose an active member of the team.',
    es: 'Elige a un miembro activo del equipo.',
  },
  nothing_to_undo: {
    status: 409,
    en: 'This can no longer be undone: it is not the latest answer.',
    es: 'Ya no se puede deshacer: no es la última respuesta.',
  },
  invalid_due_time: {
    en: 'Choose a time at most a year ahead.',
    es: 'Elige un momento como máximo dentro de un año.',
  },
  note_too_long: {
    en: 'A note can have at most 200 characters.',
    es: 'Una nota puede tener como máximo 200 caracteres.',
  },
  nobody_in_rotation: {
    status: 409,
    en: 'Nobody can take these clients. In Team, let someone who is not away take new clients.',
    es: 'Nadie puede recibir a estos clientes. En Equipo, permite que alguien que no esté ausente reciba clientes nuevos.',
  },
  shares_changed: {
    status: 409,
    en: 'Nothing was shared out, as the clients or the team changed meanwhile. Check the new numbers.',
    es: 'No se repartió nada, porque los clientes o el equipo han cambiado. Revisa las nuevas cifras.',
  },
  still_waiting: {
    status: 409,
    en: 'This client is waiting. Reply or tap "No reply needed" first.',
    es: 'Este cliente está esperando. Responde o pulsa «No requiere respuesta» antes.',
  },

  // Files
  unknown_attachment: {
    en: 'That file is not on the server. Add it again.',
    es: 'Ese archivo no está en el servidor. Añádelo de nuevo.',
  },
  not_a_photo: {
    en: 'That file cannot be sent. Use a PDF, or a JPEG, PNG, WebP or GIF photo.',
    es: 'Ese archivo no se puede enviar. Usa un PDF o una foto JPEG, PNG, WebP o GIF.',
  },
  photo_too_many_pixels: {
    en: 'That photo has too many pixels. Send a smaller copy of it.',
    es: 'Esa foto tiene demasiados píxeles. Envía una copia más pequeña.',
  },
  photo_too_large: {
    status: 413,
    en: 'A photo or a PDF can be at most 10 MB.',
    es: 'Una foto o un PDF puede pesar como máximo 10 MB.',
  },
  media_not_ready: {
    status: 404,
    en: 'This file has not arrived from the channel.',
    es: 'Este archivo no ha llegado desde el canal.',
  },

  // Saved replies
  invalid_saved_reply_title: {
    en: 'Give it a title of 1 to 60 characters.',
    es: 'Ponle un título de entre 1 y 60 caracteres.',
  },
  invalid_saved_reply_text: {
    en: 'Give it a text of 1 to 4,096 characters.',
    es: 'Ponle un texto de entre 1 y 4096 caracteres.',
  },
  too_many_saved_replies: {
    status: 409,
    en: 'A company can keep 200 saved replies. Delete one first.',
    es: 'Una empresa puede tener 200 respuestas guardadas. Elimina una antes.',
  },
  saved_reply_changed: {
    status: 409,
    en: 'Someone changed this reply while you were editing. Save again to replace theirs, which says:',
    es: 'Alguien cambió esta respuesta mientras la editabas. Guarda otra vez para reemplazar la suya, que dice:',
  },
  not_your_saved_reply: {
    status: 403,
    en: 'Only its author or a head of sales can change a saved reply.',
    es: 'Solo quien la creó o la dirección de ventas puede cambiar una respuesta guardada.',
  },
} satisfies ErrorTexts;

export type ErrorCode = keyof typeof ERRORS;

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERRORS, code);
}

/** `detail` is untranslated: a field's name, or a channel's own words. */
export function describeError(code: ErrorCode, language: Language, detail?: string): string {
  return detail ? `${ERRORS[code][language]} ${detail}` : ERRORS[code][language];
}

export const statusOfError = (code: ErrorCode): number => (ERRORS as ErrorTexts)[code]?.status ?? 400;
