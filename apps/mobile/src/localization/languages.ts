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
import { asciiDigits } from './digits';

interface Language {
  readonly translation: object;
  readonly dates: DateLocale;
}

function withDistances(locale: DateLocale, mend: (text: string) => string): DateLocale {
  return { ...locale, formatDistance: (...parts) => mend(locale.formatDistance(...parts)) };
}

/** date-fns writes Devanagari digits in distances alone; Hindi dates and counts have 0 to 9. */
const hindiDates = withDistances(hi, (text) => text.replace(/[०-९]+/g, asciiDigits));
/** A distance always follows "منذ" or "نحو", after which the dual ends in ين. */
const arabicDates = withDistances(ar, (text) => text.replace(/ان$/, 'ين'));

export const LANGUAGES = {
  en: { translation: english, dates: enUS },
  es: { translation: spanish, dates: es },
  fr: { translation: french, dates: fr },
  de: { translation: german, dates: de },
  pt: { translation: portuguese, dates: ptBR },
  hi: { translation: hindi, dates: hindiDates },
  'zh-Hans': { translation: chinese, dates: zhCN },
  ar: { translation: arabic, dates: arabicDates },
} satisfies Record<string, Language>;

export type LanguageTag = keyof typeof LANGUAGES;

export const LANGUAGE_TAGS = Object.keys(LANGUAGES) as LanguageTag[];

export function phoneLanguage(locale: Locale): LanguageTag {
  // Android may name Chinese without its script, as zh-CN, which does not match zh-Hans.
  const best = locale.bestLanguage([...LANGUAGE_TAGS, 'zh']) ?? 'en';
  return best === 'zh' ? 'zh-Hans' : best;
}
