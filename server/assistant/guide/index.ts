// Every topic of the assistant's guide.
import { ABLUTION_TOPICS } from './ablution';
import { BELIEF_TOPICS } from './belief';
import { CHARACTER_TOPICS } from './character';
import { CHARITY_TOPICS } from './charity';
import { CLEANLINESS_TOPICS } from './cleanliness';
import { CONGREGATION_TOPICS } from './congregation';
import { DEEDS_AND_HEREAFTER_TOPICS } from './deedsAndHereafter';
import { DRESS_TOPICS } from './dress';
import { FAMILY_TOPICS } from './family';
import { FASTING_RULES_TOPICS } from './fastingRules';
import { FOOD_TOPICS } from './food';
import { FUNERALS_TOPICS } from './funerals';
import { GHUSL_TOPICS } from './ghusl';
import { HAJJ_BASICS_TOPICS } from './hajjBasics';
import { HAJJ_RITES_TOPICS } from './hajjRites';
import { HARDSHIP_TOPICS } from './hardship';
import { IHRAM_TOPICS } from './ihram';
import { MARRIAGE_TOPICS } from './marriage';
import { MODESTY_TOPICS } from './modesty';
import { MOSQUES_AND_FRIDAY_TOPICS } from './mosquesAndFriday';
import { PRAYER_BASICS_TOPICS } from './prayerBasics';
import { PRAYER_MISTAKES_TOPICS } from './prayerMistakes';
import { PRAYER_STEPS_TOPICS } from './prayerSteps';
import { PROPERTY_TOPICS } from './property';
import { RAMADAN_TOPICS } from './ramadan';
import { REMEMBRANCE_TOPICS } from './remembrance';
import { SACRIFICE_TOPICS } from './sacrifice';
import { SOCIAL_MANNERS_TOPICS } from './socialManners';
import { SPOUSES_TOPICS } from './spouses';
import { SUPPLICATION_TOPICS } from './supplication';
import type { GuideTopic } from './topic';
import { TRADE_TOPICS } from './trade';
import { VOLUNTARY_FASTS_TOPICS } from './voluntaryFasts';
import { VOLUNTARY_PRAYERS_TOPICS } from './voluntaryPrayers';
import { ZAKAT_TOPICS } from './zakat';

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
  ...ZAKAT_TOPICS,
  ...CHARITY_TOPICS,
  ...HAJJ_BASICS_TOPICS,
  ...IHRAM_TOPICS,
  ...HAJJ_RITES_TOPICS,
  ...SACRIFICE_TOPICS,
  ...FOOD_TOPICS,
  ...TRADE_TOPICS,
  ...PROPERTY_TOPICS,
  ...MARRIAGE_TOPICS,
  ...SPOUSES_TOPICS,
  ...FAMILY_TOPICS,
  ...DRESS_TOPICS,
  ...MODESTY_TOPICS,
  ...CHARACTER_TOPICS,
  ...SOCIAL_MANNERS_TOPICS,
  ...FUNERALS_TOPICS,
  ...HARDSHIP_TOPICS,
  ...SUPPLICATION_TOPICS,
  ...REMEMBRANCE_TOPICS,
  ...BELIEF_TOPICS,
  ...DEEDS_AND_HEREAFTER_TOPICS,
];
