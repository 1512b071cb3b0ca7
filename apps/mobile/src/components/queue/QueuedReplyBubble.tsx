import type { ReactElement } from 'react';
import { Bubble, BubbleFooter, INK } from '@/components/messages/Bubble';
import { MessageText } from '@/components/messages/MessageText';
import { UnsentPhoto } from '@/components/messages/Photo';
import { useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import type { QueuedReply } from '@/stores/queue/actions';
import { describeActionFailure } from '@/stores/queue/reportOutcome';
import { UnsentActions } from './UnsentActions';

/** A reply that the server has not got. Only the server's answer ever shows one as sent. */
export function QueuedReplyBubble({ reply }: { reply: QueuedReply }): ReactElement {
  const strings = useStrings(conversationStrings);
  const { text, photos, queuedAt, failure } = reply;
  const look = failure ? 'failed' : 'outbound';
  return (
    <Bubble
      look={look}
      photos={photos.map(({ id }) => (
        <UnsentPhoto key={id} id={id} />
      ))}
      footer={
        <>
          <BubbleFooter
            time={queuedAt}
            status={failure ? 'failed' : 'pending'}
            reason={failure && describeActionFailure(failure)}
          />
          {failure && <UnsentActions reply={reply} />}
        </>
      }
    >
      {text ? <MessageText text={text} ink={INK[look]} speaker={strings.you} /> : null}
    </Bubble>
  );
}
