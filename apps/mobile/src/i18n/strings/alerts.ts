import { defineStrings } from '@/i18n';

export const alertStrings = defineStrings({
  en: {
    alertChannel: 'Waiting clients',
    notifications: 'Notifications',
    notificationsHelp: 'With notifications off, waiting clients still stay on top of the Inbox.',
    denied: 'Notifications are blocked. Allow them in system settings.',
    deniedInBrowser: 'To allow notifications, open this site’s settings from the browser’s address bar.',
  },
  es: {
    alertChannel: 'Clientes en espera',
    notifications: 'Notificaciones',
    notificationsHelp:
      'Con las notificaciones desactivadas, los clientes que esperan siguen arriba en la bandeja.',
    denied: 'Las notificaciones están bloqueadas. Permítelas en los ajustes del sistema.',
    deniedInBrowser:
      'Para permitir las notificaciones, abre los ajustes de este sitio desde la barra de direcciones.',
  },
});
