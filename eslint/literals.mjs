import { app, tests } from './files.mjs';

const stringMatching = (pattern) =>
  `:matches(Literal[raw=/^['"]/][value=${pattern}], TemplateLiteral:has(> TemplateElement[value.cooked=${pattern}]))`;

const textName =
  '/(^alt|title|label|text|hint|placeholder|message|description|caption|body|error)$/i';
const words = stringMatching(String.raw`/\p{L}/u`);
// Outside JSX, such a property may hold a translation key or a token's name.
const prose = stringMatching(String.raw`/^\p{Lu}\p{Ll}|\p{L} \p{L}/u`);

const textProp = `JSXAttribute[name.name=${textName}]`;
const slot = `:matches(JSXElement, JSXFragment, ${textProp}) > JSXExpressionContainer`;
const branch = ':matches(ConditionalExpression, LogicalExpression, BinaryExpression[operator="+"])';

const untranslated = [
  String.raw`JSXText[value=/\p{L}/u]`,
  `${textProp} > ${words}`,
  `${slot} > ${words}`,
  `${slot} > ${branch} > ${words}`,
  `${slot} > ${branch} > ${branch} > ${words}`,
  `Property[key.name=${textName}] > ${prose}`,
].map((selector) => ({ selector, message: 'Text that people read comes from the catalogues.' }));

const hexColour = {
  selector: stringMatching(String.raw`/#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})\b/i`),
  message: 'Colours come from the theme.',
};

const forbid = (files, restrictions) => ({
  files,
  ignores: [...tests, `${app}/theme/**`],
  rules: { 'no-restricted-syntax': ['error', ...restrictions] },
});

export const literals = [
  forbid([`${app}/**/*.ts`], [hexColour]),
  forbid(
    [`${app}/**/*.tsx`, `${app}/{features,components,navigation}/**/*.ts`],
    [hexColour, ...untranslated]
  ),
];
