import { useMutation } from '@tanstack/react-query';

import { useDependencies } from '@/features/common/DependenciesContext';

import { recognizePendingText } from './recognizePendingText';

/** Returns a function that starts recognition, which continues after the screen closes. */
export function useTextRecognition(): () => void {
  const dependencies = useDependencies();
  return useMutation({ mutationFn: () => recognizePendingText(dependencies) }).mutate;
}
