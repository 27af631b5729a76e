// The contrast ratios of every palette.
import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { ACCENTS } from '../../Rules/preferences';
import { getPalette } from '../../Theme/palette';

extend([a11yPlugin]);

const BACKGROUNDS_BY_TEXT_TOKEN = {
  onColor: ['header', 'sheet', 'card'],
  mutedOnColor: ['header', 'sheet', 'card'],
  gold: ['sheet', 'card'],
  dangerOnColor: ['sheet', 'card'],
  ink: ['page', 'highlight'],
  mutedInk: ['page', 'highlight'],
  accent: ['page', 'highlight'],
  success: ['page', 'highlight'],
  danger: ['page', 'highlight', 'dangerBackground'],
  onAccent: ['accent'],
};

describe.each(['day', 'night'])('%s mode', (mode) => {
  test.each(ACCENTS)('every text pair of %s has a contrast of 4.5:1', (accent) => {
    const palette = getPalette(accent, mode);
    const failingPairs = Object.entries(BACKGROUNDS_BY_TEXT_TOKEN).flatMap(([textToken, backgroundTokens]) =>
      backgroundTokens
        .filter((backgroundToken) => colord(palette[textToken]).contrast(palette[backgroundToken]) < 4.5)
        .map((backgroundToken) => `${textToken} on ${backgroundToken}`),
    );
    expect(failingPairs).toEqual([]);
  });
});
