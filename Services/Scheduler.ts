// Local notifications: their permission, the pending list and taps on them.
import type { AlertContent, AlertSound, ScheduledAlert } from '../Rules/alerts/scheduledAlert';
import type { PermissionStatus, Unsubscribe } from './types';

export interface Scheduler {
  /** Replaces the pending alert with the same `id`, if there is one. `date` must be in the future. */
  schedule(id: string, date: Date, sound: AlertSound, content: AlertContent): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Returns the undelivered alerts, nearest first. */
  pending(): Promise<ScheduledAlert[]>;
  /** Creates or renames the Android channel of each sound. Call it before `schedule` and `requestPermission`. */
  configureChannels(channelNames: Record<AlertSound, string>): Promise<void>;
  /** Returns `undetermined` for as long as the system prompt can be shown. */
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the link of the alert whose tap launched the app. Later calls return null. */
  getLaunchLink(): Promise<string | null>;
  /** Calls `listener` with the link of each alert that is tapped while the app runs. */
  subscribeToLinks(listener: (link: string) => void): Unsubscribe;
}
