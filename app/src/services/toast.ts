import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const READING_MS_PER_CHARACTER = 60;

let isAllowed = true;

/** Toasts are about an account, so the end of its session removes the one on screen and drops any that come late. */
export function allowToasts(allow: boolean): void {
  isAllowed = allow;
  if (!allow) Toast.hide();
}

function show(type: 'success' | 'error', message: string, shortestMs: number): void {
  if (!isAllowed) return;
  Toast.show({
    type,
    text1: message,
    visibilityTime: Math.max(shortestMs, message.length * READING_MS_PER_CHARACTER),
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toastSuccess = (message: string): void => show('success', message, 3000);
export const toastFailure = (message: string): void => show('error', message, 7000);
