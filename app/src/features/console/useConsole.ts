import { useEffect, useState } from 'react';
import { useClient, useAccountDispatch } from '../../account/store';
import { ConsoleController } from './ConsoleController';
import { useObserved } from '../../services/Observable';
import { commandUsed } from './start/recentCommandsSlice';

export function useConsole(appName: string): ConsoleController {
  const api = useClient();
  const dispatch = useAccountDispatch();
  const [controller] = useState(() => new ConsoleController(api, appName));
  useEffect(() => controller.show(), [controller]);

  const { session } = useObserved(controller);
  useEffect(() => {
    if (!session) return;
    const { appId, command } = session;
    dispatch(commandUsed({ appId, command, lastUsedAt: new Date().toISOString() }));
  }, [dispatch, session]);

  return controller;
}
