import {
  Keyboard,
  Platform,
  type TextInputInstance,
  type TextInputProps,
  type ViewProps,
} from 'react-native';
import type { Key } from './keys';

export interface Selection {
  start: number;
  end: number;
}

export type KeyPress = Parameters<NonNullable<TextInputProps['onKeyPress']>>[0];

/** A native field edits itself and tells JavaScript later, so for this long the two may disagree. */
const FIELD_LAG_MS = 150;

/** A key that is held for longer than this repeats. */
const KEY_HOLD_MS = 400;

/** No thumb taps a key twice within this time. */
const QUICKEST_TAPS_MS = 120;

/** With a hardware keyboard attached, Android shows a toolbar lower than this in place of the keys. */
const LOWEST_KEYBOARD = 120;

/** Whether the field made an event before it can have known of a change. The times are `performance.now()`'s. */
export const mayPredate = (eventAt: number, changedAt: number): boolean => eventAt - changedAt < FIELD_LAG_MS;

/**
 * Android submits a multi-line field when a hardware Return goes down, and again when it comes up. The event does not
 * say which keyboard sent it. Some on-screen keyboards imitate both halves, but send them at once.
 */
export function isSameReturn(eventAt: number, returnAt: number): boolean {
  const isOnScreen = (Keyboard.metrics()?.height ?? 0) >= LOWEST_KEYBOARD;
  return Platform.OS === 'android' && eventAt - returnAt < (isOnScreen ? QUICKEST_TAPS_MS : KEY_HOLD_MS);
}

/** A native field grows with its text by itself. */
export function fitToText(_field: TextInputInstance): void {}

export const fieldProps: TextInputProps = {
  submitBehavior: 'submit',
  smartInsertDelete: false,
  importantForAutofill: 'no',
};

/** These props keep the keyboard open when a button is pressed. Native buttons need none. */
export const keepFocusProps: ViewProps = {};

/** The key to send for a key press, unless it is the field's own. Return and Tab arrive as a submit and as text. */
export function takeKey({ nativeEvent }: KeyPress, fieldIsEmpty: boolean): Key | undefined {
  return fieldIsEmpty && nativeEvent.key === 'Backspace' ? 'backspace' : undefined;
}

export const readSelection = (_field: TextInputInstance, reported: Selection): Selection => reported;

export const placeCaret = (field: TextInputInstance, index: number): void => field.setSelection(index, index);
