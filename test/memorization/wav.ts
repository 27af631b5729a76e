// The WAV encoder, for the speech tests and benchmarks.
export { encodeWav } from '../../scripts/adhan/wav';
