import type { Database } from '@/database/database';
import { listReportCommunications, listReportRequests } from '@/database/reportRecords';
import type { ReportPeriod } from '@/domain/report';
import type { Group } from '@/features/reports/figures/statistics';

export function loadRecords(database: Database, period: ReportPeriod) {
  return database.read(async (session) => ({
    requests: await listReportRequests(session, { type: 'everyone' }),
    communications: await listReportCommunications(session, { type: 'everyone' }, period),
    context: { period, today: session.today, timeZone: session.timeZone },
  }));
}

/** Leaves out the empty groups. */
export function getCounts(groups: Group<unknown>[] = []) {
  return Object.fromEntries(
    groups.filter(({ items }) => items.length > 0).map(({ key, items }) => [key, items.length]),
  );
}
