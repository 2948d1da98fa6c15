import { createI18n } from './i18n';
import { LANGUAGE_TAGS, LANGUAGES } from './languages';

const LABELS = [
  "'); DROP TABLE cards;--",
  '{{count}}',
  '{{child}}',
  '{{scene}}',
  '{{name}}',
  '{{message}}',
  '{{- scene}}',
  '{{',
  '$t(x)',
  '$t(common.back)',
  '$t(',
  '$&',
  "$'",
  '../x',
  '<b>&',
];

const filled = (text, values) => text.replace(/{{(\w+)}}/g, (_, name) => values[name]);

describe.each(LANGUAGE_TAGS)('%s', (tag) => {
  const { t } = createI18n(tag);
  const { editor, notice } = LANGUAGES[tag].translation;

  test.each(LABELS)('shows %s exactly as typed', (name) => {
    for (const other of ['Home', ...LABELS]) {
      expect(t('editor.removed', { name, scene: other })).toBe(
        filled(editor.removed, { name, scene: other })
      );
      const toast = t('notice.forChild', { child: other, message: t('notice.conflict', { name }) });
      expect(toast).toBe(
        filled(notice.forChild, { child: other, message: filled(notice.conflict, { name }) })
      );
      expect(toast).toContain(name);
    }
  });
});
