export interface SampleLetterPage {
  heading: string;
  paragraphs: string[];
}

export const SAMPLE_LETTERHEAD = ['Example Health', '100 Sample Plaza, Springfield'] as const;

const FIRST_PAGE: SampleLetterPage = {
  heading: 'Notice of adverse benefit determination',
  paragraphs: [
    'November 12, 2026',
    'Member ID: XH 4410 2298\nReference: PA-2026-0048291',
    'Dear member,',
    'We reviewed the request from your prescriber for adalimumab 40 mg, and we cannot approve it at this time.',
    'Records do not show a trial of a preferred alternative for at least 12 weeks. Our formulary lists methotrexate and sulfasalazine as preferred alternatives.',
    'A licensed pharmacist made this decision. Your prescriber may ask for a peer discussion.',
  ],
};

const PAGES: SampleLetterPage[] = [
  FIRST_PAGE,
  {
    heading: 'Your right to appeal',
    paragraphs: [
      'You may ask for a redetermination within 65 days of the date of this notice.',
      'Include your name, your member ID, the reason for your appeal and any supporting statement from your prescriber.',
      'If waiting could seriously harm your health, you may ask for an expedited review.',
      'Fax: (800) 555-0199\nPhone: (800) 555-0142',
    ],
  },
  {
    heading: 'Help with this notice',
    paragraphs: [
      'You may ask for a free copy of the clinical criteria that we used.',
      'The ombudsman of your state can explain your options at no cost.',
      'Interpreter services are available in any language.',
      'Sincerely,\nUtilization Management',
    ],
  },
];

/** Returns the pages of an invented denial letter in order, starting over after the last. */
export function getSampleLetterPage(pageIndex: number): SampleLetterPage {
  return PAGES[pageIndex % PAGES.length] ?? FIRST_PAGE;
}
