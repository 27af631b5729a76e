// Al-Muyassar explains some runs of verses together, and its source repeats that passage for each verse of the run.
export interface TafsirPassage {
  firstVerse: number;
  lastVerse: number;
  text: string;
}

/** `tafsirTexts` is one surah's tafsir, indexed by `verse - 1`. */
export function getTafsirPassage(tafsirTexts: readonly string[], verse: number): TafsirPassage {
  const text = tafsirTexts[verse - 1] ?? '';
  let firstVerse = verse;
  let lastVerse = verse;
  while (tafsirTexts[firstVerse - 2] === text) {
    firstVerse -= 1;
  }
  while (tafsirTexts[lastVerse] === text) {
    lastVerse += 1;
  }
  return { firstVerse, lastVerse, text };
}
