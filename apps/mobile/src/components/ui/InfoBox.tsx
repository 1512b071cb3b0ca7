import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '@/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** Something worth knowing before filling in a form. */
export function InfoBox({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.note}>
      <Icon glyph={IconInfoCircle} size={18} color="accentText" />
      <Text variant="footnote" color="accentText" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  note: {
    flexDirection: 'row',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.selected,
  },
  message: { flex: 1, minWidth: 0 },
}));
