import { useKeyboard } from './AboveKeyboard';

/** @deprecated The app ends at the keyboard. Use `useKeyboard().isOpen`. */
export const useKeyboardHeight = (): number => Number(useKeyboard().isOpen);

/** @deprecated The app ends at the keyboard, so nothing needs lifting. */
export const useKeyboardLift = (): number => 0;
