import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';

import { listCases } from '@/database/cases';
import { CASE_TYPES, type Case } from '@/domain/case';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { useToday } from '@/features/common/useToday';
import { SwipeToDelete } from '@/features/deletion/SwipeToDelete';
import { strings } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';
import { ActionSheet, type SheetAction } from '@/ui/ActionSheet';
import { ListRow, type RowActionProps } from '@/ui/ListRow';
import { ListSection } from '@/ui/ListSection';
import { useDisclosure } from '@/ui/useDisclosure';

import { CaseOutcomeBadge } from './CaseOutcomeBadge';
import { CASE_TYPE_ICONS, getCaseDateSummary, getCaseTitle } from './casePresentation';
import { getNewCaseHref } from './caseRoutes';

export function CaseSection({ requestId }: { requestId: string }) {
  const query = useDatabaseQuery(['cases', requestId], (session) => listCases(session, requestId));
  const addMenu = useDisclosure();
  const addActions = CASE_TYPES.map((type): SheetAction => ({
    label: strings.labels.caseType[type],
    description: strings.cases.typeDescriptions[type],
    icon: CASE_TYPE_ICONS[type],
    tone: 'tertiary',
    onPress: () => router.push(getNewCaseHref({ requestId, type })),
  }));

  return (
    <>
      <ListSection
        title={strings.cases.sectionTitle}
        addAction={{ label: strings.cases.addCase, icon: Scale, onPress: addMenu.open }}
        onRetry={query.isError ? query.refetch : undefined}
        rows={query.data?.map((caseRecord) => (
          <SwipeToDelete key={caseRecord.id} recordType="case" id={caseRecord.id}>
            <CaseRow caseRecord={caseRecord} />
          </SwipeToDelete>
        ))}
      />
      <ActionSheet
        title={strings.cases.addMenuTitle}
        isOpen={addMenu.isOpen}
        onClose={addMenu.close}
        actions={addActions}
      />
    </>
  );
}

function CaseRow({ caseRecord, ...actionProps }: { caseRecord: Case } & RowActionProps) {
  const today = useToday();

  return (
    <ListRow
      {...actionProps}
      title={getCaseTitle(caseRecord)}
      subtitle={joinDetails(caseRecord.stepDrug, getCaseDateSummary(caseRecord, today))}
      icon={CASE_TYPE_ICONS[caseRecord.type]}
      tone="tertiary"
      badge={<CaseOutcomeBadge {...caseRecord} />}
      hasChevron={false}
      onPress={() => router.push(`/case/${caseRecord.id}`)}
    />
  );
}
