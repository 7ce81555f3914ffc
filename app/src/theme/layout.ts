import { Dimensions, Platform, useWindowDimensions } from 'react-native';

/** Half of the largest iPad is just wider than this, and the smallest phone on its side just narrower. */
const REGULAR_WIDTH = 680;
/** Every phone's shorter side is below this, and its longer side above. */
const PHONE_SIDE = 500;

export interface Layout {
  /** The window is wide enough for the app list beside a screen. */
  regular: boolean;
  /** The window is that of a phone on its side. Opening the keyboard does not change this. */
  short: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  const screen = Dimensions.get('screen');
  // A keyboard shortens a browser's window but not its screen, whose sides Safari never swaps.
  const heightOnItsSide = Platform.OS === 'web' ? Math.min(screen.width, screen.height) : height;
  return { regular: width >= REGULAR_WIDTH, short: width >= PHONE_SIDE && heightOnItsSide < PHONE_SIDE };
}
