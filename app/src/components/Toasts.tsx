import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { Pressable } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { makeStyles, radius, space, TOUCH_TARGET, usePalette, type Tone } from '../theme';
import { Banner } from './Banner';
import { useKeyboardLift } from './useKeyboardHeight';

/** Room for the tab bar, Scale's Apply or the console's input line. */
const FOOT_CLEARANCE = TOUCH_TARGET + space.xl * 2;

let openSheets = 0;
let onSheetsChanged: (() => void) | undefined;

function countSheet(change: number): void {
  openSheets += change;
  onSheetsChanged?.();
}

function watchSheets(listener: () => void): () => void {
  onSheetsChanged = listener;
  return () => (onSheetsChanged = undefined);
}

/** For a sheet, whose warning a toast would cover: the one on screen goes, and later ones stand at the top. */
export function useToastsOutOfTheWay(): void {
  useEffect(() => {
    Toast.hide();
    countSheet(1);
    return () => countSheet(-1);
  }, []);
}

function ToastBody({ tone, toast }: { tone: Tone; toast: ToastConfigParams<unknown> }): ReactNode {
  const styles = useStyles();
  const borderColor = usePalette().tones[tone].dot;
  if (!toast.isVisible || !toast.text1) return null;
  return (
    <Pressable
      testID="toast"
      accessible={false}
      tabIndex={-1}
      onPress={() => toast.hide()}
      style={styles.toast}
    >
      <Banner tone={tone} message={toast.text1} style={{ borderWidth: 1, borderColor }} />
    </Pressable>
  );
}

const config: ToastConfig = {
  success: (toast) => <ToastBody tone="healthy" toast={toast} />,
  error: (toast) => <ToastBody tone="danger" toast={toast} />,
};

/** Toasts stand low, because what an action changes is at the top of its screen. */
export function Toasts(): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const sheetIsOpen = useSyncExternalStore(watchSheets, () => openSheets > 0);
  return (
    <Toast
      config={config}
      position={sheetIsOpen ? 'top' : 'bottom'}
      topOffset={top + space.sm}
      // The library makes room for the keyboard on iOS only.
      avoidKeyboard={false}
      bottomOffset={Math.max(bottom, useKeyboardLift()) + FOOT_CLEARANCE}
    />
  );
}

const useStyles = makeStyles((palette) => ({
  toast: {
    width: '92%',
    maxWidth: 480,
    borderRadius: radius.control,
    boxShadow: `0 4px 16px ${palette.shadow}`,
  },
}));
