// Compares the quotations in an answer with the Quran package and with the reference text of Bukhari and Muslim.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { readEditionBySurah } from '../../Content/Quran/sources';
import { parseSource, type HadithSource } from '../../Rules/assistant/sources';

// Independent of the app's parser, so that a quotation in any position is found, with or without a source.
const QUOTATION = /[﴿«]([^﴾»]*)[﴾»](?: \[([^\]]+)\])?/g;

/** A row's label is such as "135", "226a", "1180, 1181" or "5709-5712". */
function isLabelOf(label: string, number: number): boolean {
  const ranges = label.startsWith('Introduction') ? [] : [...label.matchAll(/(\d+)(?:-(\d+))?/g)];
  return ranges.some(([, first, last = first]) => Number(first) <= number && number <= Number(last));
}

/** Punctuation in a hadith is its editor's. Every letter must match. */
function keepLetters(text: string): string {
  return ` ${text.replace(/[^\u0621-\u064A]+/g, ' ').trim()} `;
}

/** The returned function gives each quotation of an answer, and whether it is verbatim. */
export function createQuotationCheck(referenceDirectory: string) {
  const verses = readEditionBySurah('uthmani');
  const readRows = (fileName: string) =>
    readFileSync(join(referenceDirectory, 'hadith', fileName), 'utf8')
      .split('\n')
      .map((line) => line.split('\t'));
  const hadithRows = { Bukhari: readRows('bukhari.tsv'), Muslim: readRows('muslim.tsv') };

  function isInHadith(text: string, { collection, number }: HadithSource): boolean {
    return hadithRows[collection].some(
      ([label = '', narration = '']) => isLabelOf(label, number) && keepLetters(narration).includes(keepLetters(text)),
    );
  }

  function isVerbatim(text: string, sourceText: string): boolean {
    const source = parseSource(sourceText);
    if (source?.collection === 'Quran') return verses[source.surah - 1]?.[source.fromVerse - 1] === text;
    return source !== null && isInHadith(text, source);
  }

  return (answer: string) =>
    [...answer.matchAll(QUOTATION)].map(([quotation, text = '', sourceText = '']) => ({
      quotation,
      isVerbatim: isVerbatim(text, sourceText),
    }));
}
