// Keeps the device slice current. The clock is checked each minute, in the foreground only.
import { getIsoDate, MINUTE_MS } from '../../Rules/dates';
import { watchClockTicks } from '../../Rules/clockTicks';
import type { Services } from '../../Services/Services';
import type { Unsubscribe } from '../../Services/types';
import {
  appBackgrounded,
  appForegrounded,
  clockSetBack,
  connectionChanged,
  dayChanged,
  systemLocaleRead,
  timeZoneChanged,
} from '../slices/device';
import type { AppThunk } from '../types';

export function readDeviceSettings({ clock, device }: Services) {
  const timeZone = clock.getTimeZone();
  return {
    timeZone,
    today: getIsoDate(clock.getTime(), timeZone),
    language: device.getLanguage(),
    uses24HourClock: device.uses24HourClock(),
  };
}

/** Dispatches `timeZoneChanged` and `dayChanged` if the device's zone or date differs from the store's. */
export function refreshDeviceState(): AppThunk {
  return (dispatch, getState, { services }) => {
    const { timeZone, today, ...systemLocale } = readDeviceSettings(services);
    dispatch(systemLocaleRead(systemLocale));
    if (timeZone !== getState().device.timeZone) dispatch(timeZoneChanged(timeZone));
    if (today !== getState().device.today) dispatch(dayChanged(today));
  };
}

function watchClock(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { services: { clock } }) => {
    let previousTime = clock.getTime();
    return watchClockTicks(clock, MINUTE_MS, () => {
      dispatch(refreshDeviceState());
      const time = clock.getTime();
      if (time < previousTime) dispatch(clockSetBack());
      previousTime = time;
    });
  };
}

export function watchDevice(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { services }) => {
    let stopClockTicks: Unsubscribe | undefined;

    const stopLifecycle = services.lifecycle.watchForeground((isForeground) => {
      stopClockTicks?.();
      if (isForeground) {
        dispatch(refreshDeviceState());
        stopClockTicks = dispatch(watchClock());
      }
      if (isForeground !== getState().device.isForeground) {
        dispatch(isForeground ? appForegrounded() : appBackgrounded());
      }
    });
    const stopNetwork = services.network.watchConnection((isOnline) => dispatch(connectionChanged(isOnline)));

    return () => {
      stopClockTicks?.();
      stopLifecycle();
      stopNetwork();
    };
  };
}
