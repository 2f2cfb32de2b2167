import { parseTypedTime } from './timeText';

test.each([
  ['2:30 PM', '14:30'],
  ['2:30p', '14:30'],
  ['230 p.m.', '14:30'],
  ['14:30', '14:30'],
  ['9 am', '09:00'],
  ['12:05 AM', '00:05'],
  ['12 pm', '12:00'],
])('parses %s as %s', (text, expected) => {
  expect(parseTypedTime(text)).toBe(expected);
});

test.each(['', 'noon', '24:00', '9:60', '13 pm', '0 am', '9:5'])('rejects "%s"', (text) => {
  expect(parseTypedTime(text)).toBeNull();
});
