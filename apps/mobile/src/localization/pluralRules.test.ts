import { LANGUAGE_TAGS } from './languages';

const ON_HERMES = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
const BuiltInRules = Intl.PluralRules;
let createI18n;

// Jest gives each test file its own Intl, so no other file sees this.
beforeAll(async () => {
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!ON_HERMES.includes(name)) Reflect.deleteProperty(Intl, name);
  }
  ({ createI18n } = await import('./i18n'));
});

describe('with only the parts of Intl that Hermes has', () => {
  test.each(LANGUAGE_TAGS)('%s picks the same forms as the built-in rules', (tag) => {
    const counts = [...Array(2200).keys(), 1_000_000];
    const forms = (rules) => counts.map((count) => rules.select(count));
    expect(Intl.PluralRules).not.toBe(BuiltInRules);
    expect(forms(new Intl.PluralRules(tag))).toEqual(forms(new BuiltInRules(tag)));
  });

  test.each([
    ['ar', 0, 'لا تغييرات في الانتظار'],
    ['ar', 1, 'تغيير واحد في الانتظار'],
    ['ar', 2, 'تغييران في الانتظار'],
    ['ar', 3, '3 تغييرات في الانتظار'],
    ['ar', 11, '11 تغييرًا في الانتظار'],
    ['ar', 100, '100 تغيير في الانتظار'],
    ['ar', 1003, '1003 تغييرات في الانتظار'],
    ['fr', 0, '0 changement en attente'],
    ['fr', 1, '1 changement en attente'],
    ['fr', 2, '2 changements en attente'],
    ['fr', 1_000_000, '1\u202f000\u202f000 de changements en attente'],
    ['zh-Hans', 1, '1 项更改待发送'],
    ['zh-Hans', 2000, '2,000 项更改待发送'],
  ])('%s counts %d as %s', (tag, count, text) => {
    expect(createI18n(tag).t('status.waiting', { count })).toBe(text);
  });

  test('Arabic alone runs from right to left', () => {
    expect(LANGUAGE_TAGS.filter((tag) => createI18n(tag).dir() === 'rtl')).toEqual(['ar']);
  });
});
