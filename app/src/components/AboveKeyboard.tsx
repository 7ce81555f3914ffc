import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

interface KeyboardSpace {
  isOpen: boolean;
  /** How much of the window the keyboard covers. This is 0 where a browser shortens the window itself. */
  overlap: number;
  /** The window's height when the keyboard is closed. */
  fullHeight: number;
}

const KeyboardContext = createContext<KeyboardSpace>({ isOpen: false, overlap: 0, fullHeight: 0 });

export const useKeyboard = (): KeyboardSpace => use(KeyboardContext);

/** Ends the whole app at the keyboard's top edge, so that no screen, sheet or toast has to avoid it. */
export function AboveKeyboard({
  isOpen,
  overlap,
  fullHeight,
  children,
}: KeyboardSpace & { children: ReactNode }): ReactNode {
  // An iPad draws a window's controls in its top corner, where Back would be.
  const insets = useSafeAreaInsets({ cornerAdaptation: 'vertical' });
  // An open keyboard covers the home bar.
  const remainingInsets = useMemo(() => (isOpen ? { ...insets, bottom: 0 } : insets), [insets, isOpen]);
  const keyboard = useMemo(() => ({ isOpen, overlap, fullHeight }), [isOpen, overlap, fullHeight]);
  return (
    <KeyboardContext value={keyboard}>
      <SafeAreaInsetsContext value={remainingInsets}>
        <View testID="above-keyboard" style={[styles.fill, { marginBottom: overlap }]}>
          {children}
        </View>
      </SafeAreaInsetsContext>
    </KeyboardContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
