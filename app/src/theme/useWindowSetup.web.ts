import { useEffect } from 'react';
import { fonts } from './fonts';
import { ICON_FONT } from './measures';
import { palettes, type ColorScheme } from './palette';

// The browser downloads each font when some text needs it, where expo-font would download both at once.
for (const [family, url] of Object.entries(fonts)) {
  const display = family === ICON_FONT ? 'block' : 'swap';
  document.fonts.add(new FontFace(family, `url(${url})`, { display }));
}

/** Colours the browser's bars, since index.html follows the system's theme. No screen waits for a font. */
export function useWindowSetup(scheme: ColorScheme, hasScreen: boolean): boolean {
  useEffect(() => {
    const { page } = palettes[scheme];
    Object.assign(document.documentElement.style, { backgroundColor: page, colorScheme: scheme });
    for (const meta of document.querySelectorAll('meta[name=theme-color]'))
      meta.setAttribute('content', page);
  }, [scheme]);
  return hasScreen;
}
