import { spawnSync } from 'node:child_process';

import { SAMPLE_IDS } from '../samples/sampleIds';

const BACKUP_PATH = 'test/fixtures/version-1/backup.zip';
const CLOCK_OPTIONS = ['--now', '2027-01-11T15:00:00Z', '--time-zone', 'America/New_York'];

function inspectArchive(...options: string[]) {
  const command = ['run', '--silent', 'archive:inspect', '--', ...CLOCK_OPTIONS, ...options];
  return spawnSync('npm', command, { encoding: 'utf8' });
}

jest.setTimeout(60_000);

test('prints the open deadlines', () => {
  const { stdout } = inspectArchive(BACKUP_PATH, '--format', 'deadlines');

  expect(JSON.parse(stdout)).toContainEqual({
    kind: 'appeal_deadline',
    ownerId: SAMPLE_IDS.adalimumabDenial,
    dueOn: '2027-01-16',
    daysLeft: 5,
  });
});

test('prints the matching timeline events', () => {
  const { stdout } = inspectArchive(BACKUP_PATH, '--search', 'c55120');

  expect(JSON.parse(stdout)).toEqual([{ type: 'communication', id: SAMPLE_IDS.adalimumabCall }]);
});

test('reads a date without an offset in the given time zone', () => {
  const { stdout } = inspectArchive(BACKUP_PATH, '--now', '2027-01-12');

  expect(JSON.parse(stdout).exportedAt).toBe('2027-01-12T05:00:00.000Z');
});

test('exits 1 with the user message for a rejected file', () => {
  expect(inspectArchive('package.json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'This file is not an Onrecord archive or backup.\n',
  });
});
