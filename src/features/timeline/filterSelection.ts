import type { TimelineFilter } from '@/domain/timelineEvent';
import { compareNames } from '@/i18n/compareNames';

export type FilterSelection = Omit<TimelineFilter, 'searchText'>;

interface FilterableTreatment {
  id: string;
  patientName: string | null;
}

/** Treatments without a patient name count as one person, who comes last. */
export function listPeople(treatments: readonly FilterableTreatment[]): (string | null)[] {
  const patientNames = [...new Set(treatments.map(({ patientName }) => patientName))];
  const names = patientNames.filter((name) => name !== null).sort(compareNames);
  return patientNames.includes(null) ? [...names, null] : names;
}

export function filterByPerson<Treatment extends FilterableTreatment>(
  treatments: readonly Treatment[],
  patientName: FilterSelection['patientName'],
): Treatment[] {
  return treatments.filter(
    (treatment) => patientName === undefined || treatment.patientName === patientName,
  );
}

/** Drops a person or treatment that the filters no longer offer, as after a deletion. */
export function resolveSelection(
  selection: FilterSelection,
  treatments: readonly FilterableTreatment[],
): FilterSelection {
  const people = listPeople(treatments);
  const patientName =
    people.length > 1 ? people.find((name) => name === selection.patientName) : undefined;
  const treatment = filterByPerson(treatments, patientName).find(
    ({ id }) => id === selection.treatmentId,
  );
  return { category: selection.category, patientName, treatmentId: treatment?.id };
}

export function hasSelection(selection: FilterSelection): boolean {
  return Object.values(selection).some((value) => value !== undefined);
}
