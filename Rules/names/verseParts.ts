// Splits a verse around the Name that it contains, so that the Name can be highlighted.
export interface VerseParts {
  prefix: string;
  nameText: string;
  suffix: string;
}

/** The three parts concatenate to `verseText`, unchanged. */
export function splitVerseAtName(verseText: string, arabicName: string, wordIndex: number): VerseParts {
  const words = verseText.split(' ');
  const endIndex = wordIndex + arabicName.split(' ').length;
  return {
    prefix: [...words.slice(0, wordIndex), ''].join(' '),
    nameText: words.slice(wordIndex, endIndex).join(' '),
    suffix: ['', ...words.slice(endIndex)].join(' '),
  };
}
