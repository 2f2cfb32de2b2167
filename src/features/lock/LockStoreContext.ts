import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { LockStore } from './lockStore';

export const LockStoreContext = createContext<LockStore | null>(null);

export function useLock() {
  const lockStore = use(LockStoreContext);
  if (!lockStore) throw new Error('useLock requires a LockGate ancestor');
  return useStore(lockStore);
}
