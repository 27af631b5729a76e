// The assembled cards of the three collections.
import { CARDS } from '../../Content/Adhkar/cards';
import { loadCollection } from '../../Content/Adhkar/loadCollection';
import type { DhikrItem, PassageText, PrayerText } from '../../Content/Adhkar/types';
import { getSurah } from '../../Content/Quran/surahs';
import { BASMALA, loadVerses } from '../../Content/Quran/verses';
import { COLLECTIONS } from '../../Rules/adhkar/collections';
import { containsArabic, stripArabicMarks } from '../../Rules/arabic';

let items: DhikrItem[];

beforeAll(async () => {
  items = (await Promise.all(COLLECTIONS.map(loadCollection))).flat();
});

function getText<Text extends PrayerText | PassageText>(id: string): Text {
  return items.find((item) => item.id === id)!.text as Text;
}

test('there are 25 morning, 22 evening and 18 sleep cards', () => {
  expect(COLLECTIONS.map((collection) => CARDS[collection].length)).toEqual([25, 22, 18]);
});

test('every card has a unique id', () => {
  expect(new Set(items.map(({ id }) => id)).size).toBe(65);
});

test('every card has a virtue line in both languages', () => {
  const incompleteItems = items.filter(
    ({ evidence: { virtue } }) => !containsArabic(virtue.ar) || !/[a-z]/.test(virtue.en),
  );
  expect(incompleteItems).toEqual([]);
});

test('every card has a source', () => {
  expect(items.filter(({ evidence }) => evidence.citations.length === 0 && !evidence.hisnCitation)).toEqual([]);
});

test.each([
  ['evening:kingdom', 'أمسينا وأمسى الملك'],
  ['evening:kingdom', 'خير ما في هذه الليلة وخير ما بعدها'],
  ['evening:kingdom', 'شر ما في هذه الليلة وشر ما بعدها'],
  ['evening:byYouWeLive', 'وإليك المصير'],
  ['evening:witness', 'إني أمسيت'],
  ['evening:blessings', 'ما أمسى بي'],
  ['evening:lordOfTheWorlds', 'شر ما فيها وشر ما بعدها'],
  ['evening:fitrah', 'أمسينا على فطرة'],
  ['morning:byYouWeLive', 'وإليك النشور'],
])('%s has the wording "%s"', (id, expectedWords) => {
  expect(stripArabicMarks(getText<PrayerText>(id).arabic)).toContain(expectedWords);
});

test('a Quran card has exactly the text of the bundled Quran', async () => {
  const expectedTexts = (await loadVerses(2)).slice(284).map(({ text }) => text);
  expect(getText<PassageText>('sleep:endOfAlBaqarah').verses.map(({ arabic }) => arabic)).toEqual(expectedTexts);
});

test.each([
  ['morning:ikhlas', 112],
  ['morning:falaq', 113],
  ['morning:nas', 114],
  ['sleep:sajdah', 32],
  ['sleep:mulk', 67],
])('%s has every verse of surah %i', (id, surah) => {
  expect(getText<PassageText>(id).verses).toHaveLength(getSurah(surah).verseCount);
});

test('a whole surah opens with the basmala', () => {
  expect(getText<PassageText>('sleep:mulk').basmala?.arabic).toBe(BASMALA);
});

test('a passage from the middle of a surah has no basmala', () => {
  expect(getText<PassageText>('morning:ayatAlKursi').basmala).toBeNull();
});
