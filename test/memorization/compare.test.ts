// The comparison of a transcript with the expected verses.
import fc from 'fast-check';
import { readVerseReferences } from '../../Content/Quran/sources';
import { compareRecitation } from '../../Rules/memorization/compare';
import { listVerseWords, type VerseSpellings } from '../../Rules/memorization/expectedWords';
import { calculateDisplayScore, calculateScore } from '../../Rules/memorization/score';
import { createPerfectTranscript, readVerseTexts } from './verseTexts';

const IKHLAS = readVerseTexts(112, 1, 4);
const IKHLAS_TRANSCRIPT = createPerfectTranscript(IKHLAS).join(' ');
const FATIHAH = readVerseTexts(1, 1, 7);
const FATIHAH_TRANSCRIPT = createPerfectTranscript(FATIHAH).join(' ');
const ALL_VERSES = readVerseReferences().flatMap(({ surah, verse }) => readVerseTexts(surah, verse));

function compareText(verses: VerseSpellings[], transcript: string) {
  return compareRecitation(verses, transcript.split(' '))!;
}

function listMistakes(verses: VerseSpellings[], transcript: string) {
  return compareText(verses, transcript).filter(({ status }) => status !== 'correct');
}

/** Returns the perfect transcript of `verses` with the first occurrence of `original` replaced. */
function editTranscript(verses: VerseSpellings[], original: string, replacement: string): string {
  const transcript = ` ${createPerfectTranscript(verses).join(' ')} `;
  expect(transcript).toContain(` ${original} `);
  return transcript.replace(` ${original} `, ` ${replacement} `);
}

describe('a correct recitation', () => {
  test('of any verse has no mistake', () => {
    expect(ALL_VERSES.flatMap((verse) => listMistakes([verse], verse.plain))).toEqual([]);
  });

  test('has no mistake when transcribed in Uthmani spelling', () => {
    expect(listMistakes(FATIHAH, FATIHAH.map(({ uthmani }) => uthmani).join(' '))).toEqual([]);
  });

  test.each([
    [2, 21, 'يا أيها', 'ياأيها'],
    [2, 21, 'يا أيها', 'يأيها'],
    [20, 94, 'يا ابن أم', 'يبنؤم'],
    [72, 16, 'وأن لو', 'وألو'],
    [112, 3, 'لم يلد ولم', 'لميلدولم'],
    [112, 3, 'يلد ولم', 'يلدو لم'],
    [1, 3, 'الرحمن', 'الرحمان'],
    [1, 5, 'إياك', 'ایاک'],
    [112, 2, 'الله', 'اللّٰهُ'],
    [112, 2, 'الله', 'ﷲ'],
    [112, 2, 'الصمد', 'الصَّـمَدُ.'],
    [2, 3, 'الصلاة', 'الصلاه'],
    [2, 3, 'يؤمنون', 'يومنون'],
    [2, 5, 'على', 'علي'],
    [2, 20, 'شيء', 'شىء'],
    [2, 22, 'ماء', 'ماءا'],
    [2, 255, 'السماوات', 'السموات'],
    [2, 251, 'داوود', 'داود'],
    [2, 218, 'رحمت', 'رحمة'],
    [2, 218, 'رحمت', 'رحمه'],
    [2, 102, 'تتلو', 'تتلوا'],
    [17, 71, 'يقرءون', 'يقرؤون'],
    [17, 32, 'الزنى', 'الزنا'],
    [52, 37, 'المصيطرون', 'المسيطرون'],
    [55, 31, 'أيه', 'أيها'],
  ])('of %i:%i scores 100 with %s transcribed as %s', (surah, verse, original, replacement) => {
    const verses = readVerseTexts(surah, verse);
    expect(calculateDisplayScore(compareText(verses, editTranscript(verses, original, replacement)))).toBe(100);
  });

  test.each([
    [2, 'ألف لام ميم'],
    [19, 'كاف ها يا عين صاد'],
    [20, 'طاها'],
    [36, 'ياسين'],
    [44, 'حاء ميم'],
  ])('of the letters that open surah %i scores 100 when transcribed as %s', (surah, transcript) => {
    expect(calculateDisplayScore(compareText(readVerseTexts(surah, 1), transcript))).toBe(100);
  });

  test.each([
    ["an isti'adhah and a basmala", `أعوذ بالله من الشيطان الرجيم بسم الله الرحمن الرحيم ${IKHLAS_TRANSCRIPT}`],
    ['a misheard basmala', `بسم اله الرحمن رحيم ${IKHLAS_TRANSCRIPT}`],
    ['a tasdiq', `${IKHLAS_TRANSCRIPT} صدق الله العظيم`],
    ['a repeat after a breath', IKHLAS_TRANSCRIPT.replace('لم يلد', 'لم يلد الله الصمد لم يلد')],
    ['a false start', IKHLAS_TRANSCRIPT.replace('الصمد', 'الص الصمد')],
    ['an error that is then corrected', IKHLAS_TRANSCRIPT.replace('لم يلد', 'لم يكد لم يلد')],
    ['words from past the end of the range', `${IKHLAS_TRANSCRIPT} قل أعوذ برب الفلق`],
  ])('scores 100 with %s', (_description, transcript) => {
    expect(calculateDisplayScore(compareText(IKHLAS, transcript))).toBe(100);
  });

  test('of Al-Fatihah keeps its basmala and ignores a closing amin', () => {
    expect(calculateDisplayScore(compareText(FATIHAH, `${FATIHAH_TRANSCRIPT} آمين`))).toBe(100);
  });

  test('keeps a final أمين that belongs to the verse', () => {
    expect(listMistakes(readVerseTexts(26, 107), 'إني لكم رسول أمين')).toEqual([]);
  });
});

