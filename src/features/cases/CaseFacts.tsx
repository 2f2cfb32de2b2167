import type { CaseDetail } from '@/database/cases';
import { strings } from '@/i18n';
import { formatOptionalDate } from '@/i18n/formatDate';
import { DetailSection } from '@/ui/DetailSection';

import { getDenialLabel } from './casePresentation';

const text = strings.cases.fields;

export function CaseFacts({ detail: { caseRecord, denials } }: { detail: CaseDetail }) {
  const { type, level, filedOn } = caseRecord;
  const denial = denials.find(({ id }) => id === caseRecord.denialId);
  // The title of an appeal already names its level.
  const levelLabel = type !== 'appeal' && level ? strings.labels.caseLevel[level] : null;

  return (
    <>
      <DetailSection
        title={strings.cases.detail.trialTitle}
        details={[
          { label: text.stepDrug, value: caseRecord.stepDrug },
          { label: text.trialStart, value: formatOptionalDate(caseRecord.trialStart) },
          { label: text.trialEnd, value: formatOptionalDate(caseRecord.trialEnd) },
          { label: text.stepResult, value: caseRecord.stepResult },
        ]}
      />
      <DetailSection
        title={strings.common.details}
        details={[
          { label: text.denial, value: denial && getDenialLabel(denial) },
          { label: text.level, value: levelLabel },
          { label: text.filedOn, value: formatOptionalDate(filedOn) },
          { label: text.deliveryMethod, value: caseRecord.deliveryMethod },
          {
            label: filedOn ? text.answerDue : text.fileBy,
            value: formatOptionalDate(caseRecord.dueOn),
          },
          { label: text.decidedOn, value: formatOptionalDate(caseRecord.decidedOn) },
        ]}
      />
    </>
  );
}
