import type { Locale } from 'date-fns';
import { enUS } from 'date-fns/locale/en-US';
import english from './catalogues/en.json';

interface Language {
  readonly translation: object;
  readonly dates: Locale;
}

export const LANGUAGES = {
  en: { translation: english, dates: enUS },
} satisfies Record<string, Language>;

export type LanguageTag = keyof typeof LANGUAGES;

export const LANGUAGE_TAGS = Object.keys(LANGUAGES) as LanguageTag[];
