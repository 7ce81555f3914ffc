import type { ReactNode } from 'react';
import { Pill } from '../../components/Pill';

export function MaintenanceBadge(): ReactNode {
  return <Pill label="Maintenance" tone="caution" icon="tool" />;
}
