import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useDeviceDispatch } from '../../session/store';
import { useScheme } from '../../theme';
import { preferencesChanged } from '../../session/preferencesSlice';

/** Switching back to the system's own scheme follows the system again. */
export function ThemeSwitch(): ReactNode {
  const dispatch = useDeviceDispatch();
  const systemIsDark = useColorScheme() === 'dark';
  const isDark = useScheme() === 'dark';

  function choose(dark: boolean): void {
    const chosen = dark ? 'dark' : 'light';
    dispatch(preferencesChanged({ colorScheme: dark === systemIsDark ? null : chosen }));
  }

  return (
    <IconButton
      role="switch"
      aria-checked={isDark}
      label="Dark theme"
      icon={isDark ? 'moon' : 'sun'}
      onPress={() => choose(!isDark)}
    />
  );
}
