import { memo, type ComponentType, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme, type ColorRole } from '@/theme';

/** Import each by itself, as the whole set is too large to bundle: `@tabler/icons-react-native/IconSend`. */
export type Glyph = ComponentType<{ size: number; color: string; strokeWidth: number }>;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control or the text beside it carries the name. */
export const Icon = memo(function Icon({
  glyph: Svg,
  size = 20,
  color = 'secondary',
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg size={size} color={colors[color]} strokeWidth={size > 28 ? 1.5 : 2} />
    </View>
  );
});
