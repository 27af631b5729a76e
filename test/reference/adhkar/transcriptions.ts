// Compares each typed prayer, word by word, with the two reference transcriptions.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { stripArabicMarks } from '../../../Rules/arabic';

export type Transcriber = 'majmoo' | 'muslimpack';

export interface Comparison {
  identicalCount: number;
  /** Words in which the transcription omits marks that Zulfa has, and contradicts none. */
  lessVowelledCount: number;
  /** Each is "Zulfa's word > the transcription's word", with "-" for an absent word. */
  differences: string[];
}

/** Splits `text` into words, and unifies typing conventions that do not change the reading. */
export function splitWords(text: string): string[] {
  return (
    text
      .replace(/\u0640/g, '')
      // Marks typed after the alef of a lam-alef ligature or of a tanwin belong to the preceding letter.
      .replace(/ا([\u064B\u064E\u0651]+)/g, '$1ا')
      .normalize('NFC')
      .match(/[\u0621-\u0652]+/g) ?? []
  );
}

export function readTranscriptions(directory: string, isSleep: boolean): Record<Transcriber, string[]> {
  const yamlName = isSleep ? 'majmoo-028-before-sleeping.yaml' : 'majmoo-027-in-the-morning-and-evening.yaml';
  const yaml = readFileSync(join(directory, yamlName), 'utf8');
  const records: { collection: string; content: string }[] = JSON.parse(
    readFileSync(join(directory, 'muslimpack-adhkar.json'), 'utf8'),
  );
  return {
    majmoo: yaml.match(/(?<=^ +text: ).*/gm) ?? [],
    muslimpack: records.filter(({ collection }) => (collection === 'sleep') === isSleep).map(({ content }) => content),
  };
}

interface Alignment {
  cost: number;
  pairs: [word: string | null, referenceWord: string | null][];
}

/** A gap costs more than a substitution, so that a changed word is not reported as a missing one. */
function getPairCost(word: string | null, referenceWord: string | null): number {
  if (word === null || referenceWord === null) return 1.5;
  const letters = stripArabicMarks(word);
  const referenceLetters = stripArabicMarks(referenceWord);
  if (letters === referenceLetters) return 0;
  return `و${letters}` === referenceLetters ? 0.5 : 1;
}

function extendAlignment({ cost, pairs }: Alignment, word: string | null, referenceWord: string | null): Alignment {
  return { cost: cost + getPairCost(word, referenceWord), pairs: [...pairs, [word, referenceWord]] };
}

function findMinCostAlignment(alignments: Alignment[]): Alignment {
  return alignments.reduce((cheapest, alignment) => (alignment.cost < cheapest.cost ? alignment : cheapest));
}

/** Returns the edit-distance alignment of `words` with the best-matching substring of `referenceWords`. */
function alignWords(words: string[], referenceWords: string[]): Alignment {
  let previousRow: Alignment[] = Array(referenceWords.length + 1).fill({ cost: 0, pairs: [] });
  for (const word of words) {
    const row = [extendAlignment(previousRow[0], word, null)];
    referenceWords.forEach((referenceWord, index) => {
      row.push(
        findMinCostAlignment([
          extendAlignment(previousRow[index], word, referenceWord),
          extendAlignment(previousRow[index + 1], word, null),
          extendAlignment(row[index], null, referenceWord),
        ]),
      );
    });
    previousRow = row;
  }
  return findMinCostAlignment(previousRow);
}

function isLessVowelled(referenceWord: string, word: string): boolean {
  return new RegExp(`^${word.replace(/[\u064B-\u0652]/g, '$&?')}$`).test(referenceWord);
}

/** Compares `arabic` with the closest of `referenceTexts`. */
export function comparePrayer(arabic: string, referenceTexts: string[]): Comparison {
  const words = splitWords(arabic);
  const { pairs } = findMinCostAlignment(referenceTexts.map((text) => alignWords(words, splitWords(text))));
  const comparison: Comparison = { identicalCount: 0, lessVowelledCount: 0, differences: [] };
  for (const [word, referenceWord] of pairs) {
    if (word === referenceWord) {
      comparison.identicalCount += 1;
    } else if (word && referenceWord && isLessVowelled(referenceWord, word)) {
      comparison.lessVowelledCount += 1;
    } else {
      comparison.differences.push(`${word ?? '-'} > ${referenceWord ?? '-'}`);
    }
  }
  return comparison;
}
