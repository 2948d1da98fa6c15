import './pluralRules';
import { createInstance, type i18n as I18n } from 'i18next';
import type english from './catalogues/en.json';
import { LANGUAGE_TAGS, LANGUAGES, type LanguageTag } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export function createI18n(language: LanguageTag): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGE_TAGS.map((tag) => [tag, { translation: LANGUAGES[tag].translation }])
    ),
    interpolation: { escapeValue: false },
    // The cache would keep a native formatter for every number that was ever shown.
    cacheInBuiltFormats: false,
  });
  return i18n;
}
