// Text normalization shared by every search box and by the recitation comparison.
import { toWesternDigits } from './digits';

// Vowel marks, dagger alef, Quranic annotation signs and tatweel.
const ARABIC_MARKS = /[\u0610-\u061A\u0640\u064B-\u065F\u0670\u06D6-\u06ED\u08D3-\u08FF]/g;
// Latin combining accents, zero-width and bidirectional controls, and the apostrophes used in transliteration.
const IGNORED_CHARACTERS = /[\u0300-\u036F]|[\u061C\u200B-\u200F\u202A-\u202E\u2066-\u2069\uFEFF'`‘’ʻʼʾʿ]/g;
const SEPARATORS = /[\s!-/:-@[-_{-~«»،؛؟۔\u2010-\u2027﴾﴿]+/g;

const LETTER_FOLDS: Record<string, string> = {
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
  ı: 'i',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ə: 'a',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

export function stripArabicMarks(text: string): string {
  return text.replace(ARABIC_MARKS, '');
}

/** Removes diacritics and tatweel, and replaces each alef variant with a bare alef. */
export function normalizeArabic(text: string): string {
  return stripArabicMarks(text).replace(/[آأإٱ]/g, 'ا');
}

/**
 * Maps the usual ways of typing a phrase to one key: lower case, Western digits, no marks or accents, hamza seats
 * reduced to their base letters, ى as ي, ة as ه, and a single space for each run of punctuation or white space.
 */
export function normalizeSearchText(text: string): string {
  return normalizeArabic(toWesternDigits(text.normalize('NFKD').toLowerCase()))
    .replace(IGNORED_CHARACTERS, '')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter] ?? letter)
    .replace(SEPARATORS, ' ')
    .trim();
}

export function containsArabic(text: string): boolean {
  return /[\u0621-\u064A]/.test(text);
}
