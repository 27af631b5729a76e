// The colour tokens. Teal is the designed palette; each other accent keeps its lightness and changes its hue.
import { colord, extend } from 'colord';
import lchPlugin from 'colord/plugins/lch';
import type { Accent } from '../Rules/preferences';

extend([lchPlugin]);

export type ThemeMode = 'day' | 'night';

const TEAL_TOKENS = {
  day: {
    header: '#00797B',
    sheet: '#006567',
    card: '#00575A',
    divider: '#2E8183',
    badgeOutline: '#7FB2B3',
    mutedOnColor: '#E6F5F4',
    ink: '#12201F',
    mutedInk: '#4C5F5E',
    accent: '#006567',
    highlight: '#DAE9E6',
    outline: '#A3CBC9',
  },
  night: {
    header: '#17494B',
    sheet: '#0F3436',
    card: '#0B282A',
    divider: '#34534F',
    badgeOutline: '#6F8A84',
    page: '#0B1C1D',
    accent: '#6CCBCB',
    onAccent: '#0B1C1D',
    highlight: '#143638',
    outline: '#2C5C5D',
  },
};

const FIXED_TOKENS = {
  day: {
    onColor: '#FFFFFF',
    gold: '#F3D48B',
    page: '#F4F3EE',
    onAccent: '#FFFFFF',
    success: '#176B2C',
    danger: '#B3261E',
    dangerBackground: '#FBE2DF',
    dangerOnColor: '#FFD9D4',
  },
  night: {
    onColor: '#EFE3CB',
    mutedOnColor: '#CFC5AF',
    gold: '#E2BF73',
    ink: '#EFE3CB',
    mutedInk: '#BDB39E',
    success: '#86D29A',
    danger: '#FFAB9F',
    dangerBackground: '#45201C',
    dangerOnColor: '#FFAB9F',
  },
};

export type Palette = (typeof TEAL_TOKENS)['day'] & (typeof FIXED_TOKENS)['day'];

// CIE LCh hue in degrees, and chroma relative to teal's.
const ACCENT_TONES: Record<Exclude<Accent, 'teal'>, { hue: number; chromaFactor: number }> = {
  green: { hue: 150, chromaFactor: 1.15 },
  blue: { hue: 252, chromaFactor: 1.1 },
  indigo: { hue: 290, chromaFactor: 1.3 },
  plum: { hue: 345, chromaFactor: 1.05 },
  brown: { hue: 62, chromaFactor: 0.85 },
};

function applyAccent<Tokens extends Record<string, string>>(tealTokens: Tokens, accent: Accent): Tokens {
  if (accent === 'teal') return tealTokens;
  const { hue, chromaFactor } = ACCENT_TONES[accent];
  const entries = Object.entries(tealTokens).map(([name, tealColor]) => {
    const { l, c } = colord(tealColor).toLch();
    return [name, colord({ l, c: c * chromaFactor, h: hue }).toHex()];
  });
  return Object.fromEntries(entries) as Tokens;
}

const paletteCache = new Map<string, Palette>();

export function getPalette(accent: Accent, mode: ThemeMode): Palette {
  const cacheKey = `${accent}/${mode}`;
  let palette = paletteCache.get(cacheKey);
  if (!palette) {
    palette =
      mode === 'day'
        ? { ...applyAccent(TEAL_TOKENS.day, accent), ...FIXED_TOKENS.day }
        : { ...applyAccent(TEAL_TOKENS.night, accent), ...FIXED_TOKENS.night };
    paletteCache.set(cacheKey, palette);
  }
  return palette;
}
