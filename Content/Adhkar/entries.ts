// Pairs each dhikr with its text and its evidence.
import type { Collection } from '../../Rules/adhkar/collections';
import type { DhikrKey } from './cards';
import { DAILY_EVIDENCE } from './evidence/dailyEvidence';
import { SLEEP_EVIDENCE } from './evidence/sleepEvidence';
import { TIME_OF_DAY_EVIDENCE } from './evidence/timeOfDayEvidence';
import { DAILY_PRAYERS } from './texts/dailyPrayers';
import { PASSAGES } from './texts/passages';
import { PHRASES } from './texts/phrases';
import { SLEEP_PRAYERS } from './texts/sleepPrayers';
import { TIME_OF_DAY_PRAYERS } from './texts/timeOfDayPrayers';
import type { Evidence, PrayerText, QuranPassage } from './types';

export interface DhikrEntry {
  text: PrayerText | QuranPassage;
  evidence: Evidence;
}

/** Returns every dhikr, in the evening wording if `collection` is evening. */
export function getEntries(collection: Collection): Record<DhikrKey, DhikrEntry> {
  const wording = collection === 'evening' ? 'evening' : 'morning';
  return {
    ayatAlKursi: { text: PASSAGES.ayatAlKursi, evidence: DAILY_EVIDENCE.ayatAlKursi },
    ikhlas: { text: PASSAGES.ikhlas, evidence: DAILY_EVIDENCE.threeSurahs },
    falaq: { text: PASSAGES.falaq, evidence: DAILY_EVIDENCE.threeSurahs },
    nas: { text: PASSAGES.nas, evidence: DAILY_EVIDENCE.threeSurahs },
    sayyidAlIstighfar: { text: DAILY_PRAYERS.sayyidAlIstighfar, evidence: DAILY_EVIDENCE.sayyidAlIstighfar },
    wellbeing: { text: DAILY_PRAYERS.wellbeing, evidence: DAILY_EVIDENCE.wellbeing },
    sufficiency: { text: DAILY_PRAYERS.sufficiency, evidence: DAILY_EVIDENCE.sufficiency },
    pardon: { text: DAILY_PRAYERS.pardon, evidence: DAILY_EVIDENCE.pardon },
    knowerOfTheUnseen: { text: DAILY_PRAYERS.knowerOfTheUnseen, evidence: DAILY_EVIDENCE.knowerOfTheUnseen },
    nothingHarms: { text: DAILY_PRAYERS.nothingHarms, evidence: DAILY_EVIDENCE.nothingHarms },
    contentment: { text: DAILY_PRAYERS.contentment, evidence: DAILY_EVIDENCE.contentment },
    everLiving: { text: DAILY_PRAYERS.everLiving, evidence: DAILY_EVIDENCE.everLiving },
    tasbihWithPraise: { text: PHRASES.tasbihWithPraise, evidence: DAILY_EVIDENCE.tasbihWithPraise },
    tahlilTen: { text: PHRASES.tahlil, evidence: DAILY_EVIDENCE.tahlilTen },
    salawat: { text: PHRASES.salawat, evidence: DAILY_EVIDENCE.salawat },

    kingdom: { text: TIME_OF_DAY_PRAYERS.kingdom[wording], evidence: TIME_OF_DAY_EVIDENCE.kingdom },
    byYouWeLive: { text: TIME_OF_DAY_PRAYERS.byYouWeLive[wording], evidence: TIME_OF_DAY_EVIDENCE.byYouWeLive },
    witness: { text: TIME_OF_DAY_PRAYERS.witness[wording], evidence: TIME_OF_DAY_EVIDENCE.witness },
    blessings: { text: TIME_OF_DAY_PRAYERS.blessings[wording], evidence: TIME_OF_DAY_EVIDENCE.blessings },
    lordOfTheWorlds: {
      text: TIME_OF_DAY_PRAYERS.lordOfTheWorlds[wording],
      evidence: TIME_OF_DAY_EVIDENCE.lordOfTheWorlds,
    },
    fitrah: { text: TIME_OF_DAY_PRAYERS.fitrah[wording], evidence: TIME_OF_DAY_EVIDENCE.fitrah },
    tahlilHundred: { text: PHRASES.tahlil, evidence: TIME_OF_DAY_EVIDENCE.tahlilHundred },
    numberOfHisCreation: {
      text: DAILY_PRAYERS.numberOfHisCreation,
      evidence: TIME_OF_DAY_EVIDENCE.numberOfHisCreation,
    },
    usefulKnowledge: { text: DAILY_PRAYERS.usefulKnowledge, evidence: TIME_OF_DAY_EVIDENCE.usefulKnowledge },
    istighfar: { text: PHRASES.istighfar, evidence: TIME_OF_DAY_EVIDENCE.istighfar },
    perfectWords: { text: DAILY_PRAYERS.perfectWords, evidence: TIME_OF_DAY_EVIDENCE.perfectWords },

    ikhlasAtBedtime: { text: PASSAGES.ikhlas, evidence: SLEEP_EVIDENCE.threeSurahs },
    falaqAtBedtime: { text: PASSAGES.falaq, evidence: SLEEP_EVIDENCE.threeSurahs },
    nasAtBedtime: { text: PASSAGES.nas, evidence: SLEEP_EVIDENCE.threeSurahs },
    ayatAlKursiAtBedtime: { text: PASSAGES.ayatAlKursi, evidence: SLEEP_EVIDENCE.ayatAlKursi },
    endOfAlBaqarah: { text: PASSAGES.endOfAlBaqarah, evidence: SLEEP_EVIDENCE.endOfAlBaqarah },
    lyingDown: { text: SLEEP_PRAYERS.lyingDown, evidence: SLEEP_EVIDENCE.lyingDown },
    creatorOfMySoul: { text: SLEEP_PRAYERS.creatorOfMySoul, evidence: SLEEP_EVIDENCE.creatorOfMySoul },
    shieldMe: { text: SLEEP_PRAYERS.shieldMe, evidence: SLEEP_EVIDENCE.shieldMe },
    inYourName: { text: SLEEP_PRAYERS.inYourName, evidence: SLEEP_EVIDENCE.inYourName },
    tasbih: { text: PHRASES.tasbih, evidence: SLEEP_EVIDENCE.tasbihOfFatimah },
    tahmid: { text: PHRASES.tahmid, evidence: SLEEP_EVIDENCE.tasbihOfFatimah },
    takbir: { text: PHRASES.takbir, evidence: SLEEP_EVIDENCE.tasbihOfFatimah },
    lordOfTheHeavens: { text: SLEEP_PRAYERS.lordOfTheHeavens, evidence: SLEEP_EVIDENCE.lordOfTheHeavens },
    foodAndShelter: { text: SLEEP_PRAYERS.foodAndShelter, evidence: SLEEP_EVIDENCE.foodAndShelter },
    sajdah: { text: PASSAGES.sajdah, evidence: SLEEP_EVIDENCE.sajdahAndMulk },
    mulk: { text: PASSAGES.mulk, evidence: SLEEP_EVIDENCE.sajdahAndMulk },
    submission: { text: SLEEP_PRAYERS.submission, evidence: SLEEP_EVIDENCE.submission },
  };
}
