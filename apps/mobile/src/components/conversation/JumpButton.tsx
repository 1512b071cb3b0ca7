import type { ConversationRow } from '@sales-chat/core';
import IconArrowDown from '@tabler/icons-react-native/IconArrowDown';
import IconArrowUp from '@tabler/icons-react-native/IconArrowUp';
import type { ReactElement } from 'react';
import { Icon, Text, Touchable } from '@/components/ui';
import { useStrings } from '@/i18n';
import { conversationStrings } from '@/i18n/strings/conversation';
import { useHistory } from '@/stores/conversation/histories';
import { newestHeldSeq } from '@/stores/conversation/historyMerge';
import { offScreenSeqs, useSeen } from '@/stores/conversation/seen';
import { radius, ROW, space, themedStyles, TOUCH_TARGET } from '@/theme';

/** How far into the list the button reaches, from its top or bottom. */
export const JUMP_BUTTON_REACH = space.md + TOUCH_TARGET;

interface JumpButtonProps {
  row: ConversationRow;
  isAtEnd: boolean;
  isUnseenAbove: boolean;
  onShowUnseen: () => void;
  onShowEnd: () => void;
}

/** Goes to the first waiting message that was never on screen, or with none, to the end. */
export function JumpButton(props: JumpButtonProps): ReactElement | null {
  const { row, isAtEnd, isUnseenAbove, onShowUnseen, onShowEnd } = props;
  const strings = useStrings(conversationStrings);
  const styles = useStyles();
  const unseenCount = useSeen(row.id, () => offScreenSeqs(row).length);
  // A message that is still on its way will be drawn at the end, with no need to jump.
  const isAllHeldSeen = (offScreenSeqs(row)[0] ?? Infinity) > newestHeldSeq(useHistory(row.id));
  if (isAtEnd && isAllHeldSeen) return null;

  const hasUnseen = unseenCount > 0;
  const pointsUp = hasUnseen && isUnseenAbove;
  const label = hasUnseen ? strings.newMessages(unseenCount) : strings.toNewest;
  return (
    <Touchable
      aria-label={label}
      aria-live="polite"
      onPress={hasUnseen ? onShowUnseen : onShowEnd}
      style={[styles.button, pointsUp ? styles.atTop : styles.atBottom, hasUnseen && styles.withUnseen]}
    >
      <Icon glyph={pointsUp ? IconArrowUp : IconArrowDown} color={hasUnseen ? 'onFill' : 'body'} />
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
    ...ROW,
    position: 'absolute',
    right: space.md,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.composerRim,
    backgroundColor: colors.composer,
  },
  atTop: { top: space.md },
  atBottom: { bottom: space.md },
  withUnseen: { paddingHorizontal: space.md, borderColor: colors.page, backgroundColor: colors.accentFill },
}));
