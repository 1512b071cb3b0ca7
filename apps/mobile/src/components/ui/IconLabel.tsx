import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROW, space } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { Text, type TextProps } from './Text';

interface IconLabelProps extends Pick<TextProps, 'color' | 'variant' | 'align'> {
  glyph?: Glyph;
  text: string;
}

/** A small line of words after an icon. */
export function IconLabel({
  glyph,
  text,
  color = 'secondary',
  variant = 'caption',
  align,
}: IconLabelProps): ReactElement {
  return (
    <View style={styles.note}>
      {glyph && <Icon glyph={glyph} size={14} color={color} />}
      <Text variant={variant} color={color} align={align} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { ...ROW, maxWidth: '100%', flexShrink: 1, gap: space.xs },
  text: { flexShrink: 1 },
});
