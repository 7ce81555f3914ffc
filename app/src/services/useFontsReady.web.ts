import { fonts } from '../theme/fonts';
import { ICON_FONT } from '../theme/measures';

// The browser downloads each font when some text needs it, where expo-font would download both at once.
for (const [family, url] of Object.entries(fonts))
  document.fonts.add(
    new FontFace(family, `url(${url})`, { display: family === ICON_FONT ? 'block' : 'swap' }),
  );

/** A browser swaps a font in when it arrives, so nothing waits for it. */
export const useFontsReady = (): boolean => true;
