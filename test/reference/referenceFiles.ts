// Reads the tabular files of the reference directory, for the reference checks and the evaluations.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Returns the fields of each row, including any header row. Quoted fields are unsupported. */
export function readRows(path: string, delimiter = '\t'): string[][] {
  const lines = readFileSync(path, 'utf8').split(/\r?\n/);
  return lines.filter(Boolean).map((line) => line.split(delimiter));
}

/** Returns each row after the header row, keyed by column name. */
export function readRecords(path: string, delimiter = '\t'): Record<string, string>[] {
  const [columnNames = [], ...rows] = readRows(path, delimiter);
  return rows.map((row) => Object.fromEntries(columnNames.map((name, index) => [name, row[index] ?? ''])));
}

/** Parses a row label such as "135", "226a", "1180, 1181" or "5709-5712". Muslim's introduction yields no number. */
function parseHadithNumbers(label: string): number[] {
  if (label.startsWith('Introduction')) return [];
  return [...label.matchAll(/(\d+)(?:-(\d+))?/g)].flatMap((match) => {
    const firstNumber = Number(match[1]);
    const lastNumber = Number(match[2] ?? match[1]);
    return Array.from({ length: lastNumber - firstNumber + 1 }, (_, index) => firstNumber + index);
  });
}

function readNarrations(path: string): Map<number, string[]> {
  const narrationsByNumber = new Map<number, string[]>();
  for (const [label = '', text = ''] of readRows(path).slice(1)) {
    for (const number of parseHadithNumbers(label)) {
      narrationsByNumber.set(number, [...(narrationsByNumber.get(number) ?? []), text]);
    }
  }
  return narrationsByNumber;
}

/** For each collection, maps a hadith number to the narrations listed under it. */
export function readHadithCollections(referenceDirectory: string) {
  return {
    Bukhari: readNarrations(join(referenceDirectory, 'hadith', 'bukhari.tsv')),
    Muslim: readNarrations(join(referenceDirectory, 'hadith', 'muslim.tsv')),
  };
}
