import { router } from 'expo-router';

import { applyDenialStatus } from '@/database/denials';
import { type Denial, getResultingStatus } from '@/domain/denial';
import type { RequestStatus } from '@/domain/requestStatus';
import { useDatabaseMutation } from '@/features/common/useDatabaseMutation';
import { strings } from '@/i18n';
import { Banner } from '@/ui/Banner';

const text = strings.denials.statusMismatch;
const statusLabels = strings.labels.requestStatus;

/** Undo removes the status change of a denial, and restoring the denial does not bring it back. */
export function DenialStatusBanner({ denial, status }: { denial: Denial; status: RequestStatus }) {
  const mutation = useDatabaseMutation((session) => applyDenialStatus(session, denial.id));

  // Undo also removed the approval period, which the form of a partial denial asks for.
  function askForPeriod(): void {
    if (denial.isPartial) router.push(`/denial/${denial.id}/edit`);
  }

  return (
    <Banner
      tone="neutral"
      message={text.message(statusLabels[status])}
      action={{
        label: text.action(statusLabels[getResultingStatus(denial)]),
        onPress: () => mutation.mutate(undefined, { onSuccess: askForPeriod }),
      }}
    />
  );
}
