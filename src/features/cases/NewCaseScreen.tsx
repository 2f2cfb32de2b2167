import { router } from 'expo-router';

import { createCase, getCaseContext } from '@/database/cases';
import { CASE_LEVELS, CASE_TYPES, caseSchema } from '@/domain/case';
import { suggestAppealLevel } from '@/domain/caseNextStep';
import { RecordForm } from '@/features/common/form/RecordForm';
import { getTreatmentLabel } from '@/features/common/treatmentLabels';
import { QueryScreen } from '@/features/common/QueryScreen';
import { useDatabaseQuery } from '@/features/common/useDatabaseQuery';
import { strings } from '@/i18n';

import { CaseFields } from './CaseFields';
import { findNextStepLink } from './nextStepLink';
import { useNextStepPrompt } from './useNextStepPrompt';

/** Route parameters. A value that is not valid is replaced by its default. */
export type NewCaseScreenProps = {
  requestId: string;
  type?: string;
  level?: string;
  denialId?: string;
};

export function NewCaseScreen({ requestId, ...params }: NewCaseScreenProps) {
  const promptNextStep = useNextStepPrompt();
  const query = useDatabaseQuery(['caseContext', requestId], (session) =>
    getCaseContext(session, requestId),
  );
  const type = CASE_TYPES.find((value) => value === params.type) ?? 'appeal';
  const level = CASE_LEVELS.find((value) => value === params.level);
  const title = strings.cases.form.addTitle;

  return (
    <QueryScreen query={query} title={title}>
      {(context) => {
        const denial =
          context.denials.find(({ id }) => id === params.denialId) ?? context.denials[0];
        const denialId = denial?.id ?? null;
        return (
          <RecordForm
            title={title}
            eyebrow={getTreatmentLabel(context.treatment)}
            submitLabel={strings.cases.form.save}
            draftKey={`case:new:${requestId}:${type}`}
            ownerId={requestId}
            schema={caseSchema}
            initialValues={{
              requestId,
              denialId,
              type,
              level:
                level ?? (type === 'appeal' ? suggestAppealLevel(context.cases, denialId) : null),
              outcome: 'open',
            }}
            save={async (session, fields) =>
              findNextStepLink(session, await createCase(session, fields))
            }
            onSaved={(nextStepLink) => {
              router.dismissTo(`/request/${requestId}`);
              void promptNextStep(nextStepLink);
            }}
          >
            <CaseFields context={context} />
          </RecordForm>
        );
      }}
    </QueryScreen>
  );
}
