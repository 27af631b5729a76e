// Finds where expected words occur in a transcript, wherever the transcript puts its spaces.

/** Half-open index ranges into the expected words and the heard words. */
export interface Span {
  expectedStart: number;
  expectedEnd: number;
  heardStart: number;
  heardEnd: number;
}

/**
 * Returns each shortest span whose expected and heard words have the same letters. Most are one word to one; others
 * pair يَٰٓأَيُّهَا with يا أيها, or لَمۡ يَلِدۡ with لميلد. `expectedKeys[i]` lists the accepted keys of word i.
 */
export function findMatches(expectedKeys: string[][], heardKeys: string[]): Span[] {
  const heardLetters = heardKeys.join('');
  const heardIndexByOffset = new Map([[0, 0]]);
  let letterCount = 0;
  heardKeys.forEach((key, index) => {
    letterCount += key.length;
    heardIndexByOffset.set(letterCount, index + 1);
  });

  const matches: Span[] = [];

  /** Records the span if `offset` is at the end of a heard word, and otherwise extends it by one expected word. */
  function extendMatch(span: Omit<Span, 'heardEnd'>, offset: number): void {
    const heardEnd = heardIndexByOffset.get(offset);
    if (heardEnd !== undefined) {
      matches.push({ ...span, heardEnd });
      return;
    }
    for (const key of expectedKeys[span.expectedEnd] ?? []) {
      if (heardLetters.startsWith(key, offset)) {
        extendMatch({ ...span, expectedEnd: span.expectedEnd + 1 }, offset + key.length);
      }
    }
  }

  expectedKeys.forEach((keys, expectedStart) => {
    for (const key of keys.filter(Boolean)) {
      for (let offset = heardLetters.indexOf(key); offset >= 0; offset = heardLetters.indexOf(key, offset + 1)) {
        const heardStart = heardIndexByOffset.get(offset);
        if (heardStart === undefined) continue;
        extendMatch({ expectedStart, expectedEnd: expectedStart + 1, heardStart }, offset + key.length);
      }
    }
  });
  return matches;
}
