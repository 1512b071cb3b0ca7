import type { ConversationRow } from '../api/conversations.ts';
import type { AlertReason } from '../api/alerts.ts';
import { describeContent } from './content.ts';
import type { Language, Translated } from './language.ts';

const BODIES: Record<AlertReason, Translated<(preview: string) => string>> = {
  message: { en: (preview) => preview, es: (preview) => preview },
  waiting: {
    en: (preview) => `Waiting for a reply: ${preview}`,
    es: (preview) => `Espera respuesta: ${preview}`,
  },
  follow_up: { en: (note) => `Follow up: ${note}`, es: (note) => `Seguimiento: ${note}` },
  reminder: { en: (preview) => `Still waiting: ${preview}`, es: (preview) => `Sigue esperando: ${preview}` },
  overdue: { en: (preview) => `Overdue: ${preview}`, es: (preview) => `Con retraso: ${preview}` },
  window: {
    en: (preview) => `The reply window closes soon: ${preview}`,
    es: (preview) => `El plazo para responder acaba pronto: ${preview}`,
  },
  undelivered: {
    en: () => 'The reply was not delivered.',
    es: () => 'La respuesta no se entregó.',
  },
};

/** The wording of an alert, whether the relay pushes it or the running app raises it. */
export function describeAlert(
  row: ConversationRow,
  reason: AlertReason,
  language: Language,
): { title: string; body: string } {
  const preview = describeContent(row.lastPreviewKind, row.lastPreview, language);
  // A newer server may give a reason that an installed app lacks.
  const body = BODIES[reason] ?? BODIES.waiting;
  return { title: row.contact.name, body: body[language](preview) };
}
