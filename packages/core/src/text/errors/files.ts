import type { ErrorTexts } from '../language.ts';

export const FILE_ERRORS = {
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
} satisfies ErrorTexts;
