import { useEffect, useState } from 'react';
import { usePlatformApi } from '../../services/api/context';
import { ConsoleController } from './ConsoleController';

export function useConsole(appName: string): ConsoleController {
  const api = usePlatformApi();
  const [controller] = useState(() => new ConsoleController(api, appName));
  useEffect(() => controller.show(), [controller]);
  return controller;
}
