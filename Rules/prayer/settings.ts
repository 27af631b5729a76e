// The default prayer settings, their limits, and the presets that apply in each country until the user chooses.
import { parseDecimal, parseInteger } from '../digits';
import { isNumberInRange } from '../numberRange';
import { mapTimeNames, type AsrSchool, type HighLatitudeRule, type Method, type PrayerSettings } from './types';

export const ADJUSTMENT_MINUTES_RANGE = { min: -60, max: 60 } as const;
export const CUSTOM_ANGLE_RANGE = { min: 10, max: 22 } as const;
export const HIJRI_OFFSET_DAYS_RANGE = { min: -2, max: 2 } as const;

export const DEFAULT_PRAYER_SETTINGS: PrayerSettings = {
  method: null,
  asrSchool: null,
  highLatitudeRule: null,
  customAngles: { fajr: 18, isha: 17 },
  adjustments: mapTimeNames(() => 0),
  isRamadanIshaEnabled: true,
  hijriOffsetDays: 0,
};

export interface Convention {
  method: Method;
  asrSchool: AsrSchool;
  highLatitudeRule: HighLatitudeRule;
}

const DEFAULT_CONVENTION: Convention = { method: 'MWL', asrSchool: 'shafi', highLatitudeRule: 'seventhWhenUnreached' };

const COUNTRY_CONVENTIONS: Record<string, Partial<Convention>> = {
  AE: { method: 'Dubai' },
  AF: { method: 'Karachi', asrSchool: 'hanafi' },
  BD: { method: 'Karachi', asrSchool: 'hanafi' },
  CA: { method: 'ISNA' },
  DZ: { method: 'Algeria' },
  EG: { method: 'Egypt' },
  GB: { method: 'Moonsighting' },
  ID: { method: 'Kemenag' },
  IN: { method: 'Karachi', asrSchool: 'hanafi' },
  IR: { method: 'Tehran' },
  JO: { method: 'Jordan' },
  KG: { method: 'Kyrgyzstan', asrSchool: 'hanafi' },
  KW: { method: 'Kuwait' },
  KZ: { method: 'ISNA', asrSchool: 'hanafi', highLatitudeRule: 'twilightAngle' },
  MA: { method: 'Morocco' },
  MY: { method: 'JAKIM' },
  OM: { method: 'Oman' },
  PK: { method: 'Karachi', asrSchool: 'hanafi' },
  QA: { method: 'Qatar' },
  RU: { asrSchool: 'hanafi' },
  SA: { method: 'UmmAlQura' },
  SG: { method: 'Singapore' },
  SY: { method: 'Syria' },
  TN: { method: 'Tunisia' },
  TR: { method: 'Turkey' },
  US: { method: 'ISNA' },
  UZ: { method: 'Uzbekistan', asrSchool: 'hanafi' },
  YE: { method: 'Yemen' },
};

/** The settings on which a country's mosques can differ, so that no preset is right for everyone there. */
export const AMBIGUOUS_SETTINGS = ['method', 'asrSchool'] as const;
export type AmbiguousSetting = (typeof AMBIGUOUS_SETTINGS)[number];

const AMBIGUOUS_SETTING_BY_COUNTRY: Record<string, AmbiguousSetting> = { FR: 'method', GB: 'asrSchool' };

export function getCountryConvention(countryCode: string): Convention {
  return { ...DEFAULT_CONVENTION, ...COUNTRY_CONVENTIONS[countryCode] };
}

/** Returns the user's choices, with the country's preset for each one that is null. */
export function resolveConvention(countryCode: string, settings: PrayerSettings): Convention {
  const preset = getCountryConvention(countryCode);
  return {
    method: settings.method ?? preset.method,
    asrSchool: settings.asrSchool ?? preset.asrSchool,
    highLatitudeRule: settings.highLatitudeRule ?? preset.highLatitudeRule,
  };
}

/** Returns the country's ambiguous setting if the user has not chosen a value for it; otherwise null. */
export function findUnchosenSetting(countryCode: string, settings: PrayerSettings): AmbiguousSetting | null {
  const setting = AMBIGUOUS_SETTING_BY_COUNTRY[countryCode];
  return setting && settings[setting] === null ? setting : null;
}

/** Returns null unless `input` is a whole number of minutes within `ADJUSTMENT_MINUTES_RANGE`. */
export function parseAdjustmentMinutes(input: string): number | null {
  const minutes = parseInteger(input);
  return isNumberInRange(minutes, ADJUSTMENT_MINUTES_RANGE) ? minutes : null;
}

/** Returns null unless `input` is within `CUSTOM_ANGLE_RANGE`. A decimal comma is accepted, as some keypads have no point. */
export function parseCustomAngle(input: string): number | null {
  const angle = parseDecimal(input.replace(/[,،]/, '.'));
  return isNumberInRange(angle, CUSTOM_ANGLE_RANGE) ? angle : null;
}
