// The next prayer, the fasting day, the Hijri date and the month table.
import { MINUTE_MS } from '../../Rules/dates';
import { getHijriDate } from '../../Rules/prayer/hijri';
import { calculatePrayerDay } from '../../Rules/prayer/prayerDay';
import { calculatePrayerMonth } from '../../Rules/prayer/prayerMonth';
import { calculateSchedule, getDisplayName } from '../../Rules/prayer/schedule';
import { DEFAULT_PRAYER_SETTINGS } from '../../Rules/prayer/settings';
import type { Location } from '../../Rules/prayer/types';
import { CAIRO, formatLocalDateTime, MAKKAH, parseLocalDateTime, REYKJAVIK } from './locations';

function calculateScheduleAt(dateTime: string, location: Location, hijriOffsetDays = 0) {
  const settings = { ...DEFAULT_PRAYER_SETTINGS, hijriOffsetDays };
  return calculateSchedule(parseLocalDateTime(dateTime, location), location, settings);
}

describe('the next prayer', () => {
  const { times } = calculatePrayerDay('2027-01-07', CAIRO, DEFAULT_PRAYER_SETTINGS);
  const findNextPrayer = (timestamp: number) => calculateSchedule(timestamp, CAIRO, DEFAULT_PRAYER_SETTINGS).next;

  test("a minute after Isha is tomorrow's Fajr", () => {
    expect(findNextPrayer(times.isha + MINUTE_MS)).toMatchObject({ prayer: 'fajr', day: { date: '2027-01-08' } });
  });

  test('a minute after Fajr is Dhuhr, not sunrise', () => {
    expect(findNextPrayer(times.fajr + MINUTE_MS).prayer).toBe('dhuhr');
  });

  test("changes at the exact instant of a prayer's time", () => {
    expect([findNextPrayer(times.asr - 1).prayer, findNextPrayer(times.asr).prayer]).toEqual(['asr', 'maghrib']);
  });

  test("in Reykjavik at 00:15 on 22 June is the 21st's Isha", () => {
    const { next } = calculateScheduleAt('2027-06-22T00:15', REYKJAVIK);
    expect(next).toMatchObject({ prayer: 'isha', day: { date: '2027-06-21' } });
    expect(formatLocalDateTime(next.time, REYKJAVIK)).toBe('2027-06-22T00:28');
  });
});

describe('the fasting day', () => {
  test.each([
    ['2027-02-07T12:00', null],
    ['2027-02-07T19:00', '2027-02-08'],
    ['2027-02-08T12:00', '2027-02-08'],
    ['2027-02-08T19:00', '2027-02-09'],
    ['2027-03-08T12:00', '2027-03-08'],
    ['2027-03-08T19:00', null],
  ])('in Makkah at %s is %s', (dateTime, expectedDate) => {
    expect(calculateScheduleAt(dateTime, MAKKAH).fastingDay?.date ?? null).toBe(expectedDate);
  });

  test("follows the user's Hijri offset", () => {
    expect(calculateScheduleAt('2027-03-09T12:00', MAKKAH, -1).fastingDay?.date).toBe('2027-03-09');
  });
});

test.each([
  [0, { year: 1448, month: 'ramadan', day: 1 }],
  [2, { year: 1448, month: 'ramadan', day: 3 }],
  [-2, { year: 1448, month: 'shaban', day: 29 }],
])('the Hijri date of 2027-02-08 with an offset of %i days is %j', (offsetDays, expected) => {
  expect(getHijriDate('2027-02-08', offsetDays)).toEqual(expected);
});

test.each([
  ['dhuhr', '2027-01-08', 'jumuah'],
  ['dhuhr', '2027-01-07', 'dhuhr'],
  ['asr', '2027-01-08', 'asr'],
] as const)('%s on %s is shown as %s', (name, date, expectedName) => {
  expect(getDisplayName(name, date)).toBe(expectedName);
});

test.each([
  ['2027-01-31', 1, '2027-02-01', 28],
  ['2028-02-10', 0, '2028-02-01', 29],
  ['2027-01-08', -1, '2026-12-01', 31],
])('the month table from %s with monthOffset %i starts on %s and has %i days', (date, offset, firstDate, dayCount) => {
  const { days } = calculatePrayerMonth(date, offset, CAIRO, DEFAULT_PRAYER_SETTINGS);
  expect([days[0]?.date, days.length]).toEqual([firstDate, dayCount]);
});
