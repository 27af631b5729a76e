// Reads and writes the location and the prayer settings.
import { getZonedTime } from '../../Rules/dates';
import {
  ADJUSTMENT_MINUTES_RANGE,
  AMBIGUOUS_SETTINGS,
  CUSTOM_ANGLE_RANGE,
  DEFAULT_PRAYER_SETTINGS,
  HIJRI_OFFSET_DAYS_RANGE,
  type AmbiguousSetting,
} from '../../Rules/prayer/settings';
import {
  ASR_SCHOOLS,
  HIGH_LATITUDE_RULES,
  mapTimeNames,
  METHODS,
  TIME_NAMES,
  type Location,
  type PrayerSettings,
} from '../../Rules/prayer/types';
import type { Sql, SqlValue } from '../../Services/Sql';
import { parseEnum, parseNumberInRange } from '../storedValues';

interface LocationRow {
  lat: number;
  lng: number;
  name_en: string;
  name_ar: string;
  country_code: string;
  time_zone: string;
  source: Location['source'];
  updated_at: number;
  acknowledged_time_zone: string;
}

type SettingsRow = Record<string, SqlValue>;

export async function loadPrayerState(sql: Sql) {
  const [locationRow] = await sql.getRows<LocationRow>('SELECT * FROM location');
  const [settingsRow] = await sql.getRows<SettingsRow>('SELECT * FROM prayer_settings');
  const dismissedNames = String(settingsRow?.dismissed_invitations ?? '').split(',');
  return {
    location: locationRow && isKnownTimeZone(locationRow.time_zone) ? parseLocation(locationRow) : null,
    acknowledgedTimeZone: locationRow?.acknowledged_time_zone ?? null,
    settings: settingsRow ? parseSettings(settingsRow) : DEFAULT_PRAYER_SETTINGS,
    dismissedInvitations: AMBIGUOUS_SETTINGS.filter((setting) => dismissedNames.includes(setting)),
  };
}

function isKnownTimeZone(timeZone: string): boolean {
  try {
    getZonedTime(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

function parseLocation(row: LocationRow): Location {
  return {
    lat: row.lat,
    lng: row.lng,
    name: { en: row.name_en, ar: row.name_ar },
    countryCode: row.country_code,
    timeZone: row.time_zone,
    source: row.source,
    updatedAt: row.updated_at,
  };
}

function parseSettings(row: SettingsRow): PrayerSettings {
  const defaultAngles = DEFAULT_PRAYER_SETTINGS.customAngles;
  return {
    method: parseEnum(row.method, METHODS, null),
    asrSchool: parseEnum(row.asr_school, ASR_SCHOOLS, null),
    highLatitudeRule: parseEnum(row.high_latitude_rule, HIGH_LATITUDE_RULES, null),
    customAngles: {
      fajr: parseNumberInRange(row.custom_fajr_angle, CUSTOM_ANGLE_RANGE, defaultAngles.fajr),
      isha: parseNumberInRange(row.custom_isha_angle, CUSTOM_ANGLE_RANGE, defaultAngles.isha),
    },
    adjustments: mapTimeNames((name) => parseNumberInRange(row[`${name}_adjustment`], ADJUSTMENT_MINUTES_RANGE, 0)),
    isRamadanIshaEnabled: row.is_ramadan_isha_enabled !== 0,
    hijriOffsetDays: parseNumberInRange(row.hijri_offset_days, HIJRI_OFFSET_DAYS_RANGE, 0),
  };
}

export function saveLocation(sql: Sql, location: Location, acknowledgedTimeZone: string): Promise<void> {
  const { lat, lng, name, countryCode, timeZone, source, updatedAt } = location;
  return sql.runStatement(
    `INSERT OR REPLACE INTO location
       (id, lat, lng, name_en, name_ar, country_code, time_zone, source, updated_at, acknowledged_time_zone)
     VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [lat, lng, name.en, name.ar, countryCode, timeZone, source, updatedAt, acknowledgedTimeZone],
  );
}

export function savePrayerSettings(
  sql: Sql,
  settings: PrayerSettings,
  dismissedInvitations: AmbiguousSetting[],
): Promise<void> {
  return sql.runStatement(
    `INSERT OR REPLACE INTO prayer_settings
       (id, method, asr_school, high_latitude_rule, custom_fajr_angle, custom_isha_angle,
        fajr_adjustment, sunrise_adjustment, dhuhr_adjustment, asr_adjustment, maghrib_adjustment, isha_adjustment,
        is_ramadan_isha_enabled, hijri_offset_days, dismissed_invitations)
     VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      settings.method,
      settings.asrSchool,
      settings.highLatitudeRule,
      settings.customAngles.fajr,
      settings.customAngles.isha,
      ...TIME_NAMES.map((name) => settings.adjustments[name]),
      Number(settings.isRamadanIshaEnabled),
      settings.hijriOffsetDays,
      dismissedInvitations.join(','),
    ],
  );
}
