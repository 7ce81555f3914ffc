import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import * as Controller from 'react-native-keyboard-controller';
import { AboveKeyboard, useKeyboard } from './AboveKeyboard';

export function KeyboardProvider({ children }: { children: ReactNode }): ReactNode {
  const [height, setHeight] = useState(0);
  const [top, setTop] = useState(0);
  useEffect(() => {
    const subscriptions = [
      Controller.KeyboardEvents.addListener('keyboardWillShow', (keyboard) => setHeight(keyboard.height)),
      Controller.KeyboardEvents.addListener('keyboardWillHide', () => setHeight(0)),
      // Only iOS sends this. An iPad's window may end above the screen's foot, so less of it is covered.
      Keyboard.addListener('keyboardWillShow', ({ endCoordinates }) => setTop(endCoordinates.screenY)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  const fullHeight = useWindowDimensions().height;
  const overlap = Math.max(0, Math.min(height, fullHeight - top));
  return (
    <Controller.KeyboardProvider>
      <AboveKeyboard isOpen={overlap > 0} overlap={overlap} fullHeight={fullHeight}>
        {children}
      </AboveKeyboard>
    </Controller.KeyboardProvider>
  );
}

/** Keeps the focused field in view, with `bottomOffset` points to spare beneath it. */
export function KeyboardAwareScrollView(
  props: ComponentProps<typeof Controller.KeyboardAwareScrollView>,
): ReactNode {
  // The library would add room for the keyboard, which AboveKeyboard has already made.
  return <Controller.KeyboardAwareScrollView extraKeyboardSpace={-useKeyboard().overlap} {...props} />;
}
