// Synthesizes assets/sounds/tone.wav: two soft rising notes. Run it with `npx tsx scripts/adhan/generateTone.ts`.
import { writeFileSync } from 'node:fs';
import { encodeWav } from './wav';

const SAMPLE_RATE = 22_050;
const DURATION_SECONDS = 2.4;
const ATTACK_SECONDS = 0.03;
const DECAY_SECONDS = 0.38;
const NOTE_AMPLITUDE = 0.55;
const OCTAVE_AMPLITUDE = 0.12;
const NOTES = [
  { frequency: 587.33, startSeconds: 0 },
  { frequency: 783.99, startSeconds: 0.4 },
];

function getNoteSample(frequency: number, elapsedSeconds: number): number {
  if (elapsedSeconds < 0) return 0;
  const envelope = Math.min(1, elapsedSeconds / ATTACK_SECONDS) * Math.exp(-elapsedSeconds / DECAY_SECONDS);
  const phase = 2 * Math.PI * frequency * elapsedSeconds;
  return NOTE_AMPLITUDE * envelope * (Math.sin(phase) + OCTAVE_AMPLITUDE * Math.sin(2 * phase));
}

const samples = Float32Array.from({ length: SAMPLE_RATE * DURATION_SECONDS }, (_, index) =>
  NOTES.reduce((sum, note) => sum + getNoteSample(note.frequency, index / SAMPLE_RATE - note.startSeconds), 0),
);

writeFileSync('assets/sounds/tone.wav', encodeWav(samples, SAMPLE_RATE));
