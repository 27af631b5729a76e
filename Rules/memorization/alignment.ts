// Word-level edit-distance alignment with affine gap costs (Gotoh's algorithm).
import type { ExpectedWord } from './expectedWords';
import { findMatches, type Span } from './matches';

export interface Edit extends Span {
  /** A substitution covers one word on each side. A deletion or an insertion covers a run of words on one side. */
  operation: 'match' | 'substitution' | 'deletion' | 'insertion';
}

// A match saves 2 * GAP_WORD_COST. That exceeds DELETION_OPEN_COST + INSERTION_OPEN_COST, so a correct word between
// two mistakes stays matched. It is below 2 * DELETION_OPEN_COST, so a wrong word that also occurs later in the text
// does not misalign the words after it.
const GAP_WORD_COST = 10;
const DELETION_OPEN_COST = 11;
const INSERTION_OPEN_COST = 6;
const SUBSTITUTION_COST = 2 * GAP_WORD_COST;
// Breaks the tie when a heard word could replace either of two expected words.
const SIMILAR_SUBSTITUTION_COST = SUBSTITUTION_COST - 1;
// Breaks the tie when a skipped verse begins with the same words as the next one.
const VERSE_DELETION_OPEN_COST = DELETION_OPEN_COST - 0.5;

/** The cheapest path that starts with a gap, without the cost of opening it, and the cell where that gap ends. */
interface Gap {
  cost: number;
  endCell: number;
}

function createGap(): Gap {
  return { cost: Infinity, endCell: 0 };
}

/** Prepends one word to `gap`, or restarts it as a one-word gap that ends at `nextCell` if that costs no more. */
function extendGap(gap: Gap, nextCell: number, nextCellCost: number): void {
  if (nextCellCost <= gap.cost) {
    gap.cost = nextCellCost;
    gap.endCell = nextCell;
  }
  gap.cost += GAP_WORD_COST;
}

/** The prefix has three letters because most nouns share their first two, the article. */
function getAffixes(key = ''): { prefix: string; suffix: string } {
  return { prefix: key.slice(0, 3), suffix: key.slice(-2) };
}

/**
 * Cell `row * columnCount + column` stands for aligning the expected words from index `row` with the heard words from
 * index `column`. Returns the next cell on the cheapest path from each cell to the last.
 */
function computeNextCells(
  expectedWords: ExpectedWord[],
  heardKeys: string[],
  matchEnds: Map<number, number[]>,
): Int32Array {
  const lastRow = expectedWords.length;
  const lastColumn = heardKeys.length;
  const columnCount = lastColumn + 1;
  const costs = new Float32Array((lastRow + 1) * columnCount).fill(Infinity);
  const nextCells = new Int32Array(costs.length);
  const heardAffixes = heardKeys.map(getAffixes);
  const deletions = Array.from({ length: columnCount }, createGap);
  costs[costs.length - 1] = 0;

  function relaxEdge(cell: number, nextCell: number, cost: number): void {
    if (cost >= costs[cell]!) return;
    costs[cell] = cost;
    nextCells[cell] = nextCell;
  }

  for (let row = lastRow; row >= 0; row--) {
    const expected = getAffixes(expectedWords[row]?.acceptedKeys[0]);
    const deletionOpenCost = expectedWords[row]?.index === 0 ? VERSE_DELETION_OPEN_COST : DELETION_OPEN_COST;
    const insertion = createGap();
    // Speaking before or after the range opens no gap, and neither does stopping early.
    const insertionOpenCost = row === 0 || row === lastRow ? 0 : INSERTION_OPEN_COST;

    for (let column = lastColumn; column >= 0; column--) {
      const cell = row * columnCount + column;
      matchEnds.get(cell)?.forEach((endCell) => relaxEdge(cell, endCell, costs[endCell]!));
      if (row < lastRow && column < lastColumn) {
        const heard = heardAffixes[column]!;
        const isSimilar = heard.prefix === expected.prefix || heard.suffix === expected.suffix;
        const endCell = cell + columnCount + 1;
        relaxEdge(cell, endCell, costs[endCell]! + (isSimilar ? SIMILAR_SUBSTITUTION_COST : SUBSTITUTION_COST));
      }
      if (row < lastRow) {
        const deletion = deletions[column]!;
        extendGap(deletion, cell + columnCount, costs[cell + columnCount]!);
        relaxEdge(cell, deletion.endCell, deletion.cost + (column === lastColumn ? 0 : deletionOpenCost));
      }
      if (column < lastColumn) {
        extendGap(insertion, cell + 1, costs[cell + 1]!);
        relaxEdge(cell, insertion.endCell, insertion.cost + insertionOpenCost);
      }
    }
  }
  return nextCells;
}

/** Returns the cheapest edits, in order. Together they cover each expected word and each heard word once. */
export function alignWords(expectedWords: ExpectedWord[], heardKeys: string[]): Edit[] {
  const expectedKeys = expectedWords.map(({ acceptedKeys }) => acceptedKeys);
  const columnCount = heardKeys.length + 1;
  const matchEnds = new Map<number, number[]>();
  for (const { expectedStart, expectedEnd, heardStart, heardEnd } of findMatches(expectedKeys, heardKeys)) {
    const startCell = expectedStart * columnCount + heardStart;
    matchEnds.set(startCell, [...(matchEnds.get(startCell) ?? []), expectedEnd * columnCount + heardEnd]);
  }

  const nextCells = computeNextCells(expectedWords, heardKeys, matchEnds);
  const edits: Edit[] = [];
  for (let cell = 0; cell < nextCells.length - 1; cell = nextCells[cell]!) {
    const nextCell = nextCells[cell]!;
    const span = {
      expectedStart: Math.floor(cell / columnCount),
      expectedEnd: Math.floor(nextCell / columnCount),
      heardStart: cell % columnCount,
      heardEnd: nextCell % columnCount,
    };
    edits.push({ ...span, operation: matchEnds.get(cell)?.includes(nextCell) ? 'match' : classifyMismatch(span) });
  }
  return edits;
}

function classifyMismatch(span: Span): Edit['operation'] {
  if (span.heardStart === span.heardEnd) return 'deletion';
  return span.expectedStart === span.expectedEnd ? 'insertion' : 'substitution';
}
