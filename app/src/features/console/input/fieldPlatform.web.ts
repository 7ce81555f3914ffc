import type { KeyboardEvent, MouseEvent } from 'react';
import type { Key } from './keys';

/** A browser's field is never ahead of its script, and it reports each Return once. */
export const mayPredate = (): boolean => false;
export const isSameReturn = (): boolean => false;

export const fieldProps = { rows: 1 };

/** CSS's `field-sizing` would do this, but Safari has it only from 26.2. */
export function fitToText(field: HTMLTextAreaElement): void {
  field.style.height = 'auto';
  field.style.height = `${field.scrollHeight}px`;
}

export const keepFocusProps = { onMouseDown: (event: MouseEvent): void => event.preventDefault() };

const PLAIN_KEYS: Record<string, Key> = {
  Enter: 'return',
  Tab: 'tab',
  Escape: 'escape',
  ArrowUp: 'up',
  ArrowDown: 'down',
};
const EMPTY_FIELD_KEYS: Record<string, Key> = {
  Backspace: 'backspace',
  ArrowLeft: 'left',
  ArrowRight: 'right',
};
const CONTROL_KEYS: Record<string, Key> = { c: 'interrupt', d: 'endOfFile' };

function keyFor(event: KeyboardEvent<HTMLTextAreaElement>, fieldIsEmpty: boolean): Key | undefined {
  const { key, ctrlKey, altKey, metaKey, shiftKey, nativeEvent, currentTarget } = event;
  // Safari reports the Return that accepts a composed word after the composition, with this code.
  if (nativeEvent.isComposing || nativeEvent.keyCode === 229) return undefined;
  // Shift-Tab is the way out of the field for a keyboard.
  if (altKey || metaKey || shiftKey) return undefined;
  if (!ctrlKey) return PLAIN_KEYS[key] ?? (fieldIsEmpty ? EMPTY_FIELD_KEYS[key] : undefined);
  // With text selected, Ctrl-C copies it.
  return currentTarget.selectionStart === currentTarget.selectionEnd ? CONTROL_KEYS[key] : undefined;
}

export function takeKey(event: KeyboardEvent<HTMLTextAreaElement>, fieldIsEmpty: boolean): Key | undefined {
  const key = keyFor(event, fieldIsEmpty);
  if (key) event.preventDefault();
  return key;
}

export function readSelection(field: HTMLTextAreaElement): { start: number; end: number } {
  return { start: field.selectionStart, end: field.selectionEnd };
}

export const placeCaret = (field: HTMLTextAreaElement, index: number): void =>
  field.setSelectionRange(index, index);
