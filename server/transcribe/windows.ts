// Splits a recording into overlapping windows, and joins their frames by time, since verses repeat their words.
import { SAMPLE_RATE } from './audio';
import { BLANK_TOKEN_ID } from './ctc';

export const FRAMES_PER_SECOND = 50;
export const SAMPLES_PER_FRAME = SAMPLE_RATE / FRAMES_PER_SECOND;

// The model's peak memory grows with the window length.
export const MAX_WINDOW_FRAMES = 20 * FRAMES_PER_SECOND;
export const OVERLAP_FRAMES = 3 * FRAMES_PER_SECOND;

/** A half-open range of frame indexes. */
export interface FrameWindow {
  startFrame: number;
  endFrame: number;
}

/** Returns the fewest windows that cover `frameCount` frames, of near-equal length so that none lacks context. */
export function planWindows(frameCount: number): FrameWindow[] {
  const windowCount = Math.max(1, Math.ceil((frameCount - OVERLAP_FRAMES) / (MAX_WINDOW_FRAMES - OVERLAP_FRAMES)));
  const stride = Math.ceil((frameCount - OVERLAP_FRAMES) / windowCount);
  return Array.from({ length: windowCount }, (_, index) => ({
    startFrame: Math.max(0, index * stride),
    endFrame: Math.min(frameCount, (index + 1) * stride + OVERLAP_FRAMES),
  }));
}

/** Identifies a cut before `offset` by the characters on each side of it, and by the token of the frame after it. */
function describeCut(tokens: number[], offset: number): string {
  const isCharacter = (id: number) => id !== BLANK_TOKEN_ID;
  return [tokens.slice(0, offset).findLast(isCharacter), tokens[offset], tokens.slice(offset).find(isCharacter)].join();
}

/**
 * Appends a window that starts at `startFrame` to `joinedTokens`. Two windows can emit the same letter a few frames
 * apart, so a cut at a fixed frame could drop or double it. The cut is made within the middle half of the overlap, at
 * the frame nearest its centre that lies between the same two characters in both windows.
 */
export function joinWindow(joinedTokens: number[], windowTokens: number[], startFrame: number): number[] {
  if (startFrame === 0) return windowTokens;

  const overlapTokens = joinedTokens.slice(startFrame);
  const centerOffset = OVERLAP_FRAMES / 2;
  const getDistance = (offset: number) => Math.abs(offset - centerOffset);
  const cutOffset =
    [...windowTokens.keys()]
      .filter((offset) => getDistance(offset) <= OVERLAP_FRAMES / 4)
      .sort((first, second) => getDistance(first) - getDistance(second))
      .find((offset) => describeCut(overlapTokens, offset) === describeCut(windowTokens, offset)) ?? centerOffset;
  return [...joinedTokens.slice(0, startFrame + cutOffset), ...windowTokens.slice(cutOffset)];
}
