import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { LANGUAGE_TAGS, LANGUAGES } from './languages';

const PLURAL_FORM = /_[a-z]+$/;

function flatten(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flatten(value, `${prefix}${name}.`)
  );
}

const messagesOf = (tag) => new Map(flatten(LANGUAGES[tag].translation));
const captures = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);
const english = messagesOf('en');

describe.each(LANGUAGE_TAGS)('%s', (tag) => {
  const messages = messagesOf(tag);

  test('has the English keys, in its own plural forms', () => {
    const forms = new Intl.PluralRules(tag).resolvedOptions().pluralCategories;
    const wanted = [...english.keys()].flatMap((key) =>
      forms.map((form) => key.replace(PLURAL_FORM, `_${form}`))
    );
    expect([...messages.keys()].sort()).toEqual([...new Set(wanted)].sort());
    expect([...messages].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has the English placeholders', () => {
    for (const [key, text] of messages) {
      // Arabic says none, one and two with the noun alone.
      const countInWords = tag === 'ar' && /_(zero|one|two)$/.test(key);
      const placeholders = (message) =>
        captures(message, /{{(\w+)(?:, number)?}}/g)
          .filter((name) => !(countInWords && name === 'count'))
          .sort();
      const original = english.get(key.replace(PLURAL_FORM, '_other'));
      expect([key, placeholders(text)]).toEqual([key, placeholders(original)]);
    }
  });
});

describe('Arabic keeps its direction and digits', () => {
  const texts = [...messagesOf('ar').values()].map((text) => text.replace(/\u2068.*?\u2069/g, ''));
  const matching = (pattern) => texts.filter((text) => pattern.test(text));

  test("users' text is isolated", () => {
    expect(matching(/{{(child|name|query|scene|source|filter)}}/)).toEqual([]);
  });

  test('no sentence starts with a Latin word', () => {
    expect(matching(/^[A-Za-z]+ /)).toEqual([]);
  });

  test('no number goes through Intl, whose Arabic digits differ between phones', () => {
    expect(matching(/, number}}/)).toEqual([]);
  });
});

test('the source uses every English key', () => {
  const source = ['..', '../../../../packages/protocol/src']
    .map((folder) => path.resolve(__dirname, folder))
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true })
        .filter((name) => /(?<!\.test)\.tsx?$/.test(name))
        .map((name) => readFileSync(path.join(folder, name), 'utf8'))
    )
    .join('\n');
  const literals = new Set(captures(source, /['"]([\w.]+)['"]/g));
  const templates = captures(source, /\bt\(\s*`([^`]+)`/g).map(
    (template) => new RegExp(`^${template.replace(/\${.*?}/g, '(\\w+)').replaceAll('.', '\\.')}$`)
  );
  // A built key counts only if the source also spells out the word that fills its gap.
  const isBuilt = (key) => templates.some((template) => literals.has(template.exec(key)?.[1]));

  const keys = [...english.keys()].map((key) => key.replace(PLURAL_FORM, ''));
  expect(keys.filter((key) => !literals.has(key) && !isBuilt(key))).toEqual([]);
});
