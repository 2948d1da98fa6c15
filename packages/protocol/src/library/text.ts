import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { LIMITS } from '../limits';

/** Room for the longest emoji in every place, while endless combining marks stay bounded. */
const UNITS_PER_CHARACTER = 16;

export type TextProblem = 'empty' | 'tooLong';

export function maxCodeUnits(maxLength: number): number {
  return maxLength * UNITS_PER_CHARACTER;
}

/** Pasted line breaks and control characters become a space, and the ends are trimmed. */
export function cleanText(typed: string): string {
  return typed.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ').trim();
}

export function textProblem(typed: string, maxLength: number): TextProblem | null {
  const text = cleanText(typed);
  if (/^[\s\p{Cf}]*$/u.test(text)) return 'empty';
  return text.length > maxCodeUnits(maxLength) || countGraphemes(text) > maxLength
    ? 'tooLong'
    : null;
}

function cutText(text: string, maxLength: number): string {
  const characters = [...splitGraphemes(text)].slice(0, maxLength);
  while (characters.join('').length > maxCodeUnits(maxLength)) characters.pop();
  return characters.join('').trimEnd();
}

/** The name itself if it is free, and otherwise "Park 2", "Park 3" and so on. */
export function freeName(name: string, isTaken: (name: string) => boolean): string {
  let candidate = name;
  for (let number = 2; isTaken(candidate); number++) {
    const suffix = ` ${number}`;
    candidate = cutText(name, LIMITS.nameLength - suffix.length) + suffix;
  }
  return candidate;
}

/** Equal for names that differ only in case, spacing or how an accent was typed. */
export function nameKey(name: string): string {
  return cleanText(name).replace(/\s+/g, ' ').toLowerCase().toUpperCase().normalize('NFC');
}
