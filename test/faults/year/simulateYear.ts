// Runs a year of use through the real store, and records what the app holds beside what the model expects.
import { isDeepStrictEqual } from 'node:util';
import { refreshDeviceState } from '../../../Redux/thunks/watchDevice';
import type { ScheduledAlert } from '../../../Rules/alerts/scheduledAlert';
import { createTestServices, flushPromises } from '../../support/testApp';
import { startAppProcess, type KillTarget } from '../appProcess';
import { generateAdhkarActivity, generateOtherActivity } from './activities';
import { findAlertErrors } from './expectedAlerts';
import { createRandom } from './random';
import { dispatchUserAction, type UserAction } from './userActions';
import { getExpectedHistory, getExpectedUserData, readHistory, readUserData, type UserData } from './userData';
import { createUserModel, getLocalDate, recordUserAction } from './userModel';
import { generateVisits, type Visit } from './visits';

interface Checkpoint extends ReturnType<typeof findAlertErrors> {
  label: string;
  actual: UserData;
  expected: UserData;
}

const KILL_PROBABILITY = 0.2;
/** After one of these, an alert that was already delivered can be due again at its new time. */
const RESCHEDULING_ACTIONS: UserAction['kind'][] = ['chooseLocation', 'changePrayerSettings', 'changeReminder'];

export async function simulateYear(seed: number) {
  const random = createRandom(seed);
  const model = createUserModel();
  const services = createTestServices();
  const { clock, lifecycle, scheduler, sqlFile } = services;
  const checkpoints: Checkpoint[] = [];
  /** The delivered alerts. A new period starts when the user moves the clock back, travels or changes an alert's time. */
  const deliveryPeriods: ScheduledAlert[][] = [[]];
  const faultCounts = { database: 0, scheduler: 0, fullDisk: 0 };

  scheduler.setPermission('granted');
  let app = await startAppProcess(services);

  const getToday = () => getLocalDate(clock.getTime(), clock.getTimeZone());

  async function restartApp(): Promise<void> {
    app.killProcess();
    app = await startAppProcess(services);
  }

  async function addCheckpoint(event: string): Promise<void> {
    checkpoints.push({
      label: `${new Date(clock.getTime()).toISOString()} in ${clock.getTimeZone()}, after ${event}`,
      actual: await readUserData(app),
      expected: getExpectedUserData(model, getToday(), clock.getTimeZone()),
      ...findAlertErrors(model, await scheduler.pending(), clock),
    });
  }

  async function dispatchActions(actions: UserAction[]): Promise<void> {
    for (const action of actions) {
      if (app.isKilled()) break;
      dispatchUserAction(app.store.dispatch, action);
      // Queued writes advance one step, so later actions arrive while earlier ones are being written.
      await Promise.resolve();
    }
    await flushPromises();
  }

  function recordActions(actions: UserAction[]): void {
    for (const action of actions) recordUserAction(model, action, getToday(), clock.getTimeZone());
  }

  /** A kill may lose the end of an activity, but never an earlier action or a part of one. */
  async function recordStoredActions(actions: UserAction[]): Promise<void> {
    const storedData = await readUserData(app);
    for (const action of actions) {
      if (isDeepStrictEqual(storedData, getExpectedUserData(model, getToday(), clock.getTimeZone()))) return;
      recordUserAction(model, action, getToday(), clock.getTimeZone());
    }
  }

  async function runKilledActivity(actions: UserAction[], target: KillTarget): Promise<void> {
    app.killAfterCalls(target, random.getInteger(0, target === 'database' ? 2 + actions.length / 2 : 6));
    await dispatchActions(actions);
    const wasInterrupted = app.isKilled();
    await restartApp();
    if (wasInterrupted) {
      faultCounts[target] += 1;
      await recordStoredActions(actions);
    } else {
      recordActions(actions);
    }
  }

  async function runActivity(actions: UserAction[]): Promise<void> {
    const { kind } = actions[0]!;
    if (RESCHEDULING_ACTIONS.includes(kind)) deliveryPeriods.push([]);

    if (sqlFile.isDiskFull()) {
      faultCounts.fullDisk += 1;
      await dispatchActions(actions);
      await addCheckpoint(`${kind} on a full disk`);
    } else if (random.getBoolean(KILL_PROBABILITY)) {
      await runKilledActivity(actions, random.chooseItem(['database', 'scheduler'] as const));
      await addCheckpoint(`${kind} and a kill`);
    } else {
      await dispatchActions(actions);
      recordActions(actions);
      await addCheckpoint(kind);
    }
  }

  async function openApp({ deviceTime, location, isDiskFull, previousAppState }: Visit): Promise<void> {
    if (previousAppState === 'background') lifecycle.setForeground(false);
    const canRepeatAlerts = deviceTime < clock.getTime() || location.timeZone !== clock.getTimeZone();
    clock.setTime(deviceTime);
    clock.setTimeZone(location.timeZone);
    sqlFile.setDiskFull(isDiskFull);
    deliveryPeriods.at(-1)!.push(...scheduler.takeDeliveredAlerts());
    if (canRepeatAlerts) deliveryPeriods.push([]);

    if (previousAppState === 'killed') await restartApp();
    else if (previousAppState === 'background') lifecycle.setForeground(true);
    else app.store.dispatch(refreshDeviceState());
    await flushPromises();
    await addCheckpoint(`opening from state "${previousAppState}"`);
  }

  try {
    for (const visit of generateVisits(random)) {
      await openApp(visit);
      if (model.location !== visit.location) await runActivity([{ kind: 'chooseLocation', location: visit.location }]);
      await runActivity(generateAdhkarActivity(random, model, getToday()));
      await runActivity(generateOtherActivity(random, model));
    }
    await restartApp();
    const history = { actual: await readHistory(app), expected: getExpectedHistory(model) };
    return { checkpoints, deliveryPeriods, faultCounts, history, skippedDateCount: model.skippedDates.size };
  } finally {
    app.killProcess();
  }
}

export type YearResult = Awaited<ReturnType<typeof simulateYear>>;
