// The bundled alert sounds. The adhan is present only after `npm run adhan`.
/// <reference types="expo/types/metro-require" />
import type { AudibleSound } from '../Rules/alerts/scheduledAlert';

const ASSET_PATHS: Record<AudibleSound, string> = {
  adhan: './generated/adhan.mp3',
  tone: './tone.wav',
};

// A plain `require` of a missing file would fail the bundle; a context holds the files that exist.
const soundContext = require.context('../assets/sounds', true, /(adhan\.mp3|tone\.wav)$/);

export function hasSoundAsset(sound: AudibleSound): boolean {
  return soundContext.keys().includes(ASSET_PATHS[sound]);
}

/** Returns the asset ID of `sound`. Throws if the bundle lacks it. */
export function getSoundAsset(sound: AudibleSound): number {
  return soundContext<number>(ASSET_PATHS[sound]);
}
