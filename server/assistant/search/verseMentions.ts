// Finds the verses that a question names: "2:255", "surah Baqarah verse 255", "Ayat al-Kursi".
import { ALTERNATIVE_NAMES } from '../../../Content/Quran/surahNames';
import { createQuranSource, type QuranSource } from '../../../Rules/assistant/sources';
import { toWesternDigits } from '../../../Rules/digits';
import { createNameKey, createSurahSearchEntry } from '../../../Rules/quran/surahSearch';
import { countVerses, SURAHS } from '../quranText';
import { STOP_WORDS } from '../text/stopWords';
import { splitWords } from '../text/words';

// These patterns match normalized text.
const WELL_KNOWN_VERSES: [RegExp, QuranSource[]][] = [
  [/\b(aya\w* ?(al|ul|el)? ?kurs[iey]+|throne verse|verse of the throne)\b|اي[هت] الكرسي/, [createQuranSource(2, 255)]],
  [/\b(verse of debt|debt verse|longest (verse|ayah?))\b|ايه (الدين|المداينه)|اطول ايه/, [createQuranSource(2, 282)]],
  [/\b(verse of light|light verse|aya\w* (an|al) n(u|oo)r)\b|ايه النور/, [createQuranSource(24, 35)]],
  [
    /\b(last (two|2) \w+|end) of (\w+ ){0,2}baqarah?\b|(خواتيم|اواخر|اخر ايتين) (\S+ ){0,2}البقره/,
    [createQuranSource(2, 285, 286)],
  ],
  [/\bmuaww?i(dh|z)ata[iy]n\b|المعوذت[اي]ن/, [createQuranSource(113, 1, 5), createQuranSource(114, 1, 6)]],
];
const SURAH_WORD = /^([وبل]?سوره|s(u|oo)ra[ht]?(ul)?)$/;
const VERSE_WORD = /^((ال)?(ايه|ايات)|verses?|aya[ht]?s?)$/;
const QURAN_WORD = /^((ال)?قران|[qk][uo]ran|تفسير|tafs(i|ee)r)$/;
const LOOKUP_WORD = /^(says?|means?|meaning|show|read|q|معني|تقول|اقرا|اعرض|نص|شرح|فسر)$/;
const VERSE_NUMBERS = /^(?:(?:رقم|من|number|no) )?(\d+)(?: (?:to |الي )?(\d+))?/;
const MAX_NAME_WORD_COUNT = 3;

const NUMERIC_REFERENCE = /(\d+)\s*:\s*(\d+)(?:\s*[-–]\s*(\d+))?/g;
const TIME_OF_DAY = /(\b(at|by|before|after|until)|الساع[ةه])\s+\d+:\d+|\d+:\d+\s*([ap]\.?m\b|صباح|مساء)/gi;

const SURAHS_BY_NAME_KEY = new Map(
  SURAHS.flatMap(({ number, nameAr, nameEn }) => {
    const { nameKeys } = createSurahSearchEntry([nameAr, nameEn, ...(ALTERNATIVE_NAMES[number] ?? [])], []);
    return nameKeys.map((key) => [key, number] as const);
  }),
);

function isLookupWord(word: string): boolean {
  return STOP_WORDS.ar.has(word) || STOP_WORDS.en.has(word) || LOOKUP_WORD.test(word) || /^\d+$/.test(word);
}

function findNumericReferences(question: string, words: string[]): QuranSource[] {
  const mentionsQuran = words.some((word) =>
    [SURAH_WORD, VERSE_WORD, QURAN_WORD].some((pattern) => pattern.test(word)),
  );
  const matches = toWesternDigits(question).replace(TIME_OF_DAY, '').matchAll(NUMERIC_REFERENCE);
  const sources = [...matches].map(([, surah, fromVerse, toVerse = fromVerse]) =>
    createQuranSource(Number(surah), Number(fromVerse), Number(toVerse)),
  );
  // In "Fajr is 5:30" and "we won 2:1", the numbers are not a reference.
  if (sources.length === 0 || mentionsQuran || words.every(isLookupWord)) return sources;
  const namedSurahs = words.map((_, index) => parseSurahName(words.slice(index))?.surah);
  return sources.filter(({ surah }) => namedSurahs.includes(surah));
}

/** Parses the longest surah name at the start of `words`. */
function parseSurahName(words: string[]): { surah: number; nextWords: string[] } | undefined {
  for (let wordCount = MAX_NAME_WORD_COUNT; wordCount >= 1; wordCount--) {
    const surah = SURAHS_BY_NAME_KEY.get(createNameKey(words.slice(0, wordCount).join(' ')));
    if (surah) return { surah, nextWords: words.slice(wordCount) };
  }
  return undefined;
}

/** Most surah names are also common words, so a name counts only next to "surah", "verse" or a bare number. */
function findSurahMention(words: string[]): { surah: number; nextWords: string[] } | undefined {
  const surahWordIndex = words.findIndex((word) => SURAH_WORD.test(word));
  if (surahWordIndex >= 0) {
    const [firstWord = '', ...nextWords] = words.slice(surahWordIndex + 1);
    return /^\d+$/.test(firstWord)
      ? { surah: Number(firstWord), nextWords }
      : parseSurahName([firstWord, ...nextWords]);
  }
  const hasVerseNumber = findVerseNumbers(words) !== null;
  const isFiller = (word: string) => isLookupWord(word) || VERSE_WORD.test(word) || QURAN_WORD.test(word);
  const mention = parseSurahName(words.slice(words.findIndex((word) => !isFiller(word))));
  if (!mention?.nextWords.every(isFiller)) return undefined;
  return hasVerseNumber || VERSE_NUMBERS.test(mention.nextWords.join(' ')) ? mention : undefined;
}

function findVerseNumbers(words: string[]): RegExpExecArray | null {
  const verseWordIndex = words.findIndex((word) => VERSE_WORD.test(word));
  return verseWordIndex < 0 ? null : VERSE_NUMBERS.exec(words.slice(verseWordIndex + 1).join(' '));
}

function findSpelledReference(words: string[]): QuranSource[] {
  const mention = findSurahMention(words);
  const numbers = mention && (findVerseNumbers(words) ?? /^(\d+)(?: (\d+))?$/.exec(mention.nextWords.join(' ')));
  if (!mention || !numbers) return [];
  const [, fromVerse, toVerse = fromVerse] = numbers;
  return [createQuranSource(mention.surah, Number(fromVerse), Number(toVerse))];
}

/** The returned ranges are as the question gives them: they may not exist. */
export function findMentionedVerses(question: string): QuranSource[] {
  const words = splitWords(question);
  const wellKnownVerses = WELL_KNOWN_VERSES.flatMap(([name, sources]) => (name.test(words.join(' ')) ? sources : []));
  const numericReferences = findNumericReferences(question, words);
  return [...wellKnownVerses, ...(numericReferences.length > 0 ? numericReferences : findSpelledReference(words))];
}

/** Returns the whole of the surah that `question` names. */
export function findMentionedSurah(question: string): QuranSource | undefined {
  const surah = findSurahMention(splitWords(question))?.surah ?? 0;
  return countVerses(surah) > 0 ? createQuranSource(surah, 1, countVerses(surah)) : undefined;
}
