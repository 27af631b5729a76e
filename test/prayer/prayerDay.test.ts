// The prayer times of specific dates and locations.
import { MINUTE_MS } from '../../Rules/dates';
import { calculatePrayerDay } from '../../Rules/prayer/prayerDay';
import { DEFAULT_PRAYER_SETTINGS } from '../../Rules/prayer/settings';
import { mapTimeNames, TIME_NAMES, type Location, type PrayerSettings } from '../../Rules/prayer/types';
import {
  APIA,
  CAIRO,
  createLocation,
  DOHA,
  formatLocalDateTime,
  formatLocalTime,
  ISTANBUL,
  LONDON,
  MAKKAH,
  OSLO,
  REYKJAVIK,
  TROMSO,
} from './locations';

function calculateDay(date: string, location: Location, settings: Partial<PrayerSettings> = {}) {
  return calculatePrayerDay(date, location, { ...DEFAULT_PRAYER_SETTINGS, ...settings });
}

function calculateClockTimes(date: string, location: Location, settings: Partial<PrayerSettings> = {}) {
  const { times } = calculateDay(date, location, settings);
  return mapTimeNames((name) => formatLocalTime(times[name], location));
}

function calculateIshaIntervalMinutes(date: string, location: Location, settings: Partial<PrayerSettings> = {}) {
  const { times } = calculateDay(date, location, settings);
  return (times.isha - times.maghrib) / MINUTE_MS;
}

describe('Umm al-Qura Isha', () => {
  // The expected times are the authority's published ones.
  test.each([
    ['2027-02-07', '19:44', false],
    ['2027-02-08', '20:15', true],
    ['2027-03-09', '19:58', false],
  ])('in Makkah on %s is at %s, with hasRamadanIsha=%s', (date, expectedTime, hasRamadanIsha) => {
    expect(calculateClockTimes(date, MAKKAH).isha).toBe(expectedTime);
    expect(calculateDay(date, MAKKAH).hasRamadanIsha).toBe(hasRamadanIsha);
  });

  test('stays 90 minutes after Maghrib in Ramadan when the switch is off', () => {
    expect(calculateIshaIntervalMinutes('2027-02-08', MAKKAH, { isRamadanIshaEnabled: false })).toBe(90);
  });

  test("follows the authority's Ramadan, not the user's Hijri offset", () => {
    expect(calculateIshaIntervalMinutes('2027-02-08', MAKKAH, { hijriOffsetDays: -1 })).toBe(120);
  });

  test('does not extend to Qatar in Ramadan', () => {
    expect(calculateIshaIntervalMinutes('2027-02-20', DOHA)).toBe(90);
  });
});

describe('time zones', () => {
  test.each([
    ['2027-04-29', '03:40'],
    ['2027-04-30', '04:39'],
  ])("Cairo's Fajr on %s is at %s, across the clock change", (date, expectedTime) => {
    expect(calculateClockTimes(date, CAIRO).fajr).toBe(expectedTime);
  });

  test.each([
    APIA,
    createLocation('Kiritimati', 1.87, -157.43, 'KI', 'Pacific/Kiritimati'),
    createLocation('Taveuni west', -16.8, 180, 'FJ', 'Pacific/Fiji'),
    createLocation('Taveuni meridian', -16.8, -180, 'FJ', 'Pacific/Fiji'),
    createLocation('Taveuni east', -16.8, -179.99, 'FJ', 'Pacific/Fiji'),
    createLocation('Attu', 52.9, 173.2, 'US', 'America/Adak'),
  ])('times in $name.en, near the date line, fall on the requested date', (location) => {
    const { times } = calculateDay('2027-03-10', location);
    const dates = TIME_NAMES.map((name) => formatLocalDateTime(times[name], location).slice(0, 10));
    expect(dates).toEqual(Array(6).fill('2027-03-10'));
  });
});

