// Light stemming and root extraction for normalized Arabic. Word counts from a corpus resolve ambiguous prefixes.
import { countOccurrences, splitWords } from './words';

export interface Stemmer {
  getStem(word: string): string;
  /** Returns a key shared by the derivations of one root, such as صوم, صيام and يصوم. */
  getRoot(stem: string): string;
}

const MIN_STEM_LENGTH = 3;
const NAME_OF_GOD = /^[وف]?(?:[بت]?الله|لله)$/;
const ARTICLE = /^[وف]?(?:[بك]?ال|لل)(?=..)/;
// "And", "so", "with", "for", "like", and the future marker before a verb prefix.
const PROCLITIC = /^(?:[وفبلك]|س(?=[يتن]))(?=...)/;
const PRONOUN_SUFFIXES = ['هما', 'كما', 'ها', 'هم', 'هن', 'كم', 'نا', 'ني', 'ه', 'ي', 'ك'];
const INFLECTION_SUFFIXES = ['تين', 'تان', 'ات', 'ون', 'ين', 'ان', 'وا', 'تم', 'ت', 'ي', 'و', 'ا'];

// Without its ending, each of these is a different word: القبلة and قبل, الصدقة and الصدق.
const UNSTEMMED_WORDS = new Set(
  splitWords(`
    قيامة صدقة قبلة عمرة جمعة جماعة غيبة آخرة كفارة تركة فطرة دورة حكمة جامعة عرفة فاتحة خطبة إقامة شركة
    طرحة بيرة سلفة قرابة عصبية ساعة عملة آمين شعبان رهان مسيحي إنسان سليمان لقمان فرعون`),
);

// Morphological patterns, with 1, 2 and 3 for the root letters.
const ROOT_PATTERNS = `
  1ا23 12[اوي]3 [ايتنم]123 [ايتنم]1[ات]23 [ام]12[اوي]3 ت12[اي]3 [ايتنم]ت123 [ايتم]ن123 1وا23 12اي3 123اء 1ا2و3
  [ايتنم]ست123 ا1ت2ا3 ان12ا3 [ايتنم]ت1ا23 [متا]1ا2ي3 ا123اء است12ا3`
  .trim()
  .split(/\s+/)
  .map((pattern) => new RegExp(`^${pattern.replace(/\d/g, '(.)')}$`));

function stripSuffix(word: string, suffixes: string[]): string {
  const suffix = suffixes.find((ending) => word.endsWith(ending) && word.length - ending.length >= MIN_STEM_LENGTH);
  return suffix ? word.slice(0, -suffix.length) : word;
}

function stripSuffixes(word: string): string {
  if (UNSTEMMED_WORDS.has(word)) return word;
  const withoutPronoun = stripSuffix(word, PRONOUN_SUFFIXES);
  const feminineSingular = withoutPronoun.replace(/ات$/, 'ه');
  return UNSTEMMED_WORDS.has(feminineSingular) ? feminineSingular : stripSuffix(withoutPronoun, INFLECTION_SUFFIXES);
}

/** A weak second or third root letter changes between derivations, so all of them are written as alef. */
function foldWeakLetters(root: string): string {
  return root.replace(/(?<=.)[ويء]/g, 'ا');
}

function listCandidateRoots(stem: string): string[] {
  if (stem.length <= MIN_STEM_LENGTH) return [foldWeakLetters(stem)];
  return ROOT_PATTERNS.flatMap((pattern) => pattern.exec(stem)?.slice(1).join('') ?? []).map(foldWeakLetters);
}

export function createArabicStemmer(wordCounts: Map<string, number>): Stemmer {
  function getFrequency(word: string): number {
    const forms = [word, stripSuffixes(word)].flatMap((form) => [form, `ال${form}`]);
    return [...new Set(forms)].reduce((sum, form) => sum + (wordCounts.get(form) ?? 0), 0);
  }

  /** The و of وضوء is part of the word, which the corpus shows by its use with the article: الوضوء. */
  function stripPrefixes(word: string): string {
    const isUsedWithArticle = wordCounts.has(`ال${word}`) || wordCounts.has(`ال${stripSuffixes(word)}`);
    if (isUsedWithArticle && !word.startsWith('ال')) return word;
    if (ARTICLE.test(word)) return word.replace(ARTICLE, '');
    if (!PROCLITIC.test(word)) return word;
    const remainder = stripPrefixes(word.slice(1));
    const minFrequency = word.startsWith('و') ? 0 : getFrequency(word);
    return getFrequency(remainder) > minFrequency ? remainder : word;
  }

  function getStem(word: string): string {
    return NAME_OF_GOD.test(word) ? 'الله' : stripSuffixes(stripPrefixes(word));
  }

  const corpusStems = new Set([...wordCounts.keys()].map(getStem));
  const stemCountsByRoot = countOccurrences([...corpusStems].flatMap(listCandidateRoots));
  const countDerivations = (root: string) => stemCountsByRoot.get(root) ?? 0;

  /** Where several patterns fit, the root with the most derivations in the corpus is the likeliest. */
  function getRoot(stem: string): string {
    const roots = listCandidateRoots(stem).sort((first, second) => countDerivations(second) - countDerivations(first));
    return roots[0] ?? stem;
  }

  return { getStem, getRoot };
}
