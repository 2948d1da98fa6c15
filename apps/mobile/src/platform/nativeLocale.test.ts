import { standInLocalize } from '@cardlark/dev/stand-ins/localize';
import { createLocale } from './nativeLocale';

function phone(OS, Version) {
  const state = { language: 'en-US' };
  const system = { OS, Version };
  const locale = createLocale({
    system,
    localize: standInLocalize(
      system,
      () => state.language,
      () => (state.opened = 'app language')
    ),
    linking: {
      openSettings: async () => (state.opened = 'app settings'),
      sendIntent: async (action) => (state.opened = action),
    },
  });
  return { locale, state };
}

test('the language and the clock are read afresh each time', () => {
  const { locale, state } = phone('android', 35);
  expect([locale.bestLanguage(['en', 'de']), locale.uses24HourClock()]).toEqual(['en', false]);
  state.language = 'de-AT';
  expect([locale.bestLanguage(['en', 'de']), locale.uses24HourClock()]).toEqual(['de', true]);
  expect(locale.bestLanguage(['en'])).toBeUndefined();
});

test.each([
  ['ios', '40.0', 'app settings'],
  ['android', 33, 'app language'],
  ['android', 32, 'android.settings.LOCALE_SETTINGS'],
])('%s %s changes the language in %s', async (os, version, page) => {
  const { locale, state } = phone(os, version);
  await locale.openLanguageSettings();
  expect(state.opened).toBe(page);
});
