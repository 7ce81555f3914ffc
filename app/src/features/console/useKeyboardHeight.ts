import { useKeyboardState } from 'react-native-keyboard-controller';

/** How much of the window's foot the keyboard covers. */
export const useKeyboardHeight = (): number =>
  useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
