// A locator whose permission and position tests and the dev panel can set.
import type { Coordinates } from '../../Rules/prayer/types';
import type { Locator } from '../../Services/Locator';
import type { PermissionStatus } from '../../Services/types';

/** `pending` never settles, like a device without a fix. `unavailable` rejects, like disabled location services. */
export type FakePosition = Coordinates | 'pending' | 'unavailable';

export interface FakeLocator extends Locator {
  /** Null restores the base locator's permission. */
  setPermission(permission: PermissionStatus | null): void;
  /** Null restores the base locator's position. */
  setPosition(position: FakePosition | null): void;
}

const DEFAULT_LOCATOR: Locator = {
  requestPermission: async () => 'granted',
  getPosition: () => Promise.reject(new Error('No position is set: call setPosition first.')),
};

export function createFakeLocator(baseLocator: Locator = DEFAULT_LOCATOR): FakeLocator {
  let permissionOverride: PermissionStatus | null = null;
  let positionOverride: FakePosition | null = null;
  return {
    requestPermission: async () => permissionOverride ?? baseLocator.requestPermission(),
    async getPosition() {
      if (positionOverride === 'pending') {
        return new Promise<Coordinates>(() => {});
      }
      if (positionOverride === 'unavailable') {
        throw new Error('Location services are disabled.');
      }
      return positionOverride ?? baseLocator.getPosition();
    },
    setPermission(permission) {
      permissionOverride = permission;
    },
    setPosition(position) {
      positionOverride = position;
    },
  };
}
