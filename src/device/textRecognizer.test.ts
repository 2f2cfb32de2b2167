import TextRecognition from '@react-native-ml-kit/text-recognition';
import { extractTextFromImage } from 'expo-text-extractor';

import { createTextRecognizer as createAndroidRecognizer } from './textRecognizer.android';
import { createTextRecognizer as createIosRecognizer } from './textRecognizer.ios';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));
jest.mock('expo-text-extractor', () => ({ extractTextFromImage: jest.fn() }));

test('Android resolves the text of ML Kit', async () => {
  jest.mocked(TextRecognition.recognize).mockResolvedValue({ text: 'Dear member', blocks: [] });

  expect(await createAndroidRecognizer().recognize('file:///page.jpg')).toBe('Dear member');
});

test('iOS joins the lines of Apple Vision', async () => {
  jest.mocked(extractTextFromImage).mockResolvedValue(['Dear', 'member']);

  expect(await createIosRecognizer().recognize('file:///page.jpg')).toBe('Dear\nmember');
});

test('iOS passes a path without percent-encoding', async () => {
  jest.mocked(extractTextFromImage).mockResolvedValue([]);

  await createIosRecognizer().recognize('file:///App%20Data/page.jpg');

  expect(extractTextFromImage).toHaveBeenLastCalledWith('file:///App Data/page.jpg');
});
