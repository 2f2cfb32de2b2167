export const casesStrings = {
  sectionTitle: 'Appeals and other cases',
  addCase: 'Add appeal or other case',
  addMenuTitle: 'Add to this request',
  typeDescriptions: {
    appeal: 'Asking the plan to change a denial',
    step_therapy: 'A drug the plan wants tried first',
    complaint: 'To the plan, a regulator or an employer',
  },
  appealTitles: {
    internal_1: 'First-level appeal',
    internal_2: 'Second-level appeal',
    external: 'External review',
    other: 'Appeal',
  },
  notFiled: 'Not filed',
  filedSummary: (date: string) => `Filed ${date}`,
  decidedSummary: (date: string) => `Decided ${date}`,
  fileBySummary: (date: string) => `File by ${date}`,
  answerDueSummary: (date: string) => `Answer due ${date}`,

  form: {
    addTitle: 'Add case',
    editTitle: 'Edit case',
    save: 'Save case',
    filedOnMissing:
      'This appeal has no filed date. Its appeal deadline stays open until you add one.',
    filedOnHint: 'Leave empty until it has been sent.',
    deliveryMethodPlaceholder: 'Fax, certified mail, portal',
    answerDueHint: (date: string) =>
      `The file-by date, ${date}, no longer applies. Enter when the answer is due, if you know.`,
  },

  fields: {
    type: 'Type',
    level: 'Level',
    denial: 'Denial being appealed',
    filedOn: 'Filed date',
    deliveryMethod: 'How it was sent',
    fileBy: 'File by',
    answerDue: 'Answer due',
    outcome: 'Outcome',
    decidedOn: 'Outcome date',
    stepDrug: 'Required drug',
    trialStart: 'Trial start',
    trialEnd: 'Trial end',
    stepResult: 'Result of the trial',
  },

  detail: {
    openRequest: 'Open request',
    trialTitle: 'Drug trial',
    markFiled: 'Mark as filed',
    recordOutcome: 'Record outcome',
    deleteLabels: {
      appeal: 'Delete appeal',
      step_therapy: 'Delete step therapy',
      complaint: 'Delete complaint',
    },
  },

  approvalPrompt: {
    title: 'Set the request to approved?',
    message: 'This case was won, and the request does not show as approved yet.',
    confirmLabel: 'Set to approved',
  },
  nextLevelPrompt: {
    title: 'Add the next level?',
    message: 'If the letter offers another appeal, you can add it with its due date.',
    confirmLabel: 'Add next level',
  },
  notNow: 'Not now',
};
