// The location, settings and result types of the prayer time calculation.
import type { IsoDate } from '../dates';
import type { LocalizedText } from '../preferences';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
/** The five prayers and sunrise, in chronological order. */
export const TIME_NAMES = ['fajr', 'sunrise', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;

export const METHODS = [
  'MWL',
  'ISNA',
  'Egypt',
  'UmmAlQura',
  'Karachi',
  'Moonsighting',
  'Turkey',
  'Dubai',
  'Kuwait',
  'Qatar',
  'Singapore',
  'Kemenag',
  'JAKIM',
  'Morocco',
  'Tehran',
  'Algeria',
  'Tunisia',
  'Jordan',
  'Syria',
  'Oman',
  'Yemen',
  'Uzbekistan',
  'Kyrgyzstan',
  'Custom',
] as const;
export const ASR_SCHOOLS = ['shafi', 'hanafi'] as const;
export const HIGH_LATITUDE_RULES = ['seventhWhenUnreached', 'seventhOfNight', 'twilightAngle'] as const;

export type Prayer = (typeof PRAYERS)[number];
export type TimeName = (typeof TIME_NAMES)[number];
export type Method = (typeof METHODS)[number];
export type AsrSchool = (typeof ASR_SCHOOLS)[number];
export type HighLatitudeRule = (typeof HIGH_LATITUDE_RULES)[number];

/** Decimal degrees; north and east are positive. */
export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Location extends Coordinates {
  name: LocalizedText;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** IANA zone name. All of the location's dates and clock times are in this zone. */
  timeZone: string;
  source: 'gps' | 'manual';
  /** Epoch milliseconds. */
  updatedAt: number;
}

/** The sun's depression below the horizon, in degrees. */
export interface TwilightAngles {
  fajr: number;
  isha: number;
}

/** A null `method`, `asrSchool` or `highLatitudeRule` follows the location's country. */
export interface PrayerSettings {
  method: Method | null;
  asrSchool: AsrSchool | null;
  highLatitudeRule: HighLatitudeRule | null;
  /** Used when `method` is Custom. */
  customAngles: TwilightAngles;
  /** Whole minutes added to each time. */
  adjustments: Record<TimeName, number>;
  /** Whether Umm al-Qura's Isha is 120 minutes after Maghrib in Ramadan, instead of 90. */
  isRamadanIshaEnabled: boolean;
  /** Days added to the Umm al-Qura date, to match the local moon sighting. */
  hijriOffsetDays: number;
}

export interface PrayerDay {
  /** The calendar date in the location's zone. */
  date: IsoDate;
  /** Epoch milliseconds on whole minutes, strictly increasing. At high latitudes Isha can fall after midnight. */
  times: Record<TimeName, number>;
  /** The times that come from a high-latitude rule instead of the sun's position at the location. */
  estimatedTimes: TimeName[];
  /** The latitude used when the location's own gives no six ordered times; otherwise null. */
  substituteLatitude: number | null;
  /** Whether Isha uses Umm al-Qura's Ramadan interval. */
  hasRamadanIsha: boolean;
}

/** Builds a record with one entry for each of `TIME_NAMES`. */
export function mapTimeNames<Value>(getValue: (name: TimeName) => Value): Record<TimeName, Value> {
  return Object.fromEntries(TIME_NAMES.map((name) => [name, getValue(name)])) as Record<TimeName, Value>;
}
