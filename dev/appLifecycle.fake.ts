import type { AppLifecycle, LifecycleState } from '@/services/appLifecycle';

export interface FakeAppLifecycle extends AppLifecycle {
  setState(state: LifecycleState): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  let currentState: LifecycleState = 'active';
  const listeners = new Set<(state: LifecycleState) => void>();
  return {
    getState: () => currentState,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setState(state) {
      currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
}
