import type { ErrorTexts } from '../language.ts';

export const SAVED_REPLY_ERRORS = {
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
  not_your_saved_reply: {
    status: 403,
    en: 'Only its author or a head of sales can change a saved reply.',
    es: 'Solo quien la creó o la dirección de ventas puede cambiar una respuesta guardada.',
  },
} satisfies ErrorTexts;
