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
