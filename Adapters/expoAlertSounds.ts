// The AlertSounds service on expo-audio.
import { createAudioPlayer } from 'expo-audio';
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
          if (status.error) reject(new Error(`Playback of sound "${sound}" failed: ${status.error}`));
          if (status.error || status.didJustFinish) stopPlayback();
        });

        function stopPlayback() {
          stopCurrentPlayback = null;
          subscription.remove();
          player.pause();
          player.remove();
          player.release();
          resolve();
        }

        stopCurrentPlayback = stopPlayback;
        player.play();
      });
    },
  };
}
