import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { ReportSelection } from '@/domain/report';
import { useDependencies } from '@/features/common/DependenciesContext';

import { createReportPdf } from '../createReportPdf';
import type { ReportStep } from '../reportAssembly';

/** Unmounting cancels the work. `step` is null until the records are loaded. */
export function useReportPdf(selection: ReportSelection) {
  const dependencies = useDependencies();
  const [step, setStep] = useState<ReportStep | null>(null);
  const query = useQuery({
    // Not a local query: returning from the share sheet must not print the report again.
    queryKey: ['reportPdf', selection],
    queryFn: ({ signal }) => createReportPdf(dependencies, selection, { signal, onStep: setStep }),
  });
  return { query, step };
}
