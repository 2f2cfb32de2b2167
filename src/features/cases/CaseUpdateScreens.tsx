import type { ReactNode } from 'react';

import { type CaseDetail, updateCase } from '@/database/cases';
import { type CaseFields as CaseValues, caseSchema } from '@/domain/case';
import { RecordForm } from '@/features/common/form/RecordForm';
import { getTreatmentLabel } from '@/features/common/treatmentLabels';
import { QueryScreen } from '@/features/common/QueryScreen';
import { navigateBack } from '@/features/common/navigateBack';
import { useToday } from '@/features/common/useToday';
import { strings } from '@/i18n';
import { joinDetails } from '@/i18n/joinDetails';

import { CaseFields } from './CaseFields';
import { CaseFilingFields } from './CaseFilingFields';
import { CaseOutcomeFields } from './CaseOutcomeFields';
import { getCaseTitle } from './casePresentation';
import { findNextStepLink } from './nextStepLink';
import { useCaseDetail } from './useCaseDetail';
import { useNextStepPrompt } from './useNextStepPrompt';

const text = strings.cases;

export function EditCaseScreen({ id }: { id: string }) {
  return (
    <CaseUpdateForm id={id} formName="edit" title={text.form.editTitle}>
      {(detail) => <CaseFields context={detail} />}
    </CaseUpdateForm>
  );
}

export function CaseFilingScreen({ id }: { id: string }) {
  const today = useToday();
  return (
    <CaseUpdateForm
      id={id}
      formName="filing"
      title={text.detail.markFiled}
      proposedValues={{ filedOn: today, dueOn: null }}
    >
      {({ request, caseRecord }) => (
        <CaseFilingFields planType={request.planType} initialFileByDate={caseRecord.dueOn} />
      )}
    </CaseUpdateForm>
  );
}

export function CaseOutcomeScreen({ id }: { id: string }) {
  return (
    <CaseUpdateForm id={id} formName="outcome" title={text.detail.recordOutcome}>
      {() => <CaseOutcomeFields />}
    </CaseUpdateForm>
  );
}

interface Props {
  id: string;
  formName: string;
  title: string;
  /** Replace the stored values when the form opens. */
  proposedValues?: Partial<CaseValues>;
  children: (detail: CaseDetail) => ReactNode;
}

function CaseUpdateForm({ id, formName, title, proposedValues, children }: Props) {
  const promptNextStep = useNextStepPrompt();

  return (
    <QueryScreen query={useCaseDetail(id)} title={title}>
      {(detail) => (
        <RecordForm
          title={title}
          eyebrow={joinDetails(
            getTreatmentLabel(detail.treatment),
            getCaseTitle(detail.caseRecord),
          )}
          submitLabel={text.form.save}
          draftKey={`case:${formName}:${id}`}
          ownerId={id}
          schema={caseSchema}
          initialValues={{ ...detail.caseRecord, ...proposedValues }}
          save={async (session, fields) => {
            await updateCase(session, id, fields);
            const hasNewOutcome = fields.outcome !== detail.caseRecord.outcome;
            return hasNewOutcome ? findNextStepLink(session, id) : null;
          }}
          onSaved={(nextStepLink) => {
            navigateBack();
            void promptNextStep(nextStepLink);
          }}
        >
          {children(detail)}
        </RecordForm>
      )}
    </QueryScreen>
  );
}
