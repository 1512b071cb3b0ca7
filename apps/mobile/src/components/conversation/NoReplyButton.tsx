import type { ConversationRow } from '@sales-chat/core';
import { useRef, type ReactElement } from 'react';
import { Button, type ButtonProps } from '@/components/ui';
import { useStrings } from '@/i18n';
import { inboxStrings } from '@/i18n/strings/inbox';
import { useHistory } from '@/stores/conversation/histories';
import { seenNow, unseenOf, useSeen, type Seen } from '@/stores/conversation/seen';

/** A browser reports a tap a moment after the finger lifts. One that comes later is a screen reader's. */
const TAP_FOLLOWS_MS = 500;

/** Takes the row and what had been seen of it, both from when the finger went down. */
export type Dismiss = (row: ConversationRow, seen: Seen) => void;

interface NoReplyButtonProps extends Pick<ButtonProps, 'style'> {
  row: ConversationRow;
  onDismiss: Dismiss;
}

export function NoReplyButton({ row, onDismiss, style }: NoReplyButtonProps): ReactElement {
  const strings = useStrings(inboxStrings);
  const hasHistory = useHistory(row.id).fromSeq !== null;
  const hasTooNew = useSeen(row.id, () => unseenOf(row).some(({ why }) => why === 'tooNew'));
  const touch = useRef<{ row: ConversationRow; seen: Seen; liftedAt: number }>(null);

  function dismiss(): void {
    const began = touch.current;
    if (began && performance.now() - began.liftedAt < TAP_FOLLOWS_MS) onDismiss(began.row, began.seen);
    else onDismiss(row, seenNow(row));
  }

  return (
    <Button
      guarded
      variant="outline"
      size="small"
      label={strings.noReplyNeeded}
      disabled={!hasHistory}
      held={hasTooNew}
      onPressIn={() => (touch.current = { row, seen: seenNow(row), liftedAt: Infinity })}
      onPressOut={() => touch.current && (touch.current.liftedAt = performance.now())}
      onPress={dismiss}
      style={style}
    />
  );
}
