// Country presets and the parsing of typed prayer settings.
import {
  DEFAULT_PRAYER_SETTINGS,
  findUnchosenSetting,
  parseAdjustmentMinutes,
  parseCustomAngle,
  resolveConvention,
} from '../../Rules/prayer/settings';

describe('resolveConvention', () => {
  test.each([
    ['SA', 'UmmAlQura', 'shafi'],
    ['EG', 'Egypt', 'shafi'],
    ['PK', 'Karachi', 'hanafi'],
    ['US', 'ISNA', 'shafi'],
    ['GB', 'Moonsighting', 'shafi'],
    ['FR', 'MWL', 'shafi'],
    ['BR', 'MWL', 'shafi'],
  ])('presets %s to %s with the %s Asr', (countryCode, method, asrSchool) => {
    expect(resolveConvention(countryCode, DEFAULT_PRAYER_SETTINGS)).toMatchObject({ method, asrSchool });
  });

  test("a chosen method overrides the country's and leaves its Asr school", () => {
    expect(resolveConvention('PK', { ...DEFAULT_PRAYER_SETTINGS, method: 'MWL' })).toMatchObject({
      method: 'MWL',
      asrSchool: 'hanafi',
    });
  });
});

describe('findUnchosenSetting', () => {
  test.each([
    ['FR', 'method'],
    ['GB', 'asrSchool'],
    ['EG', null],
  ])('in %s is %s', (countryCode, expected) => {
    expect(findUnchosenSetting(countryCode, DEFAULT_PRAYER_SETTINGS)).toBe(expected);
  });

  test('is null once the user has chosen', () => {
    expect(findUnchosenSetting('GB', { ...DEFAULT_PRAYER_SETTINGS, asrSchool: 'shafi' })).toBeNull();
  });
});

test.each([
  ['٢', 2],
  [' +2 ', 2],
  ['-۶۰', -60],
  ['61', null],
  ['2.5', null],
  ['two', null],
])('the adjustment "%s" parses to %s', (input, expected) => {
  expect(parseAdjustmentMinutes(input)).toBe(expected);
});

test.each([
  ['١٧٫٥', 17.5],
  ['17,5', 17.5],
  ['12', 12],
  ['1', null],
  ['90', null],
])('the custom angle "%s" parses to %s', (input, expected) => {
  expect(parseCustomAngle(input)).toBe(expected);
});
