// The system locale, UUIDs, the settings page, the wake lock and the clipboard.
import type { Language } from '../Rules/preferences';

export interface Device {
  /** The first supported language among the user's system languages. */
  getLanguage(): Language;
  uses24HourClock(): boolean;
  createUuid(): string;
  /** Opens the app's page in the system settings. */
  openSettings(): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  copyText(text: string): Promise<void>;
}
