import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { TextInputInstance, TextInputProps } from 'react-native';
import { toastFailure } from '../../../services/toast';
import type { ConsoleController } from '../ConsoleController';
import { interpretEdit, MAX_INPUT_LENGTH, rebaseEdit } from './fieldEdit';
import {
  isSameReturn,
  mayPredate,
  placeCaret,
  readSelection,
  takeKey,
  type Selection,
} from './fieldPlatform';
import { encodeKey, encodeText, type Key } from './keys';

export interface InputLine {
  fieldRef: RefObject<TextInputInstance | null>;
  textProps: TextInputProps;
  press(key: Key): void;
  insert(symbol: string): void;
  /** Several lines that wait for the user's word. */
  paste: { text: string; send(): void; discard(): void } | undefined;
}

/**
 * The field holds only text that has not been sent. A key hands that text over and empties the field, and from then
 * on the line lives in the remote editor. Mirroring the remote line here would double or lose text.
 */
export function useInputLine(controller: ConsoleController): InputLine {
  const fieldRef = useRef<TextInputInstance>(null);
  const [shown, setShown] = useState<{ text: string; caret?: number }>({ text: '' });
  const [pasted, setPasted] = useState<string>();
  // Events can come faster than renders, and each must see what the last one did.
  const live = useRef({
    text: '',
    reported: '',
    changedAt: -Infinity,
    returnAt: -Infinity,
    pasteWaits: false,
  });
  const selection = useRef<Selection>({ start: 0, end: 0 });

  useLayoutEffect(() => {
    if (fieldRef.current && shown.caret !== undefined) placeCaret(fieldRef.current, shown.caret);
  }, [shown]);

  function show(text: string, caret?: number): void {
    if (text !== live.current.text) live.current.changedAt = performance.now();
    live.current.text = text;
    if (caret !== undefined) selection.current = { start: caret, end: caret };
    setShown({ text, caret });
  }

  function handOver(text: string, key: Key): boolean {
    const { terminal } = controller;
    const { modes } = terminal.state;
    if (!controller.type(encodeText(text, modes) + encodeKey(key, modes))) return false;
    show('');
    terminal.post({ type: 'follow' });
    return true;
  }

  function press(key: Key): void {
    const { text } = live.current;
    if (key === 'backspace' && text !== '') return replaceSelection('');
    handOver(key === 'interrupt' ? '' : text, key);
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
    else if (edit.kind === 'lines') offerPaste(edit.text);
    else
      toastFailure(
        `That is too long to send. The limit is ${MAX_INPUT_LENGTH.toLocaleString('en')} characters.`,
      );
  }

  function offerPaste(text: string | undefined): void {
    live.current.pasteWaits = text !== undefined;
    setPasted(text);
  }

  function sendPaste(text: string): void {
    if (!live.current.pasteWaits) return;
    if (handOver(text, 'return')) offerPaste(undefined);
    else toastFailure('The console is not connected, so nothing was sent.');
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
    paste:
      pasted === undefined
        ? undefined
        : { text: pasted, send: () => sendPaste(pasted), discard: () => offerPaste(undefined) },
  };
}
