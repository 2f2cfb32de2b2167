import CircleCheck from 'lucide-react-native/icons/circle-check';

import { setFollowUpCompleted } from '@/database/communications';
import type { CalendarDate } from '@/domain/calendarDate';
import { useDatabaseMutation } from '@/features/common/useDatabaseMutation';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { Banner } from '@/ui/Banner';

const text = strings.communications.followUp;

export function CompletedFollowUpBanner({
  id,
  followUpOn,
}: {
  id: string;
  followUpOn: CalendarDate;
}) {
  const reopening = useDatabaseMutation((session) => setFollowUpCompleted(session, id, false));
  return (
    <Banner
      tone="success"
      icon={CircleCheck}
      title={text.done}
      message={text.plannedFor(formatDate(followUpOn))}
      action={{ label: text.reopen, onPress: reopening.mutate }}
    />
  );
}
