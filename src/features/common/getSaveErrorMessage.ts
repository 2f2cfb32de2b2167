import { RecordNotFoundError } from '@/domain/record';
import { FieldValidationError } from '@/domain/validation';
import { strings } from '@/i18n';
import { getProblemMessage } from '@/i18n/getIssueMessage';

export function getSaveErrorMessage(error: unknown): string {
  if (error instanceof FieldValidationError) return getProblemMessage(error.problem);
  if (error instanceof RecordNotFoundError) return strings.common.recordGone;
  return strings.common.saveFailed;
}
