import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { getCalendarDate } from '@/domain/calendarDate';
import type { Communication } from '@/domain/communication';
import { useToday } from '@/features/common/useToday';
import { strings } from '@/i18n';
import { formatShortDate } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';
import { useServices } from '@/services/ServicesContext';
import { Badge } from '@/ui/Badge';
import { ListRow, type RowActionProps } from '@/ui/ListRow';
import { spacing } from '@/ui/tokens';

import { CHANNEL_ICONS, getCommunicationTitle } from './communicationPresentation';

interface Props extends RowActionProps {
  communication: Communication;
}

export function CommunicationRow({ communication, ...actionProps }: Props) {
  const { clock } = useServices();
  const today = useToday();
  const { id, channel, summary, occurredAt, followUpOn, followUpCompletedAt } = communication;
  const date = formatShortDate(getCalendarDate(occurredAt, clock.getTimeZone()), today);
  const { followUp } = strings.communications;

  return (
    <ListRow
      {...actionProps}
      title={getCommunicationTitle(communication)}
      subtitle={joinDetails(date, communication.contactName, communication.contactRole)}
      detail={summary}
      icon={CHANNEL_ICONS[channel]}
      tone="primary"
      hasChevron={false}
      onPress={() => router.push(`/communication/${id}`)}
    >
      {followUpOn && (
        <View style={styles.followUp}>
          {followUpCompletedAt ? (
            <Badge label={followUp.done} icon={Check} tone="neutral" />
          ) : (
            <Badge label={followUp.due(formatShortDate(followUpOn, today))} tone="primary" />
          )}
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  followUp: { marginTop: spacing.sm },
});
