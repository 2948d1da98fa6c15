const DIGIT = /\p{Nd}/u;

/** The digits in a text, from any script, as ASCII. */
export function asciiDigits(text: string): string {
  return [...text]
    .filter((character) => DIGIT.test(character))
    .map(valueOf)
    .join('');
}

/** Unicode keeps each script's digits together, from 0 to 9. */
function valueOf(digit: string): number {
  const point = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(point - before - 1))) before++;
  return before % 10;
}
