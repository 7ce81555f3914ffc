import { Code, CODE_DIGITS, tidyCode } from '@heroku-management/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { useDeviceDispatch, useStepState } from '../store';
import { MONO_FONT, space } from '../../theme';
import { ControlledField } from './ControlledField';
import { submitCode } from '../signInThunks';

/** A sixth digit that is typed, not pasted, may be the start of a recovery code, so a seventh gets time to come. */
const NEXT_CHARACTER_MS = 700;

const CodeFields = z.object({ code: Code });

const fitsDigits = (code: string): boolean =>
  code.length <= CODE_DIGITS && /^\d*$|^\d{3}-\d{0,2}$/.test(code);

/** Six digits are shown whole or in threes. Any other grouping, as in "1234 56", is part of a recovery code. */
const isGroupedAsDigits = (text: string): boolean => /^\s*\d{3}[\s-]*\d{3}\s*$/.test(text);

export function CodeForm(): ReactNode {
  const dispatch = useDeviceDispatch();
  const state = useStepState('code');
  const { control, handleSubmit, getValues, reset, setError, clearErrors, setFocus } = useForm({
    resolver: zodResolver(CodeFields),
    defaultValues: { code: '' },
    // A code that is still being typed must not be marked as wrong.
    reValidateMode: 'onSubmit',
  });
  const code = tidyCode(useWatch({ control, name: 'code' }));
  const [choseRecovery, setChoseRecovery] = useState(false);
  const isRecovery = choseRecovery || !fitsDigits(code);
  const autoSubmit = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(autoSubmit.current), []);

  async function send({ code: sent }: { code: string }): Promise<void> {
    const triesLeft = await dispatch(submitCode(sent));
    if (!triesLeft) return;
    // What was typed meanwhile is kept. Six wrong digits are of no further use, but a long code is worth mending.
    if (sent.length === CODE_DIGITS && tidyCode(getValues('code')) === sent) reset();
    const left = triesLeft === 1 ? '1 try left' : `${triesLeft} tries left`;
    setError('code', { message: `That code is not right. ${left}.` });
    setFocus('code');
  }

  function submit(): void {
    clearTimeout(autoSubmit.current);
    void handleSubmit(send)();
  }

  function onTyped(text: string): void {
    const typed = tidyCode(text);
    if (typed === code) return;
    clearTimeout(autoSubmit.current);
    clearErrors();
    if (choseRecovery || typed.length !== CODE_DIGITS || !/^\d+$/.test(typed) || code.startsWith(typed))
      return;
    const isOneMoreDigit = code.replace('-', '') === typed.slice(0, -1);
    if (isOneMoreDigit && !isGroupedAsDigits(text)) return;
    autoSubmit.current = setTimeout(submit, isOneMoreDigit ? NEXT_CHARACTER_MS : 0);
  }

  function switchKind(): void {
    clearTimeout(autoSubmit.current);
    setChoseRecovery(!isRecovery);
    reset();
  }

  return (
    <>
      <ControlledField
        // A new key remounts the field, which brings up the keyboard that fits.
        key={String(choseRecovery)}
        control={control}
        name="code"
        label={isRecovery ? 'Recovery code' : 'Code'}
        hint={
          isRecovery
            ? 'One that you saved when you set up two-factor. Each works once.'
            : 'The 6 digits in your authenticator app.'
        }
        autoFocus
        inputMode={isRecovery ? 'text' : 'numeric'}
        autoComplete={choseRecovery ? 'off' : 'one-time-code'}
        enterKeyHint="go"
        onChangeText={onTyped}
        onSubmitEditing={submit}
        style={[styles.code, !isRecovery && styles.digits]}
      />
      <Button label="Verify" {...state} onPress={submit} />
      <Button
        label={isRecovery ? 'Use a 6-digit code' : 'Use a recovery code'}
        look="link"
        onPress={switchKind}
        style={styles.link}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { minHeight: 56, fontFamily: MONO_FONT, textAlign: 'center' },
  digits: { fontSize: 26, letterSpacing: 6 },
  link: { marginVertical: -space.sm },
});
