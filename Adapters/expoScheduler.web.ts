// The Scheduler service in a browser, which cannot schedule notifications.
import type { Scheduler } from '../Services/Scheduler';

export function createExpoScheduler(): Scheduler {
  return {
    async schedule(id) {
      throw new Error(`Cannot schedule alert "${id}": scheduled notifications are unsupported on the web.`);
    },
    cancel: async () => {},
    cancelAll: async () => {},
    pending: async () => [],
    configureChannels: async () => {},
    getPermission: async () => 'unsupported',
    requestPermission: async () => 'unsupported',
    getLaunchLink: async () => null,
    subscribeToLinks: () => () => {},
  };
}
