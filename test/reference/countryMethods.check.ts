// Compares each country's preset method, angles and Asr school with the reference list.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getMethodParameters } from '../../Rules/prayer/methods';
import { DEFAULT_PRAYER_SETTINGS, findUnchosenSetting, getCountryConvention } from '../../Rules/prayer/settings';

const METHODS_BY_REFERENCE_NAME: Record<string, string> = {
  ask: 'MWL',
  Egyptian: 'Egypt',
  MoonsightingCommittee: 'Moonsighting',
  MuslimWorldLeague: 'MWL',
  NorthAmerica: 'ISNA',
};

const referenceDirectory = process.argv[2];
assert(referenceDirectory, 'Usage: countryMethods.check.ts REFERENCE_DIRECTORY');
const lines = readFileSync(join(referenceDirectory, 'prayer/country-methods.csv'), 'utf8').trim().split('\n').slice(1);

for (const line of lines) {
  const [countryCode = '', referenceMethod = '', referenceParameters = '', referenceSchool] = line.split(',');
  const { method, asrSchool } = getCountryConvention(countryCode);
  const unchosenSetting = findUnchosenSetting(countryCode, DEFAULT_PRAYER_SETTINGS);

  // Syria is listed as the League's method plus a Maghrib margin, which is a method of its own here.
  if (referenceMethod === 'custom' || countryCode === 'SY') {
    const { fajrAngle, isha } = getMethodParameters(method, DEFAULT_PRAYER_SETTINGS.customAngles);
    const [expectedFajr, expectedIsha] = referenceParameters.match(/[\d.]+/g)?.map(Number) ?? [];
    assert.deepEqual([fajrAngle, isha], [expectedFajr, { angle: expectedIsha }], `Angles of ${countryCode}`);
  } else {
    assert.equal(method, METHODS_BY_REFERENCE_NAME[referenceMethod] ?? referenceMethod, `Method of ${countryCode}`);
  }
  assert.equal(asrSchool, referenceSchool === 'ask' ? 'shafi' : referenceSchool, `Asr school of ${countryCode}`);
  assert.equal(unchosenSetting === 'method', referenceMethod === 'ask', `Method invitation of ${countryCode}`);
  assert.equal(unchosenSetting === 'asrSchool', referenceSchool === 'ask', `Asr invitation of ${countryCode}`);
}

console.log(`country-methods.csv: all ${lines.length} rows match their presets`);
