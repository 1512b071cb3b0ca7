import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { CENTRED, TOUCH_TARGET, type ColorRole } from '@/theme';
import { Icon, type Glyph } from './Icon';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A button by default, which dims while pressed. */
export function Touchable({ style, role = 'button', ...rest }: TouchableProps): ReactElement {
  return <Pressable {...rest} role={role} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  glyph: Glyph;
  label: string;
  size?: number;
  color?: ColorRole;
}

export function IconButton({
  glyph,
  label,
  size = 22,
  color,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} {...rest} style={[styles.target, style]}>
      <Icon glyph={glyph} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  target: { ...CENTRED, width: TOUCH_TARGET, height: TOUCH_TARGET },
});
