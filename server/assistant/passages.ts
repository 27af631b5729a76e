// A passage is a source together with the server's own text of it. Only a passage can be cited or quoted.
import type { Quotation } from '../../Rules/assistant/answerBlocks';
import {
  createQuranSource,
  formatSource,
  parseSource,
  type HadithSource,
  type QuranSource,
} from '../../Rules/assistant/sources';
import type { Language } from '../../Rules/preferences';
import type { GuideTopic } from './guide/topic';
import { getVerseText, isExistingRange, listVerses } from './quranText';

export type Passage = QuranSource | (HadithSource & { keyPhrase: string });

/** The length of Al-Fatihah. A longer range is truncated, and its source links to the reader. */
export const MAX_QUOTED_VERSE_COUNT = 7;

function parseTopicVerses(range: string, topicId: string): QuranSource {
  const source = parseSource(`Quran ${range}`);
  if (source?.collection !== 'Quran' || !isExistingRange(source)) {
    throw new RangeError(`Guide topic "${topicId}" cites "${range}", which is not a verse range`);
  }
  return source;
}

/** Returns the first passage of each list, then the second of each, and so on, without repeating a source. */
export function interleavePassages(lists: Passage[][]): Passage[] {
  const rankedPassages = lists.flatMap((list) => list.map((passage, rank) => ({ passage, rank })));
  rankedPassages.sort((first, second) => first.rank - second.rank);
  return removeRepeatedSources(rankedPassages.map(({ passage }) => passage));
}

export function removeRepeatedSources<Item extends Passage>(passages: Item[]): Item[] {
  const sources = passages.map(formatSource);
  return passages.filter((passage, index) => sources.indexOf(formatSource(passage)) === index);
}

export function listTopicPassages({ id, verses, hadith }: GuideTopic): Passage[] {
  return interleavePassages([verses.map((range) => parseTopicVerses(range, id)), hadith]);
}

/** Verses come with their translation in English, and with their tafsir in Arabic if `includeTafsir` is set. */
export function quotePassage(passage: Passage, language: Language, includeTafsir: boolean): Quotation[] {
  if (passage.collection !== 'Quran') {
    const { collection, number, keyPhrase } = passage;
    return [{ type: 'quotation', source: { collection, number }, text: keyPhrase }];
  }
  const references = listVerses(passage).slice(0, MAX_QUOTED_VERSE_COUNT);
  const tafsirTexts = references.map((reference) => getVerseText('muyassar', reference));
  return references.map((reference, index) => {
    // The tafsir repeats one text for a run of verses that it explains together.
    const isLastVerseOfRun = tafsirTexts[index] !== tafsirTexts[index + 1];
    const tafsir = includeTafsir && isLastVerseOfRun ? `التفسير الميسر: ${tafsirTexts[index]}` : undefined;
    return {
      type: 'quotation',
      source: createQuranSource(reference.surah, reference.verse),
      text: getVerseText('uthmani', reference),
      explanation: language === 'en' ? getVerseText('itani', reference) : tafsir,
    };
  });
}
