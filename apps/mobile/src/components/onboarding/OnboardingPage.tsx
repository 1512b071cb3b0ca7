import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardAvoidingView, OfflineBanner, Screen, Text } from '@/components/ui';
import { useConnection } from '@/stores/shared/connection';
import { space } from '@/theme';
import mark from '../../../assets/splash.png';

interface OnboardingPageProps {
  title: string;
  intro: string;
  /** The main button, which rides above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingPage({ title, intro, footer, children }: OnboardingPageProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const isOffline = useConnection(({ status, hasNetwork }) => status === 'offline' || !hasNetwork);
  return (
    <Screen>
      {isOffline && <OfflineBanner />}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <View style={styles.welcome}>
            <Image source={mark} alt="" style={styles.mark} />
            <Text role="heading" variant="hero" align="center">
              {title}
            </Text>
            <Text variant="preview" color="secondary" align="center">
              {intro}
            </Text>
          </View>
          {children}
        </ScrollView>
        <View style={[styles.footer, { paddingBottom: bottom + space.xl }]}>{footer}</View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.md, padding: space.xl },
  welcome: { gap: space.sm, marginBottom: 20 },
  mark: { alignSelf: 'center', width: 80, height: 80, marginBottom: space.md },
  footer: { paddingHorizontal: space.xl, paddingTop: space.md },
});
