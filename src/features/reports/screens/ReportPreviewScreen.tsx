import { Redirect } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { RecordNotFoundError } from '@/domain/record';
import type { ReportSelection } from '@/domain/report';
import { RecordNotFound } from '@/features/common/RecordNotFound';
import { navigateBack } from '@/features/common/navigateBack';
import { strings } from '@/i18n';
import { formatByteCount } from '@/i18n/formatByteCount';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ErrorState } from '@/ui/ErrorState';
import { LoadingState } from '@/ui/LoadingState';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';

import { MAX_PACKET_MEGABYTES, PacketTooLargeError } from '../evidence/packetSize';
import type { ReportStep } from '../reportAssembly';
import { usePreviewSelection } from './previewSelection';
import { ReportViewer } from './ReportViewer';
import { useReportPdf } from './useReportPdf';

const { viewer, empty, evidence, titles } = strings.reports;
const CHANGE_SELECTION = { label: empty.action, onPress: navigateBack };

function getStepLabel(step: ReportStep | null): string {
  if (!step) return viewer.loading;
  return step.name === 'exhibit' ? viewer.exhibit(step.number, step.count) : viewer[step.name];
}

function ReportFailure({ error, onRetry }: { error: Error; onRetry: () => void }) {
  if (error instanceof RecordNotFoundError) return <RecordNotFound />;
  if (!(error instanceof PacketTooLargeError))
    return <ErrorState {...viewer.failed} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={evidence.tooLargeTitle}
      message={evidence.tooLarge(formatByteCount(error.byteCount), MAX_PACKET_MEGABYTES)}
      action={CHANGE_SELECTION}
    />
  );
}

function ReportPreview({ selection }: { selection: ReportSelection }) {
  const { query, step } = useReportPdf(selection);
  const title = titles[selection.kind];
  if (query.data) return <ReportViewer title={title} report={query.data} />;

  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigateBack} />}
      footer={
        query.isPending && (
          <Button label={viewer.cancel} variant="secondary" onPress={navigateBack} />
        )
      }
    >
      {query.isPending && <LoadingState label={getStepLabel(step)} />}
      {query.isError && <ReportFailure error={query.error} onRetry={() => void query.refetch()} />}
      {query.isSuccess && (
        <EmptyState title={empty.title} message={empty.message} action={CHANGE_SELECTION} />
      )}
    </Screen>
  );
}

export function ReportPreviewScreen() {
  const selection = usePreviewSelection((state) => state.selection);
  return selection ? <ReportPreview selection={selection} /> : <Redirect href="/reports" />;
}
