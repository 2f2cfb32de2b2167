export type LifecycleState = 'active' | 'inactive' | 'background';

export interface AppLifecycle {
  getState(): LifecycleState;
  /** Returns a function that removes `listener`. */
  subscribe(listener: (state: LifecycleState) => void): () => void;
}
