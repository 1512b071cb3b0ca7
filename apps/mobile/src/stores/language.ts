import { LANGUAGES, type Language } from '@sales-chat/core';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

/** The first of the phone's preferred languages that the app speaks. */
export function phoneLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((code) => code === languageCode),
  );
  return spoken[0] ?? 'en';
}

/** The signed-in person's language, or else the phone's. */
export const useLanguageStore = create<{ language: Language }>(() => ({ language: phoneLanguage() }));
