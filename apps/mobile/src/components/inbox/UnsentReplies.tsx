import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { UnsentActions } from '@/components/conversation/QueuedReplyBubble';
import { Sheet } from '@/components/shared/Sheet';
import { Banner, Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { queueStrings } from '@/i18n/strings/queue';
import { formatDayAndClock } from '@/i18n/time';
import { useUnsent, type Unsent } from '@/stores/conversation/queue';
import { describeActionFailure } from '@/stores/conversation/queueRunner';
import { serverNow } from '@/stores/shared/clock';
import { radius, space, themedStyles } from '@/theme';

/** Keeps what the user typed or promised within reach, even when its conversation has been taken from them. */
export function UnsentReplies(): ReactElement | null {
  const unsent = useUnsent();
  return unsent.length > 0 ? <UnsentBanner unsent={unsent} /> : null;
}

function UnsentBanner({ unsent }: { unsent: Unsent[] }): ReactElement {
  const strings = useStrings(queueStrings);
  const [isOpen, setIsOpen] = useState(false);
  const counts = (['reply', 'followUp'] as const).flatMap((kind) => {
    const count = unsent.filter((action) => action.kind === kind).length;
    return count > 0 ? strings.unsentBanner[kind](count) : [];
  });
  return (
    <>
      <Banner
        tone="danger"
        icon={IconAlertCircle}
        message={counts.join(' · ')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={strings.unsentTitle} onClose={() => setIsOpen(false)}>
        {unsent.map((action) => (
          <UnsentCard key={action.clientId} action={action} />
        ))}
      </Sheet>
    </>
  );
}

function UnsentCard({ action }: { action: Unsent }): ReactElement {
  const strings = useStrings(queueStrings);
  const language = useLanguage();
  const styles = useStyles();
  const isReply = action.kind === 'reply';
  const text = isReply ? action.text : action.note;
  const details = isReply
    ? [
        action.photos.length > 0 && strings.photoCount(action.photos.length),
        ...action.documents.map(({ name }) => name),
      ]
    : [formatDayAndClock(action.dueAt, serverNow(), language)];
  return (
    <View style={styles.card}>
      <Text variant="previewStrong" color="title" numberOfLines={1}>
        {strings.unsentTo[action.kind](action.contactName)}
      </Text>
      {text ? <Text selectable>{text}</Text> : null}
      {details.filter(Boolean).map((detail, index) => (
        <Text key={index} variant="footnote" color="secondary">
          {detail}
        </Text>
      ))}
      <Text variant="footnote" color="dangerText">
        {action.failure && describeActionFailure(action.failure)}
      </Text>
      <UnsentActions action={action} />
    </View>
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
