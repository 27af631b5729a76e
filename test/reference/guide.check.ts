// Checks the guide's hadith citations against the Arabic text of Bukhari and Muslim in the reference directory.
import assert from 'node:assert/strict';

import { GUIDE_TOPICS } from '../../server/assistant/guide';
import type { HadithCitation } from '../../server/assistant/guide/topic';
import { findCopiedPhrase, MIN_COPIED_WORD_COUNT } from '../assistant/copiedPhrase';
import { readHadithCollections } from './referenceFiles';

const referenceDirectory = process.argv[2];
assert(referenceDirectory, 'Usage: tsx guide.check.ts REFERENCE_DIRECTORY');

const collections = readHadithCollections(referenceDirectory);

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
