export const deadlineReferenceStrings = {
  title: 'Deadline reference',
  asOf: (date: string) => `As of ${date}`,
  bannerTitle: 'Verify against your notice',
  bannerMessage:
    'These common limits are for guidance only. Your plan or state may set different ones.',
  planTypeLabel: 'Plan type',
  allPlans: 'All plan types',
  search: 'Search the reference',
  actors: { patient: 'Your time to act', plan: 'Their time to answer' },
  source: (sourceLabel: string) => `Source: ${sourceLabel}`,
  noResults: { title: 'Nothing matches', message: 'Try fewer words, or different ones.' },
  searchAllPlans: 'Search all plan types',
  showEverything: 'Show everything',
  limits:
    'Days are calendar days unless an entry says otherwise. This list was compiled by an AI model from copies of the regulations, the newest from November 2026, and no attorney has reviewed it. It leaves out plans that combine Medicare and Medicaid, CHIP, the VA, the WISeR model, court deadlines and most state rules. Rules change, and this is not legal advice.',
};
