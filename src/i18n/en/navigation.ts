export const navigationStrings = {
  timeline: 'Timeline',
  treatments: 'Treatments',
  deadlines: 'Deadlines',
  add: 'Add a record',
  treatment: { label: 'Treatment', description: 'A medication, procedure, device or scan' },
  request: { label: 'PA request', description: 'A prior authorization sent to a plan' },
  communication: { label: 'Communication', description: 'A call, letter, portal message or visit' },
  unknownLink: {
    title: 'This page is not here',
    message: 'The link may be out of date. Your records are on the Timeline.',
    action: 'Go to Timeline',
  },
};
