import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { failureOf } from '../../services/api/failure';
import { BackendAddress } from '../../services/backendAddress';
import { useDeviceDispatch, useDeviceSelector } from '../store';
import { ControlledField } from './ControlledField';
import { noticeFor } from '../notices';
import { changeBackend } from '../signInThunks';

const AddressFields = z.object({ address: BackendAddress });

export function AddressForm({ onDone }: { onDone: () => void }): ReactNode {
  const dispatch = useDeviceDispatch();
  const backendUrl = useDeviceSelector((state) => state.session.backendUrl);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(AddressFields),
    defaultValues: { address: backendUrl },
  });

  const submit = handleSubmit(({ address }) =>
    dispatch(changeBackend(address)).then(onDone, (error: unknown) => {
      const failure = failureOf(error);
      const message =
        failure.kind === 'unreachable'
          ? `Can't reach ${address}. ${failure.hint ?? 'Check the address, and this device’s network.'}`
          : noticeFor(failure).message;
      setError('address', { message });
    }),
  );

  return (
    <>
      <ControlledField
        control={control}
        name="address"
        label="Backend address"
        hint="Where you or your team run Heroku Management. Your password or key goes there, so use only one that you trust."
        placeholder="manager.example.com"
        autoFocus
        selectTextOnFocus
        inputMode="url"
        autoComplete="off"
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Button label="Use this backend" busy={formState.isSubmitting} onPress={() => submit()} />
      {backendUrl !== '' && (
        <Button label="Cancel" look="plain" disabled={formState.isSubmitting} onPress={onDone} />
      )}
    </>
  );
}
