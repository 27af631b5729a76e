// Detects audio without speech by its energy. The model's input is normalized, so it would transcribe noise.
import { SAMPLE_RATE } from './audio';

const BLOCK_SAMPLES = SAMPLE_RATE / 20;
const MIN_PEAK_LEVEL_DB = -60;
// The level of speech varies widely, whereas stationary noise stays within a few decibels.
const MIN_DYNAMIC_RANGE_DB = 6;
const NOISE_FLOOR_QUANTILE = 0.1;

/** In dBFS, without any DC offset. */
function measureLevelDb(block: Float32Array): number {
  const mean = block.reduce((sum, sample) => sum + sample, 0) / block.length;
  return 10 * Math.log10(block.reduce((sum, sample) => sum + (sample - mean) ** 2, 0) / block.length);
}

export function isSilent(samples: Float32Array): boolean {
  const levels: number[] = [];
  for (let end = BLOCK_SAMPLES; end <= samples.length; end += BLOCK_SAMPLES) {
    levels.push(measureLevelDb(samples.subarray(end - BLOCK_SAMPLES, end)));
  }
  const sortedLevels = Float64Array.from(levels).sort();
  const peakLevel = sortedLevels.at(-1) ?? -Infinity;
  const noiseFloor = sortedLevels[Math.floor(levels.length * NOISE_FLOOR_QUANTILE)] ?? -Infinity;
  return peakLevel < MIN_PEAK_LEVEL_DB || peakLevel - noiseFloor < MIN_DYNAMIC_RANGE_DB;
}
