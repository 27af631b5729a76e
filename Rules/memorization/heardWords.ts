// Prepares a transcript for alignment: drops non-Arabic tokens and the formulas said before and after a recitation.
import { toComparisonKey } from './spelling';

export interface HeardWord {
  text: string;
  key: string;
}

// In the order in which they are said.
const OPENING_FORMULAS = [
  'أعوذ بالله من الشيطان الرجيم',
  'أعوذ بالله السميع العليم من الشيطان الرجيم',
  'بسم الله الرحمن الرحيم',
  'بسم الله الرحمان الرحيم',
];
// From the last said to the first.
const CLOSING_FORMULAS = ['صدق الله العظيم', 'صدق الله العلي العظيم', 'آمين'];
const MAX_FORMULA_WORD_COUNT = 10;

/** Returns how many words at one end of `words` spell `formula`, or 0 if none do. */
function countFormulaWords(words: HeardWord[], formula: string, position: 'start' | 'end'): number {
  const formulaKey = toComparisonKey(formula);
  for (let count = 1; count <= Math.min(words.length, MAX_FORMULA_WORD_COUNT); count++) {
    const candidate = position === 'start' ? words.slice(0, count) : words.slice(-count);
    if (candidate.map(({ key }) => key).join('') === formulaKey) return count;
  }
  return 0;
}

function containsFormula(expectedKeys: string[][], formula: string): boolean {
  const formulaKeys = formula.split(' ').map(toComparisonKey);
  return expectedKeys.some((_, start) => formulaKeys.every((key, index) => expectedKeys[start + index]?.includes(key)));
}

/** A formula is kept if the expected text contains it, as 1:1 contains the basmala and 26:107 ends with أمين. */
export function listHeardWords(transcript: string[], expectedKeys: string[][]): HeardWord[] {
  let words = transcript
    .flatMap((entry) => entry.split(/\s+/))
    .map((text) => ({ text, key: toComparisonKey(text) }))
    .filter(({ key }) => key !== '');

  for (const formula of OPENING_FORMULAS) {
    const count = countFormulaWords(words, formula, 'start');
    if (count > 0 && !containsFormula(expectedKeys, formula)) words = words.slice(count);
  }
  for (const formula of CLOSING_FORMULAS) {
    const count = countFormulaWords(words, formula, 'end');
    if (count > 0 && !containsFormula(expectedKeys, formula)) words = words.slice(0, -count);
  }
  return words;
}
