import { KeyCredentials, PasswordCredentials, type Credentials } from '@heroku-management/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { Fragment, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { Button } from '../components/Button';
import { Segmented } from '../components/Segmented';
import { useDeviceDispatch, useDeviceSelector } from './store';
import { ControlledField, SecretField } from './ControlledField';
import { signIn } from './signInThunks';
import { useStepState } from './useStepState';

export type Method = 'password' | 'key';

const methods = [
  { value: 'password', label: 'Password' },
  { value: 'key', label: 'API key' },
] as const;

interface CredentialFormsProps {
  method: Method;
  onMethodChange: (method: Method) => void;
}

/** Both forms live here, so that a look at the other tab loses nothing that was typed. */
export function CredentialForms({ method, onMethodChange }: CredentialFormsProps): ReactNode {
  const dispatch = useDeviceDispatch();
  const email = useDeviceSelector((state) => state.session.accountEmail) ?? '';
  const hasBetterWay = useDeviceSelector(
    ({ session }) =>
      session.browserSignIn || (method === 'password' && session.notice?.cause === 'browser_required'),
  );
  const state = useStepState(method);
  const passwordForm = useForm({
    resolver: zodResolver(PasswordCredentials),
    defaultValues: { email, password: '' },
  });
  const keyForm = useForm({ resolver: zodResolver(KeyCredentials), defaultValues: { apiKey: '' } });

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
      <Segmented label="Way to sign in" options={methods} value={method} onChange={onMethodChange} />
      {method === 'password' ? (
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
            onSubmitEditing={() => passwordForm.setFocus('password')}
          />
          <SecretField
            control={passwordForm.control}
            name="password"
            label="Password"
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
        </Fragment>
      ) : (
        <SecretField
          key="key"
          control={keyForm.control}
          name="apiKey"
          label="API key"
          hint="Run “heroku authorizations:create”, or copy the key under Account settings in Heroku’s Dashboard."
          autoComplete="off"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      )}
      <Button label="Sign in" look={hasBetterWay ? 'neutral' : 'primary'} {...state} onPress={submit} />
    </>
  );
}
