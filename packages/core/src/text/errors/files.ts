import type { ErrorTexts } from '../language.ts';

export const FILE_ERRORS = {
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
  photo_too_large: {
    status: 413,
    en: 'A photo can be at most 10 MB.',
    es: 'Una foto puede pesar como máximo 10 MB.',
  },
  media_not_ready: {
    status: 404,
    en: 'This file has not arrived from the channel.',
    es: 'Este archivo no ha llegado desde el canal.',
  },
} satisfies ErrorTexts;
