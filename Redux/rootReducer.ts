// Combines the slices, and applies the two actions that replace state across all of them.
import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';
import type { StoredState } from '../Database/storedState';
import { dataReset, storedStateLoaded } from './persistence';
import { adhkarSlice } from './slices/adhkar';
import { alertsSlice } from './slices/alerts';
import { assistantSlice } from './slices/assistant';
import { deviceSlice } from './slices/device';
import { downloadsSlice } from './slices/downloads';
import { memorizationSlice } from './slices/memorization';
import { prayerSlice } from './slices/prayer';
import { preferencesSlice } from './slices/preferences';
import { quranSlice } from './slices/quran';
import { recitationSlice } from './slices/recitation';
import { tasbihSlice } from './slices/tasbih';
import type { RootState } from './types';

export const sliceReducer = combineSlices(
  adhkarSlice,
  alertsSlice,
  assistantSlice,
  deviceSlice,
  downloadsSlice,
  memorizationSlice,
  prayerSlice,
  preferencesSlice,
  quranSlice,
  recitationSlice,
  tasbihSlice,
);

/** Overwrites the stored fields of each slice and keeps its transient ones. */
export function mergeStoredState(state: RootState, storedState: StoredState): RootState {
  const sliceNames = Object.keys(storedState) as (keyof StoredState)[];
  const mergedSlices = sliceNames.map((name) => [name, { ...state[name], ...storedState[name] }]);
  return { ...state, ...Object.fromEntries(mergedSlices) };
}

export function rootReducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (state && dataReset.match(action)) {
    return mergeStoredState(sliceReducer({ device: state.device }, action), action.payload);
  }
  if (state && storedStateLoaded.match(action)) {
    return sliceReducer(mergeStoredState(state, action.payload), action);
  }
  return sliceReducer(state, action);
}
