import type { AlertReason } from '../api/alerts.ts';
import type { ConversationRow } from '../api/conversations.ts';
import { DAY, HOUR, MINUTE } from '../limits.ts';
import { describeContent } from './content.ts';
import type { Language, Translated } from './language.ts';

/** The wording of alerts, whether the relay pushes them or the running app raises them. */

export interface AlertText {
  title: string;
  body: string;
}

const LEADS: Record<AlertReason, Translated> = {
  message: { en: '', es: '' },
  follow_up: { en: 'Follow up', es: 'Seguimiento' },
  waiting: { en: 'Waiting for a reply', es: 'Espera respuesta' },
  reminder: { en: 'Still waiting', es: 'Sigue esperando' },
  overdue: { en: 'Overdue', es: 'Con retraso' },
  window: { en: 'The reply window closes soon', es: 'El plazo para responder acaba pronto' },
  undelivered: { en: 'The reply was not delivered.', es: 'La respuesta no se entregó.' },
};

/** The note of the last due follow-up that has one. */
export const shownDueNote = ({ dueFollowUps }: ConversationRow): string =>
  dueFollowUps.findLast(({ note }) => note)?.note ?? '';

function linesOf(row: ConversationRow, reason: AlertReason, language: Language): string[] {
  const line = (lead: Translated, words: string): string =>
    [lead[language], words].filter(Boolean).join(': ');
  const followUp = row.dueFollowUps.length > 0 ? line(LEADS.follow_up, shownDueNote(row)) : '';
  // A newer server may give a reason that an installed app lacks.
  const lead = (reason !== 'follow_up' && LEADS[reason]) || LEADS.waiting;
  if (reason === 'undelivered') return [lead[language], followUp];
  if (row.waitingFor === 'follow_up')
    return [reason === 'overdue' || reason === 'window' ? line(lead, shownDueNote(row)) : followUp];

  // The row's preview may be our own reply, which must not be quoted as the client's words.
  const isClients = row.lastPreviewDirection === 'in';
  const message = line(
    lead,
    isClients ? describeContent(row.lastPreviewKind, row.lastPreview, language) : '',
  );
  return reason === 'follow_up' ? [followUp, message] : [message, followUp];
}

export function describeAlert(row: ConversationRow, reason: AlertReason, language: Language): AlertText {
  const body = linesOf(row, reason, language).filter(Boolean).join('\n');
  return { title: row.contact.name, body: body || LEADS.waiting[language] };
}

/**
 * What an alert that is already in a tray should say, now that the client's name or message may have changed.
 * Null leaves it alone: while our own reply is the row's preview, the client's words are not known.
 */
export function rewordedAlert(
  row: ConversationRow,
  reason: AlertReason,
  language: Language,
): AlertText | null {
  return row.lastPreviewDirection === 'in' ? describeAlert(row, reason, language) : null;
}

function roughly(milliseconds: number): string {
  if (milliseconds >= 2 * DAY) return `${Math.floor(milliseconds / DAY)} d`;
  if (milliseconds >= HOUR) return `${Math.floor(milliseconds / HOUR)} h`;
  return `${Math.max(1, Math.floor(milliseconds / MINUTE))} min`;
}

const SUMMARIES: Translated<(count: number, wait: string) => AlertText> = {
  en: (count, wait) => ({
    title: 'Waiting clients',
    body:
      count === 1
        ? `1 client is waiting, for ${wait}`
        : `${count} clients are waiting, the longest for ${wait}`,
  }),
  es: (count, wait) => ({
    title: 'Clientes en espera',
    body:
      count === 1
        ? `1 cliente espera desde hace ${wait}`
        : `${count} clientes esperan, el primero desde hace ${wait}`,
  }),
};

export function describeSummary(count: number, longestMs: number, language: Language): AlertText {
  return SUMMARIES[language](count, roughly(longestMs));
}

/** What replaces an ended alert on an iPhone. None names the client. */
export const ALERT_ENDINGS = {
  answered: { en: 'Answered', es: 'Respondido' },
  dismissed: { en: 'No reply needed', es: 'No requiere respuesta' },
  unanswered: { en: 'Passed on', es: 'Pasó a otra persona' },
  erased: { en: 'Client erased', es: 'Cliente borrado' },
  summary: { en: 'No clients are waiting for you', es: 'Ningún cliente te espera' },
} satisfies Record<string, Translated>;

export const TEST_ALERT: Translated<AlertText> = {
  en: { title: 'Test alert', body: 'Alerts reach this device.' },
  es: { title: 'Alerta de prueba', body: 'Las alertas llegan a este dispositivo.' },
};
