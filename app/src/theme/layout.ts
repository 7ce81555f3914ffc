import { useWindowDimensions } from 'react-native';

/** Half of the largest iPad is just wider than this, and the smallest phone on its side just narrower. */
const REGULAR_WIDTH = 680;
const SHORT_HEIGHT = 500;

export interface Layout {
  /** Wide enough for the app list beside a screen. */
  regular: boolean;
  /** A phone on its side. */
  short: boolean;
}

export function useLayout(): Layout {
  const { width, height } = useWindowDimensions();
  return { regular: width >= REGULAR_WIDTH, short: height < SHORT_HEIGHT };
}
