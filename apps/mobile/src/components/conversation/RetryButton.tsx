import { canRetry, type Message } from '@sales-chat/core';
import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/shared/Dialog';
import { Button } from '@/components/ui';
import { commonStrings, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { retryMessage } from '@/stores/conversation/answers';
import { removeAction, useQueue } from '@/stores/conversation/queue';
import { useRow } from '@/stores/inbox/inbox';
import { useServerClock } from '@/stores/shared/clock';

export function RetryButton({ message }: { message: Message }): ReactElement | null {
  const strings = useStrings(conversationStrings);
  const [isWarning, setIsWarning] = useState(false);
  const mayHaveGoneOut = message.failure?.code === 'unconfirmed';
  const row = useRow(message.conversationId);
  const canWork = useServerClock((now) => row !== undefined && canRetry(message, row, now));
  if (!canWork) return null;

  function retry(): void {
    setIsWarning(false);
    void retryMessage(message.conversationId, message.id);
  }

  return (
    <>
      <Button
        guarded
        variant="inline"
        icon={IconRefresh}
        label={strings.retry}
        onPress={mayHaveGoneOut ? () => setIsWarning(true) : retry}
      />
      {isWarning && <Dialog {...strings.resend} onConfirm={retry} onCancel={() => setIsWarning(false)} />}
    </>
  );
}

/** Takes back a queued Retry of this message, or Undo of this dismissal, until it has been tried. */
export function CancelQueued({ of: id }: { of: string }): ReactElement | null {
  const { cancel } = useStrings(commonStrings);
  const queued = useQueue(({ actions }) =>
    actions.find(
      (action) =>
        (action.kind === 'retry' && action.messageId === id) ||
        (action.kind === 'undo' && action.dismissalId === id),
    ),
  );
  if (!queued || queued.attempted) return null;
  return (
    <Button guarded variant="inline" label={cancel} onPress={() => void removeAction(queued.clientId)} />
  );
}
