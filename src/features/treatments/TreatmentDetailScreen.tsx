import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';

import { getRecord } from '@/database/records';
import { listRequests } from '@/database/requests';
import type { AuthorizationRequest } from '@/domain/request';
import type { Treatment } from '@/domain/treatment';
import { DetailActions } from '@/features/common/DetailActions';
import { NotesSection } from '@/features/common/NotesSection';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { CommunicationSection } from '@/features/communications/CommunicationSection';
import { SwipeToDelete } from '@/features/deletion/SwipeToDelete';
import { useDeleteAction } from '@/features/deletion/useDeleteAction';
import { useCapGuard } from '@/features/pro/useCapGuard';
import { RequestRow } from '@/features/requests/RequestRow';
import { strings } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { ActionSheet } from '@/ui/ActionSheet';
import { Button } from '@/ui/Button';
import { HeroScreen } from '@/ui/HeroScreen';
import { HeroTitle } from '@/ui/HeroTitle';
import { RowGroup } from '@/ui/RowGroup';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useDisclosure } from '@/ui/useDisclosure';

const text = strings.treatments;

export function TreatmentDetailScreen({ id }: { id: string }) {
  const query = useDatabaseQuery(['treatmentDetail', id], async (session) => ({
    treatment: await getRecord(session, 'treatment', id),
    requests: await listRequests(session, id),
  }));
  return (
    <QueryScreen query={query} title={strings.labels.recordType.treatment}>
      {(detail) => <LoadedTreatment {...detail} />}
    </QueryScreen>
  );
}

function LoadedTreatment({
  treatment,
  requests,
}: {
  treatment: Treatment;
  requests: AuthorizationRequest[];
}) {
  const { id, name, patientName } = treatment;
  const menu = useDisclosure();
  const openWithinCap = useCapGuard();
  const deleteAction = useDeleteAction('treatment', id, text.delete);

  return (
    <HeroScreen
      compactTitle={name}
      onBack={navigateBack}
      actions={
        <DetailActions
          editLabel={text.edit}
          editHref={`/treatment/${id}/edit`}
          onOpenMenu={menu.open}
        />
      }
      hero={
        <HeroTitle
          eyebrow={patientName && text.forPatient(patientName)}
          title={name}
          subtitle={joinDetails(strings.labels.treatmentKind[treatment.kind], treatment.prescriber)}
        />
      }
      footer={
        <Button
          label={strings.requests.add}
          onPress={() => openWithinCap('request', `/request/new?treatmentId=${id}`)}
        />
      }
    >
      <Section title={text.requests}>
        {requests.length === 0 ? (
          <Text color="textSecondary">{text.noRequests}</Text>
        ) : (
          <RowGroup>
            {requests.map((request) => (
              <SwipeToDelete key={request.id} recordType="request" id={request.id}>
                <RequestRow request={request} />
              </SwipeToDelete>
            ))}
          </RowGroup>
        )}
      </Section>
      <NotesSection notes={treatment.notes} />
      <CommunicationSection treatmentId={id} />
      <ActionSheet
        title={name}
        isOpen={menu.isOpen}
        onClose={menu.close}
        actions={[
          {
            label: text.export,
            icon: Share,
            onPress: () => router.push(`/export?treatmentId=${id}`),
          },
          deleteAction,
        ]}
      />
    </HeroScreen>
  );
}
