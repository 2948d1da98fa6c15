import type { Linking } from 'react-native';
import type * as Localize from 'react-native-localize';
import type { Locale } from './locale';
import { isAndroidFrom, type System } from './system';

export type LocalizeLibrary = Pick<
  typeof Localize,
  'findBestLanguageTag' | 'openAppLanguageSettings' | 'uses24HourClock'
>;

interface LocaleParts {
  readonly localize: LocalizeLibrary;
  readonly linking: Pick<Linking, 'openSettings' | 'sendIntent'>;
  readonly system: System;
}

export function createLocale({ localize, linking, system }: LocaleParts): Locale {
  return {
    bestLanguage: (supported) => localize.findBestLanguageTag(supported)?.languageTag,
    uses24HourClock: () => localize.uses24HourClock(),
    openLanguageSettings() {
      if (system.OS === 'ios') return linking.openSettings();
      // Before Android 13 an app has no language of its own.
      return isAndroidFrom(system, 33)
        ? localize.openAppLanguageSettings()
        : linking.sendIntent('android.settings.LOCALE_SETTINGS');
    },
  };
}
