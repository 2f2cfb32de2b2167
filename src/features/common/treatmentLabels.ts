import { joinDetails } from '@/i18n/joinDetails';

interface NamedTreatment {
  name: string;
  patientName: string | null;
}

/** Includes the patient, because two people can have the same treatment. */
export function getTreatmentLabel({ name, patientName }: NamedTreatment): string {
  return joinDetails(name, patientName);
}

export function listTreatmentOptions(treatments: readonly (NamedTreatment & { id: string })[]) {
  return treatments.map((treatment) => ({
    value: treatment.id,
    label: getTreatmentLabel(treatment),
  }));
}
