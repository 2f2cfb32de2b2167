import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';

import type { CaseDetail } from '@/database/cases';
import { AttachmentSection } from '@/features/attachments/AttachmentSection';
import { DetailActions } from '@/features/common/DetailActions';
import { getTreatmentLabel } from '@/features/common/treatmentLabels';
import { NotesSection } from '@/features/common/NotesSection';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { DeadlineBanners } from '@/features/deadlines/DeadlineBanners';
import { useDeleteAction } from '@/features/deletion/useDeleteAction';
import { ReferenceSection } from '@/features/references/ReferenceSection';
import { strings } from '@/i18n';
import { ActionSheet } from '@/ui/ActionSheet';
import { HeroScreen } from '@/ui/HeroScreen';
import { HeroTitle } from '@/ui/HeroTitle';
import { useDisclosure } from '@/ui/useDisclosure';

import { CaseFacts } from './CaseFacts';
import { CaseFooter } from './CaseFooter';
import { CaseOutcomeBadge } from './CaseOutcomeBadge';
import { getCaseTitle } from './casePresentation';
import { useCaseDetail } from './useCaseDetail';

const text = strings.cases.detail;

export function CaseDetailScreen({ id }: { id: string }) {
  return (
    <QueryScreen query={useCaseDetail(id)} title={strings.labels.recordType.case}>
      {(detail) => <LoadedCase detail={detail} />}
    </QueryScreen>
  );
}

function LoadedCase({ detail }: { detail: CaseDetail }) {
  const { caseRecord, request, treatment } = detail;
  const owner = { ownerType: 'case', ownerId: caseRecord.id } as const;
  const title = getCaseTitle(caseRecord);
  const menu = useDisclosure();
  const deleteAction = useDeleteAction('case', caseRecord.id, text.deleteLabels[caseRecord.type]);

  return (
    <HeroScreen
      compactTitle={title}
      onBack={navigateBack}
      actions={
        <DetailActions
          editLabel={strings.cases.form.editTitle}
          editHref={`/case/${caseRecord.id}/edit`}
          onOpenMenu={menu.open}
        />
      }
      hero={
        <HeroTitle
          eyebrow={getTreatmentLabel(treatment)}
          title={title}
          subtitle={request.insurer}
          badge={<CaseOutcomeBadge {...caseRecord} />}
        />
      }
      footer={<CaseFooter detail={detail} />}
    >
      <DeadlineBanners {...owner} />
      <CaseFacts detail={detail} />
      <ReferenceSection owner={owner} />
      <NotesSection notes={caseRecord.notes} />
      <AttachmentSection owner={owner} />
      <ActionSheet
        title={title}
        isOpen={menu.isOpen}
        onClose={menu.close}
        actions={[
          {
            label: text.openRequest,
            icon: FileText,
            onPress: () => router.dismissTo(`/request/${request.id}`),
          },
          deleteAction,
        ]}
      />
    </HeroScreen>
  );
}
