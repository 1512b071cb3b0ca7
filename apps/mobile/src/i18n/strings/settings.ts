import type { Translated } from '@sales-chat/core';
import { defineStrings, plural } from '@/i18n';

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Translated = { en: 'English', es: 'Español' };

export const settingsStrings = defineStrings({
  en: {
    changeName: 'Change display name',
    nameTitle: 'Your name',
    displayName: 'Display name',
    displayNameHelp: 'Your team sees it on your conversations and on the dashboard.',
    away: 'Away',
    awayHelp: 'You keep your clients and get no new ones. Heads of sales get their alerts too.',
    company: 'Company',
    companyHelp: 'Hours, reminders and who gets new clients',
    preferences: 'Preferences',
    language: 'Language',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    unsentReplies: (count: number): string => `${plural(count, 'reply has', 'replies have')} not been sent.`,
    unsentDismissals: (count: number): string =>
      `${plural(count, '“No reply needed” has', '“No reply needed” have')} not reached the server.`,
    unsentChanges: (count: number): string =>
      `${plural(count, 'change has', 'changes have')} not reached the server.`,
    drafts: (count: number): string => `You have ${plural(count, 'draft', 'drafts')}.`,
    signOutMessage: 'Signing out erases from this device whatever has not been sent.',
  },
  es: {
    changeName: 'Cambiar el nombre visible',
    nameTitle: 'Tu nombre',
    displayName: 'Nombre visible',
    displayNameHelp: 'Tu equipo lo ve en tus conversaciones y en el panel.',
    away: 'Ausente',
    awayHelp:
      'Conservas tus clientes y no recibes nuevos. La dirección de ventas también recibe sus alertas.',
    company: 'Empresa',
    companyHelp: 'Horario, recordatorios y quién recibe a los clientes nuevos',
    preferences: 'Preferencias',
    language: 'Idioma',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    unsentReplies: (count) => `Hay ${plural(count, 'respuesta', 'respuestas')} sin enviar.`,
    unsentDismissals: (count) =>
      `${plural(count, '«No requiere respuesta» no ha', '«No requiere respuesta» no han')} llegado al servidor.`,
    unsentChanges: (count) => `${plural(count, 'cambio no ha', 'cambios no han')} llegado al servidor.`,
    drafts: (count) => `Tienes ${plural(count, 'borrador', 'borradores')}.`,
    signOutMessage: 'Al cerrar sesión se borra de este dispositivo todo lo que no se haya enviado.',
  },
});
