import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../components/Button';
import { ControlledField } from '../features/session/ControlledField';
import { returnToSignIn, submitCode } from '../features/session/sessionThunks';
import { SignInCard } from '../features/session/SignInCard';
import { failureOf } from '../services/api/ApiError';
import { describeFailure } from '../services/api/describeFailure';
import { useAppDispatch } from '../store/hooks';

export function TwoFactorScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { control, handleSubmit, setError, formState } = useForm({ defaultValues: { code: '' } });

  const submit = handleSubmit(({ code }) =>
    dispatch(submitCode(code)).catch((error: unknown) => {
      const failure = failureOf(error);
      if (failure.kind === 'too_many_attempts') dispatch(returnToSignIn(describeFailure(failure)));
      else setError('code', { message: describeFailure(failure) });
    }),
  );

  return (
    <SignInCard
      title="Two-factor authentication"
      subtitle="Enter the code from your authenticator app, or a recovery code"
    >
      <ControlledField
        control={control}
        name="code"
        label="Code"
        autoFocus
        autoComplete="one-time-code"
        onSubmitEditing={() => submit()}
      />
      <Button label="Verify" busy={formState.isSubmitting} onPress={() => submit()} />
      <Button label="Cancel" look="plain" onPress={() => dispatch(returnToSignIn())} />
    </SignInCard>
  );
}
