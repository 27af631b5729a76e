// The alert and reminder settings, the notification permission, and the result of the last rebuild.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Collection } from '../../Rules/adhkar/collections';
import {
  DEFAULT_ALERT_SETTINGS,
  type AlertSettings,
  type PrayerAlert,
  type Reminder,
} from '../../Rules/alerts/settings';
import type { Prayer } from '../../Rules/prayer/types';
import type { PermissionStatus } from '../../Services/types';
import type { RootState } from '../types';

export type AlertScheduleStatus =
  | { kind: 'checking' | 'empty' | 'failed' }
  /** `lastAlertTime` is in epoch milliseconds. */
  | { kind: 'scheduled'; lastAlertTime: number };

export interface AlertsState extends AlertSettings {
  /** Null until it has been read. */
  permission: PermissionStatus | null;
  scheduleStatus: AlertScheduleStatus;
}

const initialState: AlertsState = { ...DEFAULT_ALERT_SETTINGS, permission: null, scheduleStatus: { kind: 'checking' } };

export const alertsSlice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    prayerAlertChanged(state, { payload }: PayloadAction<{ prayer: Prayer; changes: Partial<PrayerAlert> }>) {
      Object.assign(state.prayerAlerts[payload.prayer], payload.changes);
    },
    reminderChanged(state, { payload }: PayloadAction<{ collection: Collection; changes: Partial<Reminder> }>) {
      Object.assign(state.reminders[payload.collection], payload.changes);
    },
    alertPermissionRead(state, { payload }: PayloadAction<PermissionStatus>) {
      state.permission = payload;
    },
    alertPermissionAnswered(state, { payload }: PayloadAction<PermissionStatus>) {
      state.permission = payload;
    },
    scheduleStatusChanged(state, { payload }: PayloadAction<AlertScheduleStatus>) {
      state.scheduleStatus = payload;
    },
  },
});

export const {
  prayerAlertChanged,
  reminderChanged,
  alertPermissionRead,
  alertPermissionAnswered,
  scheduleStatusChanged,
} = alertsSlice.actions;

/** Returns the reason that alerts cannot be delivered, or null if none is known. */
export function selectAlertProblem({ alerts }: RootState): Exclude<PermissionStatus, 'granted'> | 'failed' | null {
  if (alerts.permission !== null && alerts.permission !== 'granted') return alerts.permission;
  return alerts.scheduleStatus.kind === 'failed' ? 'failed' : null;
}
