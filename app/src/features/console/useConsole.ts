import type { ConsoleSession } from '@heroku-management/contract';
import { useEffect, useState } from 'react';
import { useAccountDispatch, useAccountSelector, useClient } from '../../account/store';
import type { Read } from '../../account/useRead';
import { useObserved } from '../../services/Observable';
import { useOpenApp } from '../apps/OpenApp';
import { useAppConsoles } from './api';
import { ConsoleController } from './ConsoleController';

/** Gives the screen its controller, and tells that controller what the backend lists. */
export function useConsole(): { controller: ConsoleController; consoles: Read<ConsoleSession[]> } {
  const appId = useOpenApp().id;
  const client = useClient();
  const dispatch = useAccountDispatch();
  const [controller] = useState(() => new ConsoleController(client, dispatch, appId));
  useEffect(() => controller.show(), [controller]);

  const { phase } = useObserved(controller);
  const consoles = useAppConsoles(appId, { skip: phase === 'booting' || phase === 'connected' });
  const isStartPending = useAccountSelector((state) => appId in state.pendingStarts);
  const listed = consoles.isCurrent && !isStartPending ? consoles.value : undefined;
  useEffect(() => listed && controller.listed(listed), [controller, listed]);

  return { controller, consoles };
}
