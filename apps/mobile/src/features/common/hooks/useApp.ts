import { createContext, useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Platform } from '../../../platform/platform';
import type { Companion, CompanionState } from '../../../sync/types';

export interface AppServices {
  readonly platform: Platform;
  readonly companion: Companion;
}

export const AppContext = createContext<AppServices | null>(null);

export function useApp(): AppServices {
  const services = useContext(AppContext);
  if (!services) throw new Error('The app has not opened yet');
  return services;
}

export function useCompanionState<Slice>(select: (state: CompanionState) => Slice): Slice {
  return useStore(useApp().companion.store, select);
}

export function useForeground(): boolean {
  const { lifecycle } = useApp().platform;
  return useSyncExternalStore(lifecycle.onChange, lifecycle.isForeground);
}
