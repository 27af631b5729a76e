// Measures how much of a question a text covers.
import type { Term } from '../text/analyzer';
import { countOccurrences } from '../text/words';

export interface TermSet {
  concepts: Set<string>;
  roots: Set<string>;
}

const FRAMING_WEIGHT = 0.25;
const ROOT_MATCH_STRENGTH = 0.6;

export function createTermSet(terms: Term[]): TermSet {
  return { concepts: new Set(terms.map((term) => term.concept)), roots: new Set(terms.flatMap((term) => term.roots)) };
}

/** Returns a number from 0 (absent) to 1 (same concept). */
export function getMatchStrength(term: Term, { concepts, roots }: TermSet): number {
  if (concepts.has(term.concept)) return 1;
  return term.roots.some((root) => roots.has(root)) ? ROOT_MATCH_STRENGTH : 0;
}

export function getSubjectWeight(term: Term): number {
  return term.isFraming ? FRAMING_WEIGHT : 1;
}

/** The returned function weighs a term by its inverse document frequency in `documents`. Unknown terms weigh most. */
export function createIdfWeighting(documents: Term[][]): (term: Term) => number {
  const documentCounts = countOccurrences(documents.flatMap((terms) => [...createTermSet(terms).concepts]));
  return (term) => {
    const documentCount = documentCounts.get(term.concept) ?? 0;
    return getSubjectWeight(term) * Math.log(1 + documents.length / (documentCount + 1));
  };
}

/** Returns the weighted mean of `getStrength` over `terms`, or 0 if there are none. */
export function measureCoverage(
  terms: Term[],
  getWeight: (term: Term) => number,
  getStrength: (term: Term) => number,
): number {
  let totalWeight = 0;
  let coveredWeight = 0;
  for (const term of terms) {
    const weight = getWeight(term);
    totalWeight += weight;
    coveredWeight += weight * getStrength(term);
  }
  return totalWeight === 0 ? 0 : coveredWeight / totalWeight;
}
