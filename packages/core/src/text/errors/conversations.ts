import type { ErrorTexts } from '../language.ts';

export const CONVERSATION_ERRORS = {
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
  still_waiting: {
    status: 409,
    en: 'This client is waiting. Reply or tap "No reply needed" first.',
    es: 'Este cliente está esperando. Responde o pulsa «No requiere respuesta» antes.',
  },
} satisfies ErrorTexts;
