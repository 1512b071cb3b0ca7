import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable, type Glyph } from '@/components/ui';
import { radius, ROW, space, themedStyles } from '@/theme';

export interface RowProps {
  label: string;
  sublabel?: string;
  icon?: Glyph;
  /** In the icon's place, such as an avatar. */
  leading?: ReactNode;
  /** In the chevron's place, such as a switch. */
  trailing?: ReactNode;
  /** Further lines under the label. */
  children?: ReactNode;
  danger?: boolean;
  /** Makes the row one option of several, with a tick when true. */
  selected?: boolean;
  disabled?: boolean;
  guarded?: boolean;
  onPress?: () => void;
}

export function Row(props: RowProps): ReactElement {
  const styles = useStyles();
  const { label, sublabel, icon, leading, trailing, children, danger, selected, disabled, onPress } = props;
  const isOption = selected !== undefined;
  const leadsOn = onPress && !isOption && !danger && !trailing;
  const content = (
    <>
      {leading ?? (icon && <Icon glyph={icon} color={danger ? 'dangerText' : 'secondary'} />)}
      <View style={styles.words}>
        <Text color={danger ? 'dangerText' : 'title'} numberOfLines={2}>
          {label}
        </Text>
        {sublabel ? <Text variant="footnote">{sublabel}</Text> : null}
        {children}
      </View>
      {trailing}
      {isOption && (
        <View style={styles.tick}>{selected && <Icon glyph={IconCheck} color="accentText" />}</View>
      )}
      {leadsOn && <Icon glyph={IconChevronRight} size={16} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={selected}
      disabled={disabled}
      guarded={props.guarded}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}

interface RowGroupProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function RowGroup({ title, footer, children }: RowGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" variant="pill" color="secondary" style={[styles.aside, styles.title]}>
          {title}
        </Text>
      ) : null}
      <View style={styles.group}>
        <View style={styles.rows}>
          {Children.map(children, (row) => row && <View style={styles.ruled}>{row}</View>)}
        </View>
      </View>
      {footer ? (
        <Text variant="footnote" style={styles.aside}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  section: { gap: space.sm },
  aside: { paddingHorizontal: space.xs },
  title: { textTransform: 'uppercase', letterSpacing: 0.4 },
  group: { borderRadius: radius.group, overflow: 'hidden', backgroundColor: colors.card },
  // Every row has a rule above it, and the first one's is tucked out of sight.
  rows: { marginTop: -1 },
  ruled: { borderTopWidth: 1, borderTopColor: colors.divider },
  row: { ...ROW, minHeight: 50, gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  disabled: { opacity: 0.5 },
  tick: { width: 20 },
  words: { flex: 1, gap: 1 },
}));
