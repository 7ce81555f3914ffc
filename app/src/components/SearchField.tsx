import type { ReactNode } from 'react';
import { usePalette } from '../theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox, type TextBoxProps } from './TextBox';

interface SearchFieldProps extends TextBoxProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, trailing, ...props }: SearchFieldProps): ReactNode {
  const palette = usePalette();
  return (
    <TextBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      enterKeyHint="search"
      autoComplete="off"
      leading={<Icon name="search" color={palette.mutedOnField} />}
      trailing={
        <>
          {trailing}
          {props.value !== '' && (
            <IconButton icon="x" label="Clear search" onPress={() => props.onChangeText('')} />
          )}
        </>
      }
      {...props}
    />
  );
}
