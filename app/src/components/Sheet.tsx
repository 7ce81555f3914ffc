import { Portal } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { SheetLayer } from './SheetLayer';
import type { SheetProps } from './SlidingSheet';

/** Sheets are drawn over this, and see the contexts above it. */
export { PortalProvider as SheetHost } from '@gorhom/portal';

export function Sheet(props: SheetProps): ReactNode {
  return (
    <Portal>
      <SheetLayer {...props} />
    </Portal>
  );
}
