import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { makeStyles, radius, space, TOUCH_TARGET, usePalette, type Tone } from '../theme';
import { Banner } from './Banner';
import { openSheets, screensWithKeyRows, useHasAny } from './MountCount';

/** This leaves room for the tab bar or Scale's Apply. */
const FOOT_CLEARANCE = TOUCH_TARGET + space.xl * 2;
const HEADER_CLEARANCE = TOUCH_TARGET + space.sm;

function ToastBody({ tone, toast }: { tone: Tone; toast: ToastConfigParams<unknown> }): ReactNode {
  const styles = useStyles();
  const borderColor = usePalette().tones[tone].dot;
  if (!toast.isVisible || !toast.text1) return null;
  return (
    <View testID="toast" style={styles.toast}>
      <Banner tone={tone} message={toast.text1} style={{ borderWidth: 1, borderColor }} />
    </View>
  );
}

const config: ToastConfig = {
  success: (toast) => <ToastBody tone="healthy" toast={toast} />,
  error: (toast) => <ToastBody tone="danger" toast={toast} />,
};

/**
 * Toasts stand low, because what an action changes is at the top of its screen. They move up where they
 * would cover a sheet or the console's keys. Taps pass through them.
 */
export function Toasts(): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const sheetIsOpen = useHasAny(openSheets);
  const keysAreShown = useHasAny(screensWithKeyRows);
  useEffect(() => {
    if (sheetIsOpen) Toast.hide();
  }, [sheetIsOpen]);

  return (
    <View style={styles.layer}>
      <Toast
        config={config}
        position={sheetIsOpen || keysAreShown ? 'top' : 'bottom'}
        topOffset={top + space.sm + (sheetIsOpen ? 0 : HEADER_CLEARANCE)}
        bottomOffset={bottom + FOOT_CLEARANCE}
        avoidKeyboard={false}
        swipeable={false}
      />
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'none' },
  toast: {
    width: '92%',
    maxWidth: 480,
    borderRadius: radius.control,
    boxShadow: `0 4px 16px ${palette.shadow}`,
    // In a browser, the library's container turns taps back on for its children.
    pointerEvents: 'none',
  },
}));
