import { router } from 'expo-router';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { getCalendarDate } from '@/domain/calendarDate';
import type { AuthorizationRequest } from '@/domain/request';
import { isApprovalStatus } from '@/domain/requestStatus';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { useServices } from '@/services/ServicesContext';
import { ListRow } from '@/ui/ListRow';
import { spacing } from '@/ui/tokens';

import { StatusBadge } from './StatusBadge';

function describeKeyDate(request: AuthorizationRequest, timeZone: string): string {
  const { status, approvedUntil, submittedOn, createdAt } = request;
  if (approvedUntil && status === 'expired')
    return strings.requests.endedOn(formatDate(approvedUntil));
  if (approvedUntil && isApprovalStatus(status))
    return strings.requests.approvedThrough(formatDate(approvedUntil));
  if (submittedOn) return strings.requests.submittedOn(formatDate(submittedOn));
  return strings.requests.addedOn(formatDate(getCalendarDate(createdAt, timeZone)));
}

interface Props extends Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  request: AuthorizationRequest;
}

export function RequestRow({ request, accessibilityActions, onAccessibilityAction }: Props) {
  const { clock } = useServices();
  return (
    <ListRow
      title={request.insurer ?? strings.requests.untitled}
      subtitle={describeKeyDate(request, clock.getTimeZone())}
      accessibilityActions={accessibilityActions}
      onAccessibilityAction={onAccessibilityAction}
      onPress={() => router.push(`/request/${request.id}`)}
    >
      <View style={styles.badge}>
        <StatusBadge status={request.status} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start', marginTop: spacing.sm },
});
