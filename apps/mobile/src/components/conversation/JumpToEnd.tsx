import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import type { ReactElement } from 'react';
import { Icon, Text, Touchable } from '@/components/ui';
import { useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/theme';

export function JumpToEnd({
  unseenCount,
  onPress,
}: {
  unseenCount: number;
  onPress: () => void;
}): ReactElement {
  const strings = useStrings(conversationStrings);
  const styles = useStyles();
  const hasUnseen = unseenCount > 0;
  const label = hasUnseen ? strings.newMessages(unseenCount) : strings.toNewest;
  return (
    <Touchable
      aria-label={label}
      aria-live="polite"
      onPress={onPress}
      style={[styles.button, hasUnseen && styles.withUnseen]}
    >
      <Icon glyph={IconArrowDown} color={hasUnseen ? 'onFill' : 'body'} />
      {hasUnseen && (
        <Text variant="button" color="onFill">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.composerRim,
    backgroundColor: colors.composer,
  },
  withUnseen: { paddingHorizontal: space.md, borderColor: colors.page, backgroundColor: colors.accentFill },
}));
