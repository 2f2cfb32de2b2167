import { type CaseFields, type CaseOutcome, isAwaitingFiling } from '@/domain/case';
import { strings } from '@/i18n';
import { Badge } from '@/ui/Badge';
import type { Tone } from '@/ui/tokens';

const OUTCOME_TONES: Record<CaseOutcome, Tone> = {
  open: 'warning',
  won: 'success',
  lost: 'error',
  withdrawn: 'neutral',
};

export function CaseOutcomeBadge(fields: CaseFields) {
  const { outcome } = fields;
  if (isAwaitingFiling(fields)) {
    return <Badge label={strings.cases.notFiled} tone="neutral" />;
  }
  return <Badge label={strings.labels.caseOutcome[outcome]} tone={OUTCOME_TONES[outcome]} />;
}
