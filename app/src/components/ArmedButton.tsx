import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from './Button';

const ARMING_MS = 400;

/** This button is disabled for a moment, so that a double tap cannot answer a sheet that slides in under the finger. */
export function ArmedButton(props: ComponentProps<typeof Button>): ReactNode {
  const [waiting, setWaiting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setWaiting, ARMING_MS, false);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...props} disabled={waiting} />;
}
