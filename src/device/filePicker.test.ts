import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

const filePicker = createFilePicker();
const uri = 'file:///cache/picked';

test('asks for a cached copy of a document of the given types', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await filePicker.pickDocument(['application/pdf']);

  expect(getDocumentAsync).toHaveBeenLastCalledWith({
    type: ['application/pdf'],
    copyToCacheDirectory: true,
  });
});

test('resolves the picked document', async () => {
  const assets = [{ uri, name: 'Letter.pdf', lastModified: 0 }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });

  expect(await filePicker.pickDocument([])).toEqual({ uri, name: 'Letter.pdf' });
});

test('resolves null when the document picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickDocument([])).toBeNull();
});

test('resolves a photo that has no name', async () => {
  const assets = [{ uri, width: 3, height: 4 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await filePicker.pickPhoto()).toEqual({ uri, name: null });
});

test('resolves null when the photo picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickPhoto()).toBeNull();
});
