export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every language, so that a missing translation fails the type check. */
export type Translated<T = string> = Record<Language, T>;
