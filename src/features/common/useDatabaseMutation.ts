import { useMutation } from '@tanstack/react-query';

import type { Session } from '@/database/database';
import { useSnackbar } from '@/ui/SnackbarProvider';

import { useDependencies } from './DependenciesContext';
import { getSaveErrorMessage } from './getSaveErrorMessage';

/** Runs `operation` in one transaction. A failure shows a snackbar unless `onError` is given. */
export function useDatabaseMutation<Result, Input = void>(
  operation: (session: Session, input: Input) => Promise<Result>,
  { onError }: { onError?: (error: Error) => void } = {},
) {
  const { database } = useDependencies();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: (input: Input) => database.write((session) => operation(session, input)),
    onError: onError ?? ((error) => showSnackbar({ message: getSaveErrorMessage(error) })),
  });
}
