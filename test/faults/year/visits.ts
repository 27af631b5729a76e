// Generates the times at which the user opens the app in 2027, with the state of the device at each.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../Rules/dates';
import type { Location } from '../../../Rules/prayer/types';
import { APIA, CAIRO, createLocation, LONDON, MAKKAH, TROMSO } from '../../prayer/locations';
import type { Random } from './random';

const INACTIVE_APP_STATES = ['background', 'killed'] as const;
const APP_STATES = ['foreground', ...INACTIVE_APP_STATES] as const;

export interface Visit {
  /** What the device's clock shows, in epoch milliseconds. */
  deviceTime: number;
  location: Location;
  isDiskFull: boolean;
  /** The app's state since the previous visit. */
  previousAppState: (typeof APP_STATES)[number];
}

const HONOLULU = createLocation('Honolulu', 21.3069, -157.8583, 'US', 'Pacific/Honolulu');

const ITINERARY: [arrivalDate: string, location: Location][] = [
  ['2027-01-01', LONDON],
  ['2027-02-01', MAKKAH], // Ramadan is from 8 February to 8 March.
  ['2027-03-15', LONDON], // Daylight saving starts on 28 March.
  ['2027-04-15', CAIRO], // Daylight saving starts at midnight on 30 April.
  ['2027-06-10', TROMSO], // The sun does not set.
  ['2027-07-01', HONOLULU],
  ['2027-07-05', APIA], // Across the date line: the clock advances 23 hours.
  ['2027-07-10', HONOLULU], // Back across it: a date repeats.
  ['2027-07-15', APIA], // Repeated, so that some crossing has a completed day on both sides.
  ['2027-07-20', HONOLULU],
  ['2027-07-25', APIA],
  ['2027-07-30', HONOLULU],
  ['2027-08-05', APIA],
  ['2027-08-10', HONOLULU],
  ['2027-08-15', APIA],
  ['2027-08-20', HONOLULU],
  ['2027-09-01', CAIRO], // Daylight saving ends at midnight on 28 October.
  ['2027-10-30', LONDON], // Daylight saving ends on 31 October.
];

const START_TIME = Date.parse('2027-01-01T08:00:00Z');
const END_TIME = Date.parse('2028-01-01T08:00:00Z');
const CLOCK_ERRORS_MS = [-3 * DAY_MS, -DAY_MS, -HOUR_MS, HOUR_MS, DAY_MS, 3 * DAY_MS, 365 * DAY_MS];

function getLocationAt(time: number): Location {
  const [, location] = ITINERARY.findLast(([arrivalDate]) => Date.parse(arrivalDate) <= time)!;
  return location;
}

/** The longest intervals exceed the seven days of scheduled alerts. */
function generateIntervalMs(random: Random): number {
  if (random.getBoolean(0.02)) return random.getInteger(2, 9) * DAY_MS;
  if (random.getBoolean(0.15)) return random.getInteger(1, 120) * MINUTE_MS;
  return random.getInteger(18 * 60, 26 * 60) * MINUTE_MS;
}

export function generateVisits(random: Random): Visit[] {
  const visits: Visit[] = [];
  let clockErrorMs = 0;
  let isDiskFull = false;

  for (let time = START_TIME; time < END_TIME; time += generateIntervalMs(random)) {
    const previousClockErrorMs = clockErrorMs;
    if (random.getBoolean(0.06)) clockErrorMs = random.chooseItem(CLOCK_ERRORS_MS);
    else if (random.getBoolean(0.7)) clockErrorMs = 0;
    isDiskFull = random.getBoolean(isDiskFull ? 0.6 : 0.03);
    // The user leaves the app to set the clock.
    const appStates = clockErrorMs === previousClockErrorMs ? APP_STATES : INACTIVE_APP_STATES;
    visits.push({
      deviceTime: time + clockErrorMs,
      location: getLocationAt(time),
      isDiskFull,
      previousAppState: random.chooseItem(appStates),
    });
  }
  return visits;
}
