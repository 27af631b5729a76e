// The microphone, for recording a recitation.
import type { PermissionStatus } from './types';

/** The bytes of an audio file: m4a on a phone. */
export type Recording = Uint8Array<ArrayBuffer>;

export interface RecordingProgress {
  /** Length of the audio captured so far. It does not advance while the system interrupts the recording. */
  durationMs: number;
  /** Input level in dBFS, from `SILENCE_LEVEL_DB` to 0. */
  levelDb: number;
}

export const SILENCE_LEVEL_DB = -160;

export interface Recorder {
  /** Prompts only if the system still allows a prompt. */
  requestPermission(): Promise<PermissionStatus>;
  startRecording(): Promise<void>;
  getProgress(): RecordingProgress;
  /** Releases the microphone, reads the audio into memory and deletes its file. Rejects if not recording. */
  stopRecording(): Promise<Recording>;
  /** Deletes the files of recordings that were never stopped, as after a crash. */
  deleteOrphanedFiles(): Promise<void>;
}
