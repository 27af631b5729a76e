// The user's data in one shape from two sources: as the app shows it, and as the model expects it.
import { CARDS } from '../../../Content/Adhkar/cards';
import { loadCompletions } from '../../../Database/queries/adhkar';
import { loadHistoryPage, loadWeekTotals } from '../../../Database/queries/tasbihHistory';
import { selectStreak, selectTodayProgress } from '../../../Redux/slices/adhkar';
import { getRemainingCount } from '../../../Rules/adhkar/progress';
import type { IsoDate } from '../../../Rules/dates';
import type { TestApp } from '../../support/testApp';
import { getDayModel, getExpectedStreak, shiftDate, type UserModel } from './userModel';

const ALL_CARDS = Object.values(CARDS).flat();
const WEEK_DAY_OFFSETS = [-6, -5, -4, -3, -2, -1, 0];

export async function readUserData({ store, database }: TestApp) {
  const state = store.getState();
  const progress = selectTodayProgress(state);
  const weekTotals = await database.runQuery((sql) => loadWeekTotals(sql, state.device.today));
  return {
    remainingCounts: ALL_CARDS.map((card) => getRemainingCount(card, progress)),
    completedCollections: [...progress.completedCollections].sort(),
    streak: selectStreak(state),
    tasbih: { tapCount: state.tasbih.counter.tapCount, weekTotals: weekTotals.map(({ total }) => total) },
    position: state.quran.position,
    bookmarks: state.quran.bookmarks,
    settings: {
      preferences: state.preferences,
      location: state.prayer.location,
      prayerSettings: state.prayer.settings,
      prayerAlerts: state.alerts.prayerAlerts,
      reminders: state.alerts.reminders,
    },
  };
}

export type UserData = Awaited<ReturnType<typeof readUserData>>;

export function getExpectedUserData(model: UserModel, today: IsoDate, timeZone: string): UserData {
  const { position, preferences, location, prayerSettings, prayerAlerts, reminders } = model;
  const day = getDayModel(model, today);
  const weekTotals = WEEK_DAY_OFFSETS.map((offset) => getDayModel(model, shiftDate(today, offset)).tasbihTotal);
  return {
    remainingCounts: ALL_CARDS.map(({ id, repeat }) => repeat - (day.tapCountsByCardId[id] ?? 0)),
    completedCollections: [...day.completedCollections].sort(),
    streak: getExpectedStreak(model, today, timeZone),
    tasbih: { tapCount: model.tasbihTapCount, weekTotals },
    position,
    bookmarks: [...model.bookmarks].sort((first, second) => first.surah - second.surah || first.verse - second.verse),
    settings: { preferences, location, prayerSettings, prayerAlerts, reminders },
  };
}

/** Returns one sorted line for each completion and for each date's tasbih total. */
export function readHistory({ database }: TestApp): Promise<string[]> {
  return database.runQuery(async (sql) => {
    const completions = await loadCompletions(sql, '2000-01-01', '2100-01-01');
    const lines = new Set(completions.map(({ date, collection }) => `${date} ${collection}`));
    let page = await loadHistoryPage(sql);
    while (page.length > 0) {
      for (const { date, dayTotal } of page) lines.add(`${date} tasbih ${dayTotal}`);
      page = await loadHistoryPage(sql, page.at(-1));
    }
    return [...lines].sort();
  });
}

export function getExpectedHistory({ days }: UserModel): string[] {
  const lines: string[] = [];
  for (const [date, { completedCollections, tasbihTotal }] of Object.entries(days)) {
    for (const collection of completedCollections) lines.push(`${date} ${collection}`);
    if (tasbihTotal > 0) lines.push(`${date} tasbih ${tasbihTotal}`);
  }
  return lines.sort();
}
