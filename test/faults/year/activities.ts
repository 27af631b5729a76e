// Generates activities. An activity is a quick sequence of actions on one screen.
import { CARDS } from '../../../Content/Adhkar/cards';
import { getSurah } from '../../../Content/Quran/surahs';
import { COLLECTIONS } from '../../../Rules/adhkar/collections';
import { ALERT_SOUNDS } from '../../../Rules/alerts/scheduledAlert';
import type { IsoDate } from '../../../Rules/dates';
import { ASR_SCHOOLS, PRAYERS } from '../../../Rules/prayer/types';
import { ACCENTS, LANGUAGES } from '../../../Rules/preferences';
import type { Random } from './random';
import type { UserAction } from './userActions';
import { getDayModel, type UserModel } from './userModel';

/** Daylight saving skips or repeats 00:30 and 23:30 in Cairo, and 01:30 in London. */
const REMINDER_TIMES = ['00:30', '01:30', '06:30', '17:00', '23:30'];

function repeatAction(action: UserAction, count: number): UserAction[] {
  return Array.from({ length: count }, () => action);
}

export function generateAdhkarActivity(random: Random, model: UserModel, today: IsoDate): UserAction[] {
  // The sleep collection completes a day in the fewest taps.
  const collection = random.getBoolean(0.8) ? 'sleep' : random.chooseItem(COLLECTIONS);
  const actions: UserAction[] = [{ kind: 'openCollection', collection }];
  let tapLimit = random.getBoolean(0.7) ? Infinity : random.getInteger(1, 40);

  for (const [cardIndex, { id: cardId, repeat }] of CARDS[collection].entries()) {
    const tapCount = Math.min(tapLimit, repeat - (getDayModel(model, today).tapCountsByCardId[cardId] ?? 0));
    if (tapCount === 0) continue;
    const tap: UserAction = { kind: 'tapCard', collection, cardId };
    actions.push({ kind: 'showCard', cardIndex });
    if (random.getBoolean(0.05)) actions.push(tap, { kind: 'undoCardTap', collection, cardId });
    actions.push(...repeatAction(tap, tapCount));
    tapLimit -= tapCount;
  }
  return actions;
}

function generateTasbihActivity(random: Random): UserAction[] {
  const actions = repeatAction({ kind: 'tapTasbih' }, random.chooseItem([1, 2, 3, 7, 33, 40]));
  if (random.getBoolean(0.4)) actions.push({ kind: 'undoTasbihTap' });
  if (random.getBoolean(0.1)) actions.push({ kind: 'resetTasbih' });
  return actions;
}

function generateReadingActivity(random: Random): UserAction[] {
  const surah = random.getInteger(1, 114);
  const verse = random.getInteger(1, getSurah(surah).verseCount - 2);
  const actions: UserAction[] = [
    { kind: 'jumpToVerse', position: { surah, verse } },
    { kind: 'scrollToVerse', position: { surah, verse: verse + 1 } },
    { kind: 'scrollToVerse', position: { surah, verse: verse + 2 } },
  ];
  return actions.slice(0, random.getInteger(1, actions.length));
}

function generateBookmarkActivity(random: Random, { bookmarks }: UserModel): UserAction[] {
  if (bookmarks.length > 0 && random.getBoolean(0.3)) {
    return [{ kind: 'deleteBookmark', bookmark: random.chooseItem(bookmarks) }];
  }
  const bookmark = {
    id: `bookmark-${random.getInteger(1, 1_000_000_000)}`,
    // With so few verses, a new bookmark often replaces an earlier one.
    surah: random.getInteger(1, 4),
    verse: random.getInteger(1, 5),
    note: random.chooseItem([null, 'للمراجعة', "Friday's lesson"]),
    createdAt: '2027-01-01T00:00:00.000Z',
  };
  return [{ kind: 'saveBookmark', bookmark }];
}

function generateSettingsActivity(random: Random, { prayerSettings }: UserModel): UserAction[] {
  const { getBoolean, getInteger, chooseItem } = random;
  const choices: UserAction[] = [
    { kind: 'changePreferences', changes: { language: chooseItem(LANGUAGES), accent: chooseItem(ACCENTS) } },
    {
      kind: 'changePrayerSettings',
      changes: {
        asrSchool: chooseItem(ASR_SCHOOLS),
        adjustments: { ...prayerSettings.adjustments, fajr: getInteger(-10, 10) },
      },
    },
    {
      kind: 'changePrayerAlert',
      prayer: chooseItem(PRAYERS),
      changes: { enabled: getBoolean(0.8), sound: chooseItem(ALERT_SOUNDS) },
    },
    {
      kind: 'changeReminder',
      collection: chooseItem(COLLECTIONS),
      changes: { enabled: getBoolean(0.8), time: chooseItem(REMINDER_TIMES), isAfterPrayer: getBoolean(0.3) },
    },
  ];
  return [chooseItem(choices)];
}

export function generateOtherActivity(random: Random, model: UserModel): UserAction[] {
  const generateActivity = random.chooseItem([
    generateTasbihActivity,
    generateReadingActivity,
    generateBookmarkActivity,
    generateSettingsActivity,
  ]);
  return generateActivity(random, model);
}
