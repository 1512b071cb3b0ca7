import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radius, ROW, space, TOUCH_TARGET, useTheme, type ColorRole } from '@/theme';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Look {
  fill?: ColorRole;
  rim?: ColorRole;
  ink: ColorRole;
}

const LOOKS = {
  primary: { fill: 'accentFill', ink: 'onFill' },
  secondary: { fill: 'control', ink: 'body' },
  danger: { fill: 'dangerFill', ink: 'onFill' },
  outline: { rim: 'rule', ink: 'body' },
  text: { ink: 'accentText' },
  /** As `text`, but small: for an action beside the thing that it acts on. */
  inline: { ink: 'accentText' },
  dangerText: { ink: 'dangerText' },
} satisfies Record<string, Look>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LOOKS;
  size?: 'small' | 'medium' | 'large';
  icon?: Glyph;
  busy?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, variant = 'primary', size, icon, busy, disabled, style, ...rest } = props;
  const { colors } = useTheme();
  const { fill, rim, ink }: Look = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[
        styles.button,
        styles[size ?? (variant === 'inline' ? 'small' : 'medium')],
        fill && { backgroundColor: colors[fill] },
        rim && { borderWidth: 1, borderColor: colors[rim] },
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? <ActivityIndicator color={colors[ink]} /> : icon && <Icon glyph={icon} size={18} color={ink} />}
      <Text variant={size === 'large' ? 'name' : 'button'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...ROW,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.sm,
  },
  small: { paddingHorizontal: space.md, paddingVertical: 6 },
  medium: { paddingHorizontal: 20, paddingVertical: space.md },
  large: { paddingHorizontal: space.lg, paddingVertical: 15, borderRadius: radius.md },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
