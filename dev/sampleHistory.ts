// Fills the database with the history of daily use, for the dev panel and the benchmarks.
import { getSurah, SURAHS } from '../Content/Quran/surahs';
import { loadVerseTexts } from '../Content/Quran/verseTexts';
import { PRESETS } from '../Content/Tasbih/presets';
import { saveCompletion } from '../Database/queries/adhkar';
import { saveChatMessages } from '../Database/queries/assistant';
import { saveAttempt } from '../Database/queries/memorization';
import { saveBookmark, saveReadingPosition } from '../Database/queries/quran';
import { saveSession } from '../Database/queries/tasbih';
import { persistChange, restoreStoredState } from '../Redux/persistence';
import type { AppThunk } from '../Redux/types';
import { COLLECTIONS } from '../Rules/adhkar/collections';
import { addDays, MINUTE_MS, type IsoDate } from '../Rules/dates';
import { compareRecitation } from '../Rules/memorization/compare';
import { calculateScore } from '../Rules/memorization/score';
import type { Sql } from '../Services/Sql';

const BOOKMARK_INTERVAL_DAYS = 7;
const MEMORIZED_SURAHS = [1, 103, 108, 112, 113, 114];

interface SampleDay {
  /** Days before today. */
  index: number;
  date: IsoDate;
  timestamp: number;
}

async function addTasbihSessions(sql: Sql, { index, date, timestamp }: SampleDay): Promise<void> {
  // Three to eight sessions a day make about 20,000 in ten years.
  for (const [presetIndex, { id, text, goal }] of PRESETS.slice(0, 3 + (index % 6)).entries()) {
    const startedAt = timestamp + presetIndex * 5 * MINUTE_MS;
    await saveSession(sql, {
      id: `${date}/${id}`,
      phraseId: id,
      phraseText: text,
      count: goal,
      goal,
      startedAt,
      endedAt: startedAt + MINUTE_MS,
      countsByDate: { [date]: goal },
    });
  }
}

async function addAttempt(sql: Sql, { index, date, timestamp }: SampleDay): Promise<void> {
  const surah = MEMORIZED_SURAHS[index % MEMORIZED_SURAHS.length] ?? 1;
  const verses = await loadVerseTexts(surah);
  const words = verses.flatMap((verse) => verse.plain.split(' '));
  const omittedWordIndex = index % 17;
  const diff = compareRecitation(verses, words.toSpliced(omittedWordIndex, 1)) ?? [];
  await saveAttempt(sql, {
    id: date,
    surah,
    fromVerse: 1,
    toVerse: verses.length,
    score: calculateScore(diff),
    diff,
    createdAt: timestamp,
  });
}

function addChatExchange(sql: Sql, { date, timestamp }: SampleDay): Promise<void> {
  return saveChatMessages(sql, [
    { id: `${date}/question`, role: 'user', text: `Sample question of ${date}`, sources: [], createdAt: timestamp },
    { id: `${date}/answer`, role: 'assistant', text: 'Sample answer.', sources: ['Quran 2:183'], createdAt: timestamp },
  ]);
}

function addBookmark(sql: Sql, { index, date, timestamp }: SampleDay): Promise<void> {
  const surah = (index % SURAHS.length) + 1;
  const verse = (index % getSurah(surah).verseCount) + 1;
  return saveBookmark(sql, { id: date, surah, verse, note: null, createdAt: new Date(timestamp).toISOString() });
}

/** Adds the `dayCount` days before today, skipping those that an earlier call added. */
export function addSampleHistory(dayCount: number): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { today, timeZone } = getState().device;
    await dispatch(
      persistChange(async (sql) => {
        const attemptRows = await sql.getRows<{ id: string }>('SELECT id FROM memorization_attempt');
        const addedDates = new Set(attemptRows.map((row) => row.id));
        for (let index = dayCount; index > 0; index--) {
          const date = addDays(today, -index);
          if (addedDates.has(date)) continue;
          const day = { index, date, timestamp: Date.parse(`${date}T06:00:00`) };
          for (const collection of COLLECTIONS) {
            await saveCompletion(sql, { date, collection, timeZone }, day.timestamp);
          }
          await addTasbihSessions(sql, day);
          await addAttempt(sql, day);
          await addChatExchange(sql, day);
          if (index % BOOKMARK_INTERVAL_DAYS === 0) await addBookmark(sql, day);
        }
        await saveReadingPosition(sql, { surah: 67, verse: 13 }, new Date().toISOString());
      }),
    );
    await dispatch(restoreStoredState());
  };
}
