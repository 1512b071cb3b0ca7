import type { Language, Translated } from '@sales-chat/core';
import { useLanguageStore } from '@/stores/language';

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
