// An AlertSounds service that makes no sound. Playback lasts until `stopSound`.
import type { AlertSounds } from '../../Services/AlertSounds';

export interface FakeAlertSounds extends AlertSounds {
  setAdhanRecording(isPresent: boolean): void;
  setAdhanTruncated(isTruncated: boolean): void;
}

export function createFakeAlertSounds(): FakeAlertSounds {
  let hasAdhanRecording = true;
  let isAdhanTruncated = false;
  let finishPlayback: (() => void) | undefined;

  return {
    hasAdhanRecording: () => hasAdhanRecording,
    isAdhanTruncated: () => isAdhanTruncated,
    async playSound(sound) {
      finishPlayback?.();
      if (sound === 'adhan' && !hasAdhanRecording) throw new Error('The bundle has no asset for sound "adhan".');
      await new Promise<void>((resolve) => {
        finishPlayback = resolve;
      });
    },
    stopSound: () => finishPlayback?.(),
    setAdhanRecording(isPresent) {
      hasAdhanRecording = isPresent;
    },
    setAdhanTruncated(isTruncated) {
      isAdhanTruncated = isTruncated;
    },
  };
}
