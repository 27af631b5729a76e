// A microphone that tests and the dev panel control. It delegates to `baseRecorder`, if given, until a mode is set.
import type { Recorder, RecordingProgress } from '../../Services/Recorder';

/** `simulated` records fixed bytes, `denied` refuses the permission, and `busy` fails to start. */
export type FakeRecorderMode = 'real' | 'simulated' | 'denied' | 'busy';

export interface FakeRecorder extends Recorder {
  getMode(): FakeRecorderMode;
  setMode(mode: FakeRecorderMode): void;
  /** Adds `durationMs` to the duration that the active recording reports. */
  advanceDuration(durationMs: number): void;
  isRecording(): boolean;
  /** Number of recording files on the simulated disk. A test sets it to simulate a crash. */
  fileCount: number;
}

export const SIMULATED_AUDIO_BYTES = new Uint8Array([1, 2, 3, 4]);

export function createFakeRecorder(baseRecorder?: Recorder): FakeRecorder {
  let mode: FakeRecorderMode = baseRecorder ? 'real' : 'simulated';
  let activeRecording: { delegate?: Recorder; startTime: number; offsetMs: number } | null = null;
  const getDelegate = () => (mode === 'real' ? baseRecorder : undefined);

  const recorder: FakeRecorder = {
    fileCount: 0,
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    advanceDuration(durationMs) {
      if (activeRecording) activeRecording.offsetMs += durationMs;
    },
    isRecording: () => activeRecording !== null,

    async requestPermission() {
      return getDelegate()?.requestPermission() ?? (mode === 'denied' ? 'denied' : 'granted');
    },
    async startRecording() {
      if (mode === 'busy' || activeRecording) throw new Error('The microphone is in use.');
      const delegate = getDelegate();
      await delegate?.startRecording();
      activeRecording = { delegate, startTime: Date.now(), offsetMs: 0 };
      recorder.fileCount += 1;
    },
    getProgress() {
      if (!activeRecording) return simulateProgress(0);
      const { delegate, startTime, offsetMs } = activeRecording;
      const progress = delegate?.getProgress() ?? simulateProgress(Date.now() - startTime);
      return { ...progress, durationMs: progress.durationMs + offsetMs };
    },
    async stopRecording() {
      if (!activeRecording) throw new Error('stopRecording was called with no active recording.');
      const { delegate } = activeRecording;
      activeRecording = null;
      recorder.fileCount -= 1;
      return delegate?.stopRecording() ?? SIMULATED_AUDIO_BYTES;
    },
    async deleteOrphanedFiles() {
      await getDelegate()?.deleteOrphanedFiles();
      recorder.fileCount = 0;
    },
  };
  return recorder;
}

function simulateProgress(durationMs: number): RecordingProgress {
  return { durationMs, levelDb: -30 + 15 * Math.sin(durationMs / 170) };
}
