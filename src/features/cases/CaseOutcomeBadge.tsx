import type { CaseFields, CaseOutcome } from '@/domain/case';
import { strings } from '@/i18n';
import { Badge } from '@/ui/Badge';
import type { Tone } from '@/ui/tokens';

const OUTCOME_TONES: Record<CaseOutcome, Tone> = {
  open: 'warning',
  won: 'success',
  lost: 'error',
  withdrawn: 'neutral',
};

export function CaseOutcomeBadge({ type, outcome, filedOn }: CaseFields) {
  // Step therapy is in progress during the trial, whether or not an exception was filed.
  if (outcome === 'open' && !filedOn && type !== 'step_therapy') {
    return <Badge label={strings.cases.notFiled} tone="neutral" />;
  }
  return <Badge label={strings.labels.caseOutcome[outcome]} tone={OUTCOME_TONES[outcome]} />;
}
