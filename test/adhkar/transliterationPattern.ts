// Derives from vowelled Arabic a pattern that its transliteration must match, so that each validates the other.
const ARABIC_CONSONANTS = [...'بتثجحخدذرزسشصضطظعغفقكلمنهوية'];
const LATIN_CONSONANTS = 'b t th j ḥ kh d dh r z s sh ṣ ḍ ṭ ẓ ‘ gh f q k l m n h w y T'.split(' ');
const LATIN_BY_CHARACTER: Record<string, string> = {
  ...Object.fromEntries(ARABIC_CONSONANTS.map((letter, index) => [letter, LATIN_CONSONANTS[index]])),
  ...Object.fromEntries([...'ءأإؤئ'].map((letter) => [letter, '’'])),
  آ: '’ā',
  // Upper case marks a letter whose sound depends on its position: A is alef and T is ta marbuta.
  ا: 'A',
  ى: 'A',
  '\u0670': 'A',
  '\u064B': 'aN',
  '\u064C': 'uN',
  '\u064D': 'iN',
  '\u064E': 'a',
  '\u064F': 'u',
  '\u0650': 'i',
};

function createWordPattern(arabicWord: string): string {
  const geminated = arabicWord.normalize('NFC').replace(/(?<!^)([\u0621-\u064A])([\u064B-\u0650]?)\u0651/g, '$1$1$2');
  return (
    [...geminated]
      .map((character) => LATIN_BY_CHARACTER[character] ?? '')
      .join('')
      // The article's lam assimilates to a doubled letter, and a hamza after it is not transliterated.
      .replace(/(A|^li)l(?=([^aiuA]h?)\2)/, '$1')
      .replace(/Al’/, 'Al’?')
      // Hamzat al-wasl is silent after a prefix, and sounded only at the start of an utterance.
      .replace(/^(wa|fa|bi|wabi)A(?=[^aiu][^aiuh]|[^aiu]h[^aiu])/, '$1')
      .replace(/^A/, '[ai]?')
      // Alef is silent after tanwin and after the plural waw.
      .replace(/(N|w)A$/, '$1')
      .replace(/aA+/g, 'ā')
      .replace(/iy(?![aiuāy])/g, 'ī')
      .replace(/uw(?![aiuāīw])/g, 'ū')
      // These words have a long vowel that standard spelling omits.
      .replace(/((?<!ku|‘a)lla|’ila)(?=h)|^ha(?=dh)/, (match) => `${match.slice(0, -1)}ā`)
      .replace(/^(wa)?’/, '$1')
      // A word's ending is dropped or changed at a pause, and its last long vowel is shortened before hamzat al-wasl.
      .replace(/T([aiu])(N?)$|aN$|iya$|[aiu]N?$|[āīū]$/, (ending, vowel, tanwin) => {
        if (vowel) return `(t${vowel}${tanwin}|h)`;
        const alternatives: Record<string, string> = { aN: 'ā', iya: 'ī', ā: 'a', ī: 'i', ū: 'u' };
        return `(${ending}|${alternatives[ending] ?? ''})`;
      })
      .replace(/N/g, 'n')
  );
}

/** Rewrites the signs of the Uthmani script in standard vowelled spelling. */
export function convertUthmaniSigns(uthmani: string): string {
  return uthmani
    .replace(/أ\u0653/g, 'ءَا')
    .replace(/\u0622/g, 'ا')
    .replace(/\u0653/g, '')
    .replace(/ٱ|و\u0670/g, 'ا')
    .replace(/\u0640([\u064E-\u0650]?)\u0654/g, 'ء$1')
    .replace(/\u06E5(?=[\u0621-\u064A])/g, 'و')
    .replace(/\u0657|\u064E\u06E2/g, '\u064B')
    .replace(/\u065E|\u064F\u06E2/g, '\u064C')
    .replace(/\u0656|\u0650\u06ED/g, '\u064D');
}

export function createTransliterationPattern(arabic: string): RegExp {
  return new RegExp(`^${arabic.split(/\s+/).map(createWordPattern).join('')}$`);
}

/** Removes case, spaces and punctuation. */
export function compactTransliteration(transliteration: string): string {
  return transliteration.toLowerCase().replace(/[\s,.:ﷺ-]/g, '');
}
