import { toDialString } from './phoneNumber';

test.each([
  ['(800) 555-0142', '8005550142'],
  ['+1 800.555.0142', '+18005550142'],
  ['800-555-0142 ext. 12', '8005550142,12'],
  ['8005550142x12', '8005550142,12'],
  ['1-800-MEDICARE', '180063342273'],
  ['Appeals: 800-555-0142, option 2', '8005550142'],
  ['800-555-0142 (TTY 711)', '8005550142'],
])('dials "%s" as %s', (text, expectedDialString) => {
  expect(toDialString(text)).toBe(expectedDialString);
});
