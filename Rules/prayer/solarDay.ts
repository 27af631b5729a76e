// The unrounded times of one solar day from adhan, with the high-latitude rule applied to Fajr and Isha.
import { parseDate } from '@internationalized/date';
import { CalculationParameters, Coordinates as AdhanCoordinates, PrayerTimes, Rounding } from 'adhan';
import { addDays, HOUR_MS, MINUTE_MS, SECOND_MS, type IsoDate } from '../dates';
import type { MethodParameters } from './methods';
import { calculateSunAltitude, findCrossingTime, type HalfDay } from './sunAltitude';
import type { AsrSchool, Coordinates, HighLatitudeRule, TimeName } from './types';

export interface SolarParameters extends MethodParameters {
  asrSchool: AsrSchool;
  highLatitudeRule: HighLatitudeRule;
}

interface SolarEvent {
  /** Epoch milliseconds, before margins and rounding. */
  time: number;
  isEstimated: boolean;
}

export type SolarDay = Record<TimeName, SolarEvent>;

/** Morning twilight, from solar midnight to sunrise, or evening twilight, from sunset to solar midnight. */
interface Twilight extends HalfDay {
  /** Sunrise or sunset. */
  horizonTime: number;
  /** The night's duration: negative for the morning, where offsets count back from sunrise. */
  signedNightMs: number;
}

// Refraction plus the sun's radius, as in adhan.
const HORIZON_DEPRESSION_DEGREES = 50 / 60;
// Every time stays this close to solar noon, so that Isha precedes the next Fajr even after margins and rounding.
const MAX_NOON_DISTANCE_MS = 12 * HOUR_MS - 3 * MINUTE_MS;

/** Returns null if the sun does not rise and set on `solarDate`, or if Fajr or Isha would pass solar midnight. */
export function calculateSolarDay(
  solarDate: IsoDate,
  coordinates: Coordinates,
  parameters: SolarParameters,
): SolarDay | null {
  const adhanTimes = calculateAdhanTimes(solarDate, coordinates, parameters);
  const nextAdhanTimes = calculateAdhanTimes(addDays(solarDate, 1), coordinates, parameters);
  const { morning, evening } = getHalfDays(adhanTimes, coordinates);
  const nextMorning = getHalfDays(nextAdhanTimes, coordinates).morning;

  const sunrise = findCrossingTime(morning, HORIZON_DEPRESSION_DEGREES, adhanTimes.sunrise.getTime());
  const sunset = findCrossingTime(evening, HORIZON_DEPRESSION_DEGREES, adhanTimes.sunset.getTime());
  const nextSunrise = findCrossingTime(nextMorning, HORIZON_DEPRESSION_DEGREES, nextAdhanTimes.sunrise.getTime());
  if (sunrise === null || sunset === null || nextSunrise === null) {
    return null;
  }

  // On a night that barely reaches 18°, the seasonal limits always apply, but adhan's angle times can be wrong enough
  // to override them (see findCrossingTime). With angles that are never reached, it returns the limits alone.
  const usesSeasonalLimits = parameters.isSeasonal && calculateSunAltitude(evening.midnight, coordinates) > -20;
  const twilightTimes = usesSeasonalLimits
    ? calculateAdhanTimes(solarDate, coordinates, { ...parameters, fajrAngle: 90, isha: { angle: 90 } })
    : adhanTimes;

  const nightMs = nextSunrise - sunset;
  const dawn = { ...morning, horizonTime: sunrise, signedNightMs: -nightMs };
  const dusk = { ...evening, horizonTime: sunset, signedNightMs: nightMs };
  const fajr = resolveAngleEvent(dawn, parameters.fajrAngle, twilightTimes.fajr.getTime(), parameters);
  const isha =
    'angle' in parameters.isha
      ? resolveAngleEvent(dusk, parameters.isha.angle, twilightTimes.isha.getTime(), parameters)
      : resolveIntervalIsha(dusk, parameters.isha.intervalMinutes);
  if (!(fajr.time >= morning.midnight && isha.time <= evening.midnight)) {
    return null;
  }

  return {
    fajr,
    sunrise: { time: sunrise, isEstimated: false },
    dhuhr: { time: adhanTimes.dhuhr.getTime(), isEstimated: false },
    asr: { time: adhanTimes.asr.getTime(), isEstimated: false },
    maghrib: resolveMaghrib(dusk, parameters.maghribAngle, adhanTimes.maghrib.getTime(), isha.time),
    isha,
  };
}

