// All English text, by subject.
import { adhkar } from './adhkar';
import { alerts } from './alerts';
import { assistant } from './assistant';
import { common } from './common';
import { memorization } from './memorization';
import { more } from './more';
import { names } from './names';
import { onboarding } from './onboarding';
import { prayer } from './prayer';
import { qibla } from './qibla';
import { quran } from './quran';
import { recitation } from './recitation';
import { tasbih } from './tasbih';

export const en = {
  adhkar,
  alerts,
  assistant,
  common,
  memorization,
  more,
  names,
  onboarding,
  prayer,
  qibla,
  quran,
  recitation,
  tasbih,
};
