import type { Database } from '@/database/database';
import { deleteRecord } from '@/database/deletionBatch';
import {
  ALL_DATES,
  getYearPeriod,
  isPeriodReportKind,
  type PeriodReportKind,
  type PeriodReportSelection,
  REPORT_KINDS,
} from '@/domain/report';

import { addReportRecords, type ReportRecordIds } from '../../../test/addReportRecords';
import { createTestDatabase } from '../../../test/createTestDatabase';
import { getHtmlText } from '../../../test/getHtmlText';
import { loadPeriodReport } from './loadPeriodReport';

const PERIOD_REPORT_KINDS = REPORT_KINDS.filter(isPeriodReportKind);

let database: Database;
let ids: ReportRecordIds;

beforeEach(async () => {
  database = await createTestDatabase();
  ids = await addReportRecords(database);
});

function loadReport(kind: PeriodReportKind, overrides: Partial<PeriodReportSelection> = {}) {
  return database.read((session) =>
    loadPeriodReport(session, {
      kind,
      period: ALL_DATES,
      scope: { type: 'everyone' },
      ...overrides,
    }),
  );
}

async function loadText(kind: PeriodReportKind, overrides?: Partial<PeriodReportSelection>) {
  return getHtmlText((await loadReport(kind, overrides))?.html);
}

describe.each(PERIOD_REPORT_KINDS)('%s', (kind) => {
  test('names the patient and the period on top', async () => {
    const scope = { type: 'patient', patientName: 'Ana Ruiz' } as const;

    expect(await loadText(kind, { scope, period: getYearPeriod('2026') })).toContain(
      'Patient Ana Ruiz Treatment Adalimumab Period Jan 1, 2026 – Dec 31, 2026',
    );
  });

  test('leaves out other treatments', async () => {
    const text = await loadText(kind, {
      scope: { type: 'treatment', treatmentId: ids.adalimumabId },
    });

    expect(text).not.toMatch(/Knee MRI|Theo|Northfield/);
  });

  test('leaves out a deleted treatment', async () => {
    await database.write((session) => deleteRecord(session, 'treatment', ids.adalimumabId));

    expect(await loadText(kind)).not.toMatch(/Adalimumab|Ana Ruiz/);
  });

  test('leaves out private notes', async () => {
    expect(await loadText(kind)).not.toContain('A private remark');
  });

  test('is null for a period without records', async () => {
    expect(await loadReport(kind, { period: getYearPeriod('2020') })).toBeNull();
  });
});

test.each<[PeriodReportKind, string]>([
  [
    'authorization_history',
    'Jun 20, 2026 Request submitted Jun 24, 2026 Request denied: Step therapy required Jul 15, 2026 Request approved',
  ],
  ['authorization_history', '14 days without an approval, Jul 1, 2026 – Jul 14, 2026'],
  ['authorization_history', 'Authorization number PA-77'],
  [
    'denial_pattern',
    'Not medically necessary 2 1 0 Step therapy required 1 1 1 Missing information 1 0 0 Total 4 2 1',
  ],
  ['denial_pattern', '2026 – – 1 – – 2 – – – – 1 – 4'],
  ['step_therapy', 'Jan 5, 2026 Mar 30, 2026 84 days 12 weeks Result: No improvement'],
  ['step_therapy', 'Dec 12, 2026 Ongoing 30 days 4 weeks, 2 days'],
  [
    'communication_summary',
    'Jun 25, 2026 2:05 PM Example Health Dana Phone Adalimumab · Ana Ruiz C-1 Jul 2, 2026 Open Asked for the criteria.',
  ],
  [
    'annual_summary',
    '2026 in figures 3 Requests 4 Denials 2 Appeals filed 7 Median days to decision 3 Contacts',
  ],
  ['annual_summary', 'Mar 1, 2027 Adalimumab Ana Ruiz 49'],
])('%s prints "%s"', async (kind, expectedText) => {
  expect(await loadText(kind)).toContain(expectedText);
});

test('leaves out a deleted denial of a live request', async () => {
  await database.write((session) => deleteRecord(session, 'denial', ids.denialId));

  expect(await loadText('denial_pattern')).not.toContain('Step therapy required');
});

test('forbids network requests and scripts in the print web view', async () => {
  expect((await loadReport('step_therapy'))?.html).toContain(
    `content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"`,
  );
});
