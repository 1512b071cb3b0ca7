import { replyWindowAt } from '@sales-chat/core';
import IconFileText from '@tabler/icons-react-native/IconFileText';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '@/components/shared/Dialog';
import { Button, IconLabel } from '@/components/ui';
import { useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { queueStrings } from '@/i18n/strings/queue';
import type { QueuedReply } from '@/stores/conversation/actions';
import { cancelReply, retryAction } from '@/stores/conversation/answers';
import { discardAction, isHeldBack, isSetAside, useQueue, type Unsent } from '@/stores/conversation/queue';
import { describeActionFailure } from '@/stores/conversation/queueRunner';
import { useRow } from '@/stores/inbox/inbox';
import { useServerClock } from '@/stores/shared/clock';
import { bestEffort } from '@/utils/errors';
import { Bubble, BubbleFooter, TEXT_COLORS } from './Bubble';
import { MessageText } from './MessageText';
import { Photo } from './Photo';

/** A reply that is still in the phone's queue. Only the server's answer ever shows one as sent. */
export function QueuedReplyBubble({ reply }: { reply: QueuedReply }): ReactElement {
  const strings = useStrings(queueStrings);
  const { you } = useStrings(conversationStrings);
  const isHeld = useQueue(({ actions }) => isHeldBack(reply, actions));
  const { clientId, text, photos, documents, queuedAt, attempted, failure } = reply;
  const look = failure ? 'failed' : 'outbound';
  return (
    <Bubble
      look={look}
      copyText={text}
      photos={photos.map(({ id }) => (
        <Photo key={id} photo={{ savedId: id }} />
      ))}
      footer={
        <>
          <BubbleFooter
            time={queuedAt}
            status={failure ? 'failed' : 'pending'}
            reason={failure ? describeActionFailure(failure) : isHeld ? strings.heldBack : null}
          />
          {failure && <UnsentActions action={reply} />}
          {/* Once a request has left, the client may have it. */}
          {!failure && !attempted && (
            <Button
              guarded
              variant="inline"
              label={strings.cancelSending}
              onPress={() => void cancelReply(clientId)}
            />
          )}
        </>
      }
    >
      {(text !== '' || documents.length > 0) && (
        <>
          {documents.map(({ id, name = '' }) => (
            <IconLabel
              key={id}
              glyph={IconFileText}
              text={name}
              variant="previewStrong"
              color={TEXT_COLORS[look]}
            />
          ))}
          {text ? <MessageText text={text} textColor={TEXT_COLORS[look]} speaker={you} /> : null}
        </>
      )}
    </Bubble>
  );
}

/** The same request would fail in the same way. */
const UNRETRYABLE_CODES = [
  'photo_lost',
  'too_many_photos',
  'empty_reply',
  'invalid_due_time',
  'template_not_approved',
  'template_value_missing',
  'template_too_long',
];

export function UnsentActions({ action }: { action: Unsent }): ReactElement {
  const strings = useStrings(conversationStrings);
  const queueWords = useStrings(queueStrings);
  const [isCopied, setIsCopied] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const row = useRow(action.conversationId);
  const holdsOthers = useQueue(({ actions }) =>
    actions.some((later) => !later.failure && later.kind !== 'followUp' && isHeldBack(later, [action])),
  );
  const code = action.failure?.code ?? '';
  const isReply = action.kind === 'reply';
  const text = isReply ? action.text : action.note;
  const isWindowShut = useServerClock(
    (now) =>
      row !== undefined &&
      isReply &&
      !action.template &&
      ['template', 'closed'].includes(replyWindowAt(row, now)),
  );
  const canWork =
    !isWindowShut && !UNRETRYABLE_CODES.includes(code) && (code !== 'forbidden' || row !== undefined);
  const wasWithheld = isReply && (isSetAside(code) || code === 'colleague_replied');

  return (
    <View style={styles.actions}>
      <Button
        guarded
        variant="dangerText"
        size="small"
        label={strings.discard}
        onPress={() => setIsDiscarding(true)}
      />
      {text ? (
        <Button
          variant="inline"
          label={isCopied ? strings.copied : strings.copy.text}
          onPress={() => void bestEffort(setStringAsync(text).then(setIsCopied))}
        />
      ) : null}
      {canWork && (
        <Button
          guarded
          variant="inline"
          label={wasWithheld ? queueWords.sendNow : strings.retry}
          onPress={() => void retryAction(action)}
        />
      )}
      {isDiscarding && (
        <Dialog
          destructive
          title={queueWords.discardTitle[action.kind]}
          message={
            holdsOthers ? `${queueWords.discardHelp} ${queueWords.discardReleases}` : queueWords.discardHelp
          }
          confirmLabel={strings.discard}
          onConfirm={() => void discardAction(action.clientId)}
          onCancel={() => setIsDiscarding(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
});
