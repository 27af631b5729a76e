// Corrects a misspelt word to a word of a given vocabulary.
import SearchableMap from 'minisearch/SearchableMap';
import type { Language } from '../../../Rules/preferences';
import { applyRewrites, type Rewrite } from '../../../Rules/rewrites';

// Arabic words are short and dense: one edit to a short word usually gives another real word.
const MIN_LENGTH_FOR_ONE_EDIT: Record<Language, number> = { ar: 6, en: 5 };
const MIN_LENGTH_FOR_TWO_EDITS = 9;

// Letters that dialects pronounce alike, variants of transliteration, and repeated letters.
const PHONETIC_REWRITES: Rewrite[] = [
  [/ظ/g, 'ض'],
  [/ذ/g, 'ز'],
  [/ث/g, 'س'],
  [/ء/g, ''],
  [/ee/g, 'i'],
  [/oo|ou/g, 'u'],
  [/q/g, 'k'],
  [/ah$/, 'a'],
  [/(.)\1+/g, '$1'],
];

function createPhoneticKey(word: string): string {
  return applyRewrites(word, PHONETIC_REWRITES);
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** The returned function gives the closest word of `wordCounts`, the commonest first, or undefined if none is close. */
export function createSpellingCorrector(wordCounts: Map<string, number>, language: Language) {
  const vocabulary: SearchableMap<number> = SearchableMap.from(wordCounts);
  const wordsByPhoneticKey = new Map([...wordCounts.keys()].map((word) => [createPhoneticKey(word), word]));

  function findClosestWord(word: string): string | undefined {
    if (word.length < MIN_LENGTH_FOR_ONE_EDIT[language]) return undefined;
    const matches = [...vocabulary.fuzzyGet(word, 2)].map(([candidate, [count, distance]]) => {
      const isTransposition = sortLetters(candidate) === sortLetters(word);
      return { candidate, count, editCount: isTransposition ? 1 : distance };
    });
    const maxEditCount = word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1;
    return matches
      .filter(({ candidate, editCount }) => editCount <= maxEditCount && candidate[0] === word[0])
      .filter(({ candidate }) => candidate.length >= MIN_LENGTH_FOR_ONE_EDIT[language])
      .sort((first, second) => first.editCount - second.editCount || second.count - first.count)[0]?.candidate;
  }

  return (word: string) => wordsByPhoneticKey.get(createPhoneticKey(word)) ?? findClosestWord(word);
}
