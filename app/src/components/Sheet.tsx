import { Portal, PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { openSheets, useHasAny } from './MountCount';
import { SheetLayer, type SheetProps } from './SheetLayer';

/** Sheets are drawn over this, and see the contexts above it. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <PortalProvider>
      {/* React Native's View ignores aria-modal, so a screen reader would reach the screen behind a sheet. */}
      <View aria-hidden={useHasAny(openSheets)} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </PortalProvider>
  );
}

export function Sheet(props: SheetProps): ReactNode {
  return (
    <Portal>
      <SheetLayer {...props} />
    </Portal>
  );
}
