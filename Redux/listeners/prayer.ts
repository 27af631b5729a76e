// Stores each change of the location and of the prayer settings.
import { isAnyOf } from '@reduxjs/toolkit';
import { saveLocation, savePrayerSettings } from '../../Database/queries/prayer';
import { persistChange } from '../persistence';
import { invitationDismissed, locationChosen, prayerSettingsChanged, timeZoneAcknowledged } from '../slices/prayer';
import type { StartListening } from '../types';

export function addPrayerListeners(startListening: StartListening): void {
  // Choosing a location acknowledges the device's zone. The next listener then stores both in one row.
  startListening({
    actionCreator: locationChosen,
    effect: (_action, { dispatch, getState }) => {
      dispatch(timeZoneAcknowledged(getState().device.timeZone));
    },
  });

  startListening({
    actionCreator: timeZoneAcknowledged,
    effect: async ({ payload: timeZone }, { dispatch, getState }) => {
      const { location } = getState().prayer;
      if (location) await dispatch(persistChange((sql) => saveLocation(sql, location, timeZone)));
    },
  });

  startListening({
    matcher: isAnyOf(prayerSettingsChanged, invitationDismissed),
    effect: async (_action, { dispatch, getState }) => {
      const { settings, dismissedInvitations } = getState().prayer;
      await dispatch(persistChange((sql) => savePrayerSettings(sql, settings, dismissedInvitations)));
    },
  });
}
