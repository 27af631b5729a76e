// Pairs each Uthmani word of a verse, which is displayed, with the spellings that count as reciting it.
import { containsArabic } from '../arabic';
import { listAcceptedKeys, toComparisonKey } from './spelling';

export interface VerseSpellings {
  number: number;
  uthmani: string;
  /** Modern spelling, with as many U+0020-separated tokens as `uthmani`. */
  plain: string;
}

export interface VerseWord {
  verse: number;
  /** Zero-based index within the verse. */
  index: number;
  /** Uthmani spelling, with any pause or section mark. */
  text: string;
}

export interface ExpectedWord extends VerseWord {
  acceptedKeys: string[];
}

type WordSpellings = Pick<VerseSpellings, 'uthmani' | 'plain'>;

const NO_BREAK_SPACE = '\u00A0';

// Any vowel, tanwin, shadda or sukun. Only the letters that open a surah, such as الٓمٓ, have none.
const VOWEL_MARK = /[\u064B-\u0652\u06E1]/;
// The nouns whose ta marbuta both editions sometimes write as ت.
const OPEN_TA_MARBUTA = /^[وبل]*(رحم|نعم|سن|امرا|لعن|معصي|كلم|بقي|قر|فطر|شجر|جن|ابن|بين|جمال|غياب)ت$/;
// مَآءٗ is recited with a final alef at a pause, and often written with one.
const HAMZA_WITH_FATHATAN = /ء[\u064B\u0657](?!ا)/;
// A ص with a small س above it, which is recited as either letter.
const SAD_WITH_SMALL_SEEN = /ص[^ء-ي]*\u06DC/;

const HAMZAT_WASL = 'ٱ';
// Before hamzat wasl a final long vowel is recited short, so أَيُّهَ ٱلثَّقَلَانِ sounds the same as أيها الثقلان.
const LONG_VOWEL_BY_SHORT_VOWEL: Record<string, string> = { '\u064E': 'ا', '\u064F': 'و', '\u0650': 'ي' };

const LETTER_NAMES: Record<string, string[]> = {
  ا: ['ألف', 'أليف'],
  ح: ['حا', 'حاء'],
  ر: ['را', 'راء'],
  س: ['سين'],
  ص: ['صاد'],
  ط: ['طا', 'طاء'],
  ع: ['عين'],
  ق: ['قاف'],
  ك: ['كاف'],
  ل: ['لام'],
  م: ['ميم'],
  ن: ['نون'],
  ه: ['ها', 'هاء'],
  ي: ['يا', 'ياء'],
};

/** Splits on U+0020. In 20:94 and 72:16 the plain text has one token boundary a word earlier than the Uthmani. */
function splitPlainTokens(plain: string): string[] {
  return plain
    .replace('ابن أم لا\u00A0تأخذ', 'ابن\u00A0أم لا تأخذ')
    .replace('وأن لو\u00A0استقاموا', 'وأن\u00A0لو استقاموا')
    .split(' ');
}

function pairSpellings(verse: VerseSpellings): WordSpellings[] {
  const plainTokens = splitPlainTokens(verse.plain);
  return verse.uthmani.split(' ').flatMap((uthmani, tokenIndex) => {
    const plain = plainTokens[tokenIndex] ?? '';
    const uthmaniParts = uthmani.split(NO_BREAK_SPACE);
    // A no-break space attaches a section mark to a word, and in eight verses joins two words.
    if (uthmaniParts.filter(containsArabic).length === 1) return [{ uthmani, plain }];
    const plainParts = plain.split(NO_BREAK_SPACE);
    return uthmaniParts.map((part, partIndex) => ({ uthmani: part, plain: plainParts[partIndex] ?? '' }));
  });
}

function spellLetterNames(letters: string): string[] {
  let spellings = [''];
  for (const letter of letters) {
    const names = LETTER_NAMES[letter] ?? [];
    spellings = spellings.flatMap((prefix) => names.map((name) => prefix + name));
  }
  // The two م of لام ميم are recited as one.
  return spellings.flatMap((spelling) => [spelling, spelling.replace('مم', 'م')]);
}

function listWrittenForms({ uthmani, plain }: WordSpellings, nextWord?: WordSpellings): string[] {
  const forms = [plain, uthmani];
  const plainKey = toComparisonKey(plain);
  const longVowel = LONG_VOWEL_BY_SHORT_VOWEL[uthmani.slice(-1)];
  if (longVowel && nextWord?.uthmani.startsWith(HAMZAT_WASL)) forms.push(plainKey + longVowel);
  if (/[ؤئ]/.test(plain)) forms.push(plain.replace(/ؤ/g, 'و').replace(/ئ/g, 'ي'));
  if (plain.includes('آ')) forms.push(plain.replace(/آ/g, 'ءا'));
  if (HAMZA_WITH_FATHATAN.test(uthmani)) forms.push(`${plainKey}ا`);
  if (OPEN_TA_MARBUTA.test(plainKey)) forms.push(plainKey.replace(/ت$/, 'ة'));
  if (SAD_WITH_SMALL_SEEN.test(uthmani)) forms.push(plainKey.replace('ص', 'س'));
  if (!VOWEL_MARK.test(uthmani)) forms.push(...spellLetterNames(plainKey));
  return forms;
}

export function listVerseWords(verse: VerseSpellings): VerseWord[] {
  return pairSpellings(verse).map(({ uthmani }, index) => ({ verse: verse.number, index, text: uthmani }));
}

export function listExpectedWords(verse: VerseSpellings): ExpectedWord[] {
  return pairSpellings(verse).map((word, index, words) => ({
    verse: verse.number,
    index,
    text: word.uthmani,
    acceptedKeys: listAcceptedKeys(listWrittenForms(word, words[index + 1])),
  }));
}
