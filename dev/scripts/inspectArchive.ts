import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { readArchive } from '@/database/archiveExport';
import type { Session } from '@/database/database';
import { openDatabase } from '@/database/openDatabase';
import { listOpenDeadlines } from '@/database/openDeadlines';
import { listTimelinePage } from '@/database/timeline';
import { instantSchema } from '@/domain/fieldSchemas';
import { encodeArchive } from '@/features/archive/encodeArchive';
import { importFile } from '@/features/backup/importFile';
import { createMarkdownBlocks } from '@/features/export/markdown/createMarkdownBlocks';
import { joinBlocks } from '@/features/export/markdown/markdownBlocks';
import { runLaunchTasks } from '@/startup/launchTasks';

import { createFakeClock } from '../clock.fake';
import { createMemoryDatabaseFile } from '../node/databaseFile';
import { createNodeFileStore } from '../node/fileStore';

const USAGE =
  'Usage: npm run archive:inspect -- FILE... [--now ISO] [--time-zone ZONE] ' +
  '[--format json|markdown|deadlines] [--search TEXT]';

const formatJson = (value: unknown) => `${JSON.stringify(value, null, 2)}\n`;

const FORMATTERS = new Map<string, (session: Session) => Promise<string>>([
  ['json', async (session) => `${Buffer.from(encodeArchive(await readArchive(session)))}\n`],
  ['markdown', async (session) => joinBlocks(await createMarkdownBlocks(session))],
  ['deadlines', formatDeadlines],
]);

async function formatDeadlines(session: Session): Promise<string> {
  const deadlines = await listOpenDeadlines(session);
  return formatJson(
    deadlines.map(({ kind, ownerId, dueOn, daysLeft }) => ({ kind, ownerId, dueOn, daysLeft })),
  );
}

async function formatMatches(session: Session, searchText: string): Promise<string> {
  let page = await listTimelinePage(session, { searchText });
  const events = [...page.events];
  while (page.nextCursor) {
    page = await listTimelinePage(session, { searchText }, page.nextCursor);
    events.push(...page.events);
  }
  return formatJson(events.map(({ type, id }) => ({ type, id })));
}

function parseOptions() {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: {
      now: { type: 'string', default: new Date().toISOString() },
      'time-zone': { type: 'string' },
      format: { type: 'string', default: 'json' },
      search: { type: 'string' },
    },
  });
  const { search } = values;
  const formatter = FORMATTERS.get(values.format);
  if (filePaths.length === 0 || !formatter) throw new Error(USAGE);

  const now = instantSchema.safeParse(values.now).data;
  if (!now) throw new Error(`--now must be like 2027-01-11T15:00:00Z, received "${values.now}"`);
  // The constructor rejects an unknown zone, and defaults to that of the system.
  const dateFormat = new Intl.DateTimeFormat('en-US', { timeZone: values['time-zone'] });

  return {
    filePaths,
    clock: createFakeClock(now, dateFormat.resolvedOptions().timeZone),
    formatOutput:
      search === undefined ? formatter : (session: Session) => formatMatches(session, search),
  };
}

async function inspectArchives(temporaryDirectory: string): Promise<string> {
  const { filePaths, clock, formatOutput } = parseOptions();
  const services = {
    clock,
    createId: randomUUID,
    fileStore: createNodeFileStore(temporaryDirectory),
  };
  const databaseFile = createMemoryDatabaseFile();
  const database = await openDatabase({ ...services, databaseFile, isPro: async () => false });

  for (const filePath of filePaths) {
    // npm runs a script in the package root, and sets INIT_CWD to where it was called.
    const absolutePath = path.resolve(process.env.INIT_CWD ?? '', filePath);
    if (!(await stat(absolutePath)).isFile()) throw new Error(`"${filePath}" is not a file`);
    await importFile({ ...services, database }, pathToFileURL(absolutePath).href);
  }
  await runLaunchTasks({ ...services, database });
  return database.read(formatOutput);
}

async function main(): Promise<void> {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'onrecord-inspect-'));
  try {
    process.stdout.write(await inspectArchives(temporaryDirectory));
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

void main();
