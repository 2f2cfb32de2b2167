import { router } from 'expo-router';
import { create } from 'zustand';

import type { ReportSelection } from '@/domain/report';

/** Holds what the preview shows. It is no route parameter, so that a link cannot make a report. */
export const usePreviewSelection = create<{ selection: ReportSelection | null }>(() => ({
  selection: null,
}));

export function openPreview(selection: ReportSelection): void {
  usePreviewSelection.setState({ selection });
  router.navigate('/reports/preview');
}
