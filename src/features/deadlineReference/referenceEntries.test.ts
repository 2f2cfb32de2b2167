import * as z from 'zod';

import { PLAN_TYPES, type PlanType } from '@/domain/request';

import { listReferenceSections, REFERENCE_ENTRIES } from './referenceEntries';

function listEntries(planType: PlanType | null, searchText = '') {
  return listReferenceSections(planType, searchText).flatMap((section) => section.entries);
}

describe('the bundled file', () => {
  test('has every field in every entry', () => {
    const text = z.string().min(1);
    const entrySchema = z.strictObject({
      id: text,
      planTypes: z.array(z.enum(PLAN_TYPES)).min(1),
      actor: z.enum(['patient', 'plan']),
      topic: text,
      typicalWindow: text,
      note: text,
      sourceLabel: text,
    });

    expect(z.array(entrySchema).safeParse(REFERENCE_ENTRIES).error).toBeUndefined();
  });

  test('has unique ids', () => {
    expect(new Set(REFERENCE_ENTRIES.map(({ id }) => id)).size).toBe(REFERENCE_ENTRIES.length);
  });

  test.each(PLAN_TYPES)('covers the main subjects for %s', (planType) => {
    const subjects = ['decision', 'appeal', 'outside review', 'complaint', 'step therapy'];

    expect(subjects.filter((subject) => listEntries(planType, subject).length === 0)).toEqual([]);
  });

  test.each([
    ['private_appeal_filing', 'At least 180 days'],
    ['fee_for_service_hearing_filing', 'At most 90 days'],
    ['managed_appeal_filing', '60 days'],
  ])('states the direction of the limit in %s', (id, expectedWindow) => {
    expect(REFERENCE_ENTRIES.find((entry) => entry.id === id)?.typicalWindow).toBe(expectedWindow);
  });
});

describe('listReferenceSections', () => {
  test('groups one plan type by who must act, the patient first', () => {
    expect(listReferenceSections('tricare', '')).toMatchObject([
      { planType: 'tricare', actor: 'patient' },
      { planType: 'tricare', actor: 'plan' },
    ]);
  });

  test('lists every plan type when none is selected', () => {
    const planTypes = new Set(listReferenceSections(null, '').map(({ planType }) => planType));

    expect([...planTypes]).toEqual(PLAN_TYPES);
  });

  test('needs every word, in any order and case', () => {
    expect(listEntries('medicare_part_d', ' URGENT  tier ')).toMatchObject([
      { id: 'part_d_exception_urgent' },
    ]);
  });

  test('matches the name of the plan type', () => {
    expect(listEntries(null, 'tricare hearing')).toMatchObject([{ id: 'tricare_hearing_filing' }]);
  });

  test('returns no section when nothing matches', () => {
    expect(listReferenceSections(null, 'zebra')).toEqual([]);
  });
});
