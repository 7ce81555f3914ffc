import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { usePalette } from '../../theme';
import type { Read } from './useRead';

export function usePullToRefresh(read: Read): ReactElement<RefreshControlProps> {
  const palette = usePalette();
  return (
    <RefreshControl
      refreshing={read.refreshing}
      onRefresh={read.refresh}
      tintColor={palette.muted}
      colors={[palette.accentText]}
      progressBackgroundColor={palette.card}
    />
  );
}
