// Invariants of the prayer times over generated locations, dates and settings.
import { CalculationMethod, Coordinates, HighLatitudeRule, PrayerTimes, Rounding } from 'adhan';
import fc from 'fast-check';
import { addDays, getIsoDate, MINUTE_MS } from '../../Rules/dates';
import { calculatePrayerDay } from '../../Rules/prayer/prayerDay';
import { ADJUSTMENT_MINUTES_RANGE, CUSTOM_ANGLE_RANGE, DEFAULT_PRAYER_SETTINGS } from '../../Rules/prayer/settings';
import { calculateSunAltitude } from '../../Rules/prayer/sunAltitude';
import { ASR_SCHOOLS, HIGH_LATITUDE_RULES, mapTimeNames, METHODS, TIME_NAMES } from '../../Rules/prayer/types';
import { createLocation } from './locations';

const RUN_OPTIONS = { seed: 20270208, numRuns: 1000 };

function createNauticalLocation(lat: number, lng: number) {
  const offsetHours = Math.round(lng / 15);
  // The sign in an Etc/GMT zone name is the opposite of its UTC offset.
  return createLocation('Test', lat, lng, 'ZZ', `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`);
}

const degreesArbitrary = (max: number) => fc.integer({ min: -max * 100, max: max * 100 }).map((value) => value / 100);
const locationArbitrary = (maxLatitude: number) =>
  fc.tuple(degreesArbitrary(maxLatitude), degreesArbitrary(180)).map(([lat, lng]) => createNauticalLocation(lat, lng));
// Thirty-four years take Ramadan through every season.
const dateArbitrary = fc.nat(34 * 365).map((dayCount) => addDays('2025-01-01', dayCount));
const settingsArbitrary = fc
  .record({
    method: fc.constantFrom(...METHODS),
    asrSchool: fc.constantFrom(...ASR_SCHOOLS),
    highLatitudeRule: fc.constantFrom(...HIGH_LATITUDE_RULES),
    customAngles: fc.record({ fajr: fc.integer(CUSTOM_ANGLE_RANGE), isha: fc.integer(CUSTOM_ANGLE_RANGE) }),
  })
  .map((settings) => ({ ...DEFAULT_PRAYER_SETTINGS, ...settings }));

const isFiniteAndIncreasing = (values: number[]) =>
  values.every((value, index) => Number.isFinite(value) && value > (values[index - 1] ?? -Infinity));

describe('at every latitude, date and method', () => {
  test('the times are finite and in order, and Isha precedes the next Fajr', () => {
    fc.assert(
      fc.property(dateArbitrary, locationArbitrary(90), settingsArbitrary, (date, location, settings) => {
        const { times } = calculatePrayerDay(date, location, settings);
        const nextFajr = calculatePrayerDay(addDays(date, 1), location, settings).times.fajr;
        return isFiniteAndIncreasing([...TIME_NAMES.map((name) => times[name]), nextFajr]);
      }),
      RUN_OPTIONS,
    );
  });

  test('Dhuhr falls on the requested date', () => {
    fc.assert(
      fc.property(dateArbitrary, locationArbitrary(90), settingsArbitrary, (date, location, settings) => {
        return getIsoDate(calculatePrayerDay(date, location, settings).times.dhuhr, location.timeZone) === date;
      }),
      RUN_OPTIONS,
    );
  });

  test('the times stay in order under any adjustments', () => {
    const adjustmentsArbitrary = fc.record(mapTimeNames(() => fc.integer(ADJUSTMENT_MINUTES_RANGE)));
    fc.assert(
      fc.property(dateArbitrary, locationArbitrary(90), adjustmentsArbitrary, (date, location, adjustments) => {
        const { times } = calculatePrayerDay(date, location, { ...DEFAULT_PRAYER_SETTINGS, adjustments });
        return isFiniteAndIncreasing(TIME_NAMES.map((name) => times[name]));
      }),
      RUN_OPTIONS,
    );
  });

  test('Maghrib is after sunset unless it is labelled as estimated', () => {
    fc.assert(
      fc.property(dateArbitrary, locationArbitrary(90), settingsArbitrary, (date, location, settings) => {
        const { times, estimatedTimes } = calculatePrayerDay(date, location, settings);
        return estimatedTimes.includes('maghrib') || calculateSunAltitude(times.maghrib, location) < -0.78;
      }),
      RUN_OPTIONS,
    );
  });
});

test('no substitute latitude is used within 60° of the equator', () => {
  fc.assert(
    fc.property(dateArbitrary, locationArbitrary(60), settingsArbitrary, (date, location, settings) => {
      return calculatePrayerDay(date, location, settings).substituteLatitude === null;
    }),
    RUN_OPTIONS,
  );
});

test.each([
  ['seventhWhenUnreached', HighLatitudeRule.MiddleOfTheNight, 47],
  ['seventhOfNight', HighLatitudeRule.SeventhOfTheNight, 62],
  ['twilightAngle', HighLatitudeRule.TwilightAngle, 62],
] as const)("%s is within rounding of adhan's %s up to latitude %i°", (highLatitudeRule, adhanRule, maxLatitude) => {
  const parameters = CalculationMethod.MuslimWorldLeague();
  parameters.highLatitudeRule = adhanRule;
  parameters.rounding = Rounding.None;
  fc.assert(
    fc.property(dateArbitrary, degreesArbitrary(maxLatitude), degreesArbitrary(179), (date, lat, lng) => {
      const settings = { ...DEFAULT_PRAYER_SETTINGS, highLatitudeRule };
      const { times } = calculatePrayerDay(date, createNauticalLocation(lat, lng), settings);
      const expected = new PrayerTimes(new Coordinates(lat, lng), new Date(`${date}T12:00`), parameters);
      return TIME_NAMES.every((name) => Math.abs(times[name] - expected[name].getTime()) < MINUTE_MS);
    }),
    RUN_OPTIONS,
  );
});

test('the sun is at 17° at Isha on the first nights of late summer that reach that angle', () => {
  const altitudeErrors: number[] = [];
  for (let lat = 49; lat < 62; lat += 0.1) {
    const location = createNauticalLocation(lat, -113.5);
    let day = calculatePrayerDay('2027-07-01', location, DEFAULT_PRAYER_SETTINGS);
    while (day.estimatedTimes.includes('isha')) {
      day = calculatePrayerDay(addDays(day.date, 1), location, DEFAULT_PRAYER_SETTINGS);
    }
    altitudeErrors.push(Math.abs(calculateSunAltitude(day.times.isha, location) + 17));
  }
  expect(Math.max(...altitudeErrors)).toBeLessThan(0.1);
});
