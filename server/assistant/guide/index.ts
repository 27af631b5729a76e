// Every topic of the assistant's guide.
import { ABLUTION_TOPICS } from './ablution';
import { CLEANLINESS_TOPICS } from './cleanliness';
import { CONGREGATION_TOPICS } from './congregation';
import { FASTING_RULES_TOPICS } from './fastingRules';
import { GHUSL_TOPICS } from './ghusl';
import { MOSQUES_AND_FRIDAY_TOPICS } from './mosquesAndFriday';
import { PRAYER_BASICS_TOPICS } from './prayerBasics';
import { PRAYER_MISTAKES_TOPICS } from './prayerMistakes';
import { PRAYER_STEPS_TOPICS } from './prayerSteps';
import { RAMADAN_TOPICS } from './ramadan';
import type { GuideTopic } from './topic';
import { VOLUNTARY_FASTS_TOPICS } from './voluntaryFasts';
import { VOLUNTARY_PRAYERS_TOPICS } from './voluntaryPrayers';

export const GUIDE_TOPICS: GuideTopic[] = [
  ...ABLUTION_TOPICS,
  ...GHUSL_TOPICS,
  ...CLEANLINESS_TOPICS,
  ...PRAYER_BASICS_TOPICS,
  ...PRAYER_STEPS_TOPICS,
  ...PRAYER_MISTAKES_TOPICS,
  ...CONGREGATION_TOPICS,
  ...MOSQUES_AND_FRIDAY_TOPICS,
  ...VOLUNTARY_PRAYERS_TOPICS,
  ...RAMADAN_TOPICS,
  ...FASTING_RULES_TOPICS,
  ...VOLUNTARY_FASTS_TOPICS,
];
