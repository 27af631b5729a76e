// Verifies that the sun is at a given altitude at the time that adhan reports for it.
import { DAY_MS, SECOND_MS } from '../dates';
import { toDegrees, toRadians } from '../radians';
import type { Coordinates } from './types';

const J2000_TIMESTAMP = Date.UTC(2000, 0, 1, 12);
// Three times the error of calculateSunAltitude; about 15 seconds of the sun's motion at middle latitudes.
const ALTITUDE_TOLERANCE_DEGREES = 0.05;

const sinDegrees = (degrees: number) => Math.sin(toRadians(degrees));
const cosDegrees = (degrees: number) => Math.cos(toRadians(degrees));

/** Returns the altitude of the sun's centre in degrees, from the standard low-precision solar coordinates. */
export function calculateSunAltitude(timestamp: number, { lat, lng }: Coordinates): number {
  const dayCount = (timestamp - J2000_TIMESTAMP) / DAY_MS;
  const meanAnomaly = 357.529 + 0.98560028 * dayCount;
  const meanLongitude = 280.459 + 0.98564736 * dayCount;
  const eclipticLongitude = meanLongitude + 1.915 * sinDegrees(meanAnomaly) + 0.02 * sinDegrees(2 * meanAnomaly);
  const obliquity = 23.439 - 0.00000036 * dayCount;

  const declination = toDegrees(Math.asin(sinDegrees(obliquity) * sinDegrees(eclipticLongitude)));
  const rightAscension = toDegrees(
    Math.atan2(cosDegrees(obliquity) * sinDegrees(eclipticLongitude), cosDegrees(eclipticLongitude)),
  );
  const hourAngle = 280.46061837 + 360.98564736629 * dayCount + lng - rightAscension;

  const altitudeSine =
    sinDegrees(lat) * sinDegrees(declination) + cosDegrees(lat) * cosDegrees(declination) * cosDegrees(hourAngle);
  return toDegrees(Math.asin(altitudeSine));
}

/** The interval between solar noon and the solar midnight before or after it, in epoch milliseconds. */
export interface HalfDay {
  coordinates: Coordinates;
  noon: number;
  midnight: number;
}

/**
 * Returns the time in `halfDay` at which the sun is `depression` degrees below the horizon, or null if there is none.
 *
 * `candidateTime` is adhan's result, and is returned whenever it is correct. adhan does not report an angle that is not
 * reached, and its single Newton step is off by up to hours on a day when the angle is barely reached. The time is then
 * found by bisection.
 */
export function findCrossingTime(halfDay: HalfDay, depression: number, candidateTime: number): number | null {
  const { coordinates, noon, midnight } = halfDay;
  const getDegreesAboveTarget = (time: number) => calculateSunAltitude(time, coordinates) + depression;

  if (getDegreesAboveTarget(noon) < 0 || getDegreesAboveTarget(midnight) > 0) {
    return null;
  }
  const isInHalfDay = candidateTime > Math.min(noon, midnight) && candidateTime < Math.max(noon, midnight);
  if (isInHalfDay && Math.abs(getDegreesAboveTarget(candidateTime)) < ALTITUDE_TOLERANCE_DEGREES) {
    return candidateTime;
  }

  let timeAbove = noon;
  let timeBelow = midnight;
  while (Math.abs(timeAbove - timeBelow) > SECOND_MS) {
    const midpoint = (timeAbove + timeBelow) / 2;
    if (getDegreesAboveTarget(midpoint) > 0) {
      timeAbove = midpoint;
    } else {
      timeBelow = midpoint;
    }
  }
  return timeBelow;
}
