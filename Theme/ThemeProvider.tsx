// Gives components the current palette, font scale and surface.
import { createContext, use, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Accent, ThemeChoice } from '../Rules/preferences';
import { getPalette, type Palette, type ThemeMode } from './palette';
import { getSurfaceColors, type Surface, type SurfaceColors } from './surfaces';

export interface Theme {
  mode: ThemeMode;
  palette: Palette;
  surfaces: Record<Surface, SurfaceColors>;
  fontScale: number;
}

function createTheme(accent: Accent, mode: ThemeMode, fontScale: number): Theme {
  const palette = getPalette(accent, mode);
  return { mode, palette, surfaces: getSurfaceColors(palette), fontScale };
}

const ThemeContext = createContext(createTheme('teal', 'day', 1));

export const SurfaceContext = createContext<Surface>('sheet');

interface Props {
  choice: ThemeChoice;
  accent: Accent;
  fontScale: number;
  children: ReactNode;
}

export function ThemeProvider({ choice, accent, fontScale, children }: Props) {
  const systemMode = useColorScheme() === 'dark' ? 'night' : 'day';
  const mode = choice === 'system' ? systemMode : choice;
  const theme = useMemo(() => createTheme(accent, mode, fontScale), [accent, mode, fontScale]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns the colour roles of the surface that the calling component is rendered on. */
export function useColors(): SurfaceColors {
  return useTheme().surfaces[use(SurfaceContext)];
}
