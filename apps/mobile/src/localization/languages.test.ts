import { standInLocalize } from '@cardlark/dev/stand-ins/localize';
import { createLocale } from '../platform/nativeLocale';
import { phoneLanguage } from './languages';

test.each([
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-Hans-CN', 'zh-Hans'],
  ['zh-Hant-TW', 'zh-Hans'],
  ['pt-BR', 'pt'],
  ['pt-PT', 'pt'],
  ['es-419', 'es'],
  ['ar-EG', 'ar'],
  ['fr-CA', 'fr'],
  ['de-CH', 'de'],
  ['hi-IN', 'hi'],
  ['ja-JP', 'en'],
])('a phone set to %s gets %s', (setting, tag) => {
  const system = { OS: 'android', Version: 34 };
  const localize = standInLocalize(system, () => setting, jest.fn());
  expect(phoneLanguage(createLocale({ localize, system, linking: {} }))).toBe(tag);
});
