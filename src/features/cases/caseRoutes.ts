import type { CaseFields } from '@/domain/case';

type NewCaseParameters = Pick<CaseFields, 'requestId' | 'type'> &
  Partial<Pick<CaseFields, 'level' | 'denialId'>>;

export function getNewCaseHref({ requestId, type, level, denialId }: NewCaseParameters) {
  return {
    pathname: '/case/new',
    params: { requestId, type, ...(level && { level }), ...(denialId && { denialId }) },
  } as const;
}
