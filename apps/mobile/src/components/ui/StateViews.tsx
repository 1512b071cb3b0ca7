import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { commonStrings, useStrings } from '@/i18n';
import { space, useTheme } from '@/theme';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface EmptyViewProps {
  icon: Glyph;
  title: string;
  help?: string;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyView({ icon, title, help, children }: EmptyViewProps): ReactElement {
  return (
    <View style={styles.centre}>
      <Icon glyph={icon} size={48} />
      {/* One run of text, so that it is read, found and copied as the sentences that it is. */}
      <Text variant="help" color="secondary" align="center" style={styles.words}>
        <Text variant="heading" color="title" align="center" style={styles.title}>
          {title}
        </Text>
        {help ? `\n${help}` : null}
      </Text>
      {children}
    </View>
  );
}

export function ErrorView({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  const common = useStrings(commonStrings);
  return (
    <View style={styles.centre}>
      <Icon glyph={IconAlertCircle} size={32} color="dangerText" />
      <Text role="alert" variant="help" align="center" style={styles.words}>
        {message}
      </Text>
      <Button variant="text" label={common.retry} onPress={onRetry} />
    </View>
  );
}

export function LoadingView(): ReactElement {
  const { colors } = useTheme();
  const common = useStrings(commonStrings);
  return (
    <View style={styles.centre}>
      <ActivityIndicator size="large" color={colors.accentText} aria-label={common.loading} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xl },
  words: { maxWidth: 300 },
  title: { lineHeight: 32 },
});
