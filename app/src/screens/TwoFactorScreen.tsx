import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { useDismissKey } from '../components/useDismissKey';
import { CodeForm } from '../features/session/CodeForm';
import { SignInCard } from '../features/session/SignInCard';
import { abandonChallenge } from '../features/session/signInThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';

export function TwoFactorScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const email = useAppSelector((state) => state.session.accountEmail);
  const cancel = (): void => void dispatch(abandonChallenge());
  useDismissKey(cancel);

  return (
    <SignInCard title="Two-factor check" subtitle={email ? `Signing in as ${email}` : 'One more step'}>
      <CodeForm />
      <Button label="Cancel" look="plain" onPress={cancel} />
    </SignInCard>
  );
}
