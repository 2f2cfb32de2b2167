import { parseProParams } from './proParams';

test('keeps a path inside the app', () => {
  const next = '/request/new?treatmentId=1';
  expect(parseProParams({ next }).next).toBe(next);
});

test.each(['https://example.com', '//example.com', 'tel:5550142'])('drops next=%s', (next) => {
  expect(parseProParams({ next }).next).toBeNull();
});

test('drops an unknown cap', () => {
  expect(parseProParams({ cap: 'denial' }).cap).toBeNull();
});
