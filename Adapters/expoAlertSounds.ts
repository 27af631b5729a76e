// The AlertSounds service on expo-audio.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import type { AlertSounds } from '../Services/AlertSounds';
import { getSoundAsset, hasSoundAsset } from './alertSoundAssets';
import { AUDIO_MODE } from './audioMode';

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
        setAudioModeAsync(AUDIO_MODE)
          .then(() => {
            if (isCurrentPlayback()) player.play();
          })
          .catch(failPlayback);
      });
    },
  };
}
