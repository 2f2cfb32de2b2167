import { joinOccurredAt, splitOccurredAt } from './communicationForm';

const NEW_YORK = 'America/New_York';

test('splits an instant into the date and time of the given zone', () => {
  expect(splitOccurredAt('2027-01-12T03:30:00.000Z', NEW_YORK)).toEqual({
    occurredOn: '2027-01-11',
    occurredTime: '22:30',
  });
});

test('joins an edited date and time in the given zone', () => {
  const edited = { occurredOn: '2027-01-08', occurredTime: '09:15' };

  expect(joinOccurredAt(edited, NEW_YORK, '2027-01-11T15:00:00.000Z')).toBe(
    '2027-01-08T14:15:00.000Z',
  );
});

test('keeps an unedited instant in the hour that repeats at the clock change', () => {
  const original = '2026-11-01T06:30:45.000Z';

  expect(joinOccurredAt(splitOccurredAt(original, NEW_YORK), NEW_YORK, original)).toBe(original);
});
