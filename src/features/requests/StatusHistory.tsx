import type { RequestDetail } from '@/database/requestDetail';
import { undoLastStatusChange } from '@/database/requestStatus';
import { addCalendarDays } from '@/domain/calendarDate';
import type { RecordedStatus, RequestStatus } from '@/domain/requestStatus';
import { describeStatusUndo } from '@/features/common/describeStatusUndo';
import { useDatabaseMutation } from '@/features/common/useDatabaseMutation';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { useConfirmationDialog } from '@/ui/ConfirmationProvider';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Section } from '@/ui/Section';
import { useSnackbar } from '@/ui/SnackbarProvider';

import { STATUS_APPEARANCES } from './StatusBadge';

const text = strings.requests.status;

export function StatusHistory({
  detail,
  onUndone,
}: {
  detail: RequestDetail;
  onUndone: () => void;
}) {
  const { request, history } = detail;
  const confirm = useConfirmationDialog();
  const showSnackbar = useSnackbar();
  const undo = useDatabaseMutation((session) => undoLastStatusChange(session, request.id));
  const previousStatus = history.at(-2)?.status;

  async function undoAfterConfirmation(status: RecordedStatus): Promise<void> {
    const message = describeStatusUndo(detail, status);
    if (!(await confirm({ title: text.undoTitle, message, confirmLabel: strings.common.undo })))
      return;
    undo.mutate(undefined, {
      onSuccess() {
        showSnackbar({ message: text.undone });
        onUndone();
      },
    });
  }

  return (
    <Section
      title={text.history}
      action={
        previousStatus && { label: text.undo, onPress: () => undoAfterConfirmation(previousStatus) }
      }
    >
      <RowGroup>
        {request.status === 'expired' && request.approvedUntil && (
          <HistoryRow status="expired" date={addCalendarDays(request.approvedUntil, 1)} />
        )}
        {history.toReversed().map(({ id, status, changedOn }) => (
          <HistoryRow key={id} status={status} date={changedOn} />
        ))}
      </RowGroup>
    </Section>
  );
}

function HistoryRow({ status, date }: { status: RequestStatus; date: string }) {
  return (
    <ListRow
      {...STATUS_APPEARANCES[status]}
      title={strings.labels.requestStatus[status]}
      value={formatDate(date)}
    />
  );
}
