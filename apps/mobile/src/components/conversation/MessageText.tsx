import type { ReactElement } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { Text } from '@/components/ui';
import { splitAtLinks } from '@/services/device/links';
import type { ColorRole } from '@/theme';
import { followLink } from './AttachmentLink';
import { useLongPress } from './LongPress';

interface MessageTextProps {
  text: string;
  textColor: ColorRole;
  /** Said first by a screen reader, which cannot tell by the side that the bubble is on. */
  speaker: string;
}

export function MessageText({ text, textColor, speaker }: MessageTextProps): ReactElement {
  // A browser ignores a label on plain text.
  const label = Platform.OS === 'web' ? undefined : `${speaker}: ${text}`;
  const onLongPress = useLongPress();
  // On a phone, selectable text would take the long press for itself.
  return (
    <Text
      selectable={Platform.OS === 'web' || !onLongPress}
      color={textColor}
      align="auto"
      aria-label={label}
      style={styles.words}
    >
      {splitAtLinks(text).map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Text
            key={index}
            role="link"
            color={textColor}
            style={styles.link}
            onPress={() => followLink(piece)}
            onLongPress={onLongPress}
          >
            {piece}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  words: Platform.select({ web: { overflowWrap: 'anywhere' } as TextStyle, default: {} }),
  link: { textDecorationLine: 'underline' },
});
