import type { Translated } from '@sales-chat/core';
import { defineStrings, plural } from '../defineStrings';

/** Each in its own language, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Translated = { en: 'English', es: 'Español' };

export const settingsStrings = defineStrings({
  en: {
    displayName: 'Display name',
    displayNameHelp: 'Your team sees it on your conversations and on the dashboard.',
    preferences: 'Preferences',
    notifications: 'Notifications',
    notificationsHelp: 'With notifications off, waiting clients still stay on top of the Inbox.',
    denied: 'Notifications are blocked. Allow them in system settings.',
    deniedInBrowser: 'To allow notifications, open this site’s settings from the browser’s address bar.',
    language: 'Language',
    signOut: 'Sign out',
    signOutTitle: 'Sign out?',
    signOutMessage: 'Alerts stop on this device, and the conversations saved on it are erased.',
    unsent: (count: number): string =>
      `${plural(count, 'reply or “No reply needed” has', 'replies or “No reply needed” have')} not been sent and will be lost. ${count === 1 ? 'That client keeps' : 'Those clients keep'} waiting.`,
  },
  es: {
    displayName: 'Nombre visible',
    displayNameHelp: 'Tu equipo lo ve en tus conversaciones y en el panel.',
    preferences: 'Preferencias',
    notifications: 'Notificaciones',
    notificationsHelp:
      'Con las notificaciones desactivadas, los clientes que esperan siguen arriba en la bandeja.',
    denied: 'Las notificaciones están bloqueadas. Permítelas en los ajustes del sistema.',
    deniedInBrowser:
      'Para permitir las notificaciones, abre los ajustes de este sitio desde la barra de direcciones.',
    language: 'Idioma',
    signOut: 'Cerrar sesión',
    signOutTitle: '¿Cerrar sesión?',
    signOutMessage:
      'Las alertas se detienen en este dispositivo y se borran las conversaciones guardadas en él.',
    unsent: (count) =>
      `${plural(count, 'respuesta o «No requiere respuesta» no se ha enviado y se perderá', 'respuestas o «No requiere respuesta» no se han enviado y se perderán')}. ${count === 1 ? 'Ese cliente sigue' : 'Esos clientes siguen'} esperando.`,
  },
});