describe('high latitudes', () => {
  test('Oslo at midsummer takes one seventh of the night', () => {
    expect(calculateClockTimes('2027-06-21', OSLO)).toMatchObject({ fajr: '03:09', isha: '23:28' });
  });

  test('Oslo at midsummer has Fajr and Isha labelled as estimated', () => {
    expect(calculateDay('2027-06-21', OSLO).estimatedTimes).toEqual(['fajr', 'isha']);
  });

  test('Istanbul at midsummer takes Fajr from its angle', () => {
    expect(calculateClockTimes('2027-06-21', ISTANBUL).fajr).toBe('03:24');
  });

  test('Istanbul at midsummer has no estimated time', () => {
    expect(calculateDay('2027-06-21', ISTANBUL).estimatedTimes).toEqual([]);
  });

  test('only Fajr is estimated when the sun reaches 17° but not 18°', () => {
    expect(calculateDay('2027-05-25', LONDON, { method: 'MWL' }).estimatedTimes).toEqual(['fajr']);
  });

  test("the seventhOfNight choice moves Istanbul's Fajr by 52 minutes", () => {
    const day = calculateDay('2027-06-21', ISTANBUL, { highLatitudeRule: 'seventhOfNight' });
    expect(formatLocalTime(day.times.fajr, ISTANBUL)).toBe('04:16');
  });

  test("the seventhOfNight choice labels Istanbul's Fajr as estimated", () => {
    const day = calculateDay('2027-06-21', ISTANBUL, { highLatitudeRule: 'seventhOfNight' });
    expect(day.estimatedTimes).toContain('fajr');
  });

  test('the twilightAngle choice takes angle / 60 of the night', () => {
    // The night lasts 5 h 10 min, from 22:44 to 03:54.
    expect(calculateClockTimes('2027-06-21', OSLO, { highLatitudeRule: 'twilightAngle' })).toMatchObject({
      fajr: '02:21',
      isha: '00:12',
    });
  });

  test("the Moonsighting Committee's seasonal times in London are not estimates", () => {
    expect(calculateDay('2027-06-21', LONDON).estimatedTimes).toEqual([]);
  });

  test("the Moonsighting Committee's own one-seventh rule in Oslo is labelled", () => {
    expect(calculateDay('2027-06-21', OSLO, { method: 'Moonsighting' }).estimatedTimes).toEqual(['fajr', 'isha']);
  });

  test("the Moonsighting Committee's Isha stays seasonal on the first night that reaches 18°", () => {
    // adhan alone gives 22:03, between 22:19 on the day before and 22:16 on the day after.
    const daventry = createLocation('Daventry', 52.2569, -1.1607, 'GB', 'Europe/London');
    expect(calculateClockTimes('2027-07-25', daventry).isha).toMatch(/22:1[78]/);
  });

  test('a fixed Isha interval that would pass solar midnight is estimated, and Maghrib is not', () => {
    expect(calculateDay('2027-06-21', REYKJAVIK, { method: 'UmmAlQura' }).estimatedTimes).toEqual(['fajr', 'isha']);
  });

  test.each(['2027-06-21', '2027-01-19', '2027-12-21'])('Tromsø has six ordered times on %s', (date) => {
    const times = Object.values(calculateDay(date, TROMSO).times);
    expect([...new Set(times.filter(Number.isFinite))].sort()).toEqual(times);
  });

  test('under the midnight sun every time except Dhuhr comes from a lower latitude', () => {
    const day = calculateDay('2027-06-21', TROMSO);
    expect(day.estimatedTimes).toEqual(['fajr', 'sunrise', 'asr', 'maghrib', 'isha']);
    expect(day.substituteLatitude).toBeCloseTo(65.65, 2);
  });
});

describe('settings', () => {
  const createAdjustments = (minutes: Partial<PrayerSettings['adjustments']>) => ({
    adjustments: { ...DEFAULT_PRAYER_SETTINGS.adjustments, ...minutes },
  });

  test('the Hanafi school delays Asr only', () => {
    expect(calculateClockTimes('2027-01-07', CAIRO, { asrSchool: 'hanafi' })).toEqual({
      ...calculateClockTimes('2027-01-07', CAIRO),
      asr: '15:34',
    });
  });

  test("custom angles equal to a method's give that method's times", () => {
    expect(
      calculateClockTimes('2027-01-07', CAIRO, { method: 'Custom', customAngles: { fajr: 15, isha: 15 } }),
    ).toEqual(calculateClockTimes('2027-01-07', CAIRO, { method: 'ISNA' }));
  });

  test('an adjustment moves its own time only', () => {
    const { times } = calculateDay('2027-01-07', MAKKAH);
    expect(calculateDay('2027-01-07', MAKKAH, createAdjustments({ maghrib: 2 })).times).toEqual({
      ...times,
      maghrib: times.maghrib + 2 * MINUTE_MS,
    });
  });

  test('an adjustment is clamped to a minute before the next time', () => {
    expect(calculateClockTimes('2027-06-21', OSLO, createAdjustments({ fajr: 60 }))).toMatchObject({
      fajr: '03:53',
      sunrise: '03:54',
    });
  });

  test('an adjustment is clamped to a minute after the previous time', () => {
    expect(calculateClockTimes('2027-06-21', OSLO, createAdjustments({ isha: -60 }))).toMatchObject({
      maghrib: '22:44',
      isha: '22:45',
    });
  });
});
