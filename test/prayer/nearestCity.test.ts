// Reverse geocoding with the bundled cities.
import { loadCities } from '../../Content/Cities/cities';
import type { City } from '../../Rules/cities/city';
import { reverseGeocodeCoordinates } from '../../Rules/cities/nearestCity';

let cities: City[];

beforeAll(async () => {
  cities = await loadCities();
});

describe('reverseGeocodeCoordinates', () => {
  test.each([
    ['Whitechapel', 51.5175, -0.0653, 'London'],
    ['East Ham', 51.533, 0.055, 'London'],
    ['central Luton', 51.88, -0.42, 'Luton'],
    ['Nasr City', 30.06, 31.33, 'Cairo'],
    ['central Dearborn', 42.3223, -83.1763, 'Dearborn'],
    ['central Sharjah', 25.346, 55.42, 'Sharjah'],
    ['Taveuni, across the antimeridian', -16.8, -179.95, 'Labasa'],
  ])('names %s (%f, %f) as %s', (_description, lat, lng, expectedName) => {
    expect(reverseGeocodeCoordinates(cities, { lat, lng }, 'UTC').name.en).toBe(expectedName);
  });

  test("uses the city's zone when no nearby city has the device's zone", () => {
    expect(reverseGeocodeCoordinates(cities, { lat: 41.0082, lng: 28.9784 }, 'America/Los_Angeles')).toMatchObject({
      countryCode: 'TR',
      timeZone: 'Europe/Istanbul',
    });
  });

  test.each([
    ['Europe/Lisbon', 'PT'],
    ['Europe/Madrid', 'ES'],
  ])('uses the device zone %s and its country on the border near Badajoz', (timeZone, countryCode) => {
    expect(reverseGeocodeCoordinates(cities, { lat: 38.88, lng: -7.04 }, timeZone)).toMatchObject({
      countryCode,
      timeZone,
    });
  });

  test("uses the device's zone far from every city", () => {
    expect(reverseGeocodeCoordinates(cities, { lat: 64.18, lng: -51.72 }, 'America/Nuuk').timeZone).toBe(
      'America/Nuuk',
    );
  });
});
