import type { RequestDetail } from '@/database/requestDetail';
import { AttachmentSection } from '@/features/attachments/AttachmentSection';
import { CaseSection } from '@/features/cases/CaseSection';
import { DetailActions } from '@/features/common/DetailActions';
import { NotesSection } from '@/features/common/NotesSection';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useRequestDetail } from '@/features/common/useRequestDetail';
import { CommunicationSection } from '@/features/communications/CommunicationSection';
import { DeadlineBanners } from '@/features/deadlines/DeadlineBanners';
import { DenialSections } from '@/features/denials/DenialSections';
import { ReferenceSection } from '@/features/references/ReferenceSection';
import { strings } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { HeroScreen } from '@/ui/HeroScreen';
import { HeroTitle } from '@/ui/HeroTitle';
import { useDisclosure } from '@/ui/useDisclosure';

import { RenewalLinks } from './RenewalLinks';
import { RequestFacts } from './RequestFacts';
import { RequestFooter } from './RequestFooter';
import { RequestMenu } from './RequestMenu';
import { RequestProgress } from './RequestProgress';
import { StatusBadge } from './StatusBadge';

export function RequestDetailScreen({ id }: { id: string }) {
  return (
    <QueryScreen query={useRequestDetail(id)} title={strings.labels.recordType.request}>
      {(detail) => <LoadedRequest detail={detail} />}
    </QueryScreen>
  );
}

function LoadedRequest({ detail }: { detail: RequestDetail }) {
  const { request, treatment } = detail;
  const owner = { ownerType: 'request', ownerId: request.id } as const;
  const menu = useDisclosure();

  return (
    <HeroScreen
      compactTitle={treatment.name}
      onBack={navigateBack}
      actions={
        <DetailActions
          editLabel={strings.requests.edit}
          editHref={`/request/${request.id}/edit`}
          onOpenMenu={menu.open}
        />
      }
      hero={
        <>
          <HeroTitle
            eyebrow={treatment.patientName && strings.treatments.forPatient(treatment.patientName)}
            title={treatment.name}
            subtitle={joinDetails(
              request.insurer,
              request.planType && strings.labels.planType[request.planType],
            )}
            badge={<StatusBadge status={request.status} />}
          />
          <RequestProgress detail={detail} />
        </>
      }
      footer={<RequestFooter detail={detail} />}
    >
      <DeadlineBanners {...owner} />
      <DenialSections detail={detail} />
      <ReferenceSection owner={owner} memberId={request.memberId} />
      <CaseSection requestId={request.id} />
      <CommunicationSection treatmentId={treatment.id} requestId={request.id} />
      <AttachmentSection owner={owner} />
      <RequestFacts detail={detail} />
      <NotesSection notes={request.notes} />
      <RenewalLinks detail={detail} />
      <RequestMenu detail={detail} isOpen={menu.isOpen} onClose={menu.close} />
    </HeroScreen>
  );
}
