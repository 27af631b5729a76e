// Stores the alert settings, and rebuilds the scheduled alerts whenever an input of their plan changes.
import { isAnyOf } from '@reduxjs/toolkit';
import { savePrayerAlert, saveReminder } from '../../Database/queries/alerts';
import { rebuildAlerts } from '../thunks/rebuildAlerts';
import { dataReset, persistChange } from '../persistence';
import { selectCompletedCollections } from '../slices/adhkar';
import { alertPermissionAnswered, prayerAlertChanged, reminderChanged } from '../slices/alerts';
import { appForegrounded, clockSetBack } from '../slices/device';
import { selectLocale } from '../slices/preferences';
import { requestAlertPermission } from '../thunks/alertPermission';
import type { RootState, StartListening } from '../types';

const PLAN_INPUT_SELECTORS: ((state: RootState) => unknown)[] = [
  (state) => state.alerts.prayerAlerts,
  (state) => state.alerts.reminders,
  (state) => state.prayer.location,
  (state) => state.prayer.settings,
  (state) => state.device.timeZone,
  (state) => state.device.today,
  selectCompletedCollections,
  selectLocale,
];

const isRebuildAction = isAnyOf(appForegrounded, clockSetBack, alertPermissionAnswered, dataReset);

export function addAlertsListeners(startListening: StartListening): void {
  startListening({
    actionCreator: prayerAlertChanged,
    effect: async ({ payload: { prayer } }, { dispatch, getState }) => {
      const prayerAlert = getState().alerts.prayerAlerts[prayer];
      await dispatch(persistChange((sql) => savePrayerAlert(sql, prayer, prayerAlert)));
    },
  });

  startListening({
    actionCreator: reminderChanged,
    effect: async ({ payload: { collection } }, { dispatch, getState }) => {
      const reminder = getState().alerts.reminders[collection];
      await dispatch(persistChange((sql) => saveReminder(sql, collection, reminder)));
    },
  });

  startListening({
    predicate: (action, state) =>
      (prayerAlertChanged.match(action) || reminderChanged.match(action)) &&
      action.payload.changes.enabled === true &&
      state.alerts.permission === 'undetermined',
    effect: (_action, { dispatch }) => dispatch(requestAlertPermission()),
  });

  startListening({
    predicate: (action, state, previousState) =>
      isRebuildAction(action) || PLAN_INPUT_SELECTORS.some((select) => select(state) !== select(previousState)),
    effect: (action, { dispatch }) => dispatch(rebuildAlerts({ shouldCancelAll: dataReset.match(action) })),
  });
}
