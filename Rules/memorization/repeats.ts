// Finds the heard words that only repeat the adjacent text, as after a breath or a false start.
import type { Edit } from './alignment';
import type { Span } from './matches';

/** Merges each run of consecutive edits other than matches into one span. */
function listMismatchSpans(edits: Edit[]): Span[] {
  const spans: Span[] = [];
  edits.forEach(({ operation, ...span }, index) => {
    if (operation === 'match') return;
    const openSpan = edits[index - 1]?.operation === 'match' ? undefined : spans.at(-1);
    if (openSpan) Object.assign(openSpan, { expectedEnd: span.expectedEnd, heardEnd: span.heardEnd });
    else spans.push(span);
  });
  return spans;
}

function listRepeatsInSpan(span: Span, expectedKeys: string[][], heardKeys: string[]): number[] {
  const { expectedStart, expectedEnd, heardStart, heardEnd } = span;
  const heardCount = heardEnd - heardStart;
  const heardIndexes = Array.from({ length: heardCount }, (_, offset) => heardStart + offset);
  const adjacentKeys = [
    ...expectedKeys.slice(Math.max(0, expectedStart - heardCount), expectedStart),
    ...expectedKeys.slice(expectedEnd, expectedEnd + heardCount),
  ].flat();

  // Beside a mistake only exact repeats count, so that a wrong word is still reported with what was heard.
  if (expectedStart < expectedEnd) {
    const repeatIndexes = heardIndexes.filter((index) => adjacentKeys.includes(heardKeys[index]!));
    return repeatIndexes.length * 2 >= heardCount ? repeatIndexes : [];
  }
  // Elsewhere a fragment counts too, and half of the words suffice: a repeat can contain the error that it corrects.
  const repeatIndexes = heardIndexes.filter((index) => adjacentKeys.some((key) => key.startsWith(heardKeys[index]!)));
  return repeatIndexes.length * 2 >= heardCount ? heardIndexes : [];
}

/** Returns indexes into `heardKeys`. */
export function findRepeatedIndexes(edits: Edit[], expectedKeys: string[][], heardKeys: string[]): Set<number> {
  return new Set(listMismatchSpans(edits).flatMap((span) => listRepeatsInSpan(span, expectedKeys, heardKeys)));
}
