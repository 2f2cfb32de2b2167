export const treatmentsStrings = {
  title: 'Treatments',
  add: 'Add treatment',
  edit: 'Edit treatment',
  save: 'Save treatment',
  delete: 'Delete treatment',
  export: 'Export this treatment',
  empty: {
    title: 'No treatments yet',
    message: "A medication, procedure, device or scan that needs your plan's approval.",
  },
  required: {
    title: 'Start with the treatment',
    message: 'Every request and call is kept with the treatment it is about.',
  },
  treatmentCount: (count: number) => (count === 1 ? '1 treatment' : `${count} treatments`),
  requestCount: (count: number) => (count === 1 ? '1 request' : `${count || 'No'} requests`),
  forPatient: (patientName: string) => `For ${patientName}`,
  requests: 'Requests',
  noRequests: 'No request yet. Add one when it is sent to the plan, or as a draft before that.',
  fields: {
    name: 'Name',
    namePlaceholder: 'As it appears on the letter',
    kind: 'Kind',
    patientName: 'Who it is for',
    patientNameHint: 'Optional. Useful when you keep records for more than one person.',
    prescriber: 'Prescriber',
  },
};
