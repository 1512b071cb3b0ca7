import type { ErrorTexts } from '../language.ts';

export const ACCOUNT_ERRORS = {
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
  invalid_time_zone: {
    en: 'The time zone must be an IANA name, such as Europe/Madrid.',
    es: 'La zona horaria debe ser un nombre IANA, como Europe/Madrid.',
  },
  invalid_hours: {
    en: 'Hours need at least one span in the week, at most 3 a day, with times such as 09:00.',
    es: 'El horario necesita al menos un tramo en la semana, como máximo 3 al día, con horas como 09:00.',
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
    en: 'That person is already in a company, or invited to one.',
    es: 'Esa persona ya está en una empresa o tiene una invitación.',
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
} satisfies ErrorTexts;
