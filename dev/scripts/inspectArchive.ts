import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';

import { tz } from '@date-fns/tz';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { readArchive } from '@/database/archiveExport';
import type { Session } from '@/database/database';
import { openDatabase } from '@/database/openDatabase';
import { listOpenDeadlines } from '@/database/openDeadlines';
import { listTimelinePage } from '@/database/timeline';
import { encodeArchive } from '@/features/archive/encodeArchive';
import { importFile } from '@/features/backup/importFile';
import { createMarkdownBlocks } from '@/features/export/markdown/createMarkdownBlocks';
import { joinBlocks } from '@/features/export/markdown/markdownBlocks';
import { runLaunchTasks } from '@/startup/launchTasks';

import { createFakeClock } from '../clock.fake';
import { createMemoryDatabaseFile } from '../node/databaseFile';
import { createNodeFileStore } from '../node/fileStore';
import { resolveInputUri } from './argumentPaths';
import { runScript } from './runScript';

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

/** A date, or a time without an offset, is read in `timeZone`. */
function parseNow(text: string, timeZone: string): Date {
  const now = parseISO(text, { in: tz(timeZone) });
  if (isValid(now)) return new Date(now.getTime());
  throw new Error(`--now must be like 2027-01-11T15:00:00Z, received "${text}"`);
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

  // The constructor rejects an unknown zone, and defaults to that of the system.
  const dateFormat = new Intl.DateTimeFormat('en-US', { timeZone: values['time-zone'] });
  const { timeZone } = dateFormat.resolvedOptions();

  return {
    filePaths,
    clock: createFakeClock(parseNow(values.now, timeZone), timeZone),
    formatOutput:
      search === undefined ? formatter : (session: Session) => formatMatches(session, search),
  };
}

async function inspectArchives(temporaryDirectory: string): Promise<void> {
  const { filePaths, clock, formatOutput } = parseOptions();
  const services = {
    clock,
    createId: randomUUID,
    fileStore: createNodeFileStore(temporaryDirectory),
  };
  const databaseFile = createMemoryDatabaseFile();
  const database = await openDatabase({ ...services, databaseFile, isPro: async () => false });

  for (const filePath of filePaths) {
    await importFile({ ...services, database }, resolveInputUri(filePath));
  }
  await runLaunchTasks({ ...services, database });
  process.stdout.write(await database.read(formatOutput));
}

void runScript(inspectArchives);
