// A plain record of what the user did. It shares no reducer, query, date or streak logic with the app.
import { CARDS } from '../../../Content/Adhkar/cards';
import type { Collection } from '../../../Rules/adhkar/collections';
import { DEFAULT_ALERT_SETTINGS, type AlertSettings } from '../../../Rules/alerts/settings';
import { DAY_MS, type IsoDate } from '../../../Rules/dates';
import { DEFAULT_PRAYER_SETTINGS } from '../../../Rules/prayer/settings';
import type { Location, PrayerSettings } from '../../../Rules/prayer/types';
import { DEFAULT_PREFERENCES, type Preferences } from '../../../Rules/preferences';
import type { Bookmark } from '../../../Rules/quran/bookmarks';
import type { VerseReference } from '../../../Rules/quran/verseReference';
import type { UserAction } from './userActions';

interface DayModel {
  tapCountsByCardId: Record<string, number>;
  completedCollections: Set<Collection>;
  tasbihTotal: number;
}

export interface UserModel extends AlertSettings {
  days: Record<IsoDate, DayModel>;
  tasbihTapCount: number;
  position: VerseReference | null;
  bookmarks: Bookmark[];
  location: Location | null;
  preferences: Preferences;
  prayerSettings: PrayerSettings;
}

export function createUserModel(): UserModel {
  return {
    ...DEFAULT_ALERT_SETTINGS,
    days: {},
    tasbihTapCount: 0,
    position: null,
    bookmarks: [],
    location: null,
    preferences: DEFAULT_PREFERENCES,
    prayerSettings: DEFAULT_PRAYER_SETTINGS,
  };
}

export function shiftDate(date: IsoDate, dayCount: number): IsoDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

const dateFormatsByTimeZone: Record<string, Intl.DateTimeFormat> = {};

export function getLocalDate(timestamp: number, timeZone: string): IsoDate {
  // The sv-SE locale formats a date as YYYY-MM-DD.
  dateFormatsByTimeZone[timeZone] ??= new Intl.DateTimeFormat('sv-SE', { timeZone });
  return dateFormatsByTimeZone[timeZone].format(timestamp);
}

export function getDayModel({ days }: UserModel, date: IsoDate): DayModel {
  days[date] ??= { tapCountsByCardId: {}, completedCollections: new Set(), tasbihTotal: 0 };
  return days[date];
}

function getDayNumber(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

export function getExpectedStreak({ days }: UserModel, today: IsoDate) {
  const completedDates = Object.keys(days).filter((date) => days[date]!.completedCollections.size > 0);
  const runs: number[][] = [];
  for (const dayNumber of completedDates.sort().map(getDayNumber)) {
    const lastRun = runs.at(-1);
    if (lastRun?.at(-1) === dayNumber - 1) lastRun.push(dayNumber);
    else runs.push([dayNumber]);
  }
  const todayNumber = getDayNumber(today);
  const currentRun = runs.find((run) => run.includes(todayNumber) || run.includes(todayNumber - 1));
  return { current: currentRun?.length ?? 0, best: Math.max(0, ...runs.map((run) => run.length)) };
}

function addCardTaps(day: DayModel, collection: Collection, cardId: string, tapCount: number): void {
  day.tapCountsByCardId[cardId] = (day.tapCountsByCardId[cardId] ?? 0) + tapCount;
  const isComplete = CARDS[collection].every(({ id, repeat }) => day.tapCountsByCardId[id] === repeat);
  if (isComplete) day.completedCollections.add(collection);
}

function omitVerse(bookmarks: Bookmark[], { surah, verse }: VerseReference): Bookmark[] {
  return bookmarks.filter((bookmark) => bookmark.surah !== surah || bookmark.verse !== verse);
}

export function recordUserAction(model: UserModel, action: UserAction, today: IsoDate): void {
  const day = getDayModel(model, today);
  switch (action.kind) {
    case 'tapCard':
      addCardTaps(day, action.collection, action.cardId, 1);
      break;
    case 'undoCardTap':
      addCardTaps(day, action.collection, action.cardId, -1);
      break;
    case 'tapTasbih':
      day.tasbihTotal += 1;
      model.tasbihTapCount += 1;
      break;
    case 'undoTasbihTap':
      day.tasbihTotal -= 1;
      model.tasbihTapCount -= 1;
      break;
    case 'resetTasbih':
      model.tasbihTapCount = 0;
      break;
    case 'jumpToVerse':
    case 'scrollToVerse':
      model.position = action.position;
      break;
    case 'saveBookmark':
      model.bookmarks = [...omitVerse(model.bookmarks, action.bookmark), action.bookmark];
      break;
    case 'deleteBookmark':
      model.bookmarks = omitVerse(model.bookmarks, action.bookmark);
      break;
    case 'chooseLocation':
      model.location = action.location;
      break;
    case 'changePreferences':
      model.preferences = { ...model.preferences, ...action.changes };
      break;
    case 'changePrayerSettings':
      model.prayerSettings = { ...model.prayerSettings, ...action.changes };
      break;
    case 'changePrayerAlert':
      model.prayerAlerts = { ...model.prayerAlerts, [action.prayer]: action.changes };
      break;
    case 'changeReminder':
      model.reminders = { ...model.reminders, [action.collection]: action.changes };
      break;
  }
}
