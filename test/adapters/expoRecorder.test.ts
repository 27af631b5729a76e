// Runs the adapter on a mock of expo-audio and on expo-file-system's own in-memory mock.
import { setAudioModeAsync } from 'expo-audio';
import { File, Paths } from 'expo-file-system';
import { createExpoRecorder } from '../../Adapters/expoRecorder';

const recordingFile = new File(Paths.cache, 'ExpoAudio', 'recording-1.m4a');

const mockNativeRecorder = {
  uri: recordingFile.uri,
  prepareToRecordAsync: jest.fn(async () => recordingFile.create({ intermediates: true, overwrite: true })),
  record: jest.fn(),
  stop: jest.fn(async () => recordingFile.write(new Uint8Array([7, 8]))),
  release: jest.fn(),
};

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockNativeRecorder) },
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

async function recordAndStop() {
  const recorder = createExpoRecorder();
  await recorder.startRecording();
  return recorder.stopRecording();
}

test('stopRecording returns the bytes of the file', async () => {
  expect([...(await recordAndStop())]).toEqual([7, 8]);
});

test('stopRecording deletes the file', async () => {
  await recordAndStop();
  expect(recordingFile.exists).toBe(false);
});

test('stopRecording returns the audio session to playback', async () => {
  await recordAndStop();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
});

test('a failed start releases the native recorder', async () => {
  mockNativeRecorder.prepareToRecordAsync.mockRejectedValueOnce(new Error('Failed to prepare recorder'));
  await expect(createExpoRecorder().startRecording()).rejects.toThrow('Failed to prepare');
  expect(mockNativeRecorder.release).toHaveBeenCalledTimes(1);
});

test('deleteOrphanedFiles deletes a recording that was never stopped', async () => {
  await createExpoRecorder().startRecording();
  expect(recordingFile.exists).toBe(true);
  await createExpoRecorder().deleteOrphanedFiles();
  expect(recordingFile.exists).toBe(false);
});
