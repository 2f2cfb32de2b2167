import { buildWidgetContent } from '@/features/widget/buildWidgetSnapshot';

import { buildOpenDeadline } from './buildOpenDeadline';

const input = {
  deadlines: [
    buildOpenDeadline(-2, { kind: 'decision_due', requestId: 'request-1' }),
    buildOpenDeadline(5, { kind: 'appeal_deadline', requestId: 'request-2' }),
    buildOpenDeadline(40, { kind: 'approval_end', requestId: 'request-3' }),
  ],
  today: '2027-01-11',
  timeZone: 'America/New_York',
  isLockEnabled: false,
  showsTreatmentNames: false,
};

/** The states that both widget views must draw. */
export const widgetContents = {
  threeDeadlines: buildWidgetContent(input),
  none: buildWidgetContent({ ...input, deadlines: [] }),
  locked: buildWidgetContent({ ...input, isLockEnabled: true }),
};

/** The texts of each state, in reading order. */
export const expectedWidgetTexts = {
  threeDeadlines: [
    'Deadlines',
    ...['Decision due', 'Jan 9', 'Overdue 2 days'],
    ...['Appeal deadline', 'Jan 16', '5 days left'],
    ...['Approval ends', 'Feb 20', '40 days left'],
  ],
  none: ['Deadlines', 'No open deadlines', 'Dates you add in Onrecord show up here.'],
  locked: ['Deadlines', 'Overdue', '1', 'This week', '1', 'Later', '1'],
};

export const WIDGET_STATES = ['threeDeadlines', 'none', 'locked'] as const;
