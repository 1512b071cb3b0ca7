import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { UnsentActions } from '@/components/conversation/QueuedReplyBubble';
import { Sheet } from '@/components/shared/Sheet';
import { Banner, Text } from '@/components/ui';
import { useStrings } from '@/i18n';
import { queueStrings } from '@/i18n/strings/queue';
import type { QueuedReply } from '@/stores/conversation/actions';
import { useFailedReplies } from '@/stores/conversation/queue';
import { describeActionFailure } from '@/stores/conversation/queueRunner';
import { radius, space, themedStyles } from '@/theme';

/** Keeps what the user typed within reach, even when its conversation has been taken from them. */
export function UnsentReplies(): ReactElement | null {
  const replies = useFailedReplies();
  return replies.length > 0 ? <UnsentBanner replies={replies} /> : null;
}

function UnsentBanner({ replies }: { replies: QueuedReply[] }): ReactElement {
  const strings = useStrings(queueStrings);
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Banner
        tone="danger"
        icon={IconAlertCircle}
        message={strings.unsentBanner(replies.length)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={strings.unsentTitle} onClose={() => setIsOpen(false)}>
        {replies.map((reply) => (
          <View key={reply.clientId} style={styles.card}>
            <Text variant="previewStrong" color="title" numberOfLines={1}>
              {strings.unsentTo(reply.contactName)}
            </Text>
            {reply.text ? <Text selectable>{reply.text}</Text> : null}
            {reply.photos.length > 0 && (
              <Text variant="footnote">{strings.photoCount(reply.photos.length)}</Text>
            )}
            {reply.documents.map(({ id, name }) => (
              <Text key={id} variant="footnote">
                {name}
              </Text>
            ))}
            <Text variant="footnote" color="dangerText">
              {reply.failure && describeActionFailure(reply.failure)}
            </Text>
            <UnsentActions reply={reply} />
          </View>
        ))}
      </Sheet>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    gap: space.xs,
    padding: space.lg,
    paddingBottom: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
}));
