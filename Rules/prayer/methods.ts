// The angles, margins and rounding of each calculation method.
import type { Method, TimeName, TwilightAngles } from './types';

export interface MethodParameters {
  /** Degrees below the horizon. */
  fajrAngle: number;
  /** Degrees below the horizon, or a fixed interval after Maghrib. */
  isha: { angle: number } | { intervalMinutes: number };
  /** Degrees below the horizon. Without it, Maghrib is at sunset. */
  maghribAngle?: number;
  /** Minutes that the authority adds to the astronomical times. */
  margins?: Partial<Record<TimeName, number>>;
  /** The default is to the nearest minute, except that a Maghrib without a margin rounds up. */
  rounding?: 'up' | 'upExceptSunrise';
  /** Whether Fajr and Isha follow the Moonsighting Committee's seasonal curves, which cover high latitudes too. */
  isSeasonal?: boolean;
}

export const RAMADAN_ISHA_INTERVAL_MINUTES = 120;

const METHOD_PARAMETERS: Record<Exclude<Method, 'Custom'>, MethodParameters> = {
  MWL: { fajrAngle: 18, isha: { angle: 17 }, margins: { dhuhr: 1 } },
  ISNA: { fajrAngle: 15, isha: { angle: 15 }, margins: { dhuhr: 1 } },
  Egypt: { fajrAngle: 19.5, isha: { angle: 17.5 } },
  UmmAlQura: { fajrAngle: 18.5, isha: { intervalMinutes: 90 }, rounding: 'upExceptSunrise' },
  Karachi: { fajrAngle: 18, isha: { angle: 18 }, margins: { dhuhr: 1 } },
  Moonsighting: { fajrAngle: 18, isha: { angle: 18 }, margins: { dhuhr: 5, maghrib: 3 }, isSeasonal: true },
  Turkey: { fajrAngle: 18, isha: { angle: 17 }, margins: { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 } },
  Dubai: { fajrAngle: 18.2, isha: { angle: 18.2 }, margins: { sunrise: -3, dhuhr: 3, asr: 3, maghrib: 3 } },
  Kuwait: { fajrAngle: 18, isha: { angle: 17.5 } },
  Qatar: { fajrAngle: 18, isha: { intervalMinutes: 90 }, margins: { maghrib: 2 } },
  Singapore: { fajrAngle: 20, isha: { angle: 18 }, margins: { dhuhr: 1 }, rounding: 'up' },
  Kemenag: {
    fajrAngle: 20,
    isha: { angle: 18 },
    margins: { fajr: 2, sunrise: -3, dhuhr: 3, asr: 2, maghrib: 3, isha: 2 },
    rounding: 'upExceptSunrise',
  },
  JAKIM: {
    fajrAngle: 18,
    isha: { angle: 18 },
    margins: { fajr: 1, dhuhr: 2, asr: 1, maghrib: 1, isha: 1 },
    rounding: 'upExceptSunrise',
  },
  Morocco: { fajrAngle: 19, isha: { angle: 17 }, margins: { sunrise: -3, dhuhr: 5, maghrib: 4 } },
  Tehran: { fajrAngle: 17.7, isha: { angle: 14 }, maghribAngle: 4.5 },
  Algeria: { fajrAngle: 18, isha: { angle: 17 }, margins: { maghrib: 3 } },
  Tunisia: { fajrAngle: 18, isha: { angle: 18 }, margins: { dhuhr: 7, maghrib: 2 } },
  Jordan: { fajrAngle: 18, isha: { angle: 18 }, margins: { sunrise: -6, maghrib: 7 } },
  Syria: { fajrAngle: 18, isha: { angle: 17 }, margins: { dhuhr: 1, maghrib: 3 } },
  Oman: {
    fajrAngle: 18,
    isha: { angle: 18 },
    margins: { dhuhr: 5, asr: 5, maghrib: 5 },
    rounding: 'upExceptSunrise',
  },
  Yemen: { fajrAngle: 18, isha: { angle: 16 }, margins: { dhuhr: 10, maghrib: 10 } },
  Uzbekistan: { fajrAngle: 15.5, isha: { angle: 15.5 } },
  Kyrgyzstan: { fajrAngle: 18, isha: { angle: 16 }, margins: { maghrib: 7 } },
};

export function getMethodParameters(method: Method, customAngles: TwilightAngles): MethodParameters {
  if (method === 'Custom') {
    // The Dhuhr margin keeps the rounded time after the sun's transit.
    return { fajrAngle: customAngles.fajr, isha: { angle: customAngles.isha }, margins: { dhuhr: 1 } };
  }
  return METHOD_PARAMETERS[method];
}
