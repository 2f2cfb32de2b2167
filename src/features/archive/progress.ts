export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives a value from 0 to 1. */
  onProgress?(fraction: number): void;
}

export class CancelledError extends Error {
  constructor() {
    super('The task was cancelled through its signal');
  }
}

const MAX_BLOCKING_MS = 100;

/** Counts `amount` units of work as done. Rejects with `CancelledError` once the signal aborts. */
export type AdvanceProgress = (amount: number) => Promise<void>;

export function createProgressCounter(
  totalAmount: number,
  { signal, onProgress }: TaskOptions,
): AdvanceProgress {
  let completedAmount = 0;
  let lastYieldTime = Date.now();

  return async (amount) => {
    completedAmount += amount;
    onProgress?.(totalAmount > 0 ? Math.min(completedAmount / totalAmount, 1) : 1);
    // File access is synchronous on the device. Without a timer, a tap on Cancel is not delivered.
    if (Date.now() - lastYieldTime > MAX_BLOCKING_MS) {
      await new Promise((resolve) => setTimeout(resolve));
      lastYieldTime = Date.now();
    }
    if (signal?.aborted) throw new CancelledError();
  };
}

/** Maps the progress of one step onto the range from `start` to `end` of the whole task. */
export function scaleProgress(options: TaskOptions, start: number, end: number): TaskOptions {
  return {
    signal: options.signal,
    onProgress: (fraction) => options.onProgress?.(start + fraction * (end - start)),
  };
}
