import { useEffect } from 'react';
import { palettes, type ColorScheme } from '../theme/palette';

/** index.html follows the system's theme, and the user may have chosen the other. */
export function useWindowChrome(scheme: ColorScheme, _isReady: boolean): void {
  useEffect(() => {
    const { page } = palettes[scheme];
    Object.assign(document.documentElement.style, { backgroundColor: page, colorScheme: scheme });
    for (const meta of document.querySelectorAll('meta[name=theme-color]'))
      meta.setAttribute('content', page);
  }, [scheme]);
}
