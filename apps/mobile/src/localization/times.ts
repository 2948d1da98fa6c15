import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import type { i18n as I18n } from 'i18next';
import { LANGUAGES, type LanguageTag } from './languages';

const JUST_NOW_MS = 5000;

function localeOf({ language }: I18n): Locale {
  return LANGUAGES[language as LanguageTag].dates;
}

export function timeAgo(i18n: I18n, at: string, now: number): string {
  if (now - Date.parse(at) < JUST_NOW_MS) return i18n.t('taps.justNow');
  return formatDistanceStrict(at, now, {
    locale: localeOf(i18n),
    addSuffix: true,
    roundingMethod: 'floor',
  });
}

export function duration(i18n: I18n, seconds: number): string {
  return formatDistanceStrict(Math.max(1, seconds) * 1000, 0, { locale: localeOf(i18n) });
}

export function lastSeen(i18n: I18n, at: string, now: number, uses24HourClock: boolean): string {
  const locale = localeOf(i18n);
  // Most of date-fns's own patterns have 24 hours, whatever the phone is set to.
  const twelveHours = i18n.language === 'zh-Hans' ? 'a h:mm' : 'h:mm a';
  const time = format(at, uses24HourClock ? 'HH:mm' : twelveHours, { locale });
  if (isSameDay(at, now)) return i18n.t('taps.lastSeen', { time });
  return i18n.t('taps.lastSeenOnDay', { time, day: format(at, 'PP', { locale }) });
}
