// The AlertSounds service on expo-audio.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import type { AlertSounds } from '../Services/AlertSounds';
import { getSoundAsset, hasSoundAsset } from './alertSoundAssets';

export function createExpoAlertSounds(): AlertSounds {
  let stopCurrentPlayback: (() => void) | null = null;

  return {
    hasAdhanRecording: () => hasSoundAsset('adhan'),
    isAdhanTruncated: () => Platform.OS === 'ios',
    stopSound: () => stopCurrentPlayback?.(),

    playSound(sound) {
      stopCurrentPlayback?.();
      return new Promise((resolve, reject) => {
        const player = createAudioPlayer(getSoundAsset(sound));
        const subscription = player.addListener('playbackStatusUpdate', (status) => {
          if (status.error) failPlayback(new Error(`Playback of sound "${sound}" failed: ${status.error}`));
          else if (status.didJustFinish) stopPlayback();
        });
        const isCurrentPlayback = () => stopCurrentPlayback === stopPlayback;

        function failPlayback(error: unknown) {
          reject(error);
          if (isCurrentPlayback()) stopPlayback();
        }

        function stopPlayback() {
          stopCurrentPlayback = null;
          subscription.remove();
          player.pause();
          player.remove();
          player.release();
          resolve();
        }

        stopCurrentPlayback = stopPlayback;
        // The user asked for this sound, so it ignores the silent switch and continues when the screen locks.
        setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' })
          .then(() => isCurrentPlayback() && player.play())
          .catch(failPlayback);
      });
    },
  };
}
