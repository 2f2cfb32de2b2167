import { parseTypedDate } from './parseTypedDate';

test.each([
  '1/5/27',
  '01-05-2027',
  '2027-01-05',
  'Jan 5, 2027',
  '5 January 2027',
  ' 1.5.2027 ',
  'JAN. 5TH 2027',
  'Tuesday, January 5, 2027',
  '5th of January, 2027',
  '1\u20135\u20132027',
  '5-Jan-27',
  '01052027',
])('reads "%s" as January 5, 2027', (text) => {
  expect(parseTypedDate(text)).toBe('2027-01-05');
});

test('reads a two-digit year from 70 as the 1900s', () => {
  expect(parseTypedDate('6/1/98')).toBe('1998-06-01');
});

test.each([
  '',
  '1/5',
  '2/30/2027',
  '13/1/2027',
  '2/29/2027',
  'Foo 5, 2027',
  '1/5/202',
  '1/5/0027',
  '1527',
])('rejects "%s"', (text) => {
  expect(parseTypedDate(text)).toBeNull();
});
