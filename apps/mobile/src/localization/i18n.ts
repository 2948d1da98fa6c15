// Hermes has no plural rules, and without them i18next silently uses English ones.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n, type PostProcessorModule } from 'i18next';
import type english from './catalogues/en.json';
import { LANGUAGE_TAGS, LANGUAGES, type LanguageTag } from './languages';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

// i18next fills placeholders one after another, so a label that reads "{{child}}" would be filled
// in as well. Its braces wait as a control character, which no label holds, until the end.
const HIDDEN_BRACE = '\u0001';
const showBraces: PostProcessorModule = {
  type: 'postProcessor',
  name: 'showBraces',
  process: (text) => text.replaceAll(HIDDEN_BRACE, '{'),
};

export function createI18n(language: LanguageTag): I18n {
  const i18n = createInstance().use(showBraces);
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: Object.fromEntries(
      LANGUAGE_TAGS.map((tag) => [tag, { translation: LANGUAGES[tag].translation }])
    ),
    interpolation: { escape: (value) => String(value).replaceAll('{', HIDDEN_BRACE) },
    postProcess: showBraces.name,
  });
  return i18n;
}
