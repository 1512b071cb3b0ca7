import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { radius, space, themedStyles } from '@/theme';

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
          {Children.map(children, (row) => row && <View style={styles.row}>{row}</View>)}
        </View>
      </View>
      {footer ? (
        <Text variant="footnote" color="secondary" style={styles.aside}>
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
  row: { borderTopWidth: 1, borderTopColor: colors.divider },
}));
