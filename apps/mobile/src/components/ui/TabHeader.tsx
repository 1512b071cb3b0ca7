import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  /** Sits right after the title, as the unanswered count does. */
  accessory?: ReactNode;
  actions?: ReactNode;
}

export function TabHeader({ title, accessory, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.lead}>
        <Text role="heading" variant="title" color="title">
          {title}
        </Text>
        {accessory}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingVertical: space.xs,
  },
  lead: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
