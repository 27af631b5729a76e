// The background task that extends the scheduled alerts.
import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundAlerts } from '../../Adapters/backgroundAlerts';
import { DAY_MS } from '../../Rules/dates';
import { findPendingAlert, startCairoApp } from '../alerts/support';
import type { TestServices } from '../support/testApp';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

/** Runs the task as a new process does: with a new store and no screen. */
function runBackgroundTask(services: TestServices) {
  registerBackgroundAlerts({ ...services });
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  return executeTask({ data: null, error: null, executionInfo: { eventId: '1', taskName } });
}

test('schedules seven days from the time of the run', async () => {
  const app = await startCairoApp();
  app.services.clock.setTime(app.services.clock.getTime() + 5 * DAY_MS);
  await runBackgroundTask(app.services);
  expect(await findPendingAlert(app, 'prayer-isha-2027-01-18')).toBeDefined();
});

test('reports a failed rebuild to the system', async () => {
  const { services } = await startCairoApp();
  jest.spyOn(services.scheduler, 'pending').mockRejectedValue(new Error('pending failed'));
  expect(await runBackgroundTask(services)).toBe(BackgroundTaskResult.Failed);
});
