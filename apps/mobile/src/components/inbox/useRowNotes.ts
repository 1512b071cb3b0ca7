import { windowCountdown, type ConversationRow } from '@sales-chat/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconBell from '@tabler/icons-react-native/IconBell';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconHourglassLow from '@tabler/icons-react-native/IconHourglassLow';
import IconLock from '@tabler/icons-react-native/IconLock';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import type { Glyph } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { formatDayAndClock, formatWait } from '@/i18n/time';
import type { QueuedAction } from '@/stores/conversation/actions';
import { useHasDraft } from '@/stores/conversation/drafts';
import { useFollowUp } from '@/stores/conversation/followUps';
import { useActionsOf } from '@/stores/conversation/queue';
import { useServerClock } from '@/stores/shared/clock';
import type { ColorRole } from '@/theme';

export interface RowNote {
  text: string;
  glyph: Glyph;
  color: ColorRole;
}

const trouble = (text: string, glyph: Glyph = IconAlertCircle): RowNote => ({
  text,
  glyph,
  color: 'dangerText',
});
const pending = (text: string): RowNote => ({ text, glyph: IconClock, color: 'secondary' });

/** What a row says beside its wait, the most pressing first. Most rows have none or one. */
export function useRowNotes(row: ConversationRow): RowNote[] {
  const { overdue } = useStrings(inboxStrings);
  return [
    row.overdue ? trouble(overdue, IconAlertTriangle) : undefined,
    useAnswerNote(row),
    useWindowNote(row),
    useFollowUpNote(row),
  ].filter((note) => note !== undefined);
}

/** The most pressing thing to say about an answer that has not reached the client. */
function useAnswerNote(row: ConversationRow): RowNote | undefined {
  const strings = useStrings(inboxStrings);
  const actions = useActionsOf(row.id);
  const hasDraft = useHasDraft(row.id);
  const has = (kind: QueuedAction['kind'], hasFailed: boolean): boolean =>
    actions.some((action) => action.kind === kind && Boolean(action.failure) === hasFailed);

  if (has('reply', true)) return trouble(strings.replyNotSent);
  if (has('dismissal', true) && row.state === 'unanswered') return trouble(strings.dismissalNotSaved);
  if (row.notDelivered) return trouble(strings.notDelivered);
  if (has('reply', false) || has('retry', false)) return pending(strings.replyPending);
  if (has('dismissal', false)) return pending(strings.dismissalPending);
  return hasDraft ? { text: strings.draft, glyph: IconPencil, color: 'accentText' } : undefined;
}

function useWindowNote(row: ConversationRow): RowNote | undefined {
  const strings = useStrings(inboxStrings);
  const minutesLeft = useServerClock((now) => windowCountdown(row, now));
  if (minutesLeft === null) return undefined;
  return minutesLeft > 0
    ? trouble(strings.windowClosesIn(formatWait(minutesLeft * 60)), IconHourglassLow)
    : { text: strings.windowClosed, glyph: IconLock, color: 'secondary' };
}

function useFollowUpNote(row: ConversationRow): RowNote | undefined {
  const strings = useStrings(inboxStrings);
  const language = useLanguage();
  const followUp = useFollowUp(row);
  const due = useServerClock((now) => followUp && formatDayAndClock(followUp.dueAt, now, language));
  if (followUp?.failedAction) return trouble(strings.followUpNotSaved);
  return due ? { text: strings.followUpSet(due), glyph: IconBell, color: 'accentText' } : undefined;
}
