// An English, 12-hour device whose settings page, wake lock and clipboard are no-ops.
import type { Device } from '../../Services/Device';

export function createFakeDevice(): Device {
  return {
    getLanguage: () => 'en',
    uses24HourClock: () => false,
    createUuid: () => crypto.randomUUID(),
    openSettings: () => {},
    keepScreenAwake: () => () => {},
    copyText: async () => {},
  };
}
