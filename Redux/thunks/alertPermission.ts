// Requests the notification permission.
import { getChannelNames } from '../../Language/alertContent';
import { alertPermissionAnswered, scheduleStatusChanged } from '../slices/alerts';
import { selectLocale } from '../slices/preferences';
import type { AppThunk } from '../types';

/** Shows the system's permission prompt, unless the user has already answered it. Never rejects. */
export function requestAlertPermission(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services: { scheduler } }) => {
    try {
      await scheduler.configureChannels(getChannelNames(selectLocale(getState())));
      dispatch(alertPermissionAnswered(await scheduler.requestPermission()));
    } catch {
      dispatch(scheduleStatusChanged({ kind: 'failed' }));
    }
  };
}
