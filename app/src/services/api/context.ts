import { createContext, use } from 'react';
import type { PlatformApi } from './PlatformApi';

export const PlatformApiContext = createContext<PlatformApi | undefined>(undefined);

export function usePlatformApi(): PlatformApi {
  const api = use(PlatformApiContext);
  if (!api) throw new Error('usePlatformApi needs a PlatformApiContext above it');
  return api;
}
