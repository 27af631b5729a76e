// The single rows of location and prayer settings, as schema version 1 creates them.
export const PRAYER_SCHEMA = `
  CREATE TABLE location (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
    name_en TEXT NOT NULL,
    name_ar TEXT NOT NULL,
    country_code TEXT NOT NULL,
    time_zone TEXT NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('gps', 'manual')),
    updated_at INTEGER NOT NULL,
    acknowledged_time_zone TEXT NOT NULL
  );

  CREATE TABLE prayer_settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    method TEXT,
    asr_school TEXT,
    high_latitude_rule TEXT,
    custom_fajr_angle REAL NOT NULL,
    custom_isha_angle REAL NOT NULL,
    fajr_adjustment INTEGER NOT NULL,
    sunrise_adjustment INTEGER NOT NULL,
    dhuhr_adjustment INTEGER NOT NULL,
    asr_adjustment INTEGER NOT NULL,
    maghrib_adjustment INTEGER NOT NULL,
    isha_adjustment INTEGER NOT NULL,
    is_ramadan_isha_enabled INTEGER NOT NULL,
    hijri_offset_days INTEGER NOT NULL,
    dismissed_invitations TEXT NOT NULL
  );
`;
