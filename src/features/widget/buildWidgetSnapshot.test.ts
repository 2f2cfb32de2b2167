import type { OpenDeadline } from '@/domain/deadline';

import { buildOpenDeadline } from '../../../test/buildOpenDeadline';
import { buildWidgetSnapshot, SNAPSHOT_DAY_COUNT, type WidgetInput } from './buildWidgetSnapshot';

function buildSnapshot(deadlines: OpenDeadline[], overrides: Partial<WidgetInput> = {}) {
  return buildWidgetSnapshot({
    deadlines,
    today: '2027-01-11',
    timeZone: 'America/New_York',
    isLockEnabled: false,
    showsTreatmentNames: false,
    ...overrides,
  });
}

function buildDeadlines(...daysLeftList: number[]) {
  return daysLeftList.map((daysLeft) => buildOpenDeadline(daysLeft));
}

function listRows(snapshot: ReturnType<typeof buildSnapshot>, dayOffset = 0) {
  const content = snapshot.days[dayOffset]?.content;
  return content?.type === 'deadlines' ? content.rows : [];
}

function listBadges(deadlines: OpenDeadline[], dayOffset = 0) {
  return listRows(buildSnapshot(deadlines), dayOffset).map((row) => row.badge);
}

describe('rows', () => {
  test('have a title, a date, the days left and a link to the request', () => {
    expect(listRows(buildSnapshot(buildDeadlines(5)))).toEqual([
      {
        title: 'Appeal deadline',
        detail: 'Jan 16',
        badge: '5 days left',
        tone: 'warning',
        url: 'onrecord:///request/request-1',
      },
    ]);
  });

  test('link to the communication when it has no request', () => {
    const followUp = buildOpenDeadline(1, {
      kind: 'follow_up',
      ownerId: 'call-1',
      requestId: null,
    });

    expect(listRows(buildSnapshot([followUp]))[0]?.url).toBe('onrecord:///communication/call-1');
  });

  test('read "Answer due" for a filed case', () => {
    const filedCase = buildOpenDeadline(1, { kind: 'case_due', caseType: 'appeal', isFiled: true });

    expect(listRows(buildSnapshot([filedCase]))[0]?.title).toBe('Answer due');
  });

  test('are the next three deadlines, however far ahead', () => {
    expect(listBadges(buildDeadlines(0, 1, 200, 300))).toEqual([
      'Due today',
      '1 day left',
      '200 days left',
    ]);
  });

  test('are replaced by a message when no deadline is open', () => {
    expect(buildSnapshot([]).days[0]?.content).toMatchObject({ title: 'No open deadlines' });
  });
});

describe('overdue deadlines', () => {
  test('share one row while upcoming ones can fill the rest', () => {
    expect(listRows(buildSnapshot(buildDeadlines(-9, -5, -2, 1, 4)))).toMatchObject([
      {
        title: '3 deadlines',
        detail: 'Since Jan 2',
        badge: 'Overdue',
        url: 'onrecord:///deadlines',
      },
      { badge: '1 day left' },
      { badge: '4 days left' },
    ]);
  });

  test('take the rows that upcoming ones leave free', () => {
    expect(listBadges(buildDeadlines(-5, -2, 1))).toEqual([
      'Overdue 5 days',
      'Overdue 2 days',
      '1 day left',
    ]);
  });

  test('are counted in the last of their rows when they do not fit', () => {
    expect(listRows(buildSnapshot(buildDeadlines(-9, -5, -2, -1)))[2]?.title).toBe(
      '2 more deadlines',
    );
  });
});

describe('later days', () => {
  test('are consecutive from today', () => {
    const dates = buildSnapshot([]).days.map((day) => day.date);

    expect(new Set(dates).size).toBe(SNAPSHOT_DAY_COUNT);
    expect([dates[0], dates.at(-1)]).toEqual(['2027-01-11', '2027-03-11']);
  });

  test('show a deadline 3 days away as overdue 4 days later', () => {
    expect(listBadges(buildDeadlines(3), 4)).toEqual(['Overdue 1 day']);
  });

  test('drop an approval once it has expired', () => {
    expect(listBadges([buildOpenDeadline(3, { kind: 'approval_end' })], 4)).toEqual([]);
  });
});

describe('privacy', () => {
  test('names no treatment or person by default', () => {
    expect(JSON.stringify(buildSnapshot(buildDeadlines(5)))).not.toMatch(/Adalimumab|Mom/);
  });

  test('adds the treatment name when the user has turned that on', () => {
    const snapshot = buildSnapshot(buildDeadlines(5), { showsTreatmentNames: true });

    expect(listRows(snapshot)[0]?.detail).toBe('Jan 16 · Adalimumab');
  });

  test('counts the deadlines while the lock is on', () => {
    const snapshot = buildSnapshot(buildDeadlines(-2, 0, 7, 8), { isLockEnabled: true });

    expect(snapshot.days[0]?.content).toEqual({
      type: 'counts',
      counts: [
        { label: 'Overdue', count: 1, tone: 'error' },
        { label: 'This week', count: 2, tone: 'warning' },
        { label: 'Later', count: 1, tone: 'neutral' },
      ],
    });
  });

  test('stores no name, title, date or id on any day while the lock is on', () => {
    const snapshot = buildSnapshot(buildDeadlines(5), {
      isLockEnabled: true,
      showsTreatmentNames: true,
    });

    expect(JSON.stringify(snapshot)).not.toMatch(/Adalimumab|Appeal|Jan 16|request-1/);
  });
});
