import { useState } from 'react';

import type { OpenDeadline } from '@/domain/deadline';
import { getDeadlineKey } from '@/domain/reminder';
import { useSettings } from '@/features/common/useSettings';
import { useToday } from '@/features/common/useToday';
import { strings } from '@/i18n';
import { Button } from '@/ui/Button';
import { ChoiceField } from '@/ui/ChoiceField';
import { ErrorState } from '@/ui/ErrorState';
import { LoadingState } from '@/ui/LoadingState';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { filterReminders } from './filterReminders';
import { formatDeadlineLabel } from './formatReminder';
import { LeadTimeList } from './LeadTimeList';
import { ReminderProblemBanner } from './ReminderProblemBanner';
import { useReminderOverview } from './reminderQueries';

interface Props {
  deadlines: OpenDeadline[];
  isOpen: boolean;
  onClose: () => void;
}

/** Each choice is saved at once, so dismissing the sheet loses nothing. */
export function ReminderSheet({ deadlines, isOpen, onClose }: Props) {
  return (
    <Sheet title={strings.reminders.setReminder} isOpen={isOpen} onClose={onClose}>
      <ReminderChoices deadlines={deadlines} />
      <Button label={strings.ui.done} onPress={onClose} />
    </Sheet>
  );
}

function ReminderChoices({ deadlines }: Pick<Props, 'deadlines'>) {
  const today = useToday();
  const { remindersEnabled } = useSettings();
  const { data, isError, refetch } = useReminderOverview();
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const deadline =
    deadlines.find((candidate) => getDeadlineKey(candidate) === selectedKey) ??
    deadlines.find(({ daysLeft }) => daysLeft >= 0) ??
    deadlines[0];

  if (!deadline) return null;
  if (isError) return <ErrorState onRetry={refetch} />;
  if (!data) return <LoadingState />;

  const isFirstReminder = !remindersEnabled && data.reminders.length === 0;
  return (
    <>
      {deadlines.length > 1 ? (
        <ChoiceField
          label={strings.reminders.deadlineChoice}
          options={deadlines.map((option) => ({
            value: getDeadlineKey(option),
            label: formatDeadlineLabel(option, today),
          }))}
          value={getDeadlineKey(deadline)}
          onChange={setSelectedKey}
        />
      ) : (
        <Text variant="bodyStrong" color="textSecondary">
          {formatDeadlineLabel(deadline, today)}
        </Text>
      )}
      {data.problem && <ReminderProblemBanner problem={data.problem} />}
      <LeadTimeList deadline={deadline} reminders={filterReminders(data.reminders, deadline)} />
      <Text variant="caption">
        {isFirstReminder ? strings.reminders.firstReminderHint : strings.reminders.privacyHint}
      </Text>
    </>
  );
}
