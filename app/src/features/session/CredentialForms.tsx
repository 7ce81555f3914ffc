import { KeyCredentials, PasswordCredentials, type Credentials } from '@heroku-management/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ControlledField } from './ControlledField';

interface FormProps {
  onSubmit: (credentials: Credentials) => Promise<void>;
}

export function PasswordForm({ onSubmit }: FormProps): ReactNode {
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(PasswordCredentials),
    defaultValues: { email: '', password: '' },
  });
  const submit = handleSubmit(onSubmit);
  return (
    <>
      <ControlledField
        control={control}
        name="email"
        label="Email"
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <ControlledField
        control={control}
        name="password"
        label="Password"
        secureTextEntry
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button label="Sign in" busy={formState.isSubmitting} onPress={() => submit()} />
    </>
  );
}

export function KeyForm({ onSubmit }: FormProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(KeyCredentials),
    defaultValues: { apiKey: '' },
  });
  const submit = handleSubmit(onSubmit);
  return (
    <>
      <ControlledField
        control={control}
        name="apiKey"
        label="API key"
        hint="Make one with: heroku authorizations:create"
        secureTextEntry
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button label="Sign in" busy={formState.isSubmitting} onPress={() => submit()} />
    </>
  );
}
