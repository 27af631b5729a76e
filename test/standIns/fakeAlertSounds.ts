// An AlertSounds service that records what was played and makes no sound. Playback lasts until `stopSound`.
import type { AudibleSound } from '../../Rules/alerts/scheduledAlert';
import type { AlertSounds } from '../../Services/AlertSounds';

export interface FakeAlertSounds extends AlertSounds {
  playedSounds: AudibleSound[];
  setAdhanRecording(isPresent: boolean): void;
  setAdhanTruncated(isTruncated: boolean): void;
}

export function createFakeAlertSounds(): FakeAlertSounds {
  const playedSounds: AudibleSound[] = [];
  let hasAdhanRecording = true;
  let isAdhanTruncated = false;
  let finishPlayback: (() => void) | undefined;

  return {
    playedSounds,
    hasAdhanRecording: () => hasAdhanRecording,
    isAdhanTruncated: () => isAdhanTruncated,
    async playSound(sound) {
      finishPlayback?.();
      if (sound === 'adhan' && !hasAdhanRecording) throw new Error('The bundle has no asset for sound "adhan".');
      playedSounds.push(sound);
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
