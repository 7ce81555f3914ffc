import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';

export type LazyComponent<Props> = ComponentType<Props> & {
  /** A download that fails here is tried again, and reported, when the component is shown. */
  loadAhead: () => Promise<unknown>;
};

/**
 * Makes a component whose script is downloaded when it is needed. A failure goes to the nearest CrashBoundary.
 * React's own `lazy` shows its fallback for at least 300 ms, and never tries a failed download again.
 */
export function lazyComponent<Props extends object>(
  download: () => Promise<ComponentType<Props>>,
  headerWhileLoading?: ReactNode,
): LazyComponent<Props> {
  let loaded: ComponentType<Props> | undefined;
  const load = async (): Promise<ComponentType<Props>> => (loaded ??= await download());

  function Loader(props: Props): ReactNode {
    const [{ Loaded, error }, setResult] = useState<{ Loaded?: typeof loaded; error?: unknown }>({
      Loaded: loaded,
    });
    useEffect(() => {
      if (Loaded) return;
      load().then(
        (component) => setResult({ Loaded: component }),
        (failure: unknown) => setResult({ error: failure }),
      );
    }, [Loaded]);

    if (error) throw error;
    if (Loaded) return <Loaded {...props} />;
    return (
      <>
        {headerWhileLoading}
        <EmptyState title="Loading" />
      </>
    );
  }
  return Object.assign(Loader, { loadAhead: () => load().catch(() => {}) });
}
