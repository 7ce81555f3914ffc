import type { Credentials } from '@heroku-management/contract';
import { useState, type ReactNode } from 'react';
import { Banner } from '../components/Banner';
import { Segmented } from '../components/Segmented';
import { KeyForm, PasswordForm } from '../features/session/CredentialForms';
import { signIn } from '../features/session/sessionThunks';
import { SignInCard } from '../features/session/SignInCard';
import { failureOf } from '../services/api/ApiError';
import { describeFailure } from '../services/api/describeFailure';
import { useAppDispatch, useAppSelector } from '../store/hooks';

const methods = [
  { value: 'password', label: 'Password' },
  { value: 'key', label: 'API key' },
] as const;

export function SignInScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.session.notice);
  const [method, setMethod] = useState<'password' | 'key'>('password');
  const [problem, setProblem] = useState<string>();

  async function submit(credentials: Credentials): Promise<void> {
    setProblem(undefined);
    await dispatch(signIn(credentials)).catch((error: unknown) =>
      setProblem(describeFailure(failureOf(error))),
    );
  }

  return (
    <SignInCard title="Heroku Management" subtitle="Sign in with your Heroku account">
      {problem ? (
        <Banner tone="danger" message={problem} />
      ) : (
        notice && <Banner tone="caution" message={notice} />
      )}
      <Segmented label="Way to sign in" options={methods} value={method} onChange={setMethod} />
      {method === 'password' ? <PasswordForm onSubmit={submit} /> : <KeyForm onSubmit={submit} />}
    </SignInCard>
  );
}
