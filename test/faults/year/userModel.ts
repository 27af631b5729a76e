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
  /** The device's time zone at each completion. */
  completionTimeZones: string[];
  tasbihTotal: number;
}

export interface UserModel extends AlertSettings {
  days: Record<IsoDate, DayModel>;
  /** Dates that the date line skipped between two completed dates. */
  skippedDates: Set<IsoDate>;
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
    skippedDates: new Set(),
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
const offsetFormatsByTimeZone: Record<string, Intl.DateTimeFormat> = {};

export function getLocalDate(timestamp: number, timeZone: string): IsoDate {
  // The sv-SE locale formats a date as YYYY-MM-DD.
  dateFormatsByTimeZone[timeZone] ??= new Intl.DateTimeFormat('sv-SE', { timeZone });
  return dateFormatsByTimeZone[timeZone].format(timestamp);
}

export function getDayModel({ days }: UserModel, date: IsoDate): DayModel {
  days[date] ??= { tapCountsByCardId: {}, completedCollections: new Set(), completionTimeZones: [], tasbihTotal: 0 };
  return days[date];
}

/** Supports whole-hour offsets only, which every zone of the itinerary has. */
function getUtcOffsetHours(date: IsoDate, timeZone: string): number {
  offsetFormatsByTimeZone[timeZone] ??= new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'shortOffset' });
  const [, offset] = offsetFormatsByTimeZone[timeZone].format(Date.parse(date)).split('GMT');
  return Number(offset);
}

function isDateCompleted({ days }: UserModel, date: IsoDate): boolean {
  return (days[date]?.completedCollections.size ?? 0) > 0;
}

/** Returns whether yesterday has no completion and the date before it has one from a zone 12 or more hours behind. */
function wasYesterdaySkipped(model: UserModel, today: IsoDate, timeZone: string): boolean {
  if (isDateCompleted(model, shiftDate(today, -1))) return false;
  const departureDate = shiftDate(today, -2);
  return getDayModel(model, departureDate).completionTimeZones.some(
    (departureZone) => getUtcOffsetHours(today, timeZone) - getUtcOffsetHours(departureDate, departureZone) >= 12,
  );
}

function getDayNumber(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

export function getExpectedStreak(model: UserModel, today: IsoDate, timeZone: string) {
  const completedDates = Object.keys(model.days).filter((date) => isDateCompleted(model, date));
  const skippedDayNumbers = [...model.skippedDates].map(getDayNumber);
  const runs: number[][] = [];
  for (const dayNumber of completedDates.sort().map(getDayNumber)) {
    const lastRun = runs.at(-1);
    const maxInterval = skippedDayNumbers.includes(dayNumber - 1) ? 2 : 1;
    if (lastRun && dayNumber - lastRun.at(-1)! <= maxInterval) lastRun.push(dayNumber);
    else runs.push([dayNumber]);
  }
  const todayNumber = getDayNumber(today);
  const previousDayNumber = todayNumber - (wasYesterdaySkipped(model, today, timeZone) ? 2 : 1);
  const currentRun = runs.findLast((run) => run[0]! <= todayNumber && run.at(-1)! >= previousDayNumber);
  return { current: currentRun?.length ?? 0, best: Math.max(0, ...runs.map((run) => run.length)) };
}

function addCardTaps(day: DayModel, cardId: string, tapCount: number): void {
  day.tapCountsByCardId[cardId] = (day.tapCountsByCardId[cardId] ?? 0) + tapCount;
}

function recordNewCompletion(model: UserModel, collection: Collection, today: IsoDate, timeZone: string): void {
  const day = getDayModel(model, today);
  const isComplete = CARDS[collection].every(({ id, repeat }) => day.tapCountsByCardId[id] === repeat);
  if (!isComplete || day.completedCollections.has(collection)) return;
  if (!isDateCompleted(model, today) && wasYesterdaySkipped(model, today, timeZone)) {
    model.skippedDates.add(shiftDate(today, -1));
  }
  day.completedCollections.add(collection);
  day.completionTimeZones.push(timeZone);
}

function omitVerse(bookmarks: Bookmark[], { surah, verse }: VerseReference): Bookmark[] {
  return bookmarks.filter((bookmark) => bookmark.surah !== surah || bookmark.verse !== verse);
}

export function recordUserAction(model: UserModel, action: UserAction, today: IsoDate, timeZone: string): void {
  const day = getDayModel(model, today);
  switch (action.kind) {
    case 'tapCard':
      addCardTaps(day, action.cardId, 1);
      recordNewCompletion(model, action.collection, today, timeZone);
      break;
    case 'undoCardTap':
      addCardTaps(day, action.cardId, -1);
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
