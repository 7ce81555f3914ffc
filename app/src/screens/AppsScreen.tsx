import type { ReactNode } from 'react';
import { EmptyState } from '../components/EmptyState';
import { HomePane } from '../navigation/HomePane';
import { useLayout } from '../theme';

export function AppsScreen(): ReactNode {
  return useLayout().regular ? (
    <EmptyState
      icon="grid"
      title="Choose an app"
      message="Its dynos, logs, console and releases open here."
    />
  ) : (
    <HomePane activeTab="Apps" />
  );
}
