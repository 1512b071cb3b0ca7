import type { ErrorTexts } from '../language.ts';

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

export const CHANNEL_ERRORS = {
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
  empty_reply: { en: 'Write a message or add a photo.', es: 'Escribe un mensaje o añade una foto.' },
  reply_too_long: {
    en: 'A message can have at most 4,096 characters.',
    es: 'Un mensaje puede tener como máximo 4096 caracteres.',
  },
  too_many_photos: {
    en: 'A message can have at most 10 photos.',
    es: 'Un mensaje puede tener como máximo 10 fotos.',
  },
} satisfies ErrorTexts;
