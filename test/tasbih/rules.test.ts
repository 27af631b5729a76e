// Tasbih input validation, round positions and bead fills.
import { AFTER_PRAYER_ROUND } from '../../Content/Tasbih/presets';
import { getBeadFills } from '../../Rules/tasbih/beads';
import { getRoundPosition } from '../../Rules/tasbih/counter';
import { MAX_PHRASE_LENGTH, parseGoal, validatePhraseText } from '../../Rules/tasbih/phrases';

describe('parseGoal', () => {
  test.each([
    ['1', 1],
    [' 33 ', 33],
    ['٣٣', 33],
    ['۱۰۰', 100],
    ['10,000', 10_000],
    ['١٠٬٠٠٠', 10_000],
  ])('reads "%s" as %i', (input, expectedGoal) => {
    expect(parseGoal(input)).toBe(expectedGoal);
  });

  test.each(['', '0', '-5', '10001', '3.5', '1e3', '0x10', '3 3', 'ten'])('rejects "%s"', (input) => {
    expect(parseGoal(input)).toBeNull();
  });
});

describe('validatePhraseText', () => {
  test.each(['', '  \n', '\u200F', '\u064E'])('reports %j as empty', (input) => {
    expect(validatePhraseText(input)).toBe('empty');
  });

  test('accepts text of the maximum length', () => {
    expect(validatePhraseText('ب'.repeat(MAX_PHRASE_LENGTH))).toBeNull();
  });

  test('rejects text over the maximum length', () => {
    expect(validatePhraseText('ب'.repeat(MAX_PHRASE_LENGTH + 1))).toBe('tooLong');
  });
});

describe('the after-prayer round', () => {
  test.each([
    [32, { round: 1, stepIndex: 0, count: 32, isRoundComplete: false }],
    [33, { round: 1, stepIndex: 1, count: 0, isRoundComplete: false }],
    [66, { round: 1, stepIndex: 2, count: 0, isRoundComplete: false }],
    [99, { round: 1, stepIndex: 3, count: 0, isRoundComplete: false }],
    [100, { round: 1, stepIndex: 3, count: 1, isRoundComplete: true }],
    [101, { round: 2, stepIndex: 0, count: 1, isRoundComplete: false }],
  ])('after %i taps is at %j', (tapCount, expectedPosition) => {
    expect(getRoundPosition(AFTER_PRAYER_ROUND.steps, tapCount)).toMatchObject(expectedPosition);
  });
});

describe('getBeadFills', () => {
  test('fills one bead for each tap of a small goal', () => {
    expect(getBeadFills(2, 3)).toEqual([1, 1, 0]);
  });

  test('leaves the last bead short of full until a large goal is reached', () => {
    expect(getBeadFills(9_999, 10_000).at(-1)).toBeLessThan(1);
  });

  test.each([1, 33, 51, 77, 10_000])('fills every bead at a goal of %i', (goal) => {
    expect(new Set(getBeadFills(goal, goal))).toEqual(new Set([1]));
  });
});
