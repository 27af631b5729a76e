// Extends the scheduled alerts from a background task, for users who rarely open the app.
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { rebuildAlerts } from '../Redux/thunks/rebuildAlerts';
import { refreshDeviceState } from '../Redux/thunks/watchDevice';
import type { Services } from '../Services/Services';
import { startApp } from '../start';

const TASK_NAME = 'rebuild-alerts';
const MIN_INTERVAL_MINUTES = 6 * 60;

/** Must be called at the top level of the entry point: a background launch mounts no component. */
export function registerBackgroundAlerts(services: Services): void {
  defineTask(TASK_NAME, async () => {
    const { store } = await startApp(services);
    // A store that outlived the last foreground session holds that session's date and time zone.
    store.dispatch(refreshDeviceState());
    await store.dispatch(rebuildAlerts());
    const hasFailed = store.getState().alerts.scheduleStatus.kind === 'failed';
    return hasFailed ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  });
  void registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}
