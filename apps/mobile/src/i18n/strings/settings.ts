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
    preferences: 'Preferences',
    language: 'Language',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    unsentReplies: (count: number): string => `${plural(count, 'reply has', 'replies have')} not been sent.`,
    unsentDismissals: (count: number): string =>
      `${plural(count, '“No reply needed” has', '“No reply needed” have')} not reached the server.`,
    drafts: (count: number): string => `You have ${plural(count, 'draft', 'drafts')}.`,
    signOutMessage: 'Signing out erases from this device whatever has not been sent.',
  },
  es: {
    changeName: 'Cambiar el nombre visible',
    nameTitle: 'Tu nombre',
    displayName: 'Nombre visible',
    displayNameHelp: 'Tu equipo lo ve en tus conversaciones y en el panel.',
    preferences: 'Preferencias',
    language: 'Idioma',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    unsentReplies: (count) => `Hay ${plural(count, 'respuesta', 'respuestas')} sin enviar.`,
    unsentDismissals: (count) =>
      `${plural(count, '«No requiere respuesta» no ha', '«No requiere respuesta» no han')} llegado al servidor.`,
    drafts: (count) => `Tienes ${plural(count, 'borrador', 'borradores')}.`,
    signOutMessage: 'Al cerrar sesión se borra de este dispositivo todo lo que no se haya enviado.',
  },
});
