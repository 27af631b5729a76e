// The source lines of an adhkar card.
import { getEntries } from '../../Content/Adhkar/entries';
import { createLocale } from '../../Language/locale';
import { formatSources } from '../../Pages/DhikrSessionPage/formatSources';

const entries = getEntries('morning');
const english = createLocale('en', false);

test('a grade is shown with its grader', () => {
  expect(formatSources(entries.nothingHarms.evidence, english)[0]).toBe('Abu Dawud 5088 · sahih (al-Albani)');
});

test('a disputed hadith shows both views', () => {
  expect(formatSources(entries.lordOfTheWorlds.evidence, english)).toEqual([
    'Abu Dawud 5084 · da‘if, weak (al-Albani)',
    'Another view: hasan chain (al-Arna’ut), as cited in Hisn al-Muslim',
  ]);
});

test('an unchecked source is attributed to Hisn al-Muslim and has no grade', () => {
  expect(formatSources(entries.everLiving.evidence, english)).toEqual(['al-Hakim 1/545, as cited in Hisn al-Muslim']);
});

test('an Arabic citation has Arabic digits and no Latin letter', () => {
  expect(formatSources(entries.kingdom.evidence, createLocale('ar', false))[0]).toBe('صحيح مسلم ٢٧٢٣');
});
