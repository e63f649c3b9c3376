import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { type Palette, PALETTES } from '../theme/palette';

export interface Appearance {
  scheme: keyof typeof PALETTES;
  textScale: number;
  /** The screen's width divided by the text scale: the room that text has. */
  scaledWidth: number;
  /** True where side-by-side content no longer fits and must stack. */
  isCompact: boolean;
}

export const AppearanceContext = createContext<Appearance>({
  scheme: 'light',
  textScale: 1,
  scaledWidth: 360,
  isCompact: false,
});

export function useAppearance(): Appearance {
  return useContext(AppearanceContext);
}

export function usePalette(): Palette {
  return PALETTES[useAppearance().scheme];
}

/**
 * Builds one style sheet per palette, and returns a hook for the current one.
 */
export function defineThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (palette: Palette) => Styles): () => Styles {
  const sheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return sheets[useAppearance().scheme];
  };
}
