import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { Button } from './Button';

const ARMING_MS = 400;

/** For a sheet that slides in under a finger: the second half of a double tap must not answer it. */
export function ArmedButton(props: ComponentProps<typeof Button>): ReactNode {
  const [waiting, setWaiting] = useState(true);
  useEffect(() => {
    const timer = setTimeout(setWaiting, ARMING_MS, false);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...props} disabled={waiting} />;
}
