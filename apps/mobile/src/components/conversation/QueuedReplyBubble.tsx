import IconFileText from '@tabler/icons-react-native/IconFileText';
import type { ReactElement } from 'react';
import { Bubble, BubbleFooter, INK } from './Bubble';
import { MessageText } from './MessageText';
import { UnsentPhoto } from './Photo';
import { Button, IconLabel } from '@/components/ui';
import { useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { queueStrings } from '@/i18n/strings/queue';
import type { QueuedReply } from '@/stores/conversation/actions';
import { cancelReply } from '@/stores/conversation/answers';
import { isHeldBack, useQueue } from '@/stores/conversation/queue';
import { describeActionFailure } from '@/stores/conversation/queueRunner';
import { UnsentActions } from './UnsentActions';

/** A reply that the server has not got. Only the server's answer ever shows one as sent. */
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
        <UnsentPhoto key={id} id={id} />
      ))}
      footer={
        <>
          <BubbleFooter
            time={queuedAt}
            status={failure ? 'failed' : 'pending'}
            reason={failure ? describeActionFailure(failure) : isHeld ? strings.heldBack : null}
          />
          {failure && <UnsentActions reply={reply} />}
          {/* Once a request has left, the client may have it. */}
          {!failure && !attempted && (
            <Button
              variant="text"
              size="small"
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
            <IconLabel key={id} glyph={IconFileText} text={name} variant="previewStrong" color={INK[look]} />
          ))}
          {text ? <MessageText text={text} ink={INK[look]} speaker={you} /> : null}
        </>
      )}
    </Bubble>
  );
}
