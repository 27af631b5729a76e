// The chosen location, the calculation settings, and the prompts about them that the user has answered.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_PRAYER_SETTINGS, findUnchosenSetting, type AmbiguousSetting } from '../../Rules/prayer/settings';
import type { Location, PrayerSettings } from '../../Rules/prayer/types';
import type { RootState } from '../types';

export interface PrayerState {
  location: Location | null;
  /** The device's zone when the location was last chosen or confirmed. */
  acknowledgedTimeZone: string | null;
  settings: PrayerSettings;
  /** The settings that the user has already been invited to choose. */
  dismissedInvitations: AmbiguousSetting[];
}

const initialState: PrayerState = {
  location: null,
  acknowledgedTimeZone: null,
  settings: DEFAULT_PRAYER_SETTINGS,
  dismissedInvitations: [],
};

export const prayerSlice = createSlice({
  name: 'prayer',
  initialState,
  reducers: {
    locationChosen(state, action: PayloadAction<Location>) {
      state.location = action.payload;
    },
    timeZoneAcknowledged(state, action: PayloadAction<string>) {
      state.acknowledgedTimeZone = action.payload;
    },
    prayerSettingsChanged(state, action: PayloadAction<Partial<PrayerSettings>>) {
      Object.assign(state.settings, action.payload);
    },
    invitationDismissed(state, action: PayloadAction<AmbiguousSetting>) {
      state.dismissedInvitations.push(action.payload);
    },
  },
});

export const { locationChosen, timeZoneAcknowledged, prayerSettingsChanged, invitationDismissed } = prayerSlice.actions;

/** Whether the device has moved to a zone other than the location's since the user last confirmed the location. */
export function selectHasTimeZoneChanged({ prayer, device }: RootState): boolean {
  const { location, acknowledgedTimeZone } = prayer;
  return location !== null && device.timeZone !== acknowledgedTimeZone && device.timeZone !== location.timeZone;
}

/** Returns the setting that the user should be invited to choose, or null. */
export function selectInvitedSetting({ prayer }: RootState): AmbiguousSetting | null {
  const setting = prayer.location && findUnchosenSetting(prayer.location.countryCode, prayer.settings);
  return setting && !prayer.dismissedInvitations.includes(setting) ? setting : null;
}
