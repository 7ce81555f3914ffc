import { useKeyboardState } from 'react-native-keyboard-controller';

/** How much of the window's foot the keyboard covers, for a screen that shortens itself by that. */
export const useKeyboardHeight = (): number =>
  useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));

/** How far to lift something that floats at the window's foot. It differs only where a browser scrolls the page. */
export const useKeyboardLift = useKeyboardHeight;
