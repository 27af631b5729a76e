// Checks the Qibla bearing and distance against GeographicLib, and the geomagnetic field against NOAA's test values.
import { magneticField } from 'magvar';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getAngleDifference } from '../../Rules/qibla/angles';
import { calculateGeomagneticField } from '../../Rules/qibla/geomagneticField';
import { calculateQibla } from '../../Rules/qibla/qibla';

const referenceDirectory = process.argv[2];
assert(referenceDirectory, 'Pass the reference directory as the first argument.');

function readLines(fileName: string): string[] {
  return readFileSync(join(referenceDirectory!, 'qibla', fileName), 'utf8')
    .trim()
    .split('\n');
}

function checkErrors(name: string, errors: number[], tolerance: number, unit: string): void {
  assert(errors.length > 0, `${name}: the reference file has no rows.`);
  const maxError = Math.max(...errors.map(Math.abs));
  console.log(
    `${name}: ${errors.length} rows, maximum error ${maxError.toFixed(4)}${unit} (limit ${tolerance}${unit})`,
  );
  assert(maxError <= tolerance, `${name}: error ${maxError} exceeds tolerance ${tolerance}.`);
}

const cityErrors = readLines('bearings.csv')
  .slice(1)
  .map((line) => {
    const getColumn = (index: number) => Number(line.split(',')[index]);
    const coordinates = { lat: getColumn(1), lng: getColumn(2) };
    const { bearing, distanceKm } = calculateQibla(coordinates);
    const { declination } = calculateGeomagneticField(coordinates, Date.UTC(2027, 0, 1));
    return {
      bearing: getAngleDifference(bearing, getColumn(3)),
      distance: distanceKm - getColumn(4),
      declination: getAngleDifference(declination, getColumn(7)),
    };
  });

const modelErrors = readLines('WMM2025_TEST_VALUES.txt')
  .filter((line) => !line.startsWith('#'))
  .map((line) => {
    const getColumn = (index: number) => Number(line.trim().split(/\s+/)[index]);
    const field = magneticField(getColumn(2), getColumn(3), getColumn(1), getColumn(0));
    return { declination: getAngleDifference(field.declination, getColumn(4)), strength: field.f - getColumn(10) };
  });

checkErrors(
  'Qibla bearing',
  cityErrors.map((errors) => errors.bearing),
  0.01,
  '°',
);
checkErrors(
  'Qibla distance',
  cityErrors.map((errors) => errors.distance),
  1,
  ' km',
);
checkErrors(
  'City declination',
  cityErrors.map((errors) => errors.declination),
  0.1,
  '°',
);
checkErrors(
  'WMM2025 declination',
  modelErrors.map((errors) => errors.declination),
  0.02,
  '°',
);
checkErrors(
  'WMM2025 strength',
  modelErrors.map((errors) => errors.strength),
  1,
  ' nT',
);
