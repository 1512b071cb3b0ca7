import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/shared/Dialog';
import { Button } from '@/components/ui';
import { useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { queueStrings } from '@/i18n/strings/queue';
import { useRow } from '@/stores/inbox/inbox';
import type { QueuedReply } from '@/stores/queue/actions';
import { removeAction, retryAction } from '@/stores/queue/queue';
import { bestEffort } from '@/utils/errors';

export function UnsentActions({ reply }: { reply: QueuedReply }): ReactElement {
  const strings = useStrings(conversationStrings);
  const queueWords = useStrings(queueStrings);
  const [isCopied, setIsCopied] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const isConversationHere = useRow(reply.conversationId) !== undefined;
  const canRetry = reply.failure?.code !== 'forbidden' || isConversationHere;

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
      {canRetry && (
        <Button
          variant="text"
          size="small"
          label={strings.retry}
          onPress={() => void retryAction(reply.clientId)}
        />
      )}
      {isDiscarding && (
        <Dialog
          destructive
          title={queueWords.discardTitle}
          message={queueWords.discardHelp}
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
