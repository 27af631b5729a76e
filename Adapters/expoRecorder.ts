// Records 16 kHz mono AAC with expo-audio.
import {
  AudioModule,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { SILENCE_LEVEL_DB, type Recorder } from '../Services/Recorder';
import { AUDIO_MODE } from './audioMode';

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  android: { ...RecordingPresets.HIGH_QUALITY.android, audioSource: 'voice_recognition' },
};

// expo-audio writes `recording-<uuid>.m4a` to this subdirectory of the cache.
const RECORDING_DIRECTORY_NAME = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
const RECORDING_FILE_PREFIX = 'recording-';

export function createExpoRecorder(): Recorder {
  let activeRecorder: AudioRecorder | null = null;

  return {
    async requestPermission() {
      return (await requestRecordingPermissionsAsync()).granted ? 'granted' : 'denied';
    },

    async startRecording() {
      // expo-audio has no factory outside its hook, and the constructor takes the platform's options flattened.
      const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
      const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
      try {
        await setRecordingAllowed(true);
        await recorder.prepareToRecordAsync();
        recorder.record();
      } catch (error) {
        await releaseRecorder(recorder);
        throw error;
      }
      activeRecorder = recorder;
    },

    getProgress() {
      const status = activeRecorder?.getStatus();
      return { durationMs: status?.durationMillis ?? 0, levelDb: status?.metering ?? SILENCE_LEVEL_DB };
    },

    async stopRecording() {
      const recorder = activeRecorder;
      if (!recorder?.uri) throw new Error('stopRecording was called with no active recording.');
      activeRecorder = null;
      const file = new File(recorder.uri);
      try {
        await recorder.stop();
        return await file.bytes();
      } finally {
        await releaseRecorder(recorder);
        if (file.exists) file.delete();
      }
    },

    async deleteOrphanedFiles() {
      const directory = new Directory(Paths.cache, RECORDING_DIRECTORY_NAME);
      if (!directory.exists) return;
      for (const entry of directory.list()) {
        if (entry.name.startsWith(RECORDING_FILE_PREFIX)) entry.delete();
      }
    },
  };
}

function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ ...AUDIO_MODE, allowsRecording });
}

async function releaseRecorder(recorder: AudioRecorder): Promise<void> {
  recorder.release();
  await setRecordingAllowed(false);
}
