// The app's one React context, through which hooks and views reach the runtime.
import {createContext, useContext} from 'react';
import type {Services} from '../services/createServices';
import type {Runtime} from '../runtime/createRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('The runtime has no provider here.');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}
