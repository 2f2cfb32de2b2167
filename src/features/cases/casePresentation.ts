import Flag from 'lucide-react-native/icons/flag';
import Pill from 'lucide-react-native/icons/pill';
import Scale from 'lucide-react-native/icons/scale';

import type { CalendarDate } from '@/domain/calendarDate';
import type { CaseFields, CaseType } from '@/domain/case';
import type { Denial } from '@/domain/denial';
import { strings } from '@/i18n';
import { formatDate, formatShortDate } from '@/i18n/formatDate';
import { joinDetails } from '@/i18n/joinDetails';
import type { IconComponent } from '@/ui/Icon';

export const CASE_TYPE_ICONS: Record<CaseType, IconComponent> = {
  appeal: Scale,
  step_therapy: Pill,
  complaint: Flag,
};

export function getCaseTitle({ type, level }: Pick<CaseFields, 'type' | 'level'>): string {
  return type === 'appeal' && level
    ? strings.cases.appealTitles[level]
    : strings.labels.caseType[type];
}

export function getDenialLabel({ reasonCategory, decidedOn }: Denial): string {
  return joinDetails(strings.labels.denialReason[reasonCategory], formatDate(decidedOn));
}

/** Returns the date that matters most in the current state of the case. */
export function getCaseDateSummary(fields: CaseFields, today: CalendarDate): string | null {
  const { outcome, filedOn, dueOn, decidedOn } = fields;
  if (decidedOn) return strings.cases.decidedSummary(formatShortDate(decidedOn, today));
  if (dueOn && outcome === 'open') {
    const describeDate = filedOn ? strings.cases.answerDueSummary : strings.cases.fileBySummary;
    return describeDate(formatShortDate(dueOn, today));
  }
  return filedOn && strings.cases.filedSummary(formatShortDate(filedOn, today));
}
