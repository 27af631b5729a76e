// The text and verse references of the 99 Names.
import { findName, NAMES } from '../../Content/Names/names';
import { loadVerses } from '../../Content/Quran/verses';
import { containsArabic, normalizeArabic } from '../../Rules/arabic';
import { splitVerseAtName } from '../../Rules/names/verseParts';
import type { VerseReference } from '../../Rules/quran/verseReference';

const CITED_NAMES = NAMES.flatMap((name) => (name.occurrence ? [{ ...name, occurrence: name.occurrence }] : []));

async function loadVerseText({ surah, verse }: VerseReference): Promise<string> {
  return (await loadVerses(surah))[verse - 1]!.text;
}

/** Removes alefs as well as marks, because Uthmani spelling writes many alefs as a mark. */
function getSkeleton(text: string): string {
  return normalizeArabic(text).replaceAll('ا', '');
}

/** Allows a leading "and", a missing article, an elided final ya and the plural of majesty. */
function createInflectionPattern(arabicName: string): RegExp {
  const stem = getSkeleton(normalizeArabic(arabicName).replace(/^ال/, ''));
  return new RegExp(`^و?ل?${arabicName.endsWith('ي') ? `${stem}?` : stem}(ون)?$`);
}

test('the Names are numbered from 1 to 99', () => {
  expect(NAMES.map((name) => name.number)).toEqual(Array.from({ length: 99 }, (_, index) => index + 1));
});

test.each(['arabic', 'transliteration', 'meaning', 'meaningAr'] as const)('no two Names share their %s', (field) => {
  expect(new Set(NAMES.map((name) => name[field])).size).toBe(99);
});

test('every consonant of every Name has a vowel mark or sukun', () => {
  // Long vowels and an assimilated article carry no mark.
  const unmarkedConsonant = /[ءأؤإئب-غف-ه](?!\u0651?[\u064B-\u0650\u0652])/;
  const assimilatedArticle = /^ال(?=.[\u064E-\u0650]?\u0651)/;
  expect(NAMES.filter((name) => unmarkedConsonant.test(name.arabic.replace(assimilatedArticle, '')))).toEqual([]);
});

test('every Name has an explanation of one or two sentences in both languages', () => {
  for (const { explanation } of NAMES) {
    expect(explanation.en).toMatch(/^([^.]{15,}\.){1,2}$/);
    expect(explanation.ar).toMatch(/^([^.]{15,}\.){1,2}$/);
  }
});

test('every explanation is in the script of its language', () => {
  for (const { explanation } of NAMES) {
    expect([containsArabic(explanation.en), containsArabic(explanation.ar)]).toEqual([false, true]);
  }
});

test.each(CITED_NAMES)('the verse cited for $transliteration contains the Name', async ({ arabic, occurrence }) => {
  const { nameText } = splitVerseAtName(await loadVerseText(occurrence), arabic, occurrence.wordIndex);
  expect(getSkeleton(nameText)).toMatch(createInflectionPattern(arabic));
});

test('splitting a verse at its Name changes no character', async () => {
  for (const { arabic, occurrence } of CITED_NAMES) {
    const verseText = await loadVerseText(occurrence);
    const { prefix, nameText, suffix } = splitVerseAtName(verseText, arabic, occurrence.wordIndex);
    expect(prefix + nameText + suffix).toBe(verseText);
  }
});

test.each([0, 100, 1.5, NaN])('there is no Name number %d', (number) => {
  expect(findName(number)).toBeUndefined();
});
