// Reads the part of the Redux state that is stored. Histories stay in SQL and are read a page at a time.
import type { IsoDate } from '../Rules/dates';
import type { Sql } from '../Services/Sql';
import { loadAdhkarState } from './queries/adhkar';
import { loadAlertsState } from './queries/alerts';
import { loadPrayerState } from './queries/prayer';
import { loadQuranState } from './queries/quran';
import { loadRecitationState } from './queries/recitation';
import { loadTasbihState } from './queries/tasbih';
import { loadPreferences } from './queries/preferences';

export async function loadStoredState(sql: Sql, today: IsoDate) {
  return {
    preferences: await loadPreferences(sql),
    adhkar: await loadAdhkarState(sql, today),
    alerts: await loadAlertsState(sql),
    prayer: await loadPrayerState(sql),
    quran: await loadQuranState(sql),
    recitation: await loadRecitationState(sql),
    tasbih: await loadTasbihState(sql),
  };
}

export type StoredState = Awaited<ReturnType<typeof loadStoredState>>;
