import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import fc from 'fast-check';

import { createDiskDatabaseFile } from '../../dev/node/databaseFile';

const KILL_COUNT = 50;
const killDelays = fc.sample(fc.noBias(fc.integer({ min: 0, max: 40 })), {
  seed: 20270111,
  numRuns: KILL_COUNT,
});

/** Returns the ids that the process acknowledged before it was killed. */
async function killDuringSaves(databasePath: string, delayMilliseconds: number) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'saveUntilKilled.ts'), databasePath],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), delayMilliseconds));
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return output.trim().split('\n');
}

test(`every acknowledged save survives ${KILL_COUNT} kills during writes`, async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'onrecord-kill-'));
  const databasePath = path.join(directory, 'records.db');
  const acknowledgedIds: string[] = [];

  for (const delayMilliseconds of killDelays) {
    acknowledgedIds.push(...(await killDuringSaves(databasePath, delayMilliseconds)));
  }

  const connection = await createDiskDatabaseFile(databasePath).open();
  const storedIds = (await connection.query('SELECT id FROM denials')).flat();
  const integrityRows = await connection.query('PRAGMA integrity_check');
  const partialSaves = await connection.query(
    "SELECT id FROM requests WHERE (status = 'denied') <> (id IN (SELECT request_id FROM denials))",
  );
  await connection.close();
  rmSync(directory, { recursive: true });

  expect(storedIds).toEqual(expect.arrayContaining(acknowledgedIds));
  expect(integrityRows).toEqual([['ok']]);
  expect(partialSaves).toEqual([]);
}, 600_000);
