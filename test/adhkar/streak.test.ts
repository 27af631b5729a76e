// Compares the streak that the database maintains with a direct count of consecutive days.
import fc from 'fast-check';
import { recreateSchema } from '../../Database/migrations';
import { loadAdhkarState, loadStreakRuns, saveCompletion } from '../../Database/queries/adhkar';
import { COLLECTIONS, type Collection } from '../../Rules/adhkar/collections';
import { calculateStreak, type Streak } from '../../Rules/adhkar/streak';
import { addDays, getIsoDate, HOUR_MS, type IsoDate } from '../../Rules/dates';
import type { Sql } from '../../Services/Sql';
import { createMemorySqlFile } from '../standIns/memorySqlFile';

const TIME_ZONE = 'Africa/Cairo';
const PROPERTY_OPTIONS = { seed: 1448, numRuns: 200 };
// The ranges that start here cross a year's end, a leap day, and both daylight saving changes.
const START_DATES = ['2027-12-20', '2028-02-20', '2027-03-10', '2027-10-20'];

const startDateArbitrary = fc.constantFrom(...START_DATES);
const dayOffsetArbitrary = fc.integer({ min: 0, max: 24 });
const historyArbitrary = fc.array(fc.tuple(dayOffsetArbitrary, fc.constantFrom(...COLLECTIONS)), {
  maxLength: 60,
  size: 'max',
});

let sql: Sql;

beforeAll(async () => {
  sql = await createMemorySqlFile().openConnection();
});

async function replaceHistory(
  completions: { date: IsoDate; collection: Collection; timeZone?: string }[],
): Promise<void> {
  await recreateSchema(sql);
  for (const completion of completions) await saveCompletion(sql, { timeZone: TIME_ZONE, ...completion }, 0);
}

async function loadStreak(today: IsoDate): Promise<Streak> {
  return calculateStreak(await loadStreakRuns(sql, today), today, TIME_ZONE);
}

function createCompletions(startDate: IsoDate, history: [number, Collection][]) {
  return history.map(([dayOffset, collection]) => ({ date: addDays(startDate, dayOffset), collection }));
}

function countDaysEndingAt(date: IsoDate, completedDates: IsoDate[]): number {
  return completedDates.includes(date) ? 1 + countDaysEndingAt(addDays(date, -1), completedDates) : 0;
}

test('the best streak is the longest run, in whatever order the days are stored', async () => {
  const property = fc.asyncProperty(
    startDateArbitrary,
    historyArbitrary,
    dayOffsetArbitrary,
    async (startDate, history, todayOffset) => {
      const completions = createCompletions(startDate, history);
      const dates = completions.map(({ date }) => date);
      await replaceHistory(completions);
      const { best } = await loadStreak(addDays(startDate, todayOffset));
      expect(best).toBe(Math.max(0, ...dates.map((date) => countDaysEndingAt(date, dates))));
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('the current streak is the run that ends today, or else yesterday', async () => {
  const property = fc.asyncProperty(
    startDateArbitrary,
    historyArbitrary,
    dayOffsetArbitrary,
    async (startDate, history, todayOffset) => {
      const today = addDays(startDate, todayOffset);
      const completions = createCompletions(startDate, history).filter(({ date }) => date <= today);
      const dates = completions.map(({ date }) => date);
      await replaceHistory(completions);
      const { current } = await loadStreak(today);
      expect(current).toBe(countDaysEndingAt(today, dates) || countDaysEndingAt(addDays(today, -1), dates));
    },
  );
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('no sequence of clock and zone changes makes a streak longer than the number of distinct dates', async () => {
  const timeZoneArbitrary = fc.constantFrom(
    'Pacific/Kiritimati',
    'Africa/Cairo',
    'America/New_York',
    'Pacific/Pago_Pago',
  );
  const momentsArbitrary = fc.array(
    fc.tuple(fc.integer({ min: 0, max: 120 }), timeZoneArbitrary, fc.constantFrom(...COLLECTIONS)),
    { minLength: 1 },
  );
  const property = fc.asyncProperty(momentsArbitrary, async (moments) => {
    const completions = moments.map(([hourOffset, timeZone, collection]) => ({
      date: getIsoDate(Date.parse('2027-03-12T00:00:00Z') + hourOffset * HOUR_MS, timeZone),
      collection,
      timeZone,
    }));
    await replaceHistory(completions);
    const { best } = await loadStreak(completions.at(-1)!.date);
    expect(best).toBeLessThanOrEqual(new Set(completions.map(({ date }) => date)).size);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('travelling west into the previous date does not shorten the current streak', () => {
  const run = { firstDate: '2027-01-05', lastDate: '2027-01-09', dayCount: 5, lastUtcOffsetMs: 9 * HOUR_MS };
  expect(calculateStreak([run], '2027-01-08', TIME_ZONE).current).toBe(5);
});

test('start-up reads two streak runs from ten years of history', async () => {
  const dayOffsets = Array.from({ length: 3650 }, (_, index) => -index).filter((offset) => offset % 10 !== -9);
  await replaceHistory(
    createCompletions(
      '2027-01-08',
      dayOffsets.map((offset) => [offset, 'morning']),
    ),
  );
  expect((await loadAdhkarState(sql, '2027-01-08')).streakRuns).toHaveLength(2);
});
