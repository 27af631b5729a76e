// Compares the calculated times with every day of the published timetables, using each country's preset method.
import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { MINUTE_MS } from '../../Rules/dates';
import { calculatePrayerDay } from '../../Rules/prayer/prayerDay';
import { DEFAULT_PRAYER_SETTINGS } from '../../Rules/prayer/settings';
import { TIME_NAMES, type AsrSchool, type TimeName } from '../../Rules/prayer/types';
import { createLocation, parseLocalDateTime } from '../prayer/locations';
import { readRecords } from './referenceFiles';

type TimetableRow = Record<'place' | 'lat' | 'lng' | 'zone' | 'method' | 'date' | TimeName, string> & {
  asr_school: AsrSchool;
};

/** Keyed by the timetable's method column. A null tolerance means that the difference is only reported. */
const EXPECTATIONS: Record<string, { countryCode: string; toleranceMinutes: number | null }> = {
  UmmAlQura: { countryCode: 'SA', toleranceMinutes: 1 },
  Egyptian: { countryCode: 'EG', toleranceMinutes: 1 },
  Dubai: { countryCode: 'AE', toleranceMinutes: 1 },
  Kemenag: { countryCode: 'ID', toleranceMinutes: 1 },
  JAKIM: { countryCode: 'MY', toleranceMinutes: 1 },
  MoonsightingCommittee: { countryCode: 'GB', toleranceMinutes: 1 },
  Turkey: { countryCode: 'TR', toleranceMinutes: 2 },
  Singapore: { countryCode: 'SG', toleranceMinutes: 2 },
  Kuwait: { countryCode: 'KW', toleranceMinutes: 2 },
  Qatar: { countryCode: 'QA', toleranceMinutes: 3 },
  LondonUnified: { countryCode: 'GB', toleranceMinutes: null },
};

/** Returns calculated minus published minutes, in the order of `TIME_NAMES`. */
function calculateDifferences(row: TimetableRow, countryCode: string): number[] {
  const location = createLocation(row.place, Number(row.lat), Number(row.lng), countryCode, row.zone);
  const { times } = calculatePrayerDay(row.date, location, { ...DEFAULT_PRAYER_SETTINGS, asrSchool: row.asr_school });
  return TIME_NAMES.map((name) => (times[name] - parseLocalDateTime(`${row.date}T${row[name]}`, location)) / MINUTE_MS);
}

const referenceDirectory = process.argv[2];
assert(referenceDirectory, 'Usage: timetables.check.ts REFERENCE_DIRECTORY');
const timetableDirectory = join(referenceDirectory, 'prayer/timetables');
const failedFileNames: string[] = [];

for (const fileName of readdirSync(timetableDirectory)) {
  const rows = readRecords(join(timetableDirectory, fileName), ',') as TimetableRow[];
  const expectation = EXPECTATIONS[rows[0]?.method ?? ''];
  assert(expectation, `${fileName} is empty or has an unknown method.`);
  const { countryCode, toleranceMinutes } = expectation;

  const differences = rows.flatMap((row) => calculateDifferences(row, countryCode));
  const exactPercent = Math.round((100 * differences.filter((minutes) => minutes === 0).length) / differences.length);
  console.log(
    `${fileName}: ${rows.length} days, ${Math.min(...differences)} to ${Math.max(...differences)} min, ` +
      `${exactPercent}% exact (${toleranceMinutes === null ? 'reported only' : `tolerance ${toleranceMinutes} min`})`,
  );
  if (toleranceMinutes !== null && !differences.every((minutes) => Math.abs(minutes) <= toleranceMinutes)) {
    failedFileNames.push(fileName);
  }
}

assert.deepEqual(failedFileNames, [], 'These timetables differ by more than their tolerance.');
