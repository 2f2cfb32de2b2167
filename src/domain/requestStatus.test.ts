import { applyExpiry, isTransitionAllowed, REQUEST_STATUSES } from './requestStatus';

test.each([
  ['draft', 'submitted'],
  ['submitted', 'pending'],
  ['submitted', 'denied'],
  ['pending', 'approved'],
  ['pending', 'partially_approved'],
  ['denied', 'approved'],
  ['partially_approved', 'approved'],
] as const)('allows %s to %s', (from, to) => {
  expect(isTransitionAllowed(from, to)).toBe(true);
});

test.each([
  ['draft', 'approved'],
  ['pending', 'submitted'],
  ['approved', 'pending'],
  ['approved', 'expired'],
  ['withdrawn', 'submitted'],
] as const)('rejects %s to %s', (from, to) => {
  expect(isTransitionAllowed(from, to)).toBe(false);
});

test.each(REQUEST_STATUSES.filter((status) => status !== 'withdrawn'))(
  'allows %s to withdrawn',
  (status) => {
    expect(isTransitionAllowed(status, 'withdrawn')).toBe(true);
  },
);

test('an approval is valid on its last day', () => {
  expect(applyExpiry('approved', '2027-01-11', '2027-01-11')).toBe('approved');
});

test.each(['approved', 'partially_approved'] as const)('%s expires the next day', (status) => {
  expect(applyExpiry(status, '2027-01-10', '2027-01-11')).toBe('expired');
});

test('a denied request does not expire', () => {
  expect(applyExpiry('denied', '2027-01-10', '2027-01-11')).toBe('denied');
});
