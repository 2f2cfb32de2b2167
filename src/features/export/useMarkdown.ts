import { useQuery } from '@tanstack/react-query';

import type { Session } from '@/database/database';
import { listTreatments } from '@/database/treatments';
import { useDependencies } from '@/features/common/DependenciesContext';
import { LOCAL_QUERY_KEY } from '@/features/common/localQueryKey';

import { createMarkdownBlocks } from './markdown/createMarkdownBlocks';

export type MarkdownExport = Awaited<ReturnType<typeof loadMarkdown>>;

async function loadMarkdown(session: Session, scope: string, signal: AbortSignal) {
  const treatments = await listTreatments(session);
  const treatment = treatments.find(({ id }) => id === scope);
  const blocks = await createMarkdownBlocks(session, treatment?.id, { signal });
  return { treatments, treatment, blocks };
}

/** Covers all records unless `scope` is the id of a treatment. Unmounting cancels the work. */
export function useMarkdown(scope: string) {
  const { database } = useDependencies();
  return useQuery({
    queryKey: [LOCAL_QUERY_KEY, 'markdown', scope],
    queryFn: ({ signal }) => database.read((session) => loadMarkdown(session, scope, signal)),
  });
}
