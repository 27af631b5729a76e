// Colour roles for the two surfaces that content sits on: the coloured sheet and the pale page.
import type { Palette } from './palette';

export type Surface = 'sheet' | 'page';

export interface SurfaceColors {
  background: string;
  card: string;
  text: string;
  mutedText: string;
  accent: string;
  onAccent: string;
  danger: string;
  /** Rules between rows and the unfilled part of a progress indicator. */
  divider: string;
  outline: string;
  /** The fill of round icon buttons. */
  button: string;
}

export function getSurfaceColors(palette: Palette): Record<Surface, SurfaceColors> {
  return {
    sheet: {
      background: palette.sheet,
      card: palette.card,
      text: palette.onColor,
      mutedText: palette.mutedOnColor,
      accent: palette.gold,
      onAccent: palette.card,
      danger: palette.dangerOnColor,
      divider: palette.divider,
      outline: palette.badgeOutline,
      button: palette.header,
    },
    page: {
      background: palette.page,
      card: palette.highlight,
      text: palette.ink,
      mutedText: palette.mutedInk,
      accent: palette.accent,
      onAccent: palette.onAccent,
      danger: palette.danger,
      divider: palette.highlight,
      outline: palette.outline,
      button: palette.highlight,
    },
  };
}
