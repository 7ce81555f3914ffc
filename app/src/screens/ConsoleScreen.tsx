import type { ReactNode } from 'react';
import { ScreenHeader } from '../components/ScreenHeader';
import type { ScreenProps } from '../navigation/routes';

export function ConsoleScreen({ route }: ScreenProps<'Console'>): ReactNode {
  return <ScreenHeader title="Console" subtitle={route.params.appName} />;
}
