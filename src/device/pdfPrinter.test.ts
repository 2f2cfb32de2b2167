import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { createPdfPrinter, PRINT_TIMEOUT_MS } from './pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const margins = { top: 10, right: 20, bottom: 30, left: 40 };
const layout = { width: 612, height: 792, margins };

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .mocked(printToFileAsync)
    .mockReset()
    .mockResolvedValue({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 });
});

afterEach(() => jest.useRealTimers());

test('resolves with the URI of the printed file', async () => {
  expect(await createPdfPrinter().printHtml('<p>Text</p>')).toBe('file:///cache/Print/1.pdf');
});

test('sets the margins once, in the form that the platform reads', async () => {
  const expectedOptions = Platform.select<object>({
    ios: { html: '<p>Text</p>', width: 612, height: 792, margins },
    android: {
      html: '<p>Text</p><style>@page { size: 612pt 792pt; margin: 10pt 20pt 30pt 40pt; }</style>',
      width: 612,
      height: 792,
      textZoom: 100,
    },
  });

  await createPdfPrinter().printHtml('<p>Text</p>', layout);

  expect(printToFileAsync).toHaveBeenCalledWith(expectedOptions);
});

test('rejects when printing fails', async () => {
  jest.mocked(printToFileAsync).mockRejectedValue(new Error('Error occurred while saving the PDF'));

  await expect(createPdfPrinter().printHtml('<p>Text</p>')).rejects.toThrow('saving the PDF');
});

test('times out when the web view never answers', async () => {
  jest.mocked(printToFileAsync).mockReturnValue(new Promise(() => {}));

  const printing = createPdfPrinter().printHtml('<p>Text</p>');
  jest.advanceTimersByTime(PRINT_TIMEOUT_MS);

  await expect(printing).rejects.toThrow('timed out');
});
