import type { LocalizeLibrary } from '@cardlark/mobile/src/platform/nativeLocale';
import { isAndroidFrom, type System } from '@cardlark/mobile/src/platform/system';
import { nativeError } from './nativeError';

const RIGHT_TO_LEFT_SCRIPTS = ['Arab', 'Hebr'];

/** A look-alike of react-native-localize, on a phone with one preferred language. */
export function standInLocalize(
  system: System,
  phoneLanguage: () => string,
  onOpenSettings: () => void
): LocalizeLibrary {
  return {
    findBestLanguageTag(supported) {
      const locale = new Intl.Locale(phoneLanguage());
      const { baseName, language, script, region } = locale;
      const [languageTag] = [
        baseName,
        `${language}-${script}`,
        `${language}-${region}`,
        language,
      ].flatMap((wanted) => supported.filter((tag) => tag.toLowerCase() === wanted.toLowerCase()));
      const isRTL = RIGHT_TO_LEFT_SCRIPTS.includes(locale.maximize().script ?? '');
      return languageTag === undefined ? undefined : { languageTag, isRTL };
    },
    uses24HourClock: () =>
      !new Intl.DateTimeFormat(phoneLanguage(), { hour: 'numeric' }).resolvedOptions().hour12,
    async openAppLanguageSettings() {
      if (!isAndroidFrom(system, 33)) throw nativeError('unsupported', 'Only on Android 13+');
      onOpenSettings();
    },
  };
}
