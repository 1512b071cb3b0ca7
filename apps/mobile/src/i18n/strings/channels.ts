import { defineStrings } from '@/i18n';

export const channelStrings = defineStrings({
  en: {
    statuses: { active: 'Active', error: 'Error', disconnected: 'Disconnected' },
    noEvents: 'No events yet',
    noEventsHelp:
      '“No events yet” means that nothing has arrived from that channel. Write to it as a client to check that messages come through.',
    lastEvent: (time: string): string => `Last event: ${time}`,
    emptyTitle: 'No channels yet',
    emptyHelp: 'Connect an account that your clients write to, and their messages reach the Inbox.',
    connect: 'Connect',
    connectTitle: 'Connect a channel',
    connectSubmit: 'Connect channel',
    connected: (name: string): string => `Connected ${name}`,
    type: 'Channel type',
    account: 'Account ID',
    accountHelp: {
      messenger:
        'The “Phone number ID” under WhatsApp › API Setup in your developer app. It is not the phone number.',
      social_dm:
        'The account’s numeric ID, under Instagram › API setup in your developer app. It is not the username.',
    },
    credential: 'Access token',
    credentialHelp: {
      messenger:
        'A permanent token from Business settings › System users. The one on the API Setup page lasts a day.',
      social_dm: 'From “Generate token” beside that account. The server renews it.',
    },
    credentialPrivacy: 'The token goes to your server and is never stored on this phone.',
    localMode: 'This server is in local mode: any account ID and any token will work.',
    noTypes:
      'This server is not set up for any channel. Ask its operator to set MESSENGER_API_URL or SOCIAL_DM_API_URL.',
    writeAsClient: 'Write as a client',
    writeAsClientHelp: 'Opens the test page of local mode.',
    fixHint: 'Tap to enter a new access token.',
    replace: 'Replace token',
    reconnect: 'Reconnect',
    disconnect: 'Disconnect',
    disconnectTitle: (name: string): string => `Disconnect ${name}?`,
    disconnectMessage:
      'New messages stop arriving and replies cannot be sent. Its conversations stay, and clients who are waiting keep waiting.',
    channelDown: (names: string, count: number): string =>
      `${names} ${count === 1 ? 'has' : 'have'} a connection error. Open Channels to fix it.`,
  },
  es: {
    statuses: { active: 'Activo', error: 'Error', disconnected: 'Desconectado' },
    noEvents: 'Aún sin eventos',
    noEventsHelp:
      '«Aún sin eventos» significa que no ha llegado nada de ese canal. Escríbele como cliente para comprobar que los mensajes llegan.',
    lastEvent: (time) => `Último evento: ${time}`,
    emptyTitle: 'Aún no hay canales',
    emptyHelp: 'Conecta una cuenta a la que escriban tus clientes y sus mensajes llegarán a la bandeja.',
    connect: 'Conectar',
    connectTitle: 'Conectar un canal',
    connectSubmit: 'Conectar canal',
    connected: (name) => `Conectaste ${name}`,
    type: 'Tipo de canal',
    account: 'ID de la cuenta',
    accountHelp: {
      messenger:
        'El «Identificador del número de teléfono», en WhatsApp › Configuración de la API de tu app de desarrollador. No es el número de teléfono.',
      social_dm:
        'El ID numérico de la cuenta, en Instagram › Configuración de la API de tu app de desarrollador. No es el nombre de usuario.',
    },
    credential: 'Token de acceso',
    credentialHelp: {
      messenger:
        'Un token permanente de Configuración del negocio › Usuarios del sistema. El de la página de la API dura un día.',
      social_dm: 'Se obtiene con «Generar token», junto a esa cuenta. El servidor lo renueva.',
    },
    credentialPrivacy: 'El token va a tu servidor y nunca se guarda en este teléfono.',
    localMode: 'Este servidor está en modo local: sirve cualquier ID de cuenta y cualquier token.',
    noTypes:
      'Este servidor no está configurado para ningún canal. Pide a quien lo administra que defina MESSENGER_API_URL o SOCIAL_DM_API_URL.',
    writeAsClient: 'Escribir como cliente',
    writeAsClientHelp: 'Abre la página de pruebas del modo local.',
    fixHint: 'Toca para escribir un token de acceso nuevo.',
    replace: 'Cambiar token',
    reconnect: 'Volver a conectar',
    disconnect: 'Desconectar',
    disconnectTitle: (name) => `¿Desconectar ${name}?`,
    disconnectMessage:
      'Dejarán de llegar mensajes y no se podrán enviar respuestas. Sus conversaciones se conservan y los clientes que esperan siguen esperando.',
    channelDown: (names, count) =>
      `${names} ${count === 1 ? 'tiene' : 'tienen'} un error de conexión. Abre Canales para resolverlo.`,
  },
});
