// Transcribes samples window by window.
import { BLANK_TOKEN_ID, collapseFrameTokens } from './ctc';
import { isSilent } from './silence';
import type { SpeechModel } from './speechModel';
import { joinWindow, planWindows, SAMPLES_PER_FRAME } from './windows';

export async function recognizeWords(model: SpeechModel, samples: Float32Array): Promise<string[]> {
  let frameTokens: number[] = [];
  for (const { startFrame, endFrame } of planWindows(Math.ceil(samples.length / SAMPLES_PER_FRAME))) {
    const windowSamples = samples.subarray(startFrame * SAMPLES_PER_FRAME, endFrame * SAMPLES_PER_FRAME);
    const windowTokens = isSilent(windowSamples)
      ? new Array<number>(endFrame - startFrame).fill(BLANK_TOKEN_ID)
      : await model.predictFrameTokens(windowSamples);
    frameTokens = joinWindow(frameTokens, windowTokens, startFrame);
  }
  return collapseFrameTokens(frameTokens, model.vocabulary);
}
