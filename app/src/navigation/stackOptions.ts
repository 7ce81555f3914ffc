import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { palettes, useScheme } from '../theme';

export function useNavigationTheme(): Theme {
  const scheme = useScheme();
  return useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: palettes[scheme].page } };
  }, [scheme]);
}

/** The options that every stack gives its screens. */
export function useScreenOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    headerBackButtonMenuEnabled: false,
    // iOS takes the status bar's style from the top screen.
    statusBarStyle: useScheme() === 'dark' ? 'light' : 'dark',
    // From iOS 26 a rightward swipe anywhere goes back, even one meant to scroll a wide line.
    fullScreenGestureEnabled: false,
  };
}
