import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '@/features/archive/progress';

/** A mutation with progress. It runs once at a time, and leaving the screen cancels it. */
export function useCancellableTask<Result>(task: (options: TaskOptions) => Promise<Result>) {
  const controllerRef = useRef<AbortController | null>(null);
  const [percent, setPercent] = useState<number | null>(null);
  const { mutate, data, error, isPending, reset } = useMutation({
    mutationFn: (signal: AbortSignal) =>
      task({ signal, onProgress: (fraction) => setPercent(Math.floor(fraction * 100)) }),
    onSettled() {
      controllerRef.current = null;
    },
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    result: data,
    error,
    /** Null unless the task is running and has reported progress. */
    percent: isPending ? percent : null,
    reset,
    start(onSuccess?: (result: Result) => void) {
      if (controllerRef.current) return;
      setPercent(null);
      controllerRef.current = new AbortController();
      mutate(controllerRef.current.signal, { onSuccess: (result) => onSuccess?.(result) });
    },
    cancel: () => controllerRef.current?.abort(),
  };
}
