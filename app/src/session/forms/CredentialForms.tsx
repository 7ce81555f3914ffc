import { KeyCredentials, PasswordCredentials, type Credentials } from '@heroku-management/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Fragment, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Segmented } from '../../components/Segmented';
import { useDeviceDispatch, useDeviceSelector, useStepState } from '../store';
import type { SignInMethod } from '../sessionSlice';
import { ControlledField, SecretField } from './ControlledField';
import { signIn } from '../signInThunks';

const methods = [
  { value: 'password', label: 'Password' },
  { value: 'key', label: 'API key' },
] as const;

interface CredentialFormsProps {
  /** Neither form is open unless this is `password` or `key`. */
  method: SignInMethod | undefined;
  /** Typing in a form chooses it too, so that a late answer from the backend cannot close it. */
  onMethodChange: (method: SignInMethod) => void;
}

/** Both forms live here, so that a look at the other tab loses nothing that was typed. */
export function CredentialForms({ method = 'browser', onMethodChange }: CredentialFormsProps): ReactNode {
  const dispatch = useDeviceDispatch();
  const email = useDeviceSelector((state) => state.session.accountEmail) ?? '';
  const isPasswordRefused = useDeviceSelector(
    ({ session }) => method === 'password' && session.notice?.cause === 'browser_required',
  );
  const state = useStepState(method);
  const passwordForm = useForm({
    resolver: zodResolver(PasswordCredentials),
    defaultValues: { email, password: '' },
  });
  const keyForm = useForm({ resolver: zodResolver(KeyCredentials), defaultValues: { apiKey: '' } });

  const keepOpen = (): void => onMethodChange(method);

  function send(credentials: Credentials): void {
    if (state.disabled) return;
    // On a small phone the keyboard would hide the answer.
    Keyboard.dismiss();
    void dispatch(signIn(credentials));
  }
  const submit = (): void =>
    void (method === 'password' ? passwordForm.handleSubmit(send) : keyForm.handleSubmit(send))();

  return (
    <>
      <Segmented<SignInMethod>
        label="Way to sign in"
        options={methods}
        value={method}
        onChange={onMethodChange}
      />
      {method === 'password' && (
        <Fragment key="password">
          <ControlledField
            control={passwordForm.control}
            name="email"
            label="Email"
            inputMode="email"
            autoComplete="username"
            enterKeyHint="next"
            submitBehavior="submit"
            blurOnSubmit={false}
            onChangeText={keepOpen}
            onSubmitEditing={() => passwordForm.setFocus('password')}
          />
          <SecretField
            control={passwordForm.control}
            name="password"
            label="Password"
            autoComplete="current-password"
            onChangeText={keepOpen}
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
        </Fragment>
      )}
      {method === 'key' && (
        <SecretField
          key="key"
          control={keyForm.control}
          name="apiKey"
          label="API key"
          hint="Run “heroku authorizations:create”, or copy the key under Account settings in Heroku’s Dashboard."
          autoComplete="off"
          onChangeText={keepOpen}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      )}
      {method !== 'browser' && (
        <Button label="Sign in" look={isPasswordRefused ? 'plain' : 'primary'} {...state} onPress={submit} />
      )}
    </>
  );
}
