import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET, type ColorRole } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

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
  color = 'title',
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
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});
