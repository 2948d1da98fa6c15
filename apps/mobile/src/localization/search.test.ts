import { searchIn } from './search';

test.each([
  ['Café', 'cafe', true],
  ['Über', 'über', true],
  ['İncir', 'incir', true],
  ['Fuß', 'fuss', true],
  ['Łóżko', 'lozko', true],
  ['كِتاب', 'كتاب', true],
  ['أرنب', 'ارنب', true],
  ['מַיִם', 'מים', true],
  ['ジュース', 'じゅーす', true],
  ['ジュース', 'ｼﾞｭｰｽ', true],
  ['苹果汁', '果汁', true],
  ['ΧΥΜΌΣ', 'χυμος', true],
  ['Œuf', 'oeuf', true],
  ['Juice', 'ＪＵＩ', true],
  ["Mum's  car", ' mum’s car ', true],
  ['パン', 'ハン', false],
  ['काम', 'कम', false],
  ['ข้าว', 'ขาว', false],
  ['мой', 'мои', false],
  ['Juice', '%', false],
  ['Juice', '.*', false],
])('%s searched with %s is found: %s', (label, query, found) => {
  expect(searchIn([label], String)(query)).toEqual(found ? [label] : []);
});
