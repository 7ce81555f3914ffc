import { useEffect, useState } from 'react';
import { usePlatformApi } from '../../services/api/context';
import { useAppDispatch } from '../../store/hooks';
import { ConsoleController } from './ConsoleController';
import { useObserved } from './Observable';
import { commandUsed } from './recentCommandsSlice';

export function useConsole(appName: string): ConsoleController {
  const api = usePlatformApi();
  const dispatch = useAppDispatch();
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
