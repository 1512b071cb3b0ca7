import { LANGUAGES, type Language, type Translated } from '@sales-chat/core';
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

export function useLanguage(): Language {
  return useLanguageStore((state) => state.language);
}

export function useStrings<Table>(tables: Translated<Table>): Table {
  return tables[useLanguage()];
}

/** For code outside React. */
export function currentLanguage(): Language {
  return useLanguageStore.getState().language;
}

export function getStrings<Table>(tables: Translated<Table>): Table {
  return tables[currentLanguage()];
}

/** English gives the table its shape, so a string that another language lacks fails the type check. */
export function defineStrings<Table>(tables: { en: Table } & Translated<NoInfer<Table>>): Translated<Table> {
  return tables;
}

/** The words of a confirmation. */
export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
}

/** English and Spanish both have one form for 1 and another for the rest. */
export function plural(count: number, one: string, other: string): string {
  return `${count} ${count === 1 ? one : other}`;
}
