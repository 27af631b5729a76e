// A local notification, as it is planned and as the operating system holds it.
export const ALERT_SOUNDS = ['adhan', 'tone', 'silent'] as const;

export type AlertSound = (typeof ALERT_SOUNDS)[number];
export type AudibleSound = Exclude<AlertSound, 'silent'>;

/** iOS keeps the 64 nearest pending notifications and discards the rest. */
export const MAX_PENDING_ALERTS = 64;

export interface AlertContent {
  title: string;
  body: string;
  /** The path that a tap opens, such as /adhkar/morning. */
  link: string;
}

export interface ScheduledAlert {
  id: string;
  date: Date;
  sound: AlertSound;
  content: AlertContent;
}

export function compareAlertDates(first: ScheduledAlert, second: ScheduledAlert): number {
  return first.date.getTime() - second.date.getTime();
}
