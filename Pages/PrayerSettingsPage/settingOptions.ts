// The labelled options of the three dropdowns.
import type { TFunction } from 'i18next';
import { getMethodParameters, type MethodParameters } from '../../Rules/prayer/methods';
import { ASR_SCHOOLS, HIGH_LATITUDE_RULES, METHODS, type TwilightAngles } from '../../Rules/prayer/types';

function describeMethod(t: TFunction, { fajrAngle, isha, isSeasonal }: MethodParameters): string {
  if (isSeasonal) return t('prayer.settings.methodSeasonal');
  return 'angle' in isha
    ? t('prayer.settings.methodAngles', { fajr: fajrAngle, isha: isha.angle })
    : t('prayer.settings.methodInterval', { fajr: fajrAngle, minutes: isha.intervalMinutes });
}

export function getMethodOptions(t: TFunction, customAngles: TwilightAngles) {
  return METHODS.map((value) => ({
    value,
    label: t(`prayer.methods.${value}`),
    description: describeMethod(t, getMethodParameters(value, customAngles)),
  }));
}

export function getAsrSchoolOptions(t: TFunction) {
  return ASR_SCHOOLS.map((value) => ({
    value,
    label: t(`prayer.asrSchools.${value}.name`),
    description: t(`prayer.asrSchools.${value}.detail`),
  }));
}

export function getHighLatitudeRuleOptions(t: TFunction) {
  return HIGH_LATITUDE_RULES.map((value) => ({
    value,
    label: t(`prayer.highLatitudeRules.${value}.name`),
    description: t(`prayer.highLatitudeRules.${value}.detail`),
  }));
}
