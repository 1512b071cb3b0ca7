import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { commonStrings, describeProblem, useStrings } from '@/i18n';
import { CENTRED, space, useTheme } from '@/theme';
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
        <Text variant="heading" align="center" style={styles.title}>
          {title}
        </Text>
        {help ? `\n${help}` : null}
      </Text>
      {children}
    </View>
  );
}

interface ErrorViewProps {
  error: unknown;
  onRetry: () => void;
}

export function ErrorView({ error, onRetry }: ErrorViewProps): ReactElement {
  const common = useStrings(commonStrings);
  return (
    <View style={styles.centre}>
      <Icon glyph={IconAlertCircle} size={32} color="dangerText" />
      <Text role="alert" variant="help" align="center" style={styles.words}>
        {describeProblem(error)}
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

/** In the place of something that has not come yet. */
export function LoadingOrError({ error, onRetry }: ErrorViewProps): ReactElement {
  return error ? <ErrorView error={error} onRetry={onRetry} /> : <LoadingView />;
}

const styles = StyleSheet.create({
  centre: { ...CENTRED, flexGrow: 1, gap: space.md, padding: space.xl },
  words: { maxWidth: 300 },
  title: { lineHeight: 32 },
});
