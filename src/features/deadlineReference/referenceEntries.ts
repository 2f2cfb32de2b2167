import type { CalendarDate } from '@/domain/calendarDate';
import { PLAN_TYPES, type PlanType } from '@/domain/request';
import { normalizeSearchText } from '@/domain/searchText';
import { strings } from '@/i18n';

import deadlineReference from './deadlineReference.json';

const ACTORS = ['patient', 'plan'] as const;
/** Who must act. `plan` includes the reviewers and agencies that decide in the plan's stead. */
export type Actor = (typeof ACTORS)[number];

export interface ReferenceEntry {
  id: string;
  planTypes: PlanType[];
  actor: Actor;
  topic: string;
  typicalWindow: string;
  note: string;
  sourceLabel: string;
}

export interface ReferenceEntrySection {
  planType: PlanType;
  actor: Actor;
  entries: ReferenceEntry[];
}

export const REFERENCE_AS_OF: CalendarDate = deadlineReference.asOf;
// JSON imports widen enums to `string`. A test checks the values.
export const REFERENCE_ENTRIES = deadlineReference.entries as ReferenceEntry[];

/** Matches every word of `searchText`, in any order. A null `selectedPlanType` means all of them. */
export function listReferenceSections(
  selectedPlanType: PlanType | null,
  searchText: string,
): ReferenceEntrySection[] {
  const words = normalizeSearchText(searchText).split(/\s+/);

  function matchesSearch(entry: ReferenceEntry, planType: PlanType): boolean {
    const { topic, typicalWindow, note, sourceLabel } = entry;
    const fields = [topic, typicalWindow, note, sourceLabel, strings.labels.planType[planType]];
    const text = normalizeSearchText(fields.join(' '));
    return words.every((word) => text.includes(word));
  }

  return (selectedPlanType ? [selectedPlanType] : PLAN_TYPES)
    .flatMap((planType) =>
      ACTORS.map((actor) => ({
        planType,
        actor,
        entries: REFERENCE_ENTRIES.filter(
          (entry) =>
            entry.actor === actor &&
            entry.planTypes.includes(planType) &&
            matchesSearch(entry, planType),
        ),
      })),
    )
    .filter((section) => section.entries.length > 0);
}
