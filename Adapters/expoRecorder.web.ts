// Records with the browser's MediaRecorder, which keeps the audio in memory.
import { SILENCE_LEVEL_DB, type Recorder } from '../Services/Recorder';

interface ActiveRecording {
  mediaRecorder: MediaRecorder;
  audioContext: AudioContext;
  analyser: AnalyserNode;
  startTime: number;
  /** Resolves when the recorder stops, also if the microphone is disconnected. */
  recordedBlob: Promise<Blob>;
}

export function createExpoRecorder(): Recorder {
  let activeRecording: ActiveRecording | null = null;

  return {
    async requestPermission() {
      // `mediaDevices` is undefined outside a secure context.
      if (!navigator.mediaDevices) return 'unsupported';
      try {
        stopTracks(await navigator.mediaDevices.getUserMedia({ audio: true }));
        return 'granted';
      } catch (error) {
        return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'unsupported';
      }
    },

    async startRecording() {
      // Noise suppression attenuates sustained sounds, such as a prolonged vowel.
      const constraints = { noiseSuppression: false, echoCancellation: false };
      const stream = await navigator.mediaDevices.getUserMedia({ audio: constraints });
      const audioContext = new AudioContext();
      const analyser = audioContext.createAnalyser();
      audioContext.createMediaStreamSource(stream).connect(analyser);
      const mediaRecorder = new MediaRecorder(stream, { audioBitsPerSecond: 48_000 });
      const recordedBlob = new Promise<Blob>((resolve) => {
        mediaRecorder.ondataavailable = (event) => resolve(event.data);
      });
      mediaRecorder.start();
      activeRecording = { mediaRecorder, audioContext, analyser, startTime: performance.now(), recordedBlob };
    },

    getProgress() {
      if (!activeRecording) return { durationMs: 0, levelDb: SILENCE_LEVEL_DB };
      const { startTime, analyser } = activeRecording;
      return { durationMs: performance.now() - startTime, levelDb: measureLevelDb(analyser) };
    },

    async stopRecording() {
      if (!activeRecording) throw new Error('stopRecording was called with no active recording.');
      const { mediaRecorder, audioContext, recordedBlob } = activeRecording;
      activeRecording = null;
      mediaRecorder.stop();
      const blob = await recordedBlob;
      stopTracks(mediaRecorder.stream);
      await audioContext.close();
      return new Uint8Array(await blob.arrayBuffer());
    },

    async deleteOrphanedFiles() {},
  };
}

function stopTracks(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

function measureLevelDb(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return Math.max(SILENCE_LEVEL_DB, 10 * Math.log10(meanSquare));
}
