import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const READING_MS_PER_CHARACTER = 60;

function show(type: 'success' | 'error', message: string, shortestMs: number): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: Math.max(shortestMs, message.length * READING_MS_PER_CHARACTER),
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toastSuccess = (message: string): void => show('success', message, 3000);
export const toastFailure = (message: string): void => show('error', message, 7000);
