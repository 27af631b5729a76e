// What the device currently reports: date, zone, language, connection and foreground state. None of it is stored.
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { IsoDate } from '../../Rules/dates';
import type { Language } from '../../Rules/preferences';

export interface DeviceState {
  /** The calendar date in the device's zone. */
  today: IsoDate;
  timeZone: string;
  language: Language;
  uses24HourClock: boolean;
  isOnline: boolean;
  isForeground: boolean;
}

// createAppStore replaces the date, zone and locale with the device's before anything reads them.
const initialState: DeviceState = {
  today: '1970-01-01',
  timeZone: 'UTC',
  language: 'en',
  uses24HourClock: false,
  isOnline: true,
  isForeground: false,
};

export const clockSetBack = createAction('device/clockSetBack');

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    dayChanged(state, action: PayloadAction<IsoDate>) {
      state.today = action.payload;
    },
    timeZoneChanged(state, action: PayloadAction<string>) {
      state.timeZone = action.payload;
    },
    systemLocaleRead(state, action: PayloadAction<Pick<DeviceState, 'language' | 'uses24HourClock'>>) {
      Object.assign(state, action.payload);
    },
    connectionChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    appForegrounded(state) {
      state.isForeground = true;
    },
    appBackgrounded(state) {
      state.isForeground = false;
    },
  },
});

export const { dayChanged, timeZoneChanged, systemLocaleRead, connectionChanged, appForegrounded, appBackgrounded } =
  deviceSlice.actions;
