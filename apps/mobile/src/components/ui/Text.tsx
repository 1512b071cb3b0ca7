import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorRole, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  /** Left by default, so that a right-to-left name stays beside its avatar. `auto` follows the script. */
  align?: 'left' | 'center' | 'right' | 'auto';
}

export function Text({
  variant = 'body',
  color = 'body',
  align = 'left',
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const tone = { color: colors[color], textAlign: align === 'auto' ? undefined : align };
  return <NativeText {...rest} style={[typography[variant], tone, style]} />;
}
