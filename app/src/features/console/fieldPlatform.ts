import type { TextInputInstance, TextInputProps, ViewProps } from 'react-native';
import type { Key } from './keys';

export interface Selection {
  start: number;
  end: number;
}

export type KeyPress = Parameters<NonNullable<TextInputProps['onKeyPress']>>[0];

/** A native field edits itself and tells JavaScript later, so for this long the two may disagree. */
export const FIELD_LAG_MS: number = 150;

export const fieldProps: TextInputProps = {
  submitBehavior: 'submit',
  smartInsertDelete: false,
  importantForAutofill: 'no',
};

/** For buttons that must leave the keyboard open, as native ones do unasked. */
export const keepFocusProps: ViewProps = {};

/** The key to send for a key press, unless it is the field's own. Return and Tab arrive as a submit and as text. */
export function takeKey({ nativeEvent }: KeyPress, fieldIsEmpty: boolean): Key | undefined {
  return fieldIsEmpty && nativeEvent.key === 'Backspace' ? 'backspace' : undefined;
}

export const readSelection = (_field: TextInputInstance, reported: Selection): Selection => reported;

export const placeCaret = (field: TextInputInstance, index: number): void => field.setSelection(index, index);
