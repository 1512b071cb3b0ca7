import { defineStrings } from '@/i18n';

export const dashboardStrings = defineStrings({
  en: {
    range: 'Period',
    ranges: { today: 'Today', '7d': '7 days', '30d': '30 days' },
    unansweredNow: 'Unanswered now',
    oldestWait: 'Oldest wait',
    medianReply: 'Median first reply',
    repliesSent: 'Replies sent',
    dismissals: 'No reply needed',
    none: 'none',
    nothingYet: 'No replies in this period, and nobody is waiting.',
    method:
      'First reply is counted from the client’s message. Unanswered and oldest wait are as of now, whatever the period. Days follow your time zone.',
  },
  es: {
    range: 'Periodo',
    ranges: { today: 'Hoy', '7d': '7 días', '30d': '30 días' },
    unansweredNow: 'Sin responder ahora',
    oldestWait: 'Espera más larga',
    medianReply: 'Primera respuesta (mediana)',
    repliesSent: 'Respuestas enviadas',
    dismissals: 'No requiere respuesta',
    none: 'sin datos',
    nothingYet: 'No hay respuestas en este periodo y nadie está esperando.',
    method:
      'La primera respuesta se cuenta desde el mensaje del cliente. Las conversaciones sin responder y la espera más larga son de ahora, sea cual sea el periodo. Los días siguen tu zona horaria.',
  },
});
