import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { Banner, LoadingOrError, OfflineBanner, Screen, TabHeader } from '@/components/ui';
import { describeProblem, useLanguage } from '@/i18n';
import { useIsOffline } from '@/stores/shared/connection';
import { space, useTheme } from '@/theme';

interface TabPageProps<Data> {
  title: string;
  actions?: ReactNode;
  banner?: ReactNode;
  /** Stays in place above whatever scrolls. */
  toolbar?: ReactNode;
  /** Undefined until first loaded. */
  data: Data | undefined;
  error?: unknown;
  reload: () => Promise<unknown>;
  children: (data: Data) => ReactNode;
}

/** A tab's header and scrolling content, with its loading, error and offline states. */
export function TabPage<Data>(props: TabPageProps<Data>): ReactElement {
  const { title, actions, banner, toolbar, data, error, reload, children } = props;
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const pull = useMutation({ mutationFn: () => reload() });
  const problem = describeProblem(error, useLanguage());
  const retry = (): void => void reload();
  const isOutdated = data !== undefined && Boolean(error) && !isOffline;

  return (
    <Screen>
      <TabHeader title={title} actions={actions} />
      {(isOffline || isOutdated || banner) && (
        <View style={styles.banners}>
          {isOffline && <OfflineBanner />}
          {isOutdated && <Banner tone="warning" icon={IconRefresh} message={problem} onPress={retry} />}
          {banner}
        </View>
      )}
      {toolbar}
      <ScrollView
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={pull.isPending}
            tintColor={colors.secondary}
            onRefresh={() => pull.mutate()}
          />
        }
      >
        {data !== undefined ? children(data) : <LoadingOrError error={error} onRetry={retry} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { gap: 1, marginBottom: space.sm },
  content: { flexGrow: 1, gap: space.xl, padding: space.lg, paddingTop: space.sm },
});
