import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useLanguage } from '@/i18n';
import { phoneLanguage, useLanguageStore } from '@/stores/language';
import { useSession } from '@/stores/session';
import { startApp } from '@/stores/startApp';
import { bestEffort } from '@/utils/pace';
import { keepForOffline } from './keepForOffline';

void bestEffort(SplashScreen.preventAutoHideAsync());

function followUserLanguage(): () => void {
  return useSession.subscribe(({ me }) =>
    useLanguageStore.setState({ language: me?.user.language ?? phoneLanguage() }),
  );
}

/** Holds the splash screen until the fonts, the session and its cache are loaded. */
export function useLaunch(): boolean {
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
