import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';

import { type EvidenceRequestSummary, listEvidenceRequests } from '@/database/reportChoices';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { StatusBadge } from '@/features/requests/StatusBadge';
import { strings } from '@/i18n';
import { formatDate } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';
import { EmptyState } from '@/ui/EmptyState';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Screen } from '@/ui/Screen';
import { ScreenHeader } from '@/ui/ScreenHeader';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';

const { evidence, titles } = strings.reports;

function RequestGroup({ title, requests }: { title: string; requests: EvidenceRequestSummary[] }) {
  if (requests.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {requests.map(({ id, treatmentName, patientName, insurer, submittedOn, status }) => (
          <ListRow
            key={id}
            title={treatmentName}
            badge={<StatusBadge status={status} />}
            subtitle={joinDetails(patientName, insurer)}
            onPress={() => router.push(`/reports/evidence?requestId=${id}`)}
          >
            {submittedOn && (
              <Text variant="caption">{evidence.submittedOn(formatDate(submittedOn))}</Text>
            )}
          </ListRow>
        ))}
      </RowGroup>
    </Section>
  );
}

function hasDenial({ denialCount, status }: EvidenceRequestSummary): boolean {
  return denialCount > 0 || status === 'denied';
}

export function EvidenceRequestsScreen({ treatmentId }: { treatmentId?: string }) {
  const query = useDatabaseQuery(['evidenceRequests', treatmentId], (session) =>
    listEvidenceRequests(session, treatmentId),
  );
  const addRequest = () =>
    router.push({ pathname: '/request/new', params: treatmentId ? { treatmentId } : {} });

  return (
    <QueryScreen query={query} title={titles.appeal_evidence}>
      {(requests) => (
        <Screen
          header={
            <ScreenHeader
              eyebrow={titles.appeal_evidence}
              title={evidence.chooseRequest}
              onBack={navigateBack}
            />
          }
        >
          {requests.length === 0 && (
            <EmptyState
              {...evidence.noRequests}
              action={{ label: evidence.addRequest, icon: Plus, onPress: addRequest }}
            />
          )}
          <RequestGroup title={evidence.deniedRequests} requests={requests.filter(hasDenial)} />
          <RequestGroup
            title={evidence.otherRequests}
            requests={requests.filter((request) => !hasDenial(request))}
          />
        </Screen>
      )}
    </QueryScreen>
  );
}
