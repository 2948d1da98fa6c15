import type { Locale as DateLocale } from 'date-fns';
import { ar } from 'date-fns/locale/ar';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { hi } from 'date-fns/locale/hi';
import { ptBR } from 'date-fns/locale/pt-BR';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { Locale } from '../platform/locale';
import arabic from './catalogues/ar.json';
import german from './catalogues/de.json';
import english from './catalogues/en.json';
import spanish from './catalogues/es.json';
import french from './catalogues/fr.json';
import hindi from './catalogues/hi.json';
import portuguese from './catalogues/pt.json';
import chinese from './catalogues/zh-Hans.json';

interface Language {
  readonly translation: object;
  readonly dates: DateLocale;
}

export const LANGUAGES = {
  en: { translation: english, dates: enUS },
  es: { translation: spanish, dates: es },
  fr: { translation: french, dates: fr },
  de: { translation: german, dates: de },
  pt: { translation: portuguese, dates: ptBR },
  hi: { translation: hindi, dates: hi },
  'zh-Hans': { translation: chinese, dates: zhCN },
  ar: { translation: arabic, dates: ar },
} satisfies Record<string, Language>;

export type LanguageTag = keyof typeof LANGUAGES;

export const LANGUAGE_TAGS = Object.keys(LANGUAGES) as LanguageTag[];

export function phoneLanguage(locale: Pick<Locale, 'bestLanguage'>): LanguageTag {
  // Android may name Chinese without its script, as zh-CN, which does not match zh-Hans.
  const best = locale.bestLanguage([...LANGUAGE_TAGS, 'zh']) ?? 'en';
  return best === 'zh' ? 'zh-Hans' : best;
}
