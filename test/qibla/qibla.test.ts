// The Qibla bearing, distance and proximity. Expected values were computed with GeographicLib on a sphere.
import { calculateGeomagneticField } from '../../Rules/qibla/geomagneticField';
import { calculateQibla, getKaabaProximity, KAABA } from '../../Rules/qibla/qibla';

const NEW_YORK = { lat: 40.7128, lng: -74.006 };
const TIMESTAMP = Date.UTC(2027, 0, 1);

test.each([
  ['Cairo', { lat: 30.0444, lng: 31.2357 }, 136.137, 1287.2],
  ['New York', NEW_YORK, 58.482, 10306.3],
  ['Apia', { lat: -13.8333, lng: -171.7667 }, 288.698, 16569.4],
])('calculates the great circle from %s', (_name, coordinates, bearing, distanceKm) => {
  expect(calculateQibla(coordinates)).toEqual({
    bearing: expect.closeTo(bearing, 2),
    distanceKm: expect.closeTo(distanceKm, 0),
  });
});

test.each([
  ['the Kaaba', KAABA],
  ['the antipode of the Kaaba', { lat: -KAABA.lat, lng: KAABA.lng - 180 }],
  ['the North Pole', { lat: 90, lng: 0 }],
])('returns finite values at %s', (_name, coordinates) => {
  expect(Object.values(calculateQibla(coordinates)).map(Number.isFinite)).toEqual([true, true]);
});

test('the Qibla of New York is 71.0° from magnetic north', () => {
  const { declination } = calculateGeomagneticField(NEW_YORK, TIMESTAMP);
  const magneticBearing = calculateQibla(NEW_YORK).bearing - declination;
  expect(Math.abs(magneticBearing - 71.0)).toBeLessThan(0.1);
});

test('a compass is unusable near the north magnetic pole', () => {
  expect(calculateGeomagneticField({ lat: 86, lng: 140 }, TIMESTAMP).isCompassUsable).toBe(false);
});

test.each([
  [0.05, 'gps', 'atKaaba'],
  [0.5, 'manual', 'meccaCity'],
  [0.5, 'gps', 'nearKaaba'],
  [69, 'manual', 'distant'],
] as const)('a distance of %d km from a %s location is %s', (distanceKm, source, expected) => {
  expect(getKaabaProximity(distanceKm, source)).toBe(expected);
});
