import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { commonStrings, describeProblem, useStrings } from '@/i18n';
import { useIsOffline } from '@/stores/shared/connection';
import { CENTRED, space, useTheme } from '@/theme';

interface ListEndProps {
  offlineText?: string;
  error: unknown;
  onRetry: () => void;
}

/** Shown at the end of a list that has more to load. */
export function ListEnd({ offlineText, error, onRetry }: ListEndProps): ReactElement {
  const { colors } = useTheme();
  const common = useStrings(commonStrings);
  const isOffline = useIsOffline();
  return (
    <View style={styles.end}>
      {isOffline || error ? (
        <Text variant="footnote" align="center">
          {isOffline ? (offlineText ?? common.moreOffline) : describeProblem(error)}
        </Text>
      ) : (
        <ActivityIndicator color={colors.accentText} aria-label={common.loading} />
      )}
      {!isOffline && error ? <Button variant="text" label={common.retry} onPress={onRetry} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { ...CENTRED, minHeight: 56, padding: space.lg },
});
