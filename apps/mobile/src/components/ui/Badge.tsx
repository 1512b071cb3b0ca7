import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, ROW, useTheme, type ColorRole } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

const TONES = {
  danger: { fill: 'dangerFill', ink: 'onFill' },
  neutral: { fill: 'control', ink: 'secondary' },
  accent: { fill: 'selected', ink: 'accentText' },
} satisfies Record<string, { fill: ColorRole; ink: ColorRole }>;

interface BadgeProps extends ViewProps {
  label: string;
  tone?: keyof typeof TONES;
  icon?: Glyph;
  /** Takes a second line where even a whole one is too narrow. */
  wraps?: boolean;
}

/** It never shrinks, so the text beside it is what gets cut short. */
export function Badge({ label, tone = 'danger', icon, wraps, style, ...rest }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { fill, ink } = TONES[tone];
  return (
    <View {...rest} style={[styles.badge, { backgroundColor: colors[fill] }, wraps && styles.within, style]}>
      {icon && <Icon glyph={icon} size={12} color={ink} />}
      <Text variant="badge" color={ink} numberOfLines={wraps ? 2 : 1} style={wraps && styles.wrapped}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    ...ROW,
    minHeight: 20,
    minWidth: 20,
    flexShrink: 0,
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 6,
    borderRadius: radius.full,
  },
  within: { maxWidth: '100%', borderRadius: radius.md },
  wrapped: { flexShrink: 1 },
});
