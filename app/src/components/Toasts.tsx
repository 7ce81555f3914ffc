import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { radius, space, TOUCH_TARGET, type Tone } from '../theme';
import { Banner } from './Banner';

function draw(tone: Tone, { text1, isVisible, hide }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible || !text1) return null;
  return (
    <Pressable testID="toast" accessible={false} tabIndex={-1} onPress={() => hide()} style={styles.toast}>
      <Banner tone={tone} message={text1} />
    </Pressable>
  );
}

const config: ToastConfig = {
  success: (toast) => draw('healthy', toast),
  error: (toast) => draw('danger', toast),
};

/** Toasts stand low, just clear of the tab bar, because what an action changes is at the top of its screen. */
export function Toasts(): ReactNode {
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + TOUCH_TARGET + space.xl * 2}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: 480,
    borderRadius: radius.control,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
});
