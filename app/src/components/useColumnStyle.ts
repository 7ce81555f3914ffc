import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, space } from '../theme';

/** The content style of a screen that scrolls: one centred column of cards, ending clear of the home bar. */
export function useColumnStyle(): ViewStyle {
  return {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    paddingBottom: space.lg + useSafeAreaInsets().bottom,
  };
}
