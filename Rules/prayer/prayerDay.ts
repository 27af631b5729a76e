// Calculates the six times of one calendar date at a location.
import { addDays, DAY_MS, getZonedTime, MINUTE_MS, type IsoDate } from '../dates';
import { isRamadan } from './hijri';
import { getMethodParameters, RAMADAN_ISHA_INTERVAL_MINUTES, type MethodParameters } from './methods';
import { resolveConvention } from './settings';
import { calculateSolarDay, type SolarDay, type SolarParameters } from './solarDay';
import {
  mapTimeNames,
  TIME_NAMES,
  type Coordinates,
  type Location,
  type PrayerDay,
  type PrayerSettings,
  type TimeName,
} from './types';

type Times = PrayerDay['times'];
type OrderedDay = Pick<PrayerDay, 'times' | 'estimatedTimes' | 'substituteLatitude'>;

const LATITUDE_STEP_DEGREES = 0.5;

/** `date` is a calendar date in `location.timeZone`. The device's time zone does not affect the result. */
export function calculatePrayerDay(date: IsoDate, location: Location, settings: PrayerSettings): PrayerDay {
  const { method, asrSchool, highLatitudeRule } = resolveConvention(location.countryCode, settings);
  const parameters = { ...getMethodParameters(method, settings.customAngles), asrSchool, highLatitudeRule };
  // The authority publishes by its own calendar, so hijriOffsetDays does not apply.
  const usesRamadanInterval = method === 'UmmAlQura' && settings.isRamadanIshaEnabled && isRamadan(date, 0);
  if (usesRamadanInterval) {
    parameters.isha = { intervalMinutes: RAMADAN_ISHA_INTERVAL_MINUTES };
  }

  const { times, estimatedTimes, substituteLatitude } = findOrderedDay(
    getSolarDate(date, location),
    location,
    parameters,
  );
  return {
    date,
    times: applyAdjustments(times, settings.adjustments),
    estimatedTimes,
    substituteLatitude,
    hasRamadanIsha: usesRamadanInterval && !estimatedTimes.includes('isha'),
  };
}

/** adhan dates a day by longitude. A zone across the date line, such as Apia's, is a whole day away from that date. */
function getSolarDate(date: IsoDate, { lng, timeZone }: Location): IsoDate {
  const zoneOffsetDays = getZonedTime(Date.parse(date), timeZone).offset / DAY_MS;
  // adhan treats longitude -180 as +180.
  const solarOffsetDays = (lng === -180 ? 180 : lng) / 360;
  return addDays(date, Math.round(solarOffsetDays - zoneOffsetDays));
}

/** Steps from `coordinates` toward the equator until the sun gives six ordered times. */
function findOrderedDay(solarDate: IsoDate, coordinates: Coordinates, parameters: SolarParameters): OrderedDay {
  for (let degrees = Math.abs(coordinates.lat); degrees >= 0; degrees -= LATITUDE_STEP_DEGREES) {
    const lat = Math.sign(coordinates.lat) * degrees;
    const solarDay = calculateSolarDay(solarDate, { lat, lng: coordinates.lng }, parameters);
    if (solarDay === null) {
      continue;
    }
    const times = mapTimeNames((name) => getPublishedTime(name, solarDay, parameters));
    if (!areTimesOrdered(times)) {
      continue;
    }
    if (lat === coordinates.lat) {
      return {
        times,
        estimatedTimes: TIME_NAMES.filter((name) => solarDay[name].isEstimated),
        substituteLatitude: null,
      };
    }
    // Dhuhr depends on longitude only.
    return { times, estimatedTimes: TIME_NAMES.filter((name) => name !== 'dhuhr'), substituteLatitude: lat };
  }
  throw new RangeError(`No ordered prayer times for lat=${coordinates.lat}, lng=${coordinates.lng} on ${solarDate}.`);
}

/** Adds the method's margin and rounds to a whole minute. This is the only rounding in the calculation. */
function getPublishedTime(name: TimeName, solarDay: SolarDay, parameters: MethodParameters): number {
  const followsMaghrib = name === 'isha' && 'intervalMinutes' in parameters.isha;
  const ruleName = followsMaghrib ? 'maghrib' : name;
  const roundMinutes = getRoundingFunction(ruleName, parameters);
  const marginMinutes = parameters.margins?.[ruleName] ?? 0;
  return (roundMinutes(solarDay[name].time / MINUTE_MS) + marginMinutes) * MINUTE_MS;
}

function getRoundingFunction(name: TimeName, { rounding, margins }: MethodParameters): (minutes: number) => number {
  if (rounding === 'upExceptSunrise' && name === 'sunrise') {
    return Math.floor;
  }
  // Without a margin, rounding Maghrib down would end the fast before sunset.
  if (rounding !== undefined || (name === 'maghrib' && !margins?.maghrib)) {
    return Math.ceil;
  }
  return Math.round;
}

function areTimesOrdered({ fajr, sunrise, dhuhr, asr, maghrib, isha }: Times): boolean {
  return fajr < sunrise && sunrise < dhuhr && dhuhr < asr && asr < maghrib && maghrib < isha;
}

/** Adds the user's minutes. An adjusted time stops one minute short of the time before or after it. */
function applyAdjustments(times: Times, adjustments: PrayerSettings['adjustments']): Times {
  const adjustedTimes = mapTimeNames((name) => times[name] + adjustments[name] * MINUTE_MS);
  TIME_NAMES.forEach((name, index) => {
    const previousName = TIME_NAMES[index - 1];
    const nextName = TIME_NAMES[index + 1];
    const minTime = previousName ? adjustedTimes[previousName] + MINUTE_MS : -Infinity;
    const maxTime = nextName ? Math.max(times[nextName], adjustedTimes[nextName]) - MINUTE_MS : Infinity;
    adjustedTimes[name] = Math.max(minTime, Math.min(maxTime, adjustedTimes[name]));
  });
  return adjustedTimes;
}
