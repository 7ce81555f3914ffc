import type { ReactNode } from 'react';

/** The page has already loaded this as its icon, which spares the web app a library. */
export function Mark({ size }: { size: number }): ReactNode {
  return <img alt="" src="/icons/icon.svg" width={size} height={size} draggable={false} />;
}