describe('a mistake', () => {
  test.each([
    [112, 1, 'قل', 'قال'],
    [2, 22, 'تعلمون', 'يعلمون'],
    [7, 2, 'كتاب', 'كتب'],
    [61, 4, 'يقاتلون', 'يقتلون'],
    [5, 55, 'ويؤتون', 'ويأتون'],
    [103, 3, 'إلا', 'إلى'],
    [108, 1, 'إنا', 'إني'],
    [93, 7, 'ووجدك', 'وجدك'],
    [79, 27, 'أأنتم', 'أنتم'],
    [94, 1, 'ألم', 'ألفلامميم'],
  ])('in %i:%i, %s recited as %s, is the only wrong word', (surah, verse, original, heard) => {
    const verses = readVerseTexts(surah, verse);
    expect(listMistakes(verses, editTranscript(verses, original, heard))).toMatchObject([{ status: 'wrong', heard }]);
  });

  test('of omitting a word marks that word as missing', () => {
    const mistakes = listMistakes(IKHLAS, editTranscript(IKHLAS, 'يكن', ''));
    expect(mistakes).toMatchObject([{ verse: 4, index: 1, status: 'missing' }]);
  });

  test('of omitting a word after repeating the previous one marks it as missing, not wrong', () => {
    const mistakes = listMistakes(IKHLAS, editTranscript(IKHLAS, 'يكن', 'ولم'));
    expect(mistakes).toMatchObject([{ verse: 4, index: 1, status: 'missing' }]);
  });

  test('of omitting one of two words that share a token marks only that word', () => {
    const verses = readVerseTexts(3, 53);
    expect(listMistakes(verses, editTranscript(verses, 'آمنا', ''))).toMatchObject([{ index: 1, status: 'missing' }]);
  });

  test('is not hidden by the same word in the basmala', () => {
    const mistakes = listMistakes(readVerseTexts(55, 1, 2), 'بسم الله الرحمن الرحيم علم القرآن');
    expect(mistakes).toMatchObject([{ verse: 1, status: 'missing' }]);
  });

  test('next to an omission is paired with the word that it resembles', () => {
    expect(listMistakes(FATIHAH, editTranscript(FATIHAH, 'الصراط المستقيم', 'المستقين'))).toMatchObject([
      { index: 1, status: 'missing' },
      { index: 2, status: 'wrong', heard: 'المستقين' },
    ]);
  });

  test('on each side of a correct word leaves that word correct', () => {
    const mistakes = listMistakes(readVerseTexts(112, 4), 'ولم له أبدا كفوا أحد');
    expect(mistakes).toMatchObject([{ index: 1, status: 'missing' }]);
  });

  test('of stopping early in a surah with a refrain marks only the remaining verses', () => {
    const transcript = createPerfectTranscript(readVerseTexts(55, 12, 13)).join(' ');
    const verseNumbers = listMistakes(readVerseTexts(55, 12, 16), transcript).map(({ verse }) => verse);
    expect([...new Set(verseNumbers)]).toEqual([14, 15, 16]);
  });

  test('of skipping a verse that begins like the next one marks only the skipped verse', () => {
    const verses = readVerseTexts(3, 69, 71);
    const transcript = createPerfectTranscript(verses.toSpliced(1, 1)).join(' ');
    expect([...new Set(listMistakes(verses, transcript).map(({ verse }) => verse))]).toEqual([70]);
  });

  test('of adding a word is reported after the preceding word', () => {
    const diff = compareText(readVerseTexts(112, 2), 'الله هو الصمد');
    expect(diff).toMatchObject([{ status: 'correct', addedAfter: 'هو' }, { status: 'correct' }]);
  });

  test('in any set of words marks exactly that set', () => {
    const verses = readVerseTexts(2, 255);
    const words = createPerfectTranscript(verses);
    const property = fc.property(fc.subarray([...words.keys()]), (wrongIndexes) => {
      const transcript = words.map((word, index) => (wrongIndexes.includes(index) ? 'خطأ' : word)).join(' ');
      expect(listMistakes(verses, transcript).map(({ index }) => index)).toEqual(wrongIndexes);
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });
});

describe('the score', () => {
  test('is correct words divided by expected words', () => {
    expect(calculateScore(compareText(IKHLAS, editTranscript(IKHLAS, 'يكن', '')))).toBeCloseTo((14 / 15) * 100);
  });

  test('shows 99 for one mistake in more than 200 words', () => {
    const verses = readVerseTexts(2, 1, 25);
    expect(calculateDisplayScore(compareText(verses, editTranscript(verses, 'ريب', '')))).toBe(99);
  });

  test('shows 99 for an added word', () => {
    expect(calculateDisplayScore(compareText(readVerseTexts(112, 2), 'الله هو الصمد'))).toBe(99);
  });
});

test.each([[[]], [['', ' ']], [['hello', '123']], [['ا', 'ه']], [['بسم', 'الله', 'الرحمن', 'الرحيم']]])(
  'the transcript %j contains no recitation',
  (transcript) => {
    expect(compareRecitation(IKHLAS, transcript)).toBeNull();
  },
);

test('any transcript yields one result for each expected word, in order', () => {
  const word = fc.oneof(fc.constantFrom(...FATIHAH_TRANSCRIPT.split(' ')), fc.string({ unit: 'grapheme' }));
  const property = fc.property(fc.array(word, { maxLength: 60 }), (words) => {
    expect(compareRecitation(FATIHAH, ['مالك', ...words])).toMatchObject(FATIHAH.flatMap(listVerseWords));
  });
  fc.assert(property, { seed: 1 });
});

test('the displayed words of each verse are its Uthmani text, unmodified', () => {
  const removeSpaces = (text: string) => text.replace(/\s/g, '');
  const alteredVerses = ALL_VERSES.filter((verse) => {
    const words = listVerseWords(verse).map(({ text }) => text);
    return removeSpaces(words.join('')) !== removeSpaces(verse.uthmani);
  });
  expect(alteredVerses).toEqual([]);
});
