import { defineStrings } from '../defineStrings';

export const commonStrings = defineStrings({
  en: {
    appName: 'Sales Chat',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    save: 'Save',
    retry: 'Try again',
    loading: 'Loading',
    offline: 'Offline',
    unassigned: 'Unassigned',
    unreachable: 'The server did not answer. Check your connection and try again.',
    unexpected: 'Something went wrong. Try again.',
    channelTypes: { messenger: 'Messenger', social_dm: 'Social DM' },
    roles: { manager: 'Manager', head: 'Head of sales' },
  },
  es: {
    appName: 'Sales Chat',
    back: 'Atrás',
    cancel: 'Cancelar',
    close: 'Cerrar',
    save: 'Guardar',
    retry: 'Reintentar',
    loading: 'Cargando',
    offline: 'Sin conexión',
    unassigned: 'Sin asignar',
    unreachable: 'El servidor no respondió. Revisa tu conexión e inténtalo de nuevo.',
    unexpected: 'Algo salió mal. Inténtalo de nuevo.',
    channelTypes: { messenger: 'Mensajería', social_dm: 'Red social' },
    roles: { manager: 'Comercial', head: 'Dirección de ventas' },
  },
});
