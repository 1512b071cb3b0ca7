import type { ErrorTexts } from '../language.ts';

export const ACCOUNT_ERRORS = {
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
} satisfies ErrorTexts;
