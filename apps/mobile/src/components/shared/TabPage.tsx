import IconRefresh from '@tabler/icons-react-native/IconRefresh';
import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { Banner, ErrorView, LoadingView, OfflineBanner, Screen, TabHeader } from '@/components/ui';
import { useAction } from '@/hooks/useAction';
import { describeProblem, useLanguage } from '@/i18n';
import { useIsOffline } from '@/stores/connection';
import { space, useTheme } from '@/theme';

interface TabPageProps<Data> {
  title: string;
  actions?: ReactNode;
  banner?: ReactNode;
  /** Stays in place above whatever scrolls. */
  toolbar?: ReactNode;
  /** Null until first loaded. */
  data: Data | null;
  error?: unknown;
  reload: () => Promise<void>;
  children: (data: Data) => ReactNode;
}

/** A tab's header and scrolling content, with its loading, error and offline states. */
export function TabPage<Data>(props: TabPageProps<Data>): ReactElement {
  const { title, actions, banner, toolbar, data, error, reload, children } = props;
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const pull = useAction();
  const problem = describeProblem(error, useLanguage());
  const retry = (): void => void reload();
  const isOutdated = data !== null && Boolean(error) && !isOffline;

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
            refreshing={pull.busy}
            tintColor={colors.secondary}
            onRefresh={() => pull.run(reload)}
          />
        }
      >
        {data !== null ? (
          children(data)
        ) : error ? (
          <ErrorView message={problem} onRetry={retry} />
        ) : (
          <LoadingView />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banners: { gap: 1, marginBottom: space.sm },
  content: { flexGrow: 1, gap: space.xl, padding: space.lg, paddingTop: space.sm },
});
