/** Stores whether the app lock is on. */
export interface LockFlagStore {
  /** Rejects if the flag is unreadable. Callers must then treat the app as locked. */
  read(): Promise<boolean>;
  write(isLockEnabled: boolean): Promise<void>;
}
