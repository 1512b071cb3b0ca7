import { createContext, use, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { CENTRED, TOUCH_TARGET, type ColorRole } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { useTapGuard } from './useTapGuard';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a control that cancels, ends a wait or deals clients: a second or hasty tap does nothing. */
  guarded?: boolean;
  /** Keeps a guarded control disabled, with its look and its focus. */
  held?: boolean;
}

/** Asked at each tap. A sheet says no once it has begun to close. */
export const TakesTaps = createContext((): boolean => true);

/** A button by default, which dims while pressed. */
export function Touchable({
  style,
  role = 'button',
  guarded,
  held,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
  const takesTaps = use(TakesTaps);
  const props: PressableProps = {
    ...rest,
    role,
    style: ({ pressed }) => [style, pressed && styles.pressed],
    onPress: (event) => takesTaps() && onPress?.(event),
  };
  return guarded ? <Guarded props={props} held={held} /> : <Pressable {...props} />;
}

function Guarded({ props, held }: { props: PressableProps; held?: boolean }): ReactElement {
  return <Pressable {...useTapGuard(props, held)} />;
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
