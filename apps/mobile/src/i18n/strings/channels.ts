import { defineStrings, type Question } from '@/i18n';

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
    localMode: 'This type is simulated on this server: any account ID and any token will work.',
    noTypes:
      'This server is not set up for any channel. Ask its operator to set MESSENGER_API_URL or SOCIAL_DM_API_URL.',
    writeAsClient: 'Write as a client',
    writeAsClientHelp: 'Opens the test page of local mode.',
    untested: 'The token is unchanged and untested. The error ends when a reply goes out.',
    cannotSend: (name: string): string => `${name} cannot send yet`,
    tokenEnds: (time: string): string =>
      `The token could not be renewed. Enter a new one before it ends: ${time}`,
    tokenEnding: (name: string): string =>
      `The token of ${name} is about to end. Open Channels to replace it.`,
    businessAccount: 'Business account ID',
    businessAccountHelp:
      'The “Messaging account” ID, or else the “WhatsApp Business Account ID”, under WhatsApp › API Setup. The token needs the permission whatsapp_business_management.',
    notKnown: 'Not known',
    noBusinessAccount:
      'Enter the business account ID. Without it there are no templates, and messages may not arrive.',
    saveBusinessAccount: 'Save and subscribe',
    businessAccountSaved: 'Subscribed to the business account',
    replace: 'Replace token',
    reconnect: 'Reconnect',
    disconnect: (name: string): Question => ({
      title: `Disconnect ${name}?`,
      message:
        'New messages stop arriving and replies cannot be sent. Its conversations stay, and clients who are waiting keep waiting.',
      confirmLabel: 'Disconnect',
    }),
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
    localMode: 'En este servidor, este tipo es simulado: sirve cualquier ID de cuenta y cualquier token.',
    noTypes:
      'Este servidor no está configurado para ningún canal. Pide a quien lo administra que defina MESSENGER_API_URL o SOCIAL_DM_API_URL.',
    writeAsClient: 'Escribir como cliente',
    writeAsClientHelp: 'Abre la página de pruebas del modo local.',
    untested: 'El token es el mismo y no se ha probado. El error desaparecerá cuando salga una respuesta.',
    cannotSend: (name) => `${name} aún no puede enviar`,
    tokenEnds: (time) => `No se pudo renovar el token. Escribe otro antes de que caduque: ${time}`,
    tokenEnding: (name) => `El token de ${name} está por caducar. Abre Canales para cambiarlo.`,
    businessAccount: 'ID de la cuenta de empresa',
    businessAccountHelp:
      'El ID de la «cuenta de mensajería» o, si no hay, el de la «cuenta de WhatsApp Business», en WhatsApp › Configuración de la API. El token necesita el permiso whatsapp_business_management.',
    notKnown: 'Desconocido',
    noBusinessAccount:
      'Escribe el ID de la cuenta de empresa. Sin él no hay plantillas y puede que no lleguen los mensajes.',
    saveBusinessAccount: 'Guardar y suscribir',
    businessAccountSaved: 'Suscripción a la cuenta de empresa hecha',
    replace: 'Cambiar token',
    reconnect: 'Volver a conectar',
    disconnect: (name) => ({
      title: `¿Desconectar ${name}?`,
      message:
        'Dejarán de llegar mensajes y no se podrán enviar respuestas. Sus conversaciones se conservan y los clientes que esperan siguen esperando.',
      confirmLabel: 'Desconectar',
    }),
    channelDown: (names, count) =>
      `${names} ${count === 1 ? 'tiene' : 'tienen'} un error de conexión. Abre Canales para resolverlo.`,
  },
});
