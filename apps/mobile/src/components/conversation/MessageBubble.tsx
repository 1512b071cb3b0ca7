import { contentLabel, describeFailure, MINUTE, type Message } from '@sales-chat/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { useSession } from '@/stores/session/session';
import { radius, themedStyles } from '@/theme';
import { Bubble, BubbleFooter, NotSeenLabel, TEXT_COLORS } from './Bubble';
import { contentOf, MessageContent } from './MessageContent';
import { Photo } from './Photo';
import { CancelQueued, RetryButton } from './RetryButton';

interface MessageBubbleProps {
  message: Message;
  contactName: string;
  endsRun: boolean;
  isOverlooked: boolean;
  isRetrying: boolean;
}

export const MessageBubble = memo(function MessageBubble(props: MessageBubbleProps): ReactElement {
  const { message, contactName, endsRun, isOverlooked, isRetrying } = props;
  const strings = useStrings(conversationStrings);
  const language = useLanguage();
  const styles = useStyles();
  const isMine = useSession(({ me }) => me?.user.userId === message.sentBy);

  const isInbound = message.direction === 'in';
  const status = isRetrying && message.status === 'failed' ? 'pending' : message.status;
  const look = isInbound ? 'inbound' : status === 'failed' ? 'failed' : 'outbound';
  const author = message.sentBy === null ? strings.fromChannelApp : isMine ? null : message.sentByName;
  const reason = message.failure ? describeFailure(message.failure, language) : message.error;
  const content = contentOf(message);
  const wentOutLater =
    look === 'outbound' && Date.parse(message.sentAt ?? '') - Date.parse(message.createdAt) >= MINUTE;
  const copyText = content.words || message.attachments[0]?.name || contentLabel(message.kind, language);

  const footer = (
    <>
      {message.reaction ? (
        <View accessible role="img" aria-label={strings.reacted(message.reaction)} style={styles.reaction}>
          <Text variant="footnote" color="body">
            {message.reaction}
          </Text>
        </View>
      ) : null}
      {isInbound ? (
        endsRun && <BubbleFooter time={message.createdAt} />
      ) : (
        <BubbleFooter
          time={message.createdAt}
          sentAt={wentOutLater ? message.sentAt : null}
          author={author}
          status={status}
          reason={look === 'failed' ? reason : null}
        />
      )}
      {isOverlooked && <NotSeenLabel />}
      {look === 'failed' && message.sentBy !== null && <RetryButton message={message} />}
      {isRetrying && <CancelQueued of={message.id} />}
    </>
  );

  return (
    <Bubble
      look={look}
      photos={content.photos.map(({ url }) => (
        <Photo key={url} photo={{ url }} isSticker={message.kind === 'sticker'} />
      ))}
      footer={footer}
      copyText={copyText}
    >
      {content.needsBubble && (
        <MessageContent
          message={message}
          content={content}
          textColor={TEXT_COLORS[look]}
          speaker={isInbound ? contactName : (author ?? strings.you)}
        />
      )}
    </Bubble>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  reaction: {
    marginTop: -10,
    marginHorizontal: 8,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.control,
  },
}));
