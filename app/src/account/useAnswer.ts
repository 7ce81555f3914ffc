import { useEffect, useEffectEvent, useState } from 'react';
import { failureOf, type Failure } from '../services/api/failure';
import type { PlatformApi } from '../services/api/PlatformApi';
import { useClient } from './store';

/** Asks once, when the caller mounts, for an answer that must not be cached. The answer goes when the caller does. */
export function useAnswer<Value>(ask: (client: PlatformApi) => Promise<Value>): {
  value?: Value;
  failure?: Failure;
} {
  const client = useClient();
  const [answer, setAnswer] = useState<{ value?: Value; failure?: Failure }>({});
  const askOnce = useEffectEvent(() => ask(client));
  useEffect(() => {
    askOnce().then(
      (value) => setAnswer({ value }),
      (error: unknown) => setAnswer({ failure: failureOf(error) }),
    );
  }, []);
  return answer;
}
