// Reconciles the scheduler's pending alerts with the plan.
import { diffAlerts } from '../../Rules/alerts/difference';
import { planAlerts, type AlertPlanInput, type PlannedAlert } from '../../Rules/alerts/plan';
import type { ScheduledAlert } from '../../Rules/alerts/scheduledAlert';
import type { Services } from '../../Services/Services';
import { selectCompletedCollections } from '../slices/adhkar';
import { alertPermissionRead, scheduleStatusChanged, type AlertScheduleStatus } from '../slices/alerts';
import { selectLocale } from '../slices/preferences';
import type { AppThunk, RootState, StoreContext } from '../types';
import { getAlertContent, getChannelNames } from '../../Language/alertContent';

const lastRebuilds = new WeakMap<StoreContext, Promise<void>>();
/** The rebuilds that have not read the state yet. */
const queuedRebuilds = new WeakSet<Promise<void>>();

function selectPlanInput(state: RootState, now: number): AlertPlanInput {
  return {
    now,
    deviceTimeZone: state.device.timeZone,
    location: state.prayer.location,
    prayerSettings: state.prayer.settings,
    prayerAlerts: state.alerts.prayerAlerts,
    reminders: state.alerts.reminders,
    completion: { date: state.device.today, collections: selectCompletedCollections(state) },
  };
}

/** Continues after a failure, so that one rejected alert does not drop the later ones. Returns the failure count. */
async function scheduleAlerts(alerts: ScheduledAlert[], { scheduler, clock }: Services): Promise<number> {
  let failureCount = 0;
  for (const { id, date, sound, content } of alerts) {
    // iOS rejects a date that has passed since the plan was made.
    if (date.getTime() <= clock.getTime()) continue;
    try {
      await scheduler.schedule(id, date, sound, content);
    } catch {
      failureCount += 1;
    }
  }
  return failureCount;
}

function getPlanStatus(plan: PlannedAlert[]): AlertScheduleStatus {
  const lastAlert = plan.filter(({ subject }) => subject.kind !== 'renewal').at(-1);
  return lastAlert ? { kind: 'scheduled', lastAlertTime: lastAlert.time } : { kind: 'empty' };
}

function applyPlan(): AppThunk<Promise<AlertScheduleStatus>> {
  return async (dispatch, getState, { services }) => {
    const { scheduler, clock, alertSounds } = services;
    const permission = await scheduler.getPermission();
    dispatch(alertPermissionRead(permission));
    if (permission === 'unsupported') return { kind: 'empty' };

    const locale = selectLocale(getState());
    await scheduler.configureChannels(getChannelNames(locale));
    const pendingAlerts = await scheduler.pending();

    const now = clock.getTime();
    const plan = planAlerts(selectPlanInput(getState(), now));
    const plannedAlerts = plan.map((alert) => ({
      id: alert.id,
      date: new Date(alert.time),
      sound: alert.sound,
      content: getAlertContent(alert, locale, alertSounds),
    }));
    const { removed, changed } = diffAlerts(pendingAlerts, plannedAlerts, now);

    for (const { id } of removed) await scheduler.cancel(id);
    if (permission !== 'granted') {
      // These cannot be replaced, and would be delivered stale if the user granted permission in the system settings.
      const staleAlerts = pendingAlerts.filter(({ id }) => changed.some((alert) => alert.id === id));
      for (const { id } of staleAlerts) await scheduler.cancel(id);
      return { kind: 'empty' };
    }
    const failureCount = await scheduleAlerts(changed, services);
    return failureCount > 0 ? { kind: 'failed' } : getPlanStatus(plan);
  };
}

/**
 * Runs after every earlier rebuild, with the state of that moment, so requests share a rebuild that is still queued.
 * Never rejects: the result is `scheduleStatus`.
 */
export function rebuildAlerts({ shouldCancelAll = false } = {}): AppThunk<Promise<void>> {
  return (dispatch, _getState, context) => {
    const previousRebuild = lastRebuilds.get(context);
    if (previousRebuild && queuedRebuilds.has(previousRebuild) && !shouldCancelAll) return previousRebuild;

    async function runRebuild(): Promise<void> {
      await previousRebuild;
      queuedRebuilds.delete(rebuild);
      try {
        if (shouldCancelAll) await context.services.scheduler.cancelAll();
        dispatch(scheduleStatusChanged(await dispatch(applyPlan())));
      } catch {
        dispatch(scheduleStatusChanged({ kind: 'failed' }));
      }
    }

    const rebuild = runRebuild();
    queuedRebuilds.add(rebuild);
    lastRebuilds.set(context, rebuild);
    return rebuild;
  };
}
