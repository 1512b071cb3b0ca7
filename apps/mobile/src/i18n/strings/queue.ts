import { defineStrings, plural } from '@/i18n';

export const queueStrings = defineStrings({
  en: {
    sendNow: 'Send now',
    cancelSending: 'Cancel sending',
    heldBack: 'Waits for the earlier reply. Retry or discard that one.',
    discardTitle: { reply: 'Discard this reply?', followUp: 'Discard this follow-up?' },
    discardHelp: 'What you wrote will be deleted from this phone.',
    discardReleases: 'The replies that wait behind it will then be sent without it.',
    /** By the code that the queue stores. */
    failures: {
      forbidden: 'The conversation was reassigned.',
      photo_lost: 'The file is no longer on this phone.',
      too_old: 'It was written over 24 hours ago. Check that it still holds.',
      signed_out: 'Your sign-in ended before it left. Check that it still holds.',
      after_unsent: 'It follows a reply that was not sent.',
    },
    queueFull:
      'This could not be saved, as too much is waiting to be sent. Reconnect or discard unsent replies.',
    notSaved: {
      reply: (name: string): string => `Your reply to ${name} was not sent.`,
      retry: (name: string): string => `Your reply to ${name} was not sent again.`,
      dismissal: (name: string): string => `“No reply needed” was not saved for ${name}.`,
      undo: (name: string): string => `Undo was not saved for ${name}.`,
      reason: (name: string): string => `The reason was not saved for ${name}.`,
      followUp: (name: string): string => `The follow-up for ${name} was not saved.`,
      followUpDone: (name: string): string => `The follow-up for ${name} is still set.`,
    },
    replySentTo: (name: string): string => `Your reply to ${name} was sent.`,
    replyNotDeliveredTo: (name: string): string => `Your reply to ${name} was not delivered.`,
    stillWaitingFor: (name: string): string => `${name} is still waiting, with a message you had not seen.`,
    pendingCount: (count: number): string => `${count} waiting to be sent`,
    unsentBanner: {
      reply: (count: number): string => `${plural(count, 'reply was', 'replies were')} not sent`,
      followUp: (count: number): string => `${plural(count, 'follow-up was', 'follow-ups were')} not saved`,
    },
    unsentTitle: 'Unsent replies',
    unsentTo: {
      reply: (name: string): string => `To ${name || 'a client'}`,
      followUp: (name: string): string => `Follow-up for ${name}`,
    },
    photoCount: (count: number): string => plural(count, 'photo', 'photos'),
  },
  es: {
    sendNow: 'Enviar ahora',
    cancelSending: 'Cancelar envío',
    heldBack: 'Espera a la respuesta anterior. Reinténtala o descártala.',
    discardTitle: { reply: '¿Descartar esta respuesta?', followUp: '¿Descartar este seguimiento?' },
    discardHelp: 'Lo que escribiste se borrará de este teléfono.',
    discardReleases: 'Las respuestas que esperan detrás se enviarán sin ella.',
    failures: {
      forbidden: 'La conversación se reasignó.',
      photo_lost: 'El archivo ya no está en este teléfono.',
      too_old: 'Se escribió hace más de 24 horas. Comprueba que siga vigente.',
      signed_out: 'Tu sesión terminó antes de que saliera. Comprueba que siga vigente.',
      after_unsent: 'Va después de una respuesta que no se envió.',
    },
    queueFull:
      'No se pudo guardar porque hay demasiado por enviar. Conéctate o descarta respuestas sin enviar.',
    notSaved: {
      reply: (name) => `Tu respuesta a ${name} no se envió.`,
      retry: (name) => `Tu respuesta a ${name} no se volvió a enviar.`,
      dismissal: (name) => `«No requiere respuesta» no se guardó para ${name}.`,
      undo: (name) => `No se pudo deshacer para ${name}.`,
      reason: (name) => `El motivo no se guardó para ${name}.`,
      followUp: (name) => `El seguimiento de ${name} no se guardó.`,
      followUpDone: (name) => `El seguimiento de ${name} sigue activo.`,
    },
    replySentTo: (name) => `Tu respuesta a ${name} se envió.`,
    replyNotDeliveredTo: (name) => `Tu respuesta a ${name} no se entregó.`,
    stillWaitingFor: (name) => `${name} sigue esperando, con un mensaje que no habías visto.`,
    pendingCount: (count) => `${count} por enviar`,
    unsentBanner: {
      reply: (count) => plural(count, 'respuesta no se envió', 'respuestas no se enviaron'),
      followUp: (count) => plural(count, 'seguimiento no se guardó', 'seguimientos no se guardaron'),
    },
    unsentTitle: 'Respuestas sin enviar',
    unsentTo: {
      reply: (name) => `Para ${name || 'un cliente'}`,
      followUp: (name) => `Seguimiento de ${name}`,
    },
    photoCount: (count) => plural(count, 'foto', 'fotos'),
  },
});
