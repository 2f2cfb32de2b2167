import { shareAsync } from 'expo-sharing';

import { createShareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const file = { uri: 'file:///cache/Onrecord%20archive.json', mimeType: 'application/json' };

beforeEach(() => {
  jest.mocked(shareAsync).mockReset().mockResolvedValue();
});

test('passes the URI and the MIME type', async () => {
  await createShareSheet().shareFile(file);

  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/json' });
});

test('opens one sheet for concurrent calls', async () => {
  const shareSheet = createShareSheet();

  await Promise.all([shareSheet.shareFile(file), shareSheet.shareFile(file)]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('opens the sheet again after a rejection', async () => {
  const shareSheet = createShareSheet();
  jest.mocked(shareAsync).mockRejectedValueOnce(new Error('Failed to share the file'));
  await expect(shareSheet.shareFile(file)).rejects.toThrow('Failed to share');

  await shareSheet.shareFile(file);

  expect(shareAsync).toHaveBeenCalledTimes(2);
});
