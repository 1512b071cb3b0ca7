import { LANGUAGES } from '@sales-chat/core';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { phoneLanguage, useLanguage, useLanguageStore } from '@/i18n';
import { preloadSignedInApp } from '@/navigation/useSignedInApp';
import { startApp } from '@/stores/lifecycle/startApp';
import { useSession } from '@/stores/session/session';
import { useFontsReady } from '@/theme/fonts';
import { bestEffort } from '@/utils/errors';
import { keepForOffline } from './keepForOffline';
import { Root } from './Root';

void bestEffort(SplashScreen.preventAutoHideAsync(), preloadSignedInApp());

function followUserLanguage(): () => void {
  return useSession.subscribe(({ me }) =>
    useLanguageStore.setState({
      language: LANGUAGES.find((code) => code === me?.user.language) ?? phoneLanguage(),
    }),
  );
}

/** Holds the splash screen until the fonts, the session and its cache are loaded. */
function useLaunch(): boolean {
  const hasFonts = useFontsReady();
  const isRestored = useSession(({ status }) => status !== 'loading');
  const isReady = isRestored && hasFonts;
  const language = useLanguage();

  useEffect(() => followUserLanguage(), []);
  useEffect(() => startApp(), []);
  useEffect(() => {
    if (Platform.OS === 'web') document.documentElement.lang = language;
  }, [language]);
  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    if (Platform.OS === 'web') void bestEffort(keepForOffline());
  }, [isReady]);

  return isReady;
}

export function App(): ReactElement | null {
  return useLaunch() ? <Root /> : null;
}
