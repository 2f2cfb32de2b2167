import { router } from 'expo-router';

import { type CommunicationDetail, getCommunicationDetail } from '@/database/communications';
import { splitOccurredAt } from '@/domain/communicationForm';
import { AttachmentSection } from '@/features/attachments/AttachmentSection';
import { DetailActions } from '@/features/common/DetailActions';
import { getTreatmentLabel } from '@/features/common/treatmentLabels';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { DeadlineBanners } from '@/features/deadlines/DeadlineBanners';
import { useDeleteAction } from '@/features/deletion/useDeleteAction';
import { ReferenceSection } from '@/features/references/ReferenceSection';
import { strings } from '@/i18n';
import { formatDate, formatTime } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';
import { useServices } from '@/services/ServicesContext';
import { ActionSheet } from '@/ui/ActionSheet';
import { Card } from '@/ui/Card';
import { DetailSection } from '@/ui/DetailSection';
import { HeroScreen } from '@/ui/HeroScreen';
import { HeroTitle } from '@/ui/HeroTitle';
import { ListRow } from '@/ui/ListRow';
import { RowGroup } from '@/ui/RowGroup';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useDisclosure } from '@/ui/useDisclosure';

import { getCommunicationTitle, getRequestLabel } from './communicationPresentation';
import { CompletedFollowUpBanner } from './CompletedFollowUpBanner';
import { CompleteFollowUpButton } from './CompleteFollowUpButton';
import { DialBanner } from './DialBanner';

const text = strings.communications;

export function CommunicationDetailScreen({ id }: { id: string }) {
  const query = useDatabaseQuery(['communicationDetail', id], (session) =>
    getCommunicationDetail(session, id),
  );
  return (
    <QueryScreen query={query} title={strings.labels.recordType.communication}>
      {(detail) => <LoadedCommunication {...detail} />}
    </QueryScreen>
  );
}

function LoadedCommunication({ communication, treatment, request }: CommunicationDetail) {
  const { id, contactPhone, followUpOn, followUpCompletedAt } = communication;
  const { clock } = useServices();
  const menu = useDisclosure();
  const deleteAction = useDeleteAction('communication', id, text.deleteCommunication);
  const owner = { ownerType: 'communication', ownerId: id } as const;
  const title = getCommunicationTitle(communication);
  const { occurredOn, occurredTime } = splitOccurredAt(
    communication.occurredAt,
    clock.getTimeZone(),
  );

  return (
    <HeroScreen
      compactTitle={title}
      onBack={navigateBack}
      actions={
        <DetailActions
          editLabel={text.editCommunication}
          editHref={`/communication/${id}/edit`}
          onOpenMenu={menu.open}
        />
      }
      hero={
        <HeroTitle
          eyebrow={getTreatmentLabel(treatment)}
          title={title}
          subtitle={joinDetails(formatDate(occurredOn), formatTime(occurredTime))}
        />
      }
      footer={followUpOn && !followUpCompletedAt ? <CompleteFollowUpButton id={id} /> : null}
    >
      <DeadlineBanners {...owner} />
      {followUpOn && followUpCompletedAt && (
        <CompletedFollowUpBanner id={id} followUpOn={followUpOn} />
      )}
      <Section title={text.fields.summary}>
        <Card>
          <Text selectable>{communication.summary}</Text>
        </Card>
      </Section>
      <DetailSection
        title={text.detail.contactTitle}
        details={[
          { label: text.fields.contactName, value: communication.contactName },
          { label: text.fields.contactRole, value: communication.contactRole },
        ]}
      />
      {contactPhone && <DialBanner phoneNumber={contactPhone} />}
      <ReferenceSection owner={owner} />
      <AttachmentSection owner={owner} />
      <Section title={text.detail.aboutTitle}>
        <RowGroup>
          <ListRow
            title={getTreatmentLabel(treatment)}
            subtitle={request && getRequestLabel(request)}
            onPress={() =>
              router.push(request ? `/request/${request.id}` : `/treatment/${treatment.id}`)
            }
          />
        </RowGroup>
      </Section>
      <ActionSheet
        title={title}
        isOpen={menu.isOpen}
        onClose={menu.close}
        actions={[deleteAction]}
      />
    </HeroScreen>
  );
}
