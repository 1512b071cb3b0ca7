import { defineStrings } from '@/i18n';

export const alertStrings = defineStrings({
  en: {
    alertChannel: 'Waiting clients',
    quietChannel: 'Quiet alerts',
    moreWaiting: 'More clients are waiting. Open the Inbox to see them all.',
    notSentYet: 'Not sent yet',
    notSentTo: (name: string) => `Your reply to ${name} has not gone. Open the app to send it.`,
    closedPage: 'A closed page gets no alerts. Keep it open, or use the phone app.',
    closedApp: 'This server sends no pushes, so alerts come only while the app is open.',
    pushesBroken: 'Pushes are not working',
    pushesBrokenHelp: 'Alerts come only while the app is open. Send a test alert to see why.',
    sendTest: 'Send a test alert',
    testing: 'Sending…',
    testEnds: {
      arrived: 'It arrived. Alerts reach this phone.',
      no_relay: 'Shown by the app itself. If you did not see it, check Do Not Disturb.',
      blocked: 'It stopped on this device: notifications are not allowed.',
      notifications_off: 'It was not sent: Notifications is switched off.',
      no_token:
        'It stopped on this phone, which has no push token. The app may have been built without push.',
      queue: 'It stopped in the server’s queue. Try again in a minute.',
      relay: 'It stopped at the push relay. Tell whoever runs your server.',
      push_service: 'Apple or Google did not take it. Tell whoever runs your server.',
      not_arrived: 'It left the relay, but has not reached this phone. Check the network and battery saving.',
    },
    notifications: 'Notifications',
    notificationsHelp: 'With notifications off, waiting clients still stay on top of the Inbox.',
    denied: 'Notifications are blocked. Allow them in system settings.',
    deniedInBrowser: 'To allow notifications, open this site’s settings from the browser’s address bar.',
  },
  es: {
    alertChannel: 'Clientes en espera',
    quietChannel: 'Alertas silenciosas',
    moreWaiting: 'Hay más clientes en espera. Abre la bandeja para verlos todos.',
    notSentYet: 'Aún sin enviar',
    notSentTo: (name: string) => `Tu respuesta a ${name} no ha salido. Abre la app para enviarla.`,
    closedPage: 'Una página cerrada no recibe alertas. Déjala abierta o usa la app del teléfono.',
    closedApp: 'Este servidor no envía alertas push: solo llegan mientras la app está abierta.',
    pushesBroken: 'Las alertas push no funcionan',
    pushesBrokenHelp:
      'Solo llegan mientras la app está abierta. Envía una alerta de prueba para ver por qué.',
    sendTest: 'Enviar una alerta de prueba',
    testing: 'Enviando…',
    testEnds: {
      arrived: 'Ha llegado. Este teléfono recibe las alertas.',
      no_relay: 'La ha mostrado la propia app. Si no la has visto, revisa el modo No molestar.',
      blocked: 'Se detuvo en este dispositivo: las notificaciones no están permitidas.',
      notifications_off: 'No se envió: las notificaciones están desactivadas.',
      no_token:
        'Se detuvo en este teléfono, que no tiene token de push. Puede que la app se compilara sin push.',
      queue: 'Se detuvo en la cola del servidor. Vuelve a probar en un minuto.',
      relay: 'Se detuvo en el relé de push. Avisa a quien administre tu servidor.',
      push_service: 'Apple o Google no la aceptaron. Avisa a quien administre tu servidor.',
      not_arrived:
        'Salió del relé, pero no ha llegado a este teléfono. Revisa la red y el ahorro de batería.',
    },
    notifications: 'Notificaciones',
    notificationsHelp:
      'Con las notificaciones desactivadas, los clientes que esperan siguen arriba en la bandeja.',
    denied: 'Las notificaciones están bloqueadas. Permítelas en los ajustes del sistema.',
    deniedInBrowser:
      'Para permitir las notificaciones, abre los ajustes de este sitio desde la barra de direcciones.',
  },
});
