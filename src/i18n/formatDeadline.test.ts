import { getDaysLeftLabel, getDeadlineTitle } from './formatDeadline';

test.each([
  [-2, 'Overdue 2 days'],
  [-1, 'Overdue 1 day'],
  [0, 'Due today'],
  [1, '1 day left'],
  [5, '5 days left'],
])('labels daysLeft %i as "%s"', (daysLeft, expectedLabel) => {
  expect(getDaysLeftLabel(daysLeft)).toBe(expectedLabel);
});

test.each([
  [false, 'File by'],
  [true, 'Answer due'],
])('titles a case with isFiled %s as "%s"', (isFiled, expectedTitle) => {
  expect(getDeadlineTitle({ kind: 'case_due', isFiled })).toBe(expectedTitle);
});
