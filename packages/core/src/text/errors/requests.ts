import type { ErrorTexts } from '../language.ts';

export const REQUEST_ERRORS = {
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
} satisfies ErrorTexts;
