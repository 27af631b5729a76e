// Records vibrations instead of playing them.
import type { VibrationKind } from '../../Services/Haptics';

export function createFakeHaptics() {
  const vibrations: VibrationKind[] = [];
  return {
    vibrations,
    playVibration(kind: VibrationKind): void {
      vibrations.push(kind);
    },
  };
}
