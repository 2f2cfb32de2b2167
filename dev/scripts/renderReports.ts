import { randomUUID } from 'node:crypto';
import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Dependencies } from '@/database/dependencies';
import { openDatabase } from '@/database/openDatabase';
import { listReportRequests } from '@/database/reportRecords';
import { ALL_DATES, REPORT_KINDS, type ReportKind, type ReportSelection } from '@/domain/report';
import { attachFile } from '@/features/attachments/attachFile';
import { importFile } from '@/features/backup/importFile';
import { createReportPdf, type ReportDependencies } from '@/features/reports/createReportPdf';
import {
  getDefaultEvidenceSelection,
  loadEvidenceSource,
} from '@/features/reports/evidence/loadEvidenceSource';
import { getRequestDate } from '@/features/reports/figures/requestFacts';
import { sortByDate } from '@/features/reports/figures/statistics';

import { createFakeClock } from '../clock.fake';
import { createMemoryDatabaseFile } from '../node/databaseFile';
import { createNodeFileStore } from '../node/fileStore';
import { createNodeImageEditor } from '../node/imageEditor';
import { launchChromiumPdfPrinter } from '../node/pdfPrinter';
import { resolveArgumentPath, resolveInputUri } from './argumentPaths';
import { runScript } from './runScript';

type ScriptDependencies = ReportDependencies & Pick<Dependencies, 'createId'>;

const USAGE =
  'Usage: npm run reports:render -- --archive FILE --output-directory DIR [--attach FILE]...';

/** Prefers a request that is still denied to one whose denial was overturned. */
function findFirstDeniedRequestId({ database }: ScriptDependencies) {
  return database.read(async (session) => {
    const requests = sortByDate(
      await listReportRequests(session, { type: 'everyone' }),
      (request) => getRequestDate(request, session.timeZone),
    );
    const request =
      requests.find(({ status }) => status === 'denied') ??
      requests.find(({ denials }) => denials.length > 0);
    return request?.id;
  });
}

async function attachCopy(dependencies: ScriptDependencies, requestId: string, filePath: string) {
  const { fileStore } = dependencies;
  // `attachFile` removes the file that it is given.
  const uri = fileStore.createTemporaryUri('picked');
  await fileStore.copy(resolveInputUri(filePath), uri);
  const owner = { ownerType: 'request', ownerId: requestId } as const;
  await attachFile(dependencies, owner, { uri, name: path.basename(filePath) }).catch(
    (error: unknown) => console.warn(`${filePath}: not attached (${String(error)})`),
  );
}

async function createSelection(
  dependencies: ScriptDependencies,
  kind: ReportKind,
  attachmentPaths: string[],
): Promise<ReportSelection | null> {
  if (kind !== 'appeal_evidence') return { kind, period: ALL_DATES, scope: { type: 'everyone' } };
  const requestId = await findFirstDeniedRequestId(dependencies);
  if (!requestId) return null;
  for (const filePath of attachmentPaths) await attachCopy(dependencies, requestId, filePath);
  const source = await dependencies.database.read((session) =>
    loadEvidenceSource(session, requestId),
  );
  return getDefaultEvidenceSelection(source);
}

async function writeReports(
  dependencies: ScriptDependencies,
  outputDirectory: string,
  attachmentPaths: string[],
) {
  await mkdir(outputDirectory, { recursive: true });
  for (const kind of REPORT_KINDS) {
    const outputPath = path.join(outputDirectory, `${kind.replaceAll('_', '-')}.pdf`);
    const selection = await createSelection(dependencies, kind, attachmentPaths);
    const report = selection && (await createReportPdf(dependencies, selection));
    if (!report) {
      console.log(`${outputPath}: skipped, because the archive has no records for it`);
      continue;
    }
    await copyFile(new URL(report.uri), outputPath);
    console.log(`${outputPath}: ${report.pageCount} page(s)`);
    for (const { attachment, reason } of report.omitted) {
      console.log(`  not included (${reason}): ${attachment.fileName}`);
    }
  }
}

async function renderReports(temporaryDirectory: string): Promise<void> {
  const { values } = parseArgs({
    options: {
      archive: { type: 'string' },
      'output-directory': { type: 'string' },
      attach: { type: 'string', multiple: true, default: [] },
    },
  });
  const { archive, 'output-directory': outputDirectory, attach } = values;
  if (!archive || !outputDirectory) throw new Error(USAGE);

  const clock = createFakeClock(new Date(), Intl.DateTimeFormat().resolvedOptions().timeZone);
  const fileStore = createNodeFileStore(temporaryDirectory);
  const services = { clock, createId: randomUUID, fileStore };
  const databaseFile = createMemoryDatabaseFile();
  const database = await openDatabase({ ...services, databaseFile, isPro: async () => true });
  await importFile({ ...services, database }, resolveInputUri(archive));

  const imageEditor = createNodeImageEditor(fileStore);
  const pdfPrinter = await launchChromiumPdfPrinter(fileStore);
  try {
    await writeReports(
      { ...services, database, imageEditor, pdfPrinter },
      resolveArgumentPath(outputDirectory),
      attach,
    );
  } finally {
    await pdfPrinter.close();
  }
}

void runScript(renderReports);
