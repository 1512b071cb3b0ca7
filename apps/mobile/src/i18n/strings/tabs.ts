import { defineStrings } from '@/i18n';

export const tabStrings = defineStrings({
  en: {
    names: {
      Inbox: 'Inbox',
      Dashboard: 'Dashboard',
      Team: 'Team',
      Channels: 'Channels',
      Settings: 'Settings',
    },
    unanswered: (count: number): string => `${count} unanswered`,
  },
  es: {
    names: { Inbox: 'Bandeja', Dashboard: 'Panel', Team: 'Equipo', Channels: 'Canales', Settings: 'Ajustes' },
    unanswered: (count) => `${count} sin responder`,
  },
});
