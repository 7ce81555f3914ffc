import { useState, type ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Field, type FieldProps } from '../../components/Field';
import { IconButton } from '../../components/IconButton';

interface ControlledFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: Path<Values>;
}

export function ControlledField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...props
}: ControlledFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

/** Hides what is typed until asked, since a long secret is easy to mistype on a touch screen. */
export function SecretField<Values extends FieldValues>(props: ControlledFieldProps<Values>): ReactNode {
  const [shown, setShown] = useState(false);
  return (
    <ControlledField
      {...props}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? 'eye-off' : 'eye'}
          label={shown ? 'Hide characters' : 'Show characters'}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
