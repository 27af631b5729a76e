// The order and repeat count of each card, after Hisn al-Muslim 75-111. It holds no text, since start-up imports it.
import type { Collection } from '../../Rules/adhkar/collections';
import type { DhikrCard } from './types';

const MORNING_AND_EVENING_REPEATS = [
  ['ayatAlKursi', 1],
  ['ikhlas', 3],
  ['falaq', 3],
  ['nas', 3],
  ['kingdom', 1],
  ['byYouWeLive', 1],
  ['sayyidAlIstighfar', 1],
  ['witness', 4],
  ['blessings', 1],
  ['wellbeing', 3],
  ['sufficiency', 7],
  ['pardon', 1],
  ['knowerOfTheUnseen', 1],
  ['nothingHarms', 3],
  ['contentment', 3],
  ['everLiving', 1],
  ['lordOfTheWorlds', 1],
  ['fitrah', 1],
  ['tasbihWithPraise', 100],
  ['tahlilTen', 10],
] as const;

function createCards<Key extends string>(
  collection: Collection,
  repeats: (readonly [Key, number])[],
): DhikrCard<Key>[] {
  return repeats.map(([key, repeat], index) => ({
    id: `${collection}:${key}`,
    key,
    collection,
    order: index + 1,
    repeat,
  }));
}

export const CARDS = {
  morning: createCards('morning', [
    ...MORNING_AND_EVENING_REPEATS,
    ['tahlilHundred', 100],
    ['numberOfHisCreation', 3],
    ['usefulKnowledge', 1],
    ['istighfar', 100],
    ['salawat', 10],
  ]),
  evening: createCards('evening', [...MORNING_AND_EVENING_REPEATS, ['perfectWords', 3], ['salawat', 10]]),
  sleep: createCards('sleep', [
    ['ikhlasAtBedtime', 3],
    ['falaqAtBedtime', 3],
    ['nasAtBedtime', 3],
    ['ayatAlKursiAtBedtime', 1],
    ['endOfAlBaqarah', 1],
    ['lyingDown', 1],
    ['creatorOfMySoul', 1],
    ['shieldMe', 3],
    ['inYourName', 1],
    ['tasbih', 33],
    ['tahmid', 33],
    ['takbir', 34],
    ['lordOfTheHeavens', 1],
    ['foodAndShelter', 1],
    ['knowerOfTheUnseen', 1],
    ['sajdah', 1],
    ['mulk', 1],
    // Bukhari 6311 makes these the last words before sleep.
    ['submission', 1],
  ]),
};

export type DhikrKey = (typeof CARDS)[Collection][number]['key'];
