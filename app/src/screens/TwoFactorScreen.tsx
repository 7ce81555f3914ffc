import type { ReactNode } from 'react';
import { Button } from '../components/Button';
import { useDismissKey } from '../components/useDismissKey';
import { CodeForm } from '../session/forms/CodeForm';
import { SignInCard } from '../session/forms/SignInCard';
import { abandonChallenge } from '../session/signInThunks';
import { useDeviceDispatch, useDeviceSelector } from '../session/store';

export function TwoFactorScreen(): ReactNode {
  const dispatch = useDeviceDispatch();
  const email = useDeviceSelector((state) => state.session.accountEmail);
  const cancel = (): void => void dispatch(abandonChallenge());
  useDismissKey(cancel);

  return (
    <SignInCard title="Two-factor check" subtitle={email ? `Signing in as ${email}` : 'One more step'}>
      <CodeForm />
      <Button label="Cancel" look="plain" onPress={cancel} />
    </SignInCard>
  );
}
