import { REPLY_WINDOW_MS, type ConversationRow } from '@sales-chat/core';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button, Text } from '@/components/ui';
import { useStrings } from '@/i18n';
import { replyWindowStrings } from '@/i18n/strings/replyWindow';
import { useServerClock } from '@/stores/shared/clock';
import { radius, space, themedStyles } from '@/theme';
import { bestEffort } from '@/utils/errors';

export function ReplyWindowNotice({ row }: { row: ConversationRow }): ReactElement | null {
  const strings = useStrings(replyWindowStrings);
  const styles = useStyles();
  const { lastInboundAt, contact } = row;
  const { phone } = contact;
  const isClosed = useServerClock(
    (now) => lastInboundAt !== null && now - Date.parse(lastInboundAt) > REPLY_WINDOW_MS,
  );
  // Hidden while typing: on a small phone, it and the keyboard would leave no room for the messages.
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  if (!isClosed || isTyping) return null;
  return (
    <View style={styles.notice}>
      <Text variant="footnote" style={styles.words}>
        {strings.templateOnly}
      </Text>
      {phone ? (
        <Button
          role="link"
          variant="text"
          size="small"
          icon={IconPhone}
          label={strings.call(phone)}
          onPress={() => void bestEffort(Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`))}
          style={styles.call}
        />
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  notice: {
    marginHorizontal: space.md,
    marginTop: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  words: { paddingHorizontal: space.md, paddingVertical: space.sm },
  call: { alignSelf: 'flex-start', marginTop: -space.md },
}));
