// Compares the pending alerts with the plan, so that a rebuild applies only the difference.
import { MINUTE_MS } from '../dates';
import type { ScheduledAlert } from './scheduledAlert';

export const TEST_ALERT_ID = 'test';

/** An alert stays pending until it is delivered, and Android's Doze mode can delay delivery by several minutes. */
const MAX_DELIVERY_DELAY_MS = 15 * MINUTE_MS;

export interface AlertDifference {
  /** Pending alerts whose ID is not in the plan. */
  removed: ScheduledAlert[];
  /** Planned alerts that are not pending, or are pending with another date, sound or content. In the plan's order. */
  changed: ScheduledAlert[];
}

function areAlertsEqual(first: ScheduledAlert, second: ScheduledAlert): boolean {
  return (
    first.date.getTime() === second.date.getTime() &&
    first.sound === second.sound &&
    first.content.title === second.content.title &&
    first.content.body === second.content.body &&
    first.content.link === second.content.link
  );
}

/** The plan holds neither an alert that has just become due nor the test alert. A rebuild must not cancel them. */
function isAwaitingDelivery({ id, date }: ScheduledAlert, now: number): boolean {
  const overdueMs = now - date.getTime();
  return overdueMs < MAX_DELIVERY_DELAY_MS && (overdueMs >= 0 || id === TEST_ALERT_ID);
}

export function diffAlerts(pending: ScheduledAlert[], planned: ScheduledAlert[], now: number): AlertDifference {
  const pendingById = new Map(pending.map((alert) => [alert.id, alert]));
  const plannedIds = new Set(planned.map((alert) => alert.id));
  return {
    removed: pending.filter((alert) => !plannedIds.has(alert.id) && !isAwaitingDelivery(alert, now)),
    changed: planned.filter((alert) => {
      const pendingAlert = pendingById.get(alert.id);
      return !pendingAlert || !areAlertsEqual(pendingAlert, alert);
    }),
  };
}
