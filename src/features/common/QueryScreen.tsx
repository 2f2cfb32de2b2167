import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { RecordNotFoundError } from '@/domain/record';
import { ErrorState } from '@/ui/ErrorState';
import { LoadingState } from '@/ui/LoadingState';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { RecordNotFound } from './RecordNotFound';
import { navigateBack } from './navigateBack';

interface Props<Data> {
  query: UseQueryResult<Data>;
  /** The title of the loading, error and not-found states. */
  title: string;
  /** Renders the whole screen once the data has loaded. */
  children: (data: Data) => ReactNode;
}

/** A failed reload keeps the loaded screen, and with it any text that is being typed. */
export function QueryScreen<Data>({ query, title, children }: Props<Data>) {
  const isNotFound = query.error instanceof RecordNotFoundError;
  if (query.data !== undefined && !isNotFound) return children(query.data);

  return (
    <Screen header={<ScreenHeader title={title} onBack={navigateBack} />}>
      {query.isPending && <LoadingState />}
      {isNotFound && <RecordNotFound />}
      {query.isError && !isNotFound && <ErrorState onRetry={() => void query.refetch()} />}
    </Screen>
  );
}
