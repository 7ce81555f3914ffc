import { useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { TextInputInstance, TextInputProps } from 'react-native';
import { straightenEdit } from './fieldEdit';
import { placeCaret } from './fieldPlatform';

/** Gives the props of a field that holds code, in which typed quotes and dashes stay as they were typed. */
export function useCodeField(
  value: string,
  onChange: (text: string) => void,
): TextInputProps & { ref: RefObject<TextInputInstance | null> } {
  const ref = useRef<TextInputInstance>(null);
  const [corrected, setCorrected] = useState<{ caret: number }>();
  // A field whose text is replaced moves its caret to the end.
  useLayoutEffect(() => {
    if (ref.current && corrected) placeCaret(ref.current, corrected.caret);
  }, [corrected]);

  return {
    ref,
    value,
    autoComplete: 'off',
    onChangeText(reported) {
      const { text, caret } = straightenEdit(value, reported);
      onChange(text);
      if (text !== reported) setCorrected({ caret });
    },
  };
}
