// Checks the adhkar cards against the checklist, two vowelled transcriptions and the text of the cited hadith.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { CARDS } from '../../Content/Adhkar/cards';
import { getEntries } from '../../Content/Adhkar/entries';
import type { Book, Citation, Grading, QuranPassage } from '../../Content/Adhkar/types';
import { normalizeSearchText } from '../../Rules/arabic';
import { EXPECTED_DIFFERENCES } from './adhkar/expectedDifferences';
import { comparePrayer, readTranscriptions, splitWords } from './adhkar/transcriptions';
import { readRecords } from './referenceFiles';

const CHECKLIST_BOOKS: Record<Book, string> = {
  bukhari: 'Bukhari',
  muslim: 'Muslim',
  abuDawud: 'Abu Dawud',
  tirmidhi: 'Tirmidhi',
  ibnMajah: 'Ibn Majah',
  adabMufrad: 'al-Adab al-Mufrad',
  mishkat: 'Mishkat',
  ahmad: 'Ahmad',
  hakim: 'al-Hakim',
  nasaiAmal: "al-Nasa'i, Amal al-Yawm",
  ibnSunni: 'Ibn al-Sunni',
  tabarani: "al-Tabarani Majma al-Zawa'id",
};
const CHECKLIST_GRADING_TERMS: Partial<Record<Grading['grade'] | Grading['grader'], string>> = {
  sahih: 'Sahih',
  hasan: 'Hasan',
  hasanChain: 'Hasan in chain',
  daif: "Da'if",
  mawdu: "Mawdu' (Fabricated)",
  albani: 'Al-Albani',
  darussalam: 'Darussalam',
  ibnBaz: 'Ibn Baz',
  arnaut: "al-Arna'ut",
};

const directory = join(process.argv[2], 'adhkar');
const cards = Object.values(CARDS)
  .flat()
  .map((card) => ({ ...card, ...getEntries(card.collection)[card.key] }));
const prayers = cards.flatMap(({ text, ...card }) => ('arabic' in text ? [{ ...card, arabic: text.arabic }] : []));

function formatCitation({ book, number }: Citation): string {
  return `${CHECKLIST_BOOKS[book]} ${number}`;
}

function formatGrades(citations: Citation[]): string {
  return citations
    .flatMap(({ grading, ...citation }) =>
      grading
        ? `${formatCitation(citation)}: ${CHECKLIST_GRADING_TERMS[grading.grade]} (${CHECKLIST_GRADING_TERMS[grading.grader]})`
        : [],
    )
    .join('; ');
}

function formatVerseRange({ surah, firstVerse, transliterations }: QuranPassage): string {
  const lastVerse = firstVerse + transliterations.length - 1;
  return lastVerse === firstVerse ? `${surah}:${firstVerse}` : `${surah}:${firstVerse}-${lastVerse}`;
}

/** Drops alef, since the checklist spells one long vowel without it. */
function getLetterSkeleton(text: string): string {
  return normalizeSearchText(text.replace('ﷺ', '')).replace(/ا/g, '');
}

function checkAgainstChecklist(): void {
  const rows = readRecords(join(directory, 'adhkar-checklist.tsv'));
  assert.equal(cards.length, rows.length);
  cards.forEach(({ id, collection, order, repeat, text, evidence }, index) => {
    const row = rows[index];
    assert.deepEqual(
      {
        position: `${collection} ${order}`,
        repeat,
        citations: evidence.citations.map(formatCitation).join('; '),
        grades: formatGrades(evidence.citations),
        hisnCitation: evidence.hisnCitation ? formatCitation(evidence.hisnCitation) : '',
        opposingGrader: evidence.hisnGrading && CHECKLIST_GRADING_TERMS[evidence.hisnGrading.grader],
        verses: 'surah' in text ? formatVerseRange(text) : '',
      },
      {
        position: `${row.collection} ${row.order}`,
        repeat: Number(row.repeat),
        citations: row.hadith_refs_checked,
        grades: row.grades_in_corpus,
        hisnCitation: row.other_refs_not_checked.replace(/[()]/g, ''),
        opposingGrader: row.disagreements.match(/Hisn cites (Ibn Baz|al-Arna'ut)/)?.[1],
        verses: row.quran_ref,
      },
    );
    if ('arabic' in text) {
      const hasExpectedOpening = getLetterSkeleton(text.arabic).startsWith(getLetterSkeleton(row.opening_words_ar));
      assert.ok(hasExpectedOpening, `${id} does not start with "${row.opening_words_ar}"`);
    }
  });
  console.log(`adhkar checklist: ${cards.length} cards match in order, count, opening, verses, citations and grades`);
}

function checkAgainstTranscriptions(): void {
  const actualDifferences = new Set<string>();
  let identicalCount = 0;
  let lessVowelledCount = 0;
  for (const { key, collection, arabic } of prayers) {
    for (const [transcriber, texts] of Object.entries(readTranscriptions(directory, collection === 'sleep'))) {
      const comparison = comparePrayer(arabic, texts);
      identicalCount += comparison.identicalCount;
      lessVowelledCount += comparison.lessVowelledCount;
      comparison.differences.forEach((difference) => actualDifferences.add(`${key} ${transcriber} ${difference}`));
    }
  }
  const expectedDifferences = EXPECTED_DIFFERENCES.flatMap(({ key, transcriber, differences }) =>
    differences.map((difference) => `${key} ${transcriber} ${difference.normalize('NFC')}`),
  );
  assert.deepEqual([...actualDifferences].sort(), expectedDifferences.sort());
  console.log(
    `adhkar transcriptions: ${prayers.length} typed cards; ${identicalCount} word pairs identical, ` +
      `${lessVowelledCount} less vowelled in the reference, ${actualDifferences.size} distinct differences, all expected`,
  );
}

/** A less vowelled reference cannot confirm a mark, so each word must also occur somewhere with exactly Zulfa's marks. */
function checkEveryMarkIsAttested(): void {
  const referenceTexts = [
    ...Object.values(readTranscriptions(directory, false)).flat(),
    ...Object.values(readTranscriptions(directory, true)).flat(),
    readFileSync(join(directory, 'cited-hadith-ar.json'), 'utf8'),
  ];
  const attestedWords = new Set(referenceTexts.flatMap(splitWords));
  const words = [...new Set(prayers.flatMap(({ arabic }) => splitWords(arabic)))];
  const unattestedWords = words.filter((word) => !attestedWords.has(word));
  assert.deepEqual(unattestedWords, []);
  console.log(`adhkar vowels: all ${words.length} word forms occur in the references mark for mark`);
}

checkAgainstChecklist();
checkAgainstTranscriptions();
checkEveryMarkIsAttested();
