import { replyWindowAt } from '@sales-chat/core';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/shared/Dialog';
import { Button } from '@/components/ui';
import { useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { queueStrings } from '@/i18n/strings/queue';
import { useRow } from '@/stores/inbox/inbox';
import type { QueuedReply } from '@/stores/conversation/actions';
import { retryAction } from '@/stores/conversation/answers';
import { isHeldBack, isSetAside, removeAction, useQueue } from '@/stores/conversation/queue';
import { useServerClock } from '@/stores/shared/clock';
import { bestEffort } from '@/utils/errors';

/** The same reply would fail in the same way. */
const HOPELESS = ['photo_lost', 'template_not_approved', 'template_value_missing', 'template_too_long'];

export function UnsentActions({ reply }: { reply: QueuedReply }): ReactElement {
  const strings = useStrings(conversationStrings);
  const queueWords = useStrings(queueStrings);
  const [isCopied, setIsCopied] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const row = useRow(reply.conversationId);
  const holdsOthers = useQueue(({ actions }) =>
    actions.some((later) => !later.failure && isHeldBack(later, [reply])),
  );
  const code = reply.failure?.code ?? '';
  const isWindowShut = useServerClock(
    (now) => row !== undefined && !reply.template && ['template', 'closed'].includes(replyWindowAt(row, now)),
  );
  const canWork = !isWindowShut && !HOPELESS.includes(code) && (code !== 'forbidden' || row !== undefined);

  return (
    <View style={styles.actions}>
      <Button
        variant="dangerText"
        size="small"
        label={strings.discard}
        onPress={() => setIsDiscarding(true)}
      />
      {reply.text ? (
        <Button
          variant="text"
          size="small"
          label={isCopied ? queueWords.copied : queueWords.copy}
          onPress={() => void bestEffort(setStringAsync(reply.text).then(setIsCopied))}
        />
      ) : null}
      {canWork && (
        <Button
          variant="text"
          size="small"
          label={isSetAside(code) ? queueWords.sendNow : strings.retry}
          onPress={() => void retryAction(reply)}
        />
      )}
      {isDiscarding && (
        <Dialog
          destructive
          title={queueWords.discardTitle}
          message={
            holdsOthers ? `${queueWords.discardHelp} ${queueWords.discardReleases}` : queueWords.discardHelp
          }
          confirmLabel={strings.discard}
          onConfirm={() => void removeAction(reply.clientId)}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
