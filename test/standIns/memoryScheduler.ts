// A Scheduler that keeps its alerts in memory and delivers them by the given clock.
import { compareAlertDates, MAX_PENDING_ALERTS, type ScheduledAlert } from '../../Rules/alerts/scheduledAlert';
import type { Clock } from '../../Services/Clock';
import type { Scheduler } from '../../Services/Scheduler';
import type { PermissionStatus } from '../../Services/types';

export interface MemoryScheduler extends Scheduler {
  /** Changes the permission, as the user does in the system settings. */
  setPermission(permission: PermissionStatus): void;
  /** Returns the alerts that were delivered since the previous call, oldest first. */
  takeDeliveredAlerts(): ScheduledAlert[];
  /** Sends the alert's link to the subscribers. Without a subscriber, it becomes the launch link. */
  tapAlert(alert: ScheduledAlert): void;
}

export function createMemoryScheduler(clock: Clock): MemoryScheduler {
  const pendingAlerts = new Map<string, ScheduledAlert>();
  const deliveredAlerts: ScheduledAlert[] = [];
  const linkListeners = new Set<(link: string) => void>();
  let permission: PermissionStatus = 'undetermined';
  let launchLink: string | null = null;

  function getSortedAlerts(): ScheduledAlert[] {
    return [...pendingAlerts.values()].sort(compareAlertDates);
  }

  function deliverDueAlerts(): void {
    for (const alert of getSortedAlerts()) {
      if (alert.date.getTime() > clock.getTime()) return;
      pendingAlerts.delete(alert.id);
      if (permission === 'granted') deliveredAlerts.push(alert);
    }
  }

  return {
    async schedule(id, date, sound, content) {
      deliverDueAlerts();
      if (date.getTime() <= clock.getTime()) {
        throw new Error(`Alert "${id}" has date ${date.toISOString()}, which is not in the future.`);
      }
      if (!pendingAlerts.has(id) && pendingAlerts.size >= MAX_PENDING_ALERTS) {
        throw new Error(`Alert "${id}" exceeds the limit of ${MAX_PENDING_ALERTS} pending alerts.`);
      }
      pendingAlerts.set(id, { id, date, sound, content });
    },
    async cancel(id) {
      deliverDueAlerts();
      pendingAlerts.delete(id);
    },
    async cancelAll() {
      deliverDueAlerts();
      pendingAlerts.clear();
    },
    async pending() {
      deliverDueAlerts();
      return getSortedAlerts();
    },
    configureChannels: async () => {},
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    async getLaunchLink() {
      const link = launchLink;
      launchLink = null;
      return link;
    },
    subscribeToLinks(listener) {
      linkListeners.add(listener);
      return () => linkListeners.delete(listener);
    },
    setPermission(newPermission) {
      deliverDueAlerts();
      permission = newPermission;
    },
    takeDeliveredAlerts() {
      deliverDueAlerts();
      return deliveredAlerts.splice(0);
    },
    tapAlert({ content }) {
      if (linkListeners.size === 0) launchLink = content.link;
      linkListeners.forEach((listener) => listener(content.link));
    },
  };
}
