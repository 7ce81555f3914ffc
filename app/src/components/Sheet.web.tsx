import { useEffect, useEffectEvent, useState, type ComponentType, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import { toastFailure } from '../services/toast';
import type { SheetProps } from './SheetLayer';

// The gesture and animation libraries are a third of the app's script, so the first screen does not wait for them.
let loadedLayer: ComponentType<SheetProps> | undefined;

async function loadLayer(): Promise<ComponentType<SheetProps>> {
  return (loadedLayer ??= (await import('./SheetLayer')).SheetLayer);
}

const LAYERS_ID = 'sheets';

export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    const loadAhead = (): void => void loadLayer().catch(() => {});
    document.addEventListener('pointerup', loadAhead, { once: true, capture: true });
    return () => document.removeEventListener('pointerup', loadAhead, { capture: true });
  }, []);

  return (
    <>
      {children}
      <div id={LAYERS_ID} />
    </>
  );
}

export function Sheet(props: SheetProps): ReactNode {
  const [Layer, setLayer] = useState(() => loadedLayer);
  const giveUp = useEffectEvent(() => {
    toastFailure('Part of the app did not load. Check the connection and try again.');
    props.onClose();
  });

  useEffect(() => {
    loadLayer().then(
      (layer) => setLayer(() => layer),
      () => giveUp(),
    );
  }, []);

  const layers = document.getElementById(LAYERS_ID);
  return Layer && layers && createPortal(<Layer {...props} />, layers);
}
