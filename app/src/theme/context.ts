import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { palettes, type ColorScheme, type Palette } from './palette';

export const SchemeContext = createContext<ColorScheme>('light');

export const useScheme = (): ColorScheme => use(SchemeContext);

export const usePalette = (): Palette => palettes[useScheme()];

/** Makes a hook that gives a component's styles in the current colours. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  define: (palette: Palette) => Styles,
): () => Styles {
  const sheets: Partial<Record<ColorScheme, Styles>> = {};
  const sheetFor = (scheme: ColorScheme): Styles =>
    (sheets[scheme] ??= StyleSheet.create(define(palettes[scheme])) as Styles);
  return function useStyles() {
    return sheetFor(useScheme());
  };
}
