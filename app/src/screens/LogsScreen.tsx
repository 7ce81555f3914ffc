import type { ReactNode } from 'react';
import { ScreenHeader } from '../components/ScreenHeader';
import type { ScreenProps } from '../navigation/routes';

export function LogsScreen({ route }: ScreenProps<'Logs'>): ReactNode {
  return <ScreenHeader title="Logs" subtitle={route.params.appName} />;
}
