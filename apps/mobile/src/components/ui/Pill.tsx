import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, ROW, space, themedStyles, TOUCH_TARGET } from '@/theme';
import { vibrate } from '@/utils/vibrate';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface PillProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: Glyph;
  trailingIcon?: Glyph;
}

/** A checkbox by default. Pass `role="radio"` for one of a set, or `role="button"` if it opens a picker. */
export function Pill(props: PillProps): ReactElement {
  const { label, selected, onPress, icon, trailingIcon, role = 'checkbox', style, ...rest } = props;
  const styles = useStyles();
  const ink = selected ? 'accentText' : 'body';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      {...rest}
      style={[styles.target, style]}
      onPress={() => {
        vibrate('choice');
        onPress();
      }}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon glyph={icon} size={16} color={ink} />}
        <Text variant="pill" color={ink} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon glyph={trailingIcon} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    ...ROW,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.control,
    backgroundColor: colors.control,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.selected },
  label: { flexShrink: 1, maxWidth: 180 },
}));
