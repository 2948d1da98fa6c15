/** Letters that Unicode does not take apart, with what people type for them. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ð: 'd',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  ŧ: 't',
  ς: 'σ',
  ى: 'ي',
  ٱ: 'ا',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const APOSTROPHES = /[‘’‛ʻʼ′`´]/g;
/** Accents, and Hebrew and Arabic vowel marks. Marks that make another word stay, as in パ or कि. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;
const INVISIBLE = /\p{Cf}|\u0640|\ufe0e|\ufe0f/gu;
const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = -0x60;

function fold(text: string): string {
  return (
    text
      .replace(APOSTROPHES, "'")
      .normalize('NFKD')
      .toLowerCase()
      // This one is a letter of its own, not an accented и.
      .replaceAll('и\u0306', 'й')
      .replace(OPTIONAL_MARKS, '')
      .replace(INVISIBLE, '')
      .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
      .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
      .replace(/\s+/g, ' ')
      .trim()
      .normalize('NFC')
  );
}

/** Folds each item's text once, and returns the function that searches them. */
export function searchIn<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string
): (query: string) => Item[] {
  const texts = items.map((item) => fold(textOf(item)));
  return (query) => {
    const wanted = fold(query);
    return items.filter((_, index) => texts[index]?.includes(wanted));
  };
}
