// Checks the guide's hadith citations against the Arabic text of Bukhari and Muslim in the reference directory.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { GUIDE_TOPICS } from '../../server/assistant/guide';
import type { HadithCitation } from '../../server/assistant/guide/topic';
import { findCopiedPhrase, MIN_COPIED_WORD_COUNT } from '../assistant/copiedPhrase';

/** Parses a row label such as "135", "226a", "1180, 1181" or "5709-5712". Muslim's introduction yields no number. */
function parseHadithNumbers(label: string): number[] {
  if (label.startsWith('Introduction')) return [];
  return [...label.matchAll(/(\d+)(?:-(\d+))?/g)].flatMap((match) => {
    const first = Number(match[1]);
    const last = Number(match[2] ?? match[1]);
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  });
}

/** Maps each hadith number in the file at `path` to the narrations listed under it. */
function readNarrations(path: string): Map<number, string[]> {
  const narrations = new Map<number, string[]>();
  for (const row of readFileSync(path, 'utf8').split('\n').slice(1)) {
    const [label = '', text = ''] = row.split('\t');
    for (const number of parseHadithNumbers(label)) {
      narrations.set(number, [...(narrations.get(number) ?? []), text]);
    }
  }
  return narrations;
}

const referenceDirectory = process.argv[2];
assert(referenceDirectory, 'Usage: tsx guide.check.ts REFERENCE_DIRECTORY');

const collections = {
  Bukhari: readNarrations(join(referenceDirectory, 'hadith', 'bukhari.tsv')),
  Muslim: readNarrations(join(referenceDirectory, 'hadith', 'muslim.tsv')),
};

function getNarrations(citation: HadithCitation): string[] {
  return collections[citation.collection].get(citation.number) ?? [];
}

function containsKeyPhrase(citation: HadithCitation): boolean {
  return getNarrations(citation).some((narration) => narration.includes(citation.keyPhrase));
}

const citations = GUIDE_TOPICS.flatMap((topic) => topic.hadith);
const citationFailures = citations
  .filter((citation) => !containsKeyPhrase(citation))
  .map(({ collection, number, keyPhrase }) => `${collection} ${number} does not contain "${keyPhrase}"`);
const summaryFailures = GUIDE_TOPICS.flatMap((topic) => {
  const copiedPhrase = findCopiedPhrase(topic.summary.ar, topic.hadith.flatMap(getNarrations));
  return copiedPhrase ? [`The summary of ${topic.id} copies "${copiedPhrase}"`] : [];
});

console.log(
  `guide: ${citations.length - citationFailures.length} of ${citations.length} cited hadith contain their key phrase`,
);
console.log(
  `guide: ${summaryFailures.length} of ${GUIDE_TOPICS.length} summaries copy ${MIN_COPIED_WORD_COUNT} consecutive words of a cited hadith`,
);
const failures = [...citationFailures, ...summaryFailures];
assert(failures.length === 0, failures.join('\n'));
