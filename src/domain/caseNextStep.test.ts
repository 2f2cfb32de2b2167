import { type Case, caseSchema } from './case';
import { getCaseNextStep, suggestAppealLevel } from './caseNextStep';
import type { Denial } from './denial';

const REQUEST_ID = '00000000-0000-4000-8000-000000000001';
const EARLIER = '2027-01-04T15:00:00.000Z';
const LATER = '2027-01-11T15:00:00.000Z';

function buildCase(overrides: Partial<Case>): Case {
  const fields = caseSchema.parse({ requestId: REQUEST_ID, type: 'appeal', outcome: 'open' });
  return { ...fields, id: 'first', createdAt: EARLIER, updatedAt: EARLIER, ...overrides };
}

describe('getCaseNextStep', () => {
  const wonAppeal = buildCase({ outcome: 'won' });
  const lostAppeal = buildCase({ outcome: 'lost', level: 'internal_1' });

  test.each(['denied', 'partially_approved', 'pending'] as const)(
    'a won case leads to approving a %s request',
    (status) => {
      expect(getCaseNextStep(wonAppeal, [wonAppeal], status)).toEqual({ kind: 'approve_request' });
    },
  );

  test.each(['approved', 'expired', 'withdrawn'] as const)(
    'a won case has no next step when the request is %s',
    (status) => {
      expect(getCaseNextStep(wonAppeal, [wonAppeal], status)).toBeNull();
    },
  );

  test.each([
    [null, 'internal_2'],
    ['internal_1', 'internal_2'],
    ['internal_2', 'external'],
    ['external', 'other'],
  ] as const)('a lost appeal at level %s leads to level %s', (level, expectedLevel) => {
    const appeal = buildCase({ outcome: 'lost', level });

    expect(getCaseNextStep(appeal, [appeal], 'denied')).toEqual({
      kind: 'add_level',
      level: expectedLevel,
    });
  });

  test('a lost appeal has no next step once a later appeal exists', () => {
    const laterAppeal = buildCase({ id: 'second', level: 'external', createdAt: LATER });

    expect(getCaseNextStep(lostAppeal, [laterAppeal, lostAppeal], 'denied')).toBeNull();
  });

  test('a withdrawn later appeal does not count as the next level', () => {
    const laterAppeal = buildCase({ id: 'second', outcome: 'withdrawn', createdAt: LATER });

    expect(getCaseNextStep(lostAppeal, [laterAppeal, lostAppeal], 'denied')).not.toBeNull();
  });

  test('a case that was won before the latest denial has no next step', () => {
    const appeal = buildCase({ outcome: 'won', decidedOn: '2026-11-01' });
    const denial = { decidedOn: '2027-01-05' } as Denial;

    expect(getCaseNextStep(appeal, [appeal], 'denied', denial)).toBeNull();
  });

  test('a lost complaint has no next step', () => {
    const complaint = buildCase({ type: 'complaint', outcome: 'lost' });

    expect(getCaseNextStep(complaint, [complaint], 'denied')).toBeNull();
  });
});

describe('suggestAppealLevel', () => {
  const lostAppeal = buildCase({ outcome: 'lost', level: 'internal_1', denialId: 'denial' });

  test('follows the lost appeal of the same denial', () => {
    expect(suggestAppealLevel([lostAppeal], 'denial')).toBe('internal_2');
  });

  test('starts at the first level for another denial', () => {
    expect(suggestAppealLevel([lostAppeal], 'other denial')).toBe('internal_1');
  });
});
