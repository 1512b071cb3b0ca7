import { ownWords, type FollowUpMark, type Message } from '@sales-chat/core';
import IconAlarm from '@tabler/icons-react-native/IconAlarm';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconLabel, Text } from '@/components/ui';
import { useLanguage, useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { formatClock } from '@/i18n/time';
import { useDayAndClock } from '@/stores/shared/clock';
import { radius, space, themedStyles } from '@/theme';
import { NotSeenLabel } from './Bubble';
import { CopyOnLongPress } from './LongPress';

interface DueFollowUpProps {
  message: Message;
  isOverlooked: boolean;
}

/** It is centred, as it is neither from the client nor sent to them. */
export const DueFollowUp = memo(function DueFollowUp({
  message,
  isOverlooked,
}: DueFollowUpProps): ReactElement {
  const strings = useStrings(conversationStrings);
  const styles = useStyles();
  const clock = formatClock(message.createdAt, useLanguage());
  const note = ownWords(message.kind, message.text);
  return (
    <CopyOnLongPress testID="follow-up" text={note} style={styles.due}>
      <IconLabel
        glyph={IconAlarm}
        text={`${strings.followUpDue} · ${clock}`}
        color="body"
        variant="captionStrong"
      />
      {note ? (
        <Text align="center" style={styles.words}>
          {note}
        </Text>
      ) : null}
      <Text variant="caption" align="center">
        {strings.teamOnly}
      </Text>
      {isOverlooked && <NotSeenLabel />}
    </CopyOnLongPress>
  );
});

export function FollowUpMarkLine({ mark }: { mark: FollowUpMark }): ReactElement {
  const strings = useStrings(conversationStrings);
  const styles = useStyles();
  const language = useLanguage();
  const { action, byName, note } = mark;
  const due = useDayAndClock(mark.dueAt);
  const when = formatClock(mark.at, language);
  // A newer server may have actions that this app lacks.
  const describe = strings.followUpMarks[action] ?? strings.followUpMarks.replaced;
  return (
    <View testID="follow-up-mark" style={styles.mark}>
      <Text variant="pill" align="center" style={styles.words}>
        {describe(byName, due)}
      </Text>
      <Text variant="caption" align="center" style={styles.words}>
        {note ? `${when} · ${note}` : when}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  due: {
    alignSelf: 'center',
    alignItems: 'center',
    maxWidth: '90%',
    gap: 2,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.warningFill,
    backgroundColor: colors.card,
  },
  mark: { alignItems: 'center', paddingHorizontal: space.lg, paddingVertical: space.xs },
  words: { maxWidth: '100%' },
}));
