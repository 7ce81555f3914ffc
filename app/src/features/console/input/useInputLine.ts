import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { TextInputInstance, TextInputProps } from 'react-native';
import { toastFailure } from '../../../services/toast';
import type { ConsoleController } from '../ConsoleController';
import type { Draft } from '../scripts/ScriptPreview';
import { interpretEdit, rebaseEdit, TOO_LONG } from './fieldEdit';
import {
  fitToText,
  isSameReturn,
  mayPredate,
  placeCaret,
  readSelection,
  takeKey,
  type Selection,
} from './fieldPlatform';
import type { Key } from './keys';

export interface InputLine {
  fieldRef: RefObject<TextInputInstance | null>;
  textProps: TextInputProps;
  press(key: Key): void;
  insert(symbol: string): void;
  /** Puts text that was sent back into the field, or into the preview if that makes several lines. */
  takeBack(text: string): void;
}

/**
 * The field holds only text that has not been sent. A key hands that text over and empties the field, and from then
 * on the line lives in the remote editor. Mirroring the remote line here would double or lose text.
 */
export function useInputLine(controller: ConsoleController, onPreview: (draft: Draft) => void): InputLine {
  const fieldRef = useRef<TextInputInstance>(null);
  const [shown, setShown] = useState<{ text: string; caret?: number }>({ text: '' });
  // Events can come faster than renders, and each must see what the last one did.
  const live = useRef({
    text: '',
    reported: '',
    changedAt: -Infinity,
    returnAt: -Infinity,
  });
  const selection = useRef<Selection>({ start: 0, end: 0 });

  useLayoutEffect(() => {
    if (fieldRef.current && shown.caret !== undefined) placeCaret(fieldRef.current, shown.caret);
  }, [shown]);
  // This runs after every render, since turning the phone wraps the text anew.
  useLayoutEffect(() => {
    if (fieldRef.current) fitToText(fieldRef.current);
  });

  function show(text: string, caret?: number): void {
    if (text !== live.current.text) live.current.changedAt = performance.now();
    live.current.text = text;
    if (caret !== undefined) selection.current = { start: caret, end: caret };
    setShown({ text, caret });
  }

  function press(key: Key): void {
    const { text } = live.current;
    if (key === 'backspace' && text !== '') return replaceSelection('');
    if (controller.type(key === 'interrupt' ? '' : text, key)) show('');
  }

  /** With nothing to insert and nothing selected, it deletes the character before the caret. */
  function replaceSelection(inserted: string): void {
    if (!fieldRef.current) return;
    const { text } = live.current;
    const { start, end } = readSelection(fieldRef.current, selection.current);
    const before =
      inserted === '' && start === end ? text.slice(0, start).replace(/.$/u, '') : text.slice(0, start);
    show(before + inserted + text.slice(end), before.length + inserted.length);
  }

  /** `eventAt` is when the field changed, which is long ago if a flood of output has kept JavaScript busy. */
  function takeEdit(reported: string, eventAt: number): void {
    const { text, reported: held, changedAt } = live.current;
    const next = mayPredate(eventAt, changedAt) ? rebaseEdit(held, text, reported) : reported;
    const edit = interpretEdit(text, next, controller.terminal.state.modes);
    live.current.reported = reported;
    live.current.changedAt = performance.now();
    if (edit.kind === 'text') show(edit.text, edit.caret);
    else if (edit.kind === 'key') press(edit.key);
    else if (edit.kind === 'lines') preview(edit.text);
    else toastFailure(TOO_LONG);
  }

  const preview = (text: string): void => onPreview({ text, onRun: () => show('') });

  function takeBack(sent: string): void {
    const typedSince = live.current.text;
    const text = typedSince === '' ? sent : `${sent}\n${typedSince}`;
    if (text.includes('\n')) preview(text);
    else show(text, text.length);
  }

  return {
    fieldRef,
    textProps: {
      value: shown.text,
      onChange: ({ nativeEvent, timeStamp }) => takeEdit(nativeEvent.text, timeStamp),
      onSubmitEditing: ({ timeStamp }) => {
        if (isSameReturn(timeStamp, live.current.returnAt)) return;
        live.current.returnAt = timeStamp;
        press('return');
      },
      onSelectionChange: ({ nativeEvent }) => (selection.current = nativeEvent.selection),
      onKeyPress: (event) => {
        // Android may report a Backspace after the field was emptied, whether by that key or by sending its text.
        const isEmpty = live.current.text === '' && !mayPredate(event.timeStamp, live.current.changedAt);
        const key = takeKey(event, isEmpty);
        if (key) press(key);
      },
    },
    press,
    insert: replaceSelection,
    takeBack,
  };
}
