import type { ConversationRow } from '@sales-chat/core';
import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import IconClock from '@tabler/icons-react-native/IconClock';
import IconPencil from '@tabler/icons-react-native/IconPencil';
import type { Glyph } from '@/components/ui';
import { useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import type { QueuedAction } from '@/stores/queue/actions';
import { useHasDraft } from '@/stores/queue/drafts';
import { useActionsOf } from '@/stores/queue/queue';
import type { ColorRole } from '@/theme';

export interface RowNote {
  text: string;
  glyph: Glyph;
  color: ColorRole;
}

const trouble = (text: string): RowNote => ({ text, glyph: IconAlertCircle, color: 'dangerText' });
const pending = (text: string): RowNote => ({ text, glyph: IconClock, color: 'secondary' });

/** The most pressing thing to say about an answer that has not reached the client. */
export function useRowNote(row: ConversationRow): RowNote | undefined {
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
