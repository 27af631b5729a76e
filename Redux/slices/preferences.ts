// Display preferences, onboarding state and consent.
import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { createLocale } from '../../Language/locale';
import { clampFontScale, DEFAULT_PREFERENCES, type Language, type Preferences } from '../../Rules/preferences';
import type { RootState } from '../types';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
      state.fontScale = clampFontScale(state.fontScale);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;

export function selectLanguage(state: RootState): Language {
  return state.preferences.language ?? state.device.language;
}

export const selectLocale = createSelector(
  [selectLanguage, (state: RootState) => state.device.uses24HourClock],
  createLocale,
);
