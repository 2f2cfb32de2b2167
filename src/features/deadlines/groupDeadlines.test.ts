import { groupDeadlines, selectUpcomingDeadlines } from './groupDeadlines';

function createDeadlines(...daysLeftValues: number[]) {
  return daysLeftValues.map((daysLeft) => ({ daysLeft }));
}

describe('groupDeadlines', () => {
  test('puts today through 7 days in this week', () => {
    expect(groupDeadlines(createDeadlines(-1, 0, 7, 8))).toMatchObject([
      { title: 'Overdue', data: createDeadlines(-1) },
      { title: 'This week', data: createDeadlines(0, 7) },
      { title: 'Later', data: createDeadlines(8) },
    ]);
  });

  test('omits a group without deadlines', () => {
    expect(groupDeadlines(createDeadlines(400))).toMatchObject([{ title: 'Later' }]);
  });
});

describe('selectUpcomingDeadlines', () => {
  test('lists deadlines up to 60 days ahead', () => {
    expect(selectUpcomingDeadlines(createDeadlines(60, 61)).listed).toEqual(createDeadlines(60));
  });

  test('lists two overdue deadlines one by one', () => {
    const deadlines = createDeadlines(-90, -1, 1);
    expect(selectUpcomingDeadlines(deadlines)).toEqual({ collapsed: [], listed: deadlines });
  });

  test('collapses three overdue deadlines', () => {
    expect(selectUpcomingDeadlines(createDeadlines(-90, -2, -1, 0))).toEqual({
      collapsed: createDeadlines(-90, -2, -1),
      listed: createDeadlines(0),
    });
  });
});
