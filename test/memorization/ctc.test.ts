// CTC decoding, and the splitting and joining of windows.
import fc from 'fast-check';
import { collapseFrameTokens, parseVocabulary, selectFrameTokens } from '../../server/transcribe/ctc';
import { joinWindow, MAX_WINDOW_FRAMES, OVERLAP_FRAMES, planWindows } from '../../server/transcribe/windows';

const VOCABULARY = ['<s>', '<unk>', ' ', 'ل', 'ه', 'h', '،'];

function createFrames(frameCount: number, tokenIdByFrame: Record<number, number>): number[] {
  return Array.from({ length: frameCount }, (_, frame) => tokenIdByFrame[frame] ?? 0);
}

test('parseVocabulary reads the space token', () => {
  expect(parseVocabulary('<s> 0\n  1\nل 2\n')).toEqual(['<s>', ' ', 'ل']);
});

test('parseVocabulary rejects a vocabulary without Arabic', () => {
  expect(() => parseVocabulary('<s> 0\n  1\na 2\n')).toThrow('Arabic letters');
});

test('a letter of another script is replaced with the best Arabic letter', () => {
  expect(selectFrameTokens(Float32Array.of(5, 0, 0, 1, 2, 9, 0), VOCABULARY)).toEqual([4]);
});

test.each([1, 6])('token %i, which is not a letter, is replaced with a blank', (tokenId) => {
  expect(selectFrameTokens(new Float32Array(VOCABULARY.length).with(tokenId, 9), VOCABULARY)).toEqual([0]);
});

test('a letter is doubled only across a blank', () => {
  expect(collapseFrameTokens([2, 3, 3, 0, 3, 4, 4, 2, 0, 2, 3, 3, 4], VOCABULARY)).toEqual(['لله', 'له']);
});

describe('the windows of any recording', () => {
  const frameCountArbitrary = fc.integer({ min: 0, max: 6050 });
  const propertyOptions = { seed: 1, numRuns: 500 };

  test('span all of its frames', () => {
    const property = fc.property(frameCountArbitrary, (frameCount) => {
      const windows = planWindows(frameCount);
      expect([windows[0]!.startFrame, windows.at(-1)!.endFrame]).toEqual([0, frameCount]);
    });
    fc.assert(property, propertyOptions);
  });

  test('have at most MAX_WINDOW_FRAMES frames', () => {
    const property = fc.property(frameCountArbitrary, (frameCount) => {
      for (const { startFrame, endFrame } of planWindows(frameCount)) {
        expect(endFrame - startFrame).toBeLessThanOrEqual(MAX_WINDOW_FRAMES);
      }
    });
    fc.assert(property, propertyOptions);
  });

  test('overlap by OVERLAP_FRAMES', () => {
    const property = fc.property(frameCountArbitrary, (frameCount) => {
      const windows = planWindows(frameCount);
      for (let index = 1; index < windows.length; index++) {
        expect(windows[index - 1]!.endFrame - windows[index]!.startFrame).toBe(OVERLAP_FRAMES);
      }
    });
    fc.assert(property, propertyOptions);
  });
});

test('letters that two windows emit a few frames apart are each kept once', () => {
  const property = fc.property(fc.integer({ min: 5, max: 135 }), fc.integer({ min: -4, max: 4 }), (frame, shift) => {
    const first = createFrames(100 + OVERLAP_FRAMES, { [100 + frame]: 3, [108 + frame]: 4 });
    const second = createFrames(300, { [frame + shift]: 3, [8 + frame + shift]: 4 });
    expect(collapseFrameTokens(joinWindow(first, second, 100), VOCABULARY)).toEqual(['له']);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
