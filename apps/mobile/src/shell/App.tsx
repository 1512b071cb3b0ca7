import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { LANGUAGES } from '@sales-chat/core';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { phoneLanguage, useLanguage, useLanguageStore } from '@/i18n';
import { startApp } from '@/stores/lifecycle/startApp';
import { useSession } from '@/stores/session/session';
import { bestEffort } from '@/utils/errors';
import { keepForOffline } from './keepForOffline';
import { Root } from './Root';

void bestEffort(SplashScreen.preventAutoHideAsync());

function followUserLanguage(): () => void {
  return useSession.subscribe(({ me }) =>
    useLanguageStore.setState({
      language: LANGUAGES.find((code) => code === me?.user.language) ?? phoneLanguage(),
    }),
  );
}

/** Holds the splash screen until the fonts, the session and its cache are loaded. */
function useLaunch(): boolean {
  const [hasFonts, fontError] = useFonts({
    Inter_400Regular,
    Inter_500Medium,
    Inter_600SemiBold,
    Inter_700Bold,
  });
  const isRestored = useSession(({ status }) => status !== 'loading');
  const isReady = isRestored && (hasFonts || fontError !== null);
  const language = useLanguage();

  useEffect(() => followUserLanguage(), []);
  useEffect(() => startApp(), []);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    void bestEffort(keepForOffline());
  }, [isReady]);

  return isReady;
}

export function App(): ReactElement | null {
  return useLaunch() ? <Root /> : null;
}
