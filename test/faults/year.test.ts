// A simulated year of use with faults. YEAR_SEEDS=1,2,3 runs other seeds.
import './year/productionEnvironment';
import { addDays, MINUTE_MS } from '../../Rules/dates';
import { simulateYear, type YearResult } from './year/simulateYear';
import type { UserData } from './year/userData';

const SEEDS = (process.env.YEAR_SEEDS ?? '1448').split(',').map(Number);
const RAMADAN_DATES = Array.from({ length: 29 }, (_, index) => addDays('2027-02-08', index));
const SIMULATION_TIMEOUT_MS = 5 * MINUTE_MS;

describe.each(SEEDS)('a year with seed %d', (seed) => {
  let year: YearResult;

  beforeAll(async () => {
    year = await simulateYear(seed);
  }, SIMULATION_TIMEOUT_MS);

  test.each<[string, keyof UserData]>([
    ['loses no adhkar count', 'remainingCounts'],
    ['loses no completed collection', 'completedCollections'],
    ['loses no streak', 'streak'],
    ['loses no tasbih count', 'tasbih'],
    ['loses no reading position', 'position'],
    ['loses no bookmark', 'bookmarks'],
    ['loses no setting', 'settings'],
  ])('%s', (_title, field) => {
    for (const { label, actual, expected } of year.checkpoints) {
      expect({ [label]: actual[field] }).toEqual({ [label]: expected[field] });
    }
  });

  test('leaves no stale alert pending', () => {
    for (const { label, staleAlerts } of year.checkpoints) {
      expect({ [label]: staleAlerts }).toEqual({ [label]: [] });
    }
  });

  test('keeps every upcoming alert pending', () => {
    for (const { label, missingAlerts } of year.checkpoints) {
      expect({ [label]: missingAlerts }).toEqual({ [label]: [] });
    }
  });

  test('ends with the whole history', () => {
    expect(year.history.actual).toEqual(year.history.expected);
  });

  test('delivers no alert twice', () => {
    for (const alerts of year.deliveryPeriods) {
      const alertIds = alerts.map(({ id }) => id).filter((id) => id !== 'renewal');
      expect(alertIds).toEqual([...new Set(alertIds)]);
    }
  });

  test('delivers Isha two hours after Maghrib in Makkah in Ramadan', () => {
    const makkahAlerts = year.deliveryPeriods.flat().filter(({ content }) => content.body.includes('Makkah'));
    const timesById = new Map(makkahAlerts.map(({ id, date }) => [id, date.getTime()]));
    const intervalsInMinutes = RAMADAN_DATES.flatMap((date) => {
      const maghribTime = timesById.get(`prayer-maghrib-${date}`);
      const ishaTime = timesById.get(`prayer-isha-${date}`);
      return maghribTime && ishaTime ? (ishaTime - maghribTime) / MINUTE_MS : [];
    });
    expect(new Set(intervalsInMinutes)).toEqual(new Set([120]));
  });

  test.each([
    ['a kill during a write', 'database'],
    ['a kill during an alert rebuild', 'scheduler'],
    ['a full disk', 'fullDisk'],
  ] as const)('includes %s', (_title, fault) => {
    expect(year.faultCounts[fault]).toBeGreaterThan(0);
  });

  test('includes a streak that continues across a skipped date', () => {
    expect(year.skippedDateCount).toBeGreaterThan(0);
  });
});
