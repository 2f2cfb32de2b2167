import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { StyleSheet, View } from 'react-native';

import type { OpenDeadline } from '@/domain/deadline';
import { getDeadlineTone } from '@/domain/deadlineTone';
import type { Owner } from '@/domain/record';
import { getDeadlineKey } from '@/domain/reminder';
import { useToday } from '@/features/common/useToday';
import { ReminderButton } from '@/features/reminders/ReminderButton';
import { strings } from '@/i18n';
import { getDaysLeftLabel, getDeadlineTitle } from '@/i18n/formatDeadline';
import { joinDetails } from '@/i18n/joinDetails';
import { Banner } from '@/ui/Banner';
import type { Action } from '@/ui/TextLink';
import { spacing } from '@/ui/tokens';

import { DeadlineLoadError } from './DeadlineLoadError';
import { getDueDateLine } from './deadlinePresentation';
import { useOpenDeadlines } from './useOpenDeadlines';

/** A deadline is closed on the screen of its case or communication, so the request links there. */
function getOwnerLink({ ownerType, ownerId }: OpenDeadline): Action | undefined {
  if (ownerType !== 'case' && ownerType !== 'communication') return undefined;
  return {
    label: ownerType === 'case' ? strings.deadlines.openCase : strings.deadlines.openCommunication,
    onPress: () => router.push(`/${ownerType}/${ownerId}`),
  };
}

/** For a request, this includes the deadlines of its denials, cases and communications. */
export function DeadlineBanners({ ownerType, ownerId }: Owner) {
  const today = useToday();
  const isRequest = ownerType === 'request';
  const query = useOpenDeadlines(isRequest ? { requestId: ownerId } : { ownerId });

  if (query.isError) return <DeadlineLoadError onRetry={() => void query.refetch()} />;
  if (!query.data?.length) return null;
  return (
    <View style={styles.banners}>
      {query.data.map((deadline) => (
        <Banner
          key={getDeadlineKey(deadline)}
          tone={getDeadlineTone(deadline.daysLeft)}
          icon={CalendarClock}
          title={joinDetails(getDeadlineTitle(deadline), getDaysLeftLabel(deadline.daysLeft))}
          message={getDueDateLine(deadline, today)}
          action={isRequest ? getOwnerLink(deadline) : undefined}
          trailing={<ReminderButton deadline={deadline} />}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: spacing.sm },
});
