import type { ErrorTexts } from '../language.ts';

export const CHANNEL_ERRORS = {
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
