import { createContext, useContext } from 'react';

import type { Runtime } from '@data/Runtime';
import type { Services } from '@domain/services/Services';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
