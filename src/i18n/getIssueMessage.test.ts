import type * as z from 'zod';

import { caseSchema } from '@/domain/case';
import { denialSchema } from '@/domain/denial';
import { requestSchema } from '@/domain/request';
import { treatmentSchema } from '@/domain/treatment';

import { getIssueMessage } from './getIssueMessage';

const id = '00000000-0000-4000-8000-000000000001';
const denial = { requestId: id, reasonCategory: 'other', decidedOn: '2026-11-12' };

function listMessages(schema: z.ZodType, value: object) {
  const issues = schema.safeParse(value, { error: getIssueMessage }).error?.issues ?? [];
  return issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
}

test('asks for a name that holds only spaces', () => {
  expect(listMessages(treatmentSchema, { name: '  ', kind: 'drug' })).toEqual([
    'name: Fill this in.',
  ]);
});

test('names the length limit', () => {
  expect(listMessages(treatmentSchema, { name: 'a'.repeat(121), kind: 'drug' })).toEqual([
    'name: Shorten this to 120 characters or fewer.',
  ]);
});

test('reports an impossible date once, without comparing it', () => {
  expect(listMessages(denialSchema, { ...denial, appealDeadline: '2/30/27' })).toEqual([
    'appealDeadline: Enter a real date with the month first, like 1/16/2027.',
  ]);
});

test('asks for an empty required date', () => {
  expect(listMessages(denialSchema, { ...denial, decidedOn: '' })).toEqual([
    'decidedOn: Type or pick a date.',
  ]);
});

test('names the earliest appeal deadline', () => {
  expect(listMessages(denialSchema, { ...denial, appealDeadline: '2026-01-16' })).toEqual([
    'appealDeadline: Choose a date on or after Nov 12, 2026.',
  ]);
});

test('names the earliest end of an approval', () => {
  const request = {
    treatmentId: id,
    status: 'approved',
    approvedFrom: '2027-01-04',
    approvedUntil: '2027-01-03',
  };
  expect(listMessages(requestSchema, request)).toEqual([
    'approvedUntil: Choose a date on or after Jan 4, 2027.',
  ]);
});

test('a date rule with an empty side passes', () => {
  const trial = {
    requestId: id,
    type: 'step_therapy',
    outcome: 'open',
    trialStart: '',
    trialEnd: '2026-01-01',
  };
  expect(listMessages(caseSchema, trial)).toEqual([]);
});
