import { createContext, useContext } from 'react';
import type { Services } from '../services/services';
import type { Stores } from '../stores/createStores';

interface AppDependencies {
  services: Services;
  stores: Stores;
}

export const AppContext = createContext<AppDependencies | null>(null);

function useAppDependencies(): AppDependencies {
  const dependencies = useContext(AppContext);
  if (!dependencies) throw new Error('AppContext has no provider above this component');
  return dependencies;
}

export function useServices(): Services {
  return useAppDependencies().services;
}

export function useStores(): Stores {
  return useAppDependencies().stores;
}