function calculateAdhanTimes(solarDate: IsoDate, { lat, lng }: Coordinates, parameters: SolarParameters): PrayerTimes {
  const adhanParameters = new CalculationParameters(parameters.isSeasonal ? 'MoonsightingCommittee' : 'Other');
  adhanParameters.fajrAngle = parameters.fajrAngle;
  adhanParameters.ishaAngle = 'angle' in parameters.isha ? parameters.isha.angle : 0;
  adhanParameters.maghribAngle = parameters.maghribAngle ?? 0;
  adhanParameters.madhab = parameters.asrSchool;
  adhanParameters.rounding = Rounding.None;

  // adhan reads the Date's local year, month and day. At local noon they equal solarDate in every device zone.
  const { year, month, day } = parseDate(solarDate);
  return new PrayerTimes(new AdhanCoordinates(lat, lng), new Date(year, month - 1, day, 12), adhanParameters);
}

function getHalfDays(adhanTimes: PrayerTimes, coordinates: Coordinates): { morning: HalfDay; evening: HalfDay } {
  const noon = adhanTimes.dhuhr.getTime();
  return {
    morning: { coordinates, noon, midnight: noon - MAX_NOON_DISTANCE_MS },
    evening: { coordinates, noon, midnight: noon + MAX_NOON_DISTANCE_MS },
  };
}

function estimateFromNight(twilight: Twilight, nightFraction: number): SolarEvent {
  return { time: twilight.horizonTime + twilight.signedNightMs * nightFraction, isEstimated: true };
}

function resolveAngleEvent(
  twilight: Twilight,
  angle: number,
  adhanTime: number,
  { highLatitudeRule, isSeasonal }: SolarParameters,
): SolarEvent {
  if (isSeasonal) {
    // The Moonsighting Committee has its own one-seventh limit from 55° north, which adhan has already applied.
    const isSeventhOfNight = Math.abs(adhanTime - estimateFromNight(twilight, 1 / 7).time) < 30 * SECOND_MS;
    return { time: adhanTime, isEstimated: twilight.coordinates.lat >= 55 && isSeventhOfNight };
  }

  const estimate = estimateFromNight(twilight, highLatitudeRule === 'twilightAngle' ? angle / 60 : 1 / 7);
  const time = findCrossingTime(twilight, angle, adhanTime);
  if (time === null) {
    return estimate;
  }
  // The two optional rules also limit a twilight whose angle is reached.
  const exceedsEstimate = Math.abs(time - twilight.horizonTime) > Math.abs(estimate.time - twilight.horizonTime);
  return exceedsEstimate && highLatitudeRule !== 'seventhWhenUnreached' ? estimate : { time, isEstimated: false };
}

function resolveIntervalIsha(dusk: Twilight, intervalMinutes: number): SolarEvent {
  const time = dusk.horizonTime + intervalMinutes * MINUTE_MS;
  return time <= dusk.midnight ? { time, isEstimated: false } : estimateFromNight(dusk, 1 / 7);
}

function resolveMaghrib(dusk: Twilight, angle: number | undefined, adhanTime: number, ishaTime: number): SolarEvent {
  if (angle === undefined) {
    return { time: dusk.horizonTime, isEstimated: false };
  }
  const time = findCrossingTime(dusk, angle, adhanTime);
  // An estimated Isha can precede the Maghrib angle, so Maghrib is at most halfway from sunset to Isha.
  const latestTime = (dusk.horizonTime + ishaTime) / 2;
  return time !== null && time <= latestTime ? { time, isEstimated: false } : { time: latestTime, isEstimated: true };
}
