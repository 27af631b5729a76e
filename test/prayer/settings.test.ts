import { DEFAULT_PRAYER_SETTINGS, findUnchosenSetting, resolveConvention } from '../../Rules/prayer/settings';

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
