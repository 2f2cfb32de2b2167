import { render } from '@testing-library/react-native';
import PdfRendererView from 'react-native-pdf-renderer';

import { PdfViewer } from './PdfViewer';

jest.mock('react-native-pdf-renderer', () => jest.fn(() => null));

function renderViewer() {
  const handlers = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<PdfViewer uri="file:///cache/report.pdf" accessibilityLabel="Report" {...handlers} />);
  return { ...handlers, libraryProps: jest.mocked(PdfRendererView).mock.lastCall?.[0] };
}

test('passes the file to the library', () => {
  expect(renderViewer().libraryProps?.source).toBe('file:///cache/report.pdf');
});

test('converts the page index of the library to a page number', () => {
  const { libraryProps, onPageChange } = renderViewer();

  libraryProps?.onPageChange?.(0, 4);

  expect(onPageChange).toHaveBeenCalledWith(1, 4);
});

test('reports a file that cannot be rendered', () => {
  const { libraryProps, onError } = renderViewer();

  libraryProps?.onError?.();

  expect(onError).toHaveBeenCalled();
});
